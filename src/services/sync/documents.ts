import { and, eq, getTableColumns, inArray, notInArray, type SQL, sql } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import { listUnsentDocIds } from '../../database/queries/outbox';
import { media, mediaUploads } from '../../database/schema/media';
import { heldDocuments, outbox, type SyncedDocument } from '../../database/schema/sync';
import {
  COLLECTIONS,
  splitForStatements,
  SYNCED_TABLES,
  type SyncedTable,
} from '../../database/syncedTables';
import type { Collection, Schemas } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import { getMediaPath } from '../media/paths';
import type { SyncTransaction } from './context';

export interface DocumentKey {
  collection: Collection;
  id: string;
}

function selectExcludedColumns(table: SyncedTable | typeof heldDocuments): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      sql`excluded.${sql.identifier(column.name)}`,
    ]),
  );
}

/** Inserts or replaces rows, but never with a version older than the stored one. */
async function upsertRows(
  connection: Connection,
  table: SyncedTable | typeof heldDocuments,
  rows: object[],
): Promise<void> {
  for (const chunk of splitForStatements(rows)) {
    await connection
      .insert(table)
      .values(chunk as (typeof table.$inferInsert)[])
      .onConflictDoUpdate({
        target: 'id' in table ? table.id : table.docId,
        set: selectExcludedColumns(table),
        setWhere: sql`excluded."syncVersion" >= ${table.syncVersion}`,
      });
  }
}

/** Stores the server's documents. One that has outbox entries is held, and its row is untouched. */
export async function storeDocuments(
  connection: Connection,
  documentSet: Schemas['DocumentSet'],
): Promise<void> {
  const unsentDocIds = await listUnsentDocIds(connection);
  for (const collection of COLLECTIONS) {
    const documents: SyncedDocument[] = documentSet[collection] ?? [];
    const heldRows = documents
      .filter(({ id }) => unsentDocIds.has(id))
      .map(document => ({
        docId: document.id,
        collection,
        syncVersion: document.syncVersion,
        document,
      }));
    await upsertRows(connection, heldDocuments, heldRows);
    await upsertRows(
      connection,
      SYNCED_TABLES[collection],
      documents.filter(({ id }) => !unsentDocIds.has(id)),
    );
  }
}

/** Deletes files and their upload records, sent or not. Their media rows may already be gone. */
export async function deleteMediaFiles(
  { connection, storageName, obsoletePaths }: SyncTransaction,
  keys: DocumentKey[],
): Promise<void> {
  const mediaIds = keys.filter(key => key.collection === 'media').map(key => key.id);
  for (const ids of splitForStatements(mediaIds)) {
    await connection.delete(mediaUploads).where(inArray(mediaUploads.mediaId, ids));
  }
  for (const id of mediaIds) {
    obsoletePaths.push(
      getMediaPath(storageName, { id, kind: 'photo' }),
      getMediaPath(storageName, { id, kind: 'signature' }),
    );
  }
}

async function deleteMediaRows(transaction: SyncTransaction, ids: string[]): Promise<void> {
  const { connection, storageName, obsoletePaths } = transaction;
  await connection
    .delete(mediaUploads)
    .where(and(inArray(mediaUploads.mediaId, ids), eq(mediaUploads.state, 'uploaded')));
  const unsentUploads = await connection
    .select({ mediaId: mediaUploads.mediaId })
    .from(mediaUploads)
    .where(inArray(mediaUploads.mediaId, ids));
  const unsentIds = new Set(unsentUploads.map(upload => upload.mediaId));
  const rows = await connection.delete(media).where(inArray(media.id, ids)).returning();
  obsoletePaths.push(
    ...rows.filter(row => !unsentIds.has(row.id)).map(row => getMediaPath(storageName, row)),
  );
}

/** Deletes rows, with the files of media rows. A file that has not been uploaded stays. */
export async function deleteRows(transaction: SyncTransaction, keys: DocumentKey[]): Promise<void> {
  for (const [collection, group] of groupBy(keys, key => key.collection)) {
    const table = SYNCED_TABLES[collection];
    for (const ids of splitForStatements(group.map(key => key.id))) {
      if (collection === 'media') {
        await deleteMediaRows(transaction, ids);
      } else {
        await transaction.connection.delete(table).where(inArray(table.id, ids));
      }
    }
  }
}

/** Stores the server's deletions. One whose document has outbox entries is held. */
export async function storeDeletions(
  transaction: SyncTransaction,
  keys: DocumentKey[],
): Promise<void> {
  const unsentDocIds = await listUnsentDocIds(transaction.connection);
  const heldRows = keys
    .filter(({ id }) => unsentDocIds.has(id))
    .map(({ collection, id }) => ({ docId: id, collection, syncVersion: 0, document: null }));
  for (const chunk of splitForStatements(heldRows)) {
    await transaction.connection
      .insert(heldDocuments)
      .values(chunk)
      .onConflictDoUpdate({ target: heldDocuments.docId, set: { syncVersion: 0, document: null } });
  }
  await deleteRows(
    transaction,
    keys.filter(({ id }) => !unsentDocIds.has(id)),
  );
}

/** Replaces each row whose last outbox entry is gone with the version that was held for it. */
export async function releaseHeldDocuments(transaction: SyncTransaction): Promise<void> {
  const { connection } = transaction;
  const outboxDocIds = connection.select({ docId: outbox.docId }).from(outbox);
  const releasedRows = await connection
    .delete(heldDocuments)
    .where(notInArray(heldDocuments.docId, outboxDocIds))
    .returning();
  for (const [collection, rows] of groupBy(releasedRows, row => row.collection)) {
    const documents = rows.flatMap(row => row.document ?? []);
    await upsertRows(connection, SYNCED_TABLES[collection], documents);
  }
  await deleteRows(
    transaction,
    releasedRows
      .filter(row => row.document === null)
      .map(({ collection, docId }) => ({ collection, id: docId })),
  );
}
