import { useSyncExternalStore } from 'react';
import type { Connection } from '../../database/client';
import { findLocalValue } from '../../database/queries/localValues';
import { countUnsentByState, type UnsentCounts } from '../../database/queries/outbox';
import { syncNotices } from '../../database/schema/sync';
import { LAST_SYNC_KEY } from '../../services/sync/cycle';
import { useLiveQuery } from '../app/useLiveQuery';
import { useUserServices } from '../app/useUserServices';

/** The counts include files to upload. */
export interface SyncStatus extends UnsentCounts {
  isOnline: boolean;
  /** Changes that lost a conflict, until the user dismisses them. */
  noticeCount: number;
  /** When a cycle last succeeded, by the device's clock. Null before the first. */
  lastSyncedAt: string | null;
  /** Why the last cycle failed, for `describeErrorCode`. Null when it succeeded. */
  lastErrorCode: string | null;
  /** True until the counts have been read. */
  isLoading: boolean;
}

type StoredStatus = Pick<
  SyncStatus,
  'waitingCount' | 'failedCount' | 'noticeCount' | 'lastSyncedAt'
>;

const INITIAL_STATUS: StoredStatus = {
  waitingCount: 0,
  failedCount: 0,
  noticeCount: 0,
  lastSyncedAt: null,
};

async function readStoredStatus(connection: Connection): Promise<StoredStatus> {
  return {
    ...(await countUnsentByState(connection)),
    noticeCount: await connection.$count(syncNotices),
    lastSyncedAt: await findLocalValue<string>(connection, LAST_SYNC_KEY),
  };
}

export function useSyncStatus(): SyncStatus {
  const { connectivity, events, getLastErrorCode } = useUserServices().syncEngine;
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const lastErrorCode = useSyncExternalStore(events.cycleEnded.subscribe, getLastErrorCode);
  const storedStatus = useLiveQuery(readStoredStatus);
  return { ...(storedStatus ?? INITIAL_STATUS), isOnline, lastErrorCode, isLoading: !storedStatus };
}
