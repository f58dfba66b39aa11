import type { Connection } from '../client';
import { syncNotices } from '../schema/sync';
import { findLocalValue } from './localValues';
import { countUnsentByState, type UnsentCounts } from './outbox';

export const LAST_SYNC_KEY = 'lastSyncedAt';

/** The counts include files to upload. */
export interface StoredSyncStatus extends UnsentCounts {
  /** Changes that lost a conflict, until the user dismisses them. */
  noticeCount: number;
  /** When a cycle last succeeded, by the device's clock. Null before the first. */
  lastSyncedAt: string | null;
}

export async function readSyncStatus(connection: Connection): Promise<StoredSyncStatus> {
  return {
    ...(await countUnsentByState(connection)),
    noticeCount: await connection.$count(syncNotices),
    lastSyncedAt: await findLocalValue<string>(connection, LAST_SYNC_KEY),
  };
}
