import { and, count, inArray, max, notInArray, type SQL, sql } from 'drizzle-orm';
import type { PushEntry } from '../../types/api';
import type { Connection } from '../client';
import { type MediaUpload, mediaUploads } from '../schema/media';
import { outbox, type OutboxEntry } from '../schema/sync';

export type EntryAction = NonNullable<PushEntry['payload']>['action'];

/** An outbox entry without its payload. `action` is null for a deletion. */
export type EntrySummary = Omit<OutboxEntry, 'payload' | 'op' | 'lastServerContactAt'> & {
  action: EntryAction | null;
};

export interface UnsentCounts {
  waitingCount: number;
  failedCount: number;
}

export function listEntrySummaries(connection: Connection): Promise<EntrySummary[]> {
  return connection
    .select({
      sequence: outbox.sequence,
      id: outbox.id,
      orgId: outbox.orgId,
      siteId: outbox.siteId,
      collection: outbox.collection,
      docId: outbox.docId,
      parentIds: outbox.parentIds,
      label: outbox.label,
      createdAt: outbox.createdAt,
      state: outbox.state,
      attempts: outbox.attempts,
      lastError: outbox.lastError,
      action: sql<EntryAction | null>`json_extract(${outbox.payload}, '$.action')`,
    })
    .from(outbox)
    .orderBy(outbox.sequence);
}

export async function listUnsentDocIds(connection: Connection): Promise<Set<string>> {
  const rows = await connection.selectDistinct({ docId: outbox.docId }).from(outbox);
  return new Set(rows.map(row => row.docId));
}

export async function getLastSequence(connection: Connection): Promise<number> {
  const row = await connection
    .select({ sequence: max(outbox.sequence) })
    .from(outbox)
    .get();
  return row?.sequence ?? 0;
}

/** Counts entries and files. A photo counts once, as its entry and then as its file. */
export async function countUnsentByState(connection: Connection): Promise<UnsentCounts> {
  const entryCounts = await connection
    .select({ state: outbox.state, rowCount: count() })
    .from(outbox)
    .groupBy(outbox.state);
  const uploadCounts = await connection
    .select({ state: mediaUploads.state, rowCount: count() })
    .from(mediaUploads)
    .where(matchUnsentUploadWithoutEntry(connection))
    .groupBy(mediaUploads.state);
  const counts = { waitingCount: 0, failedCount: 0 };
  for (const { state, rowCount } of [...entryCounts, ...uploadCounts]) {
    counts[state === 'failed' ? 'failedCount' : 'waitingCount'] += rowCount;
  }
  return counts;
}

/** Counts everything that has not reached the server, whether it is waiting or has failed. */
export async function countUnsentChanges(connection: Connection): Promise<number> {
  const { waitingCount, failedCount } = await countUnsentByState(connection);
  return waitingCount + failedCount;
}

function matchUnsentUploadWithoutEntry(connection: Connection): SQL | undefined {
  return and(
    inArray(mediaUploads.state, ['pending', 'failed']),
    notInArray(mediaUploads.mediaId, connection.select({ docId: outbox.docId }).from(outbox)),
  );
}

/** Lists the files not yet uploaded whose media entry the server has applied, least tried first. */
export function listUnsentUploads(connection: Connection): Promise<MediaUpload[]> {
  return connection
    .select()
    .from(mediaUploads)
    .where(matchUnsentUploadWithoutEntry(connection))
    .orderBy(mediaUploads.attempts, mediaUploads.createdAt);
}
