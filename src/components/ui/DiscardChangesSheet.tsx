import type { ReactElement } from 'react';
import type { LeaveGuard } from '../../hooks/app/useLeaveGuard';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  guard: LeaveGuard;
}

export function DiscardChangesSheet({ guard }: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmSheet
      visible={guard.isConfirming}
      title="Discard your changes?"
      message="What you entered on this screen has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={guard.confirmLeave}
      onClose={guard.cancelLeave}
    />
  );
}
