import { useEffect, useEffectEvent, useState } from 'react';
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
  const [isRestored, setIsRestored] = useState(false);
  const deleteDraft = useDraft(formName, subjectId, {
    changes,
    restore: storedChanges => {
      restore(storedChanges);
      setIsRestored(true);
    },
  });

  // Newer edits may have replaced every field of the draft.
  const announceRestoredChanges = useEffectEvent(() => {
    if (changes !== null) {
      showSuccess('Your unsaved changes are back');
    }
  });
  useEffect(() => {
    if (isRestored) {
      announceRestoredChanges();
    }
  }, [isRestored]);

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
