import { useSyncExternalStore } from 'react';
import type { Connection } from '../../database/client';
import { findLocalValue } from '../../database/queries/localValues';
import { countUnsentByState, type UnsentCounts } from '../../database/queries/outbox';
import { LAST_SYNC_KEY } from '../../services/sync/cycle';
import { useLiveQuery } from '../app/useLiveQuery';
import { useUserServices } from '../app/useUserServices';

/** The counts include files to upload. */
export interface SyncStatus extends UnsentCounts {
  isOnline: boolean;
  /** When a cycle last succeeded, by the device's clock. Null before the first. */
  lastSyncedAt: string | null;
  /** Why the last cycle failed, for `describeErrorCode`. Null when it succeeded. */
  lastErrorCode: string | null;
  /** True until the counts have been read. */
  isLoading: boolean;
}

type StoredStatus = Pick<SyncStatus, 'waitingCount' | 'failedCount' | 'lastSyncedAt'>;

const INITIAL_STATUS: StoredStatus = { waitingCount: 0, failedCount: 0, lastSyncedAt: null };

async function readStoredStatus(connection: Connection): Promise<StoredStatus> {
  return {
    ...(await countUnsentByState(connection)),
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
