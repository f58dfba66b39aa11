import { discardGroup } from '../../services/sync/discard';
import { dismissNotice } from '../../services/sync/notices';
import {
  type QueueGroup,
  readSyncQueue,
  requeueGroup,
  type SyncQueue,
} from '../../services/sync/queue';
import { describeErrorCode } from '../../utils/errorMessages';
import { type Action, useAction } from '../app/useAction';
import { useAdapters } from '../app/useAdapters';
import { useLiveQuery } from '../app/useLiveQuery';
import { useToast } from '../app/useToast';
import { useUserServices } from '../app/useUserServices';

export interface SyncQueueControls {
  /** Undefined while it is being read. */
  queue: SyncQueue | undefined;
  sync: Action<[]>;
  retry: Action<[QueueGroup]>;
  discard: Action<[QueueGroup]>;
  dismiss: Action<[entryId: string]>;
}

export function useSyncQueue(): SyncQueueControls {
  const { database, storageName, syncEngine, userId } = useUserServices();
  const { files, timeProvider } = useAdapters();
  const { showSuccess, showError } = useToast();
  return {
    queue: useLiveQuery(readSyncQueue),
    sync: useAction(async () => {
      await syncEngine.syncNow();
      const { connectivity, getLastErrorCode } = syncEngine;
      const errorCode = connectivity.isOnline() ? getLastErrorCode() : 'network_unavailable';
      if (errorCode) {
        showError(describeErrorCode(errorCode));
      } else {
        showSuccess('Sync finished');
      }
    }),
    retry: useAction(async (group: QueueGroup) => {
      await requeueGroup(database, group);
      void syncEngine.syncNow();
    }),
    discard: useAction(async (group: QueueGroup) => {
      await discardGroup({ database, files, storageName, timeProvider, userId }, group);
      showSuccess('Discarded');
      void syncEngine.syncNow();
    }),
    dismiss: useAction((entryId: string) => dismissNotice(database, entryId)),
  };
}
