import { and, eq, gt, lt, lte, or } from 'drizzle-orm';
import { RESEND_WINDOW_MS } from '../../config/sync';
import type { Connection } from '../../database/client';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { getLastSequence } from '../../database/queries/outbox';
import { mediaUploads } from '../../database/schema/media';
import { heldDocuments, outbox, sentEntries, streamCursors } from '../../database/schema/sync';
import { splitForStatements, SYNCED_TABLES } from '../../database/syncedTables';
import { PENDING_UPLOAD_STATE, QUEUED_ENTRY_STATE } from './outboxState';
import { findLastServerContact } from './serverContact';

/** The outbox entries that were queued when the last restore was detected. */
interface Resend {
  lastSequence: number;
  /** By the server's clock. */
  startedAt: string;
}

const RESEND_KEY = 'resend';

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
 * entries and files again in their original order, and clears every cursor and version.
 */
export async function startNewEpoch(connection: Connection, serverTime: string): Promise<void> {
  await deleteExpiredSentEntries(connection, serverTime);
  for (const entries of splitForStatements(await connection.delete(sentEntries).returning())) {
    await connection.insert(outbox).values(entries).onConflictDoNothing();
  }
  // An entry or a file may have been refused only because the backup lacks its parent.
  await connection.update(outbox).set(QUEUED_ENTRY_STATE);
  await connection
    .update(mediaUploads)
    .set(PENDING_UPLOAD_STATE)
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
  const resend: Resend = { lastSequence: await getLastSequence(connection), startedAt: serverTime };
  await saveLocalValue(connection, RESEND_KEY, resend);
}

/**
 * Queues again the resent entries that the server refused. One may depend on a colleague's work,
 * which returns only when that colleague's device next syncs.
 */
export async function requeueResentEntries(connection: Connection): Promise<void> {
  const resend = await findLocalValue<Resend>(connection, RESEND_KEY);
  const serverTime = await findLastServerContact(connection);
  if (resend && serverTime && resend.startedAt >= getResendCutoff(serverTime)) {
    await connection
      .update(outbox)
      .set({ state: 'queued' })
      .where(and(eq(outbox.state, 'failed'), lte(outbox.sequence, resend.lastSequence)));
  }
}
