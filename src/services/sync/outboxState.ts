import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';
import { MAX_ATTEMPT_COUNT } from '../../config/sync';
import type { Connection } from '../../database/client';
import { mediaUploads } from '../../database/schema/media';
import { outbox } from '../../database/schema/sync';
import { splitForStatements } from '../../database/syncedTables';
import { TRANSPORT_ERROR_CODES } from '../../utils/errors';

/** The state of an entry that has not been sent yet. */
export const QUEUED_ENTRY_STATE = { state: 'queued', attempts: 0, lastError: null } as const;
export const PENDING_UPLOAD_STATE = { state: 'pending', attempts: 0, lastError: null } as const;

export async function updateEntries(
  connection: Connection,
  entryIds: string[],
  changes: SQLiteUpdateSetSource<typeof outbox>,
): Promise<void> {
  for (const ids of splitForStatements(entryIds)) {
    await connection.update(outbox).set(changes).where(inArray(outbox.id, ids));
  }
}

/** Records a refusal, which fails the entries at once. */
export function failEntries(
  connection: Connection,
  entryIds: string[],
  errorCode: string,
): Promise<void> {
  const attempts = sql`${outbox.attempts} + 1`;
  return updateEntries(connection, entryIds, { state: 'failed', attempts, lastError: errorCode });
}

/** Records an attempt that got no answer, which fails an entry only when it is the last one. */
export function recordAttempt(
  connection: Connection,
  entryIds: string[],
  errorCode: string,
): Promise<void> {
  const attempts = sql`${outbox.attempts} + 1`;
  const state = sql`iif(${attempts} >= ${MAX_ATTEMPT_COUNT}, 'failed', 'queued')`;
  return updateEntries(connection, entryIds, { state, attempts, lastError: errorCode });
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
