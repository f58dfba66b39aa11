import { eq, gt, lt, or } from 'drizzle-orm';
import { RESEND_WINDOW_MS } from '../../config/sync';
import type { Connection } from '../../database/client';
import { mediaUploads } from '../../database/schema/media';
import { heldDocuments, outbox, sentEntries, streamCursors } from '../../database/schema/sync';
import {
  getStreamId,
  listStreamCollections,
  matchStream,
  splitForStatements,
  type StreamAddress,
  SYNCED_TABLES,
} from '../../database/syncedTables';
import type { SyncTransaction } from './context';
import { listDerivedTasks } from './derivedRows';
import { type DocumentKey, storeDeletions } from './documents';

/** Deletes the stream's rows except `keptIds`. A row with unsent work stays until that is settled. */
export async function deleteStreamRows(
  transaction: SyncTransaction,
  stream: StreamAddress,
  keptIds: ReadonlySet<string>,
): Promise<void> {
  const { connection } = transaction;
  const derivedTasks = await listDerivedTasks(connection, stream.siteId);
  const awaitedIds = new Set(derivedTasks.filter(task => task.isAwaited).map(task => task.id));
  for (const collection of listStreamCollections(stream)) {
    const table = SYNCED_TABLES[collection];
    const rows = await connection
      .select({ id: table.id })
      .from(table)
      .where(matchStream(table, stream));
    const keys: DocumentKey[] = rows
      .filter(({ id }) => !keptIds.has(id) && !awaitedIds.has(id))
      .map(({ id }) => ({ collection, id }));
    await storeDeletions(transaction, keys);
  }
}

export async function deleteStream(
  transaction: SyncTransaction,
  stream: StreamAddress,
): Promise<void> {
  await deleteStreamRows(transaction, stream, new Set());
  await transaction.connection
    .delete(streamCursors)
    .where(eq(streamCursors.streamId, getStreamId(stream)));
}

export async function deleteExpiredSentEntries(
  connection: Connection,
  serverTime: string,
): Promise<void> {
  await connection
    .delete(sentEntries)
    .where(lt(sentEntries.appliedAt, getResendCutoff(serverTime)));
}

function getResendCutoff(serverTime: string): string {
  return new Date(Date.parse(serverTime) - RESEND_WINDOW_MS).toISOString();
}

/**
 * Handles a server restored from backup, which changes the epoch of every stream: queues the recent
 * entries and files again in their original order, and voids every cursor and version.
 */
export async function startNewEpoch(connection: Connection, serverTime: string): Promise<void> {
  await deleteExpiredSentEntries(connection, serverTime);
  for (const entries of splitForStatements(await connection.delete(sentEntries).returning())) {
    await connection.insert(outbox).values(entries).onConflictDoNothing();
  }
  // An entry or a file may have been refused only because the backup lacks its parent.
  await connection.update(outbox).set({ state: 'queued', attempts: 0, lastError: null });
  await connection
    .update(mediaUploads)
    .set({ state: 'pending', attempts: 0, lastError: null })
    .where(
      or(
        eq(mediaUploads.state, 'failed'),
        gt(mediaUploads.uploadedAt, getResendCutoff(serverTime)),
      ),
    );
  // The restored counters are lower than the stored versions. Version 1 still means confirmed.
  for (const table of Object.values(SYNCED_TABLES)) {
    await connection.update(table).set({ syncVersion: 1 }).where(gt(table.syncVersion, 1));
  }
  await connection.delete(heldDocuments);
  await connection.update(streamCursors).set({ cursor: '', needsReload: true });
}
