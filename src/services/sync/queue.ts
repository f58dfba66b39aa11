import { inArray } from 'drizzle-orm';
import type { Connection, Database } from '../../database/client';
import {
  type EntrySummary,
  listEntrySummaries,
  listUnsentUploads,
} from '../../database/queries/outbox';
import { type MediaUpload, mediaUploads } from '../../database/schema/media';
import { type SyncNotice, syncNotices } from '../../database/schema/sync';
import { splitForStatements } from '../../database/syncedTables';
import type { PushEntry } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import { findBlockingEntries } from './dependencies';
import { PENDING_UPLOAD_STATE, QUEUED_ENTRY_STATE, updateEntries } from './outboxState';

/** The unsent entries or files of one piece of work, which the user retries or discards together. */
export interface QueueGroup {
  key: string;
  label: string;
  siteId: string | null;
  collection: PushEntry['collection'];
  createdAt: string;
  /** Null while the group is waiting. */
  failureCode: string | null;
  /** The group's own entries, without those that it holds back. */
  entryIds: string[];
  heldBackCount: number;
  mediaIds: string[];
}

export interface SyncQueue {
  groups: QueueGroup[];
  notices: SyncNotice[];
}

type QueueItem = EntrySummary | MediaUpload;

function getFailureCode(item: QueueItem): string | null {
  return item.state === 'failed' ? item.lastError : null;
}

function getGroupKey(item: QueueItem): string {
  return JSON.stringify(['mediaId' in item, item.siteId, item.label, getFailureCode(item)]);
}

function createEmptyGroup(item: QueueItem): QueueGroup {
  const { label, siteId, createdAt } = item;
  return {
    key: getGroupKey(item),
    label,
    siteId,
    createdAt,
    collection: 'mediaId' in item ? 'media' : item.collection,
    failureCode: getFailureCode(item),
    entryIds: [],
    heldBackCount: 0,
    mediaIds: [],
  };
}

function groupEntries(entries: EntrySummary[]): QueueGroup[] {
  const blockingEntries = findBlockingEntries(entries);
  const groups = groupBy(entries, entry => getGroupKey(blockingEntries.get(entry.id) ?? entry));
  return [...groups.values()].map(members => {
    const group = createEmptyGroup(members[0] as EntrySummary);
    const ownEntries = members.filter(entry => !group.failureCode || entry.state === 'failed');
    return {
      ...group,
      entryIds: ownEntries.map(entry => entry.id),
      heldBackCount: members.length - ownEntries.length,
    };
  });
}

function groupUploads(uploads: MediaUpload[]): QueueGroup[] {
  return [...groupBy(uploads, getGroupKey).values()].map(members => ({
    ...createEmptyGroup(members[0] as MediaUpload),
    mediaIds: members.map(upload => upload.mediaId),
  }));
}

export async function readSyncQueue(connection: Connection): Promise<SyncQueue> {
  return {
    groups: [
      ...groupEntries(await listEntrySummaries(connection)),
      ...groupUploads(await listUnsentUploads(connection)),
    ],
    notices: await connection.select().from(syncNotices).orderBy(syncNotices.createdAt),
  };
}

/** Queues a failed group again. The caller starts a cycle. */
export function requeueGroup(database: Database, group: QueueGroup): Promise<void> {
  return database.write(async connection => {
    await updateEntries(connection, group.entryIds, QUEUED_ENTRY_STATE);
    for (const ids of splitForStatements(group.mediaIds)) {
      await connection
        .update(mediaUploads)
        .set(PENDING_UPLOAD_STATE)
        .where(inArray(mediaUploads.mediaId, ids));
    }
  });
}
