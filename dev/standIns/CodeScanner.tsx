import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CodeScannerProps } from '../../src/adapters/types';
import type { SimulatedDevice } from './simulatedDevice';

const FRAME_INTERVAL_MS = 80;

export function createCodeScanner(device: SimulatedDevice): ComponentType<CodeScannerProps> {
  return function CodeScanner({ isActive, onFrame, onError }: CodeScannerProps): ReactElement {
    const reportFrame = useEffectEvent(() => {
      const { camera, nextScan } = device.getState();
      if (camera === 'broken') {
        onError(new Error('simulated camera is broken'));
      } else if (nextScan) {
        onFrame([nextScan]);
      }
    });
    useEffect(() => {
      const timer = isActive ? setInterval(() => reportFrame(), FRAME_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    }, [isActive]);
    return <View style={styles.view} />;
  };
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: '#3B4752' },
});
