import type { NetworkMonitor, TimeProvider, Unsubscribe } from '../../adapters/types';
import { getLastSequence } from '../../database/queries/outbox';
import { createEmitter } from '../../utils/emitter';
import type { ApiClient } from '../api/client';
import { type Connectivity, createConnectivity } from './connectivity';
import type { DeviceStorage, SyncContext } from './context';
import { createSyncLoops, type StartOptions, type SyncEvents, type SyncLoops } from './loops';

export interface SyncEngineOptions extends DeviceStorage {
  userId: string;
  apiClient: ApiClient;
  network: NetworkMonitor;
  timeProvider: TimeProvider;
}

export interface SyncEngine {
  connectivity: Connectivity;
  events: SyncEvents;
  /** Starts syncing. The returned function stops it and aborts the requests in flight. */
  start(options: StartOptions): Unsubscribe;
  /** Resolves when a full cycle has succeeded or failed. While stopped, it resolves at once. */
  syncNow(): Promise<void>;
  /** The same for a pass over the pending files, which no cycle waits for. */
  uploadNow(): Promise<void>;
  getLastErrorCode(): string | null;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { apiClient, database } = options;
  const connectivity = createConnectivity(options.network, apiClient.serverUrl);
  const events: SyncEvents = {
    realtimeEvent: createEmitter(),
    cycleEnded: createEmitter(),
    entrySuperseded: createEmitter(),
  };
  let runningLoops: SyncLoops | null = null;
  let lastErrorCode: string | null = null;
  events.cycleEnded.subscribe(({ errorCode }) => {
    lastErrorCode = errorCode;
  });

  function watchOutbox(onWrite: () => void): Unsubscribe {
    let highestSequence = 0;
    function handleSequence(sequence: number): void {
      if (sequence > highestSequence) {
        highestSequence = sequence;
        onWrite();
      }
    }
    return database.watch(getLastSequence, handleSequence, console.error);
  }

  function start(startOptions: StartOptions): Unsubscribe {
    const abortController = new AbortController();
    const { signal } = abortController;
    const context: SyncContext = {
      ...options,
      request: config => apiClient.request({ ...config, signal }),
      isOnline: () => connectivity.isOnline() && !signal.aborted,
    };
    const loops = createSyncLoops(context, { ...startOptions, apiClient, events, signal });
    const unsubscribeFromOutbox = watchOutbox(loops.handleWrite);
    const unsubscribeFromNetwork = connectivity.subscribe(() => {
      if (connectivity.isOnline()) {
        loops.handleReconnect();
      }
    });
    runningLoops = loops;
    lastErrorCode = null;
    void loops.syncNow();
    return () => {
      runningLoops = null;
      unsubscribeFromOutbox();
      unsubscribeFromNetwork();
      abortController.abort();
    };
  }

  return {
    connectivity,
    events,
    start,
    syncNow: async () => runningLoops?.syncNow(),
    uploadNow: async () => runningLoops?.uploadNow(),
    getLastErrorCode: () => lastErrorCode,
  };
}
