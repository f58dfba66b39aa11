import { eq, sql } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import { heldDocuments, streamCursors } from '../../database/schema/sync';
import {
  getStreamId,
  listStreamCollections,
  matchStream,
  type StreamAddress,
  SYNCED_TABLES,
} from '../../database/syncedTables';
import { listDerivedTasks } from './derivedTasks';
import { storeDeletions } from './documents';
import type { DocumentKey } from './rowDeletion';
import type { SyncTransaction } from './transaction';

function listHeldKeys(connection: Connection, stream: StreamAddress): Promise<DocumentKey[]> {
  const { collection, docId, document } = heldDocuments;
  const streamId = sql`coalesce(json_extract(${document}, '$.siteId'), json_extract(${document}, '$.orgId'))`;
  return connection
    .select({ collection, id: docId })
    .from(heldDocuments)
    .where(eq(streamId, getStreamId(stream)));
}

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
  // A held document whose row is deleted or derived would otherwise return when it is released.
  const heldKeys = await listHeldKeys(connection, stream);
  await storeDeletions(
    transaction,
    heldKeys.filter(({ id }) => !keptIds.has(id)),
  );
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
