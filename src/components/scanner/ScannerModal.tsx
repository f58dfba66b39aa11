import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { CameraOff } from 'react-native-feather/icons/CameraOff';
import type { Scan } from '../../adapters/types';
import { MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import { usePermission } from '../../hooks/app/usePermission';
import { Banner } from '../ui/Banner';
import { FullScreenModal } from '../ui/FullScreenModal';
import { CameraPermissionNotice } from './CameraPermissionNotice';
import { CameraView } from './CameraView';
import { ManualEntry } from './ManualEntry';

interface ScannerModalProps {
  visible: boolean;
  /** Names what to scan. */
  subject?: string;
  /** Called once, before `onClose`. A typed code has the format `manual`. */
  onScan: (scan: Scan) => void;
  onClose: () => void;
}

type Mode = 'camera' | 'manual' | 'cameraFailed' | 'codeTooLong';

const FAILURE_MESSAGES: Partial<Record<Mode, string>> = {
  cameraFailed: 'The camera is not working right now. Type the code instead.',
  codeTooLong: 'That code is too long to save. Scan a different one, or type it.',
};

function Scanner({ subject, onScan, onClose }: Omit<ScannerModalProps, 'visible'>): ReactElement {
  const permission = usePermission('camera');
  const [mode, setMode] = useState<Mode>('camera');
  const isGranted = permission.state === 'granted';
  const failureMessage = FAILURE_MESSAGES[mode];

  function acceptScan(scan: Scan): void {
    if (scan.value.length > MAX_PARAGRAPH_LENGTH) {
      setMode('codeTooLong');
      return;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    onScan(scan);
    onClose();
  }

  if (mode === 'camera' && (isGranted || permission.state === 'checking')) {
    return (
      <CameraView
        subject={subject}
        isCameraAllowed={isGranted}
        onScan={acceptScan}
        onError={() => setMode('cameraFailed')}
        onTypeCode={() => setMode('manual')}
        onClose={onClose}
      />
    );
  }
  return (
    <ManualEntry
      subject={subject}
      autoFocus={mode === 'manual'}
      onSubmit={acceptScan}
      onUseCamera={isGranted ? () => setMode('camera') : undefined}
      onClose={onClose}
    >
      {!isGranted && <CameraPermissionNotice permission={permission} />}
      {failureMessage ? <Banner tone="warning" icon={CameraOff} message={failureMessage} /> : null}
    </ManualEntry>
  );
}

/** Reads one barcode or QR code with the camera, or takes it typed by hand. */
export function ScannerModal({ visible, ...props }: ScannerModalProps): ReactElement | null {
  return visible ? (
    <FullScreenModal label="Scanner" onClose={props.onClose}>
      <Scanner {...props} />
    </FullScreenModal>
  ) : null;
}
