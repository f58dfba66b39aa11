import { useSyncExternalStore } from 'react';
import { readSyncStatus, type StoredSyncStatus } from '../../database/queries/syncStatus';
import { useLiveQuery } from '../app/useLiveQuery';
import { useUserServices } from '../app/useUserServices';

export interface SyncStatus extends StoredSyncStatus {
  isOnline: boolean;
  /** Why the last cycle failed, for `describeErrorCode`. Null when it succeeded. */
  lastErrorCode: string | null;
  /** True until the counts have been read. */
  isLoading: boolean;
}

const INITIAL_STATUS: StoredSyncStatus = {
  waitingCount: 0,
  failedCount: 0,
  noticeCount: 0,
  lastSyncedAt: null,
};

export function useSyncStatus(): SyncStatus {
  const { connectivity, events, getLastErrorCode } = useUserServices().syncEngine;
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const lastErrorCode = useSyncExternalStore(events.cycleEnded.subscribe, getLastErrorCode);
  const storedStatus = useLiveQuery(readSyncStatus);
  return { ...(storedStatus ?? INITIAL_STATUS), isOnline, lastErrorCode, isLoading: !storedStatus };
}
