import { desc, eq, inArray } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import {
  type EntrySummary,
  listEntrySummaries,
  listUnsentUploads,
} from '../../database/queries/outbox';
import { heldDocuments, outbox, streamCursors } from '../../database/schema/sync';
import { templates, templateVersions } from '../../database/schema/templates';
import { getStreamId, splitForStatements, SYNCED_TABLES } from '../../database/syncedTables';
import { markUploadDiscarded } from '../media/records';
import type { WriteContext } from '../writeContext';
import type { DeviceStorage } from './context';
import { isRunEnding, listDerivedTasks } from './derivedTasks';
import { releaseHeldDocuments } from './documents';
import type { QueueGroup } from './queue';
import { deleteMediaFiles, deleteRows, type DocumentKey } from './rowDeletion';
import { type SyncTransaction, writeAndRemoveFiles } from './transaction';

/** The queue spans organisations, so each upload names its own. */
type DiscardAuthor = Omit<WriteContext, 'orgId'>;

interface DiscardPlan {
  entries: EntrySummary[];
  /** The documents that would exist only if those entries were sent. */
  removedDocuments: DocumentKey[];
}

async function isMissingOnServer(
  connection: Connection,
  key: DocumentKey,
  entry: EntrySummary,
): Promise<boolean> {
  const heldDocument = await connection
    .select()
    .from(heldDocuments)
    .where(eq(heldDocuments.docId, key.id))
    .get();
  if (heldDocument) {
    return heldDocument.document === null;
  }
  const table = SYNCED_TABLES[key.collection];
  const row = await connection
    .select({ syncVersion: table.syncVersion })
    .from(table)
    .where(eq(table.id, key.id))
    .get();
  // The user may have removed the row before its creation was sent.
  return row ? row.syncVersion === 0 : entry.action === 'create';
}

/** Later entries survive unless their document, or one that they depend on, is removed. */
async function planDiscard(connection: Connection, entryIds: Set<string>): Promise<DiscardPlan> {
  const entries: EntrySummary[] = [];
  const removedDocuments = new Map<string | null, DocumentKey>();
  const keptDocIds = new Set<string>();

  for (const entry of await listEntrySummaries(connection)) {
    const { collection, docId, siteId, parentIds } = entry;
    // An entry that was queued again in the meantime may be in flight.
    const isChosen = entryIds.has(entry.id) && entry.state === 'failed';
    if (!isChosen && ![docId, siteId, ...parentIds].some(id => removedDocuments.has(id))) {
      keptDocIds.add(docId);
      continue;
    }
    entries.push(entry);
    const derivedTasks = isRunEnding(entry) ? await listDerivedTasks(connection, siteId) : [];
    const candidates: DocumentKey[] = [
      { collection, id: docId },
      ...derivedTasks.filter(task => task.sourceRunId === docId),
    ];
    for (const key of candidates) {
      if (!keptDocIds.has(key.id) && (await isMissingOnServer(connection, key, entry))) {
        removedDocuments.set(key.id, key);
      }
    }
  }
  return { entries, removedDocuments: [...removedDocuments.values()] };
}

/** Points each template whose current version was just removed at the newest one that remains. */
async function restoreCurrentVersions(
  connection: Connection,
  removedDocuments: DocumentKey[],
): Promise<void> {
  const versionIds = removedDocuments
    .filter(({ collection }) => collection === 'templateVersions')
    .map(({ id }) => id);
  const affectedTemplates = await connection
    .select({ id: templates.id })
    .from(templates)
    .where(inArray(templates.currentVersionId, versionIds));
  for (const { id } of affectedTemplates) {
    const newest = await connection
      .select({ currentVersionId: templateVersions.id, version: templateVersions.number })
      .from(templateVersions)
      .where(eq(templateVersions.templateId, id))
      .orderBy(desc(templateVersions.number))
      .get();
    await connection
      .update(templates)
      .set(newest ?? { currentVersionId: null, version: 0 })
      .where(eq(templates.id, id));
  }
}

async function discardEntries(transaction: SyncTransaction, entryIds: string[]): Promise<void> {
  const { connection } = transaction;
  const { entries, removedDocuments } = await planDiscard(connection, new Set(entryIds));
  for (const ids of splitForStatements(entries.map(entry => entry.id))) {
    await connection.delete(outbox).where(inArray(outbox.id, ids));
  }
  // The server still expects the file of a record whose creation it has applied.
  const uncreatedIds = new Set(
    entries.filter(({ action }) => action === 'create').map(({ docId }) => docId),
  );
  await deleteMediaFiles(
    transaction,
    removedDocuments.filter(({ id }) => uncreatedIds.has(id)),
  );
  await deleteRows(transaction, removedDocuments);
  await releaseHeldDocuments(transaction);
  await restoreCurrentVersions(connection, removedDocuments);
  // A refusal of a whole batch returns no documents, so some rows may have no held version.
  await connection
    .update(streamCursors)
    .set({ needsReload: true })
    .where(inArray(streamCursors.streamId, [...new Set(entries.map(getStreamId))]));
}

async function discardUploads(
  transaction: SyncTransaction,
  author: DiscardAuthor,
  mediaIds: string[],
): Promise<void> {
  const { connection } = transaction;
  const uploads = (await listUnsentUploads(connection)).filter(
    upload => upload.state === 'failed' && mediaIds.includes(upload.mediaId),
  );
  for (const upload of uploads) {
    await markUploadDiscarded(connection, { ...author, orgId: upload.orgId }, upload);
  }
  await deleteMediaFiles(
    transaction,
    uploads.map(upload => ({ collection: 'media', id: upload.mediaId })),
  );
}

/** Deletes a failed group, and returns its rows to the server's state. The caller starts a cycle. */
export function discardGroup(
  context: DeviceStorage & DiscardAuthor,
  group: QueueGroup,
): Promise<void> {
  return writeAndRemoveFiles(context, async transaction => {
    await discardEntries(transaction, group.entryIds);
    await discardUploads(transaction, context, group.mediaIds);
  });
}
