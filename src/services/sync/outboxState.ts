import { and, eq, inArray, sql } from 'drizzle-orm';
import { MAX_ATTEMPT_COUNT } from '../../config/sync';
import type { Connection } from '../../database/client';
import { mediaUploads } from '../../database/schema/media';
import { outbox } from '../../database/schema/sync';
import { splitForStatements } from '../../database/syncedTables';
import { TRANSPORT_ERROR_CODES } from '../../utils/errors';

/** Records a refusal, which fails the entries at once. */
export async function failEntries(
  connection: Connection,
  entryIds: string[],
  errorCode: string,
): Promise<void> {
  for (const ids of splitForStatements(entryIds)) {
    await connection
      .update(outbox)
      .set({ state: 'failed', attempts: sql`${outbox.attempts} + 1`, lastError: errorCode })
      .where(inArray(outbox.id, ids));
  }
}

/** Records an attempt that got no answer, which fails an entry only when it is the last one. */
export async function recordAttempt(
  connection: Connection,
  entryIds: string[],
  errorCode: string,
): Promise<void> {
  for (const ids of splitForStatements(entryIds)) {
    await connection
      .update(outbox)
      .set({
        state: sql`iif(${outbox.attempts} + 1 >= ${MAX_ATTEMPT_COUNT}, 'failed', 'queued')`,
        attempts: sql`${outbox.attempts} + 1`,
        lastError: errorCode,
      })
      .where(inArray(outbox.id, ids));
  }
}

/**
 * Queues again the entries and files that failed without an answer. They keep their attempt count,
 * so one that the server cannot process fails on its next attempt and delays nothing else.
 */
export async function requeueAfterOutage(connection: Connection): Promise<void> {
  await connection
    .update(outbox)
    .set({ state: 'queued' })
    .where(and(eq(outbox.state, 'failed'), inArray(outbox.lastError, TRANSPORT_ERROR_CODES)));
  await connection
    .update(mediaUploads)
    .set({ state: 'pending' })
    .where(
      and(eq(mediaUploads.state, 'failed'), inArray(mediaUploads.lastError, TRANSPORT_ERROR_CODES)),
    );
}
