import type { Correction } from '../../domain/correctionForm';
import type { WorkSessionRecord } from '../../domain/timeReview';
import { saveTimeReview } from '../../services/timeReviews';
import { useNewId } from '../app/useNewId';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useMembers } from '../sites/useMembers';

/** Returns a function that saves a correction, or an approval when given null. */
export function useSaveReview(
  workSession: WorkSessionRecord,
): (correction: Correction | null) => Promise<void> {
  const id = useNewId();
  const context = useWriteContext(workSession.clockIn.orgId);
  const personName = useMembers().getName(workSession.clockIn.userId);
  const { showSuccess } = useToast();
  return async correction => {
    await saveTimeReview(context, { id, workSession, personName, correction });
    showSuccess(correction ? 'Times corrected' : 'Time approved');
  };
}
