import { eq } from 'drizzle-orm';
import { timeReviews } from '../database/schema/attendance';
import type { Correction } from '../domain/correctionForm';
import type { WorkSessionRecord } from '../domain/timeReview';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

export interface TimeReviewInput {
  id: string;
  /** As the reviewer saw it. It may not be on this device. */
  workSession: WorkSessionRecord;
  personName: string;
  /** Null approves the times as they are. */
  correction: Correction | null;
}

/** A second call with the same `id` changes nothing. */
export function saveTimeReview(context: WriteContext, input: TimeReviewInput): Promise<void> {
  const { id, correction, personName } = input;
  const { clockIn, clockOut } = input.workSession;
  return context.database.write(async transaction => {
    if (await transaction.select().from(timeReviews).where(eq(timeReviews.id, id)).get()) {
      return;
    }
    const fields = {
      clockInId: clockIn.id,
      clockInFlags: clockIn.flags,
      clockOutId: clockOut?.id ?? null,
      createdAt: context.timeProvider.now().toISOString(),
    };
    await transaction.insert(timeReviews).values({
      ...fields,
      ...correction,
      id,
      orgId: context.orgId,
      siteId: clockIn.siteId,
      userId: clockIn.userId,
      reviewerId: context.userId,
    });
    await enqueueChange(transaction, context, {
      collection: 'timeReviews',
      docId: id,
      siteId: clockIn.siteId,
      payload: correction
        ? { action: 'correct', ...fields, ...correction }
        : { action: 'approve', ...fields, reason: null },
      parentIds: [clockIn.id],
      label: `${correction ? 'Correction' : 'Approval'} of ${personName}’s hours`,
    });
  });
}
