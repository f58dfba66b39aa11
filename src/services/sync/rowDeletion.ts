import { and, eq, inArray } from 'drizzle-orm';
import { media, mediaUploads } from '../../database/schema/media';
import { splitForStatements, SYNCED_TABLES } from '../../database/syncedTables';
import type { Collection } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import { getMediaPath } from '../media/paths';
import type { SyncTransaction } from './transaction';

export interface DocumentKey {
  collection: Collection;
  id: string;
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
