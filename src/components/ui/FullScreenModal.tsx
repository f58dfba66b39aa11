import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { InsideSheetContext } from './Sheet';

interface FullScreenModalProps {
  label: string;
  /** Called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app, open sheets and toasts included, for as long as it is mounted. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <InsideSheetContext value={false}>{children}</InsideSheetContext>
    </Modal>
  );
}
