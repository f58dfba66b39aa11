import { type ReactElement, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  type Code,
  type CodeType,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import { CodedError } from '../../utils/errors';
import type { CodeScannerProps, Scan } from '../types';

// `itf-14` and the GS1 DataBar types throw on Android. `itf` reads ITF-14 on both platforms.
const CODE_TYPES: CodeType[] = [
  'qr',
  'data-matrix',
  'aztec',
  'pdf-417',
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'code-93',
  'itf',
];

/** iOS reports UPC-E as `upce`, which is not one of the library's own type names. */
function normalizeFormat(codeType: string): string {
  return codeType === 'upce' ? 'upc-e' : codeType;
}

function convertToScans(codes: Code[]): Scan[] {
  return codes.flatMap(({ value, type }) =>
    value ? { value, format: normalizeFormat(type) } : [],
  );
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function CodeScanner({
  isActive,
  isTorchOn,
  onFrame,
  onError,
}: CodeScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  // The system takes the camera from an app in the background, which a running camera reports as an
  // error.
  const isRunning = useSyncExternalStore(subscribeToAppState, isAppInForeground) && isActive;
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned: codes => {
      const scans = convertToScans(codes);
      if (scans.length > 0) {
        onFrame(scans);
      }
    },
  });

  const reportMissingDevice = useEffectEvent(() =>
    onError(new CodedError('camera_unavailable', 'useCameraDevice found no back camera')),
  );
  useEffect(() => {
    if (!device) {
      reportMissingDevice();
    }
  }, [device]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isRunning}
      // Switching on a torch that the device lacks is a camera error.
      torch={isRunning && isTorchOn && device.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      enableZoomGesture
      // A SurfaceView ignores the opacity and transforms of screen transitions.
      androidPreviewViewType="texture-view"
      onError={error =>
        onError(new CodedError('camera_unavailable', `${error.code}: ${error.message}`))
      }
    />
  );
}
