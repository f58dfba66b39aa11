import { listUnsentDocIds } from '../../database/queries/outbox';
import { COLLECTIONS, type StreamAddress } from '../../database/syncedTables';
import type { Schemas } from '../../types/api';
import { RefusalError } from '../../utils/errors';
import type { SyncContext } from './context';
import { findCursor, saveCursor } from './cursors';
import { listDerivedTasks } from './derivedTasks';
import { storeDeletions, storeDocuments } from './documents';
import { startNewEpoch } from './epoch';
import { reportOverriddenVersions } from './notices';
import { requestValidated } from './requests';
import { deleteRows } from './rowDeletion';
import { saveLastServerContact } from './serverContact';
import { deleteStream, deleteStreamRows } from './streamRows';
import { type SyncTransaction, writeAndRemoveFiles } from './transaction';

type Page = Schemas['PullResponse'];

/** After `newEpoch`, the outbox must be drained before any stream is pulled again. */
export type PullOutcome = 'finished' | 'newEpoch';

function requestPage(context: SyncContext, stream: StreamAddress, cursor: string): Promise<Page> {
  const params = { orgId: stream.orgId, siteId: stream.siteId, since: cursor || null };
  return requestValidated<Page>(
    context,
    { url: '/sync/pull', params },
    page => typeof page.cursor === 'string' && Array.isArray(page.deletions),
  );
}

function clearCursor(context: SyncContext, stream: StreamAddress): Promise<void> {
  return context.database.write(connection =>
    saveCursor(connection, stream, { cursor: '', needsReload: true }),
  );
}

async function storePage(transaction: SyncTransaction, userId: string, page: Page): Promise<void> {
  await storeDeletions(transaction, page.deletions);
  await reportOverriddenVersions(transaction.connection, userId, page.documents);
  await storeDocuments(transaction.connection, page.documents);
  await saveLastServerContact(transaction.connection, page.serverTime);
}

/** A task that is still unconfirmed after its completion was settled does not exist on the server. */
async function deleteOrphanedTasks(
  transaction: SyncTransaction,
  stream: StreamAddress,
): Promise<void> {
  const derivedTasks = await listDerivedTasks(transaction.connection, stream.siteId);
  const unsentDocIds = await listUnsentDocIds(transaction.connection);
  await deleteRows(
    transaction,
    derivedTasks.filter(task => !task.isAwaited && !unsentDocIds.has(task.id)),
  );
}

/** Resolves to the last page, which is not stored if it is a reset. */
async function pullChanges(
  context: SyncContext,
  stream: StreamAddress,
  cursor: string,
): Promise<Page> {
  const page = await requestPage(context, stream, cursor);
  if (page.reset) {
    return page;
  }
  await writeAndRemoveFiles(context, async transaction => {
    await storePage(transaction, context.userId, page);
    const progress = page.hasMore ? {} : { isLoaded: true };
    await saveCursor(transaction.connection, stream, { cursor: page.cursor, ...progress });
    if (!page.hasMore) {
      await deleteOrphanedTasks(transaction, stream);
    }
  });
  return page.hasMore ? pullChanges(context, stream, page.cursor) : page;
}

/**
 * Pulls the stream from the beginning over the stored rows, and only then deletes those that did
 * not arrive, so that no screen is ever blank. An interrupted reload starts again.
 */
async function reloadStream(context: SyncContext, stream: StreamAddress): Promise<void> {
  const receivedIds = new Set<string>();
  let page: Page | undefined;
  while (!page || page.hasMore || page.reset) {
    if (page?.reset) {
      receivedIds.clear();
    }
    const nextPage = await requestPage(context, stream, !page || page.reset ? '' : page.cursor);
    for (const collection of COLLECTIONS) {
      nextPage.documents[collection]?.forEach(({ id }) => receivedIds.add(id));
    }
    await writeAndRemoveFiles(context, transaction =>
      storePage(transaction, context.userId, nextPage),
    );
    page = nextPage;
  }
  const changes = { cursor: page.cursor, isLoaded: true, needsReload: false };
  await writeAndRemoveFiles(context, async transaction => {
    await deleteStreamRows(transaction, stream, receivedIds);
    await saveCursor(transaction.connection, stream, changes);
  });
}

async function pullOrReload(context: SyncContext, stream: StreamAddress): Promise<PullOutcome> {
  const { cursor = '', needsReload = false } =
    (await context.database.read(connection => findCursor(connection, stream))) ?? {};
  // Before a reload, a valid cursor is still sent, because only its answer reveals a new epoch.
  const page = cursor || !needsReload ? await pullChanges(context, stream, cursor) : null;
  if (page?.reset === 'epoch') {
    await context.database.write(connection => startNewEpoch(connection, page.serverTime));
    return 'newEpoch';
  }
  if (page?.reset) {
    await clearCursor(context, stream);
  }
  if (page?.reset || needsReload) {
    await reloadStream(context, stream);
  }
  return 'finished';
}

/** Brings the stream's rows up to date, or deletes them if the user has lost access. */
export async function pullStream(
  context: SyncContext,
  stream: StreamAddress,
): Promise<PullOutcome> {
  try {
    return await pullOrReload(context, stream);
  } catch (error) {
    if (error instanceof RefusalError && error.status === 403) {
      await writeAndRemoveFiles(context, transaction => deleteStream(transaction, stream));
    } else if (error instanceof RefusalError && error.code === 'invalid_cursor') {
      await clearCursor(context, stream);
      await reloadStream(context, stream);
    } else {
      throw error;
    }
    return 'finished';
  }
}
