import type { FormName } from '../../services/formDrafts';
import { type DraftSource, useDraft } from './useDraft';
import { type LeaveGuard, useLeaveGuard } from './useLeaveGuard';
import { useToast } from './useToast';

/** `useLeaveGuard` for a screen that keeps a draft. Saving or discarding deletes the draft. */
export function useDraftGuard<Changes>(
  formName: FormName,
  subjectId: string,
  { changes, restore }: DraftSource<Changes>,
): LeaveGuard {
  const { showSuccess } = useToast();
  const guard = useLeaveGuard(changes !== null);
  const deleteDraft = useDraft(formName, subjectId, {
    changes,
    restore: storedChanges => {
      restore(storedChanges);
      showSuccess('Your unsaved changes are back');
    },
  });

  return {
    ...guard,
    confirmLeave: () => {
      deleteDraft();
      guard.confirmLeave();
    },
    allowLeave: () => {
      deleteDraft();
      guard.allowLeave();
    },
  };
}
