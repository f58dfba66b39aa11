import { listTimeReviews } from '../../database/queries/attendance';
import type { WorkSessionRecord } from '../../domain/timeReview';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the clock-in ids that this user has reviewed since the server sent `workSessions`. */
export function useLocallyReviewedIds(workSessions: WorkSessionRecord[]): Set<string> {
  const { member } = useWorkspace();
  const clockInIds = workSessions.map(({ clockIn }) => clockIn.id);
  const knownIds = new Set(workSessions.flatMap(({ reviews }) => reviews.map(({ id }) => id)));
  const newReviews = useLiveQuery(listTimeReviews, clockInIds)?.filter(
    ({ id, reviewerId }) => reviewerId === member.userId && !knownIds.has(id),
  );
  return new Set(newReviews?.map(({ clockInId }) => clockInId));
}
