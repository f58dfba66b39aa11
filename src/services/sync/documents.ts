import { getTableColumns, notInArray, type SQL, sql } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import { listUnsentDocIds } from '../../database/queries/outbox';
import { heldDocuments, outbox, type SyncedDocument } from '../../database/schema/sync';
import {
  COLLECTIONS,
  splitForStatements,
  SYNCED_TABLES,
  type SyncedTable,
} from '../../database/syncedTables';
import type { Schemas } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import { deleteRows, type DocumentKey } from './rowDeletion';
import type { SyncTransaction } from './transaction';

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
