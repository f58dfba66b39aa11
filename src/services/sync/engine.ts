import type { NetworkMonitor, TimeProvider, Unsubscribe } from '../../adapters/types';
import { getLastSequence } from '../../database/queries/outbox';
import type { OutboxEntry } from '../../database/schema/sync';
import type { StreamAddress } from '../../database/syncedTables';
import type { Schemas } from '../../types/api';
import { createEmitter, type Emitter } from '../../utils/emitter';
import { AppError } from '../../utils/errors';
import type { ApiClient } from '../api/client';
import { uploadPendingFiles } from '../media/upload';
import { type Connectivity, createConnectivity } from './connectivity';
import type { DeviceStorage, SyncContext } from './context';
import { createSyncCycle } from './cycle';
import { createScheduler } from './scheduler';
import { createRealtimeSocket, type OpenSocket, type RealtimeEvent } from './socket';

export interface SyncEngineOptions extends DeviceStorage {
  userId: string;
  apiClient: ApiClient;
  network: NetworkMonitor;
  timeProvider: TimeProvider;
}

export interface StartOptions {
  getActiveSite(): StreamAddress | null;
  onMeReceived(me: Schemas['Me']): void;
  /** Without it, the engine opens no socket. */
  openSocket?: OpenSocket;
}

export interface CycleResult {
  /** Null when the cycle succeeded. */
  errorCode: string | null;
}

export interface SyncEvents {
  realtimeEvent: Emitter<RealtimeEvent>;
  cycleEnded: Emitter<CycleResult>;
  /** An entry of this user lost a conflict. */
  entrySuperseded: Emitter<OutboxEntry>;
}

export interface SyncEngine {
  connectivity: Connectivity;
  events: SyncEvents;
  /** Starts syncing. The returned function stops it and aborts the requests in flight. */
  start(options: StartOptions): Unsubscribe;
  /** Resolves when a full cycle has ended, well or not. While stopped, it resolves at once. */
  syncNow(): Promise<void>;
  /** The same for a pass over the pending files, which no cycle waits for. */
  uploadNow(): Promise<void>;
  getLastErrorCode(): string | null;
}

type Controls = Pick<SyncEngine, 'syncNow' | 'uploadNow'>;

/** Resolves to null on success, or to the code of the error. */
async function captureErrorCode(operation: () => Promise<void>): Promise<string | null> {
  try {
    await operation();
    return null;
  } catch (error) {
    if (error instanceof AppError) {
      return error.code;
    }
    console.error(error);
    return 'unknown_error';
  }
}

function startLoops(
  context: SyncContext,
  { apiClient, events, signal }: { apiClient: ApiClient; events: SyncEvents; signal: AbortSignal },
  { getActiveSite, onMeReceived, openSocket }: StartOptions,
): Controls & { handleWrite(): void; handleReconnect(): void } {
  let membershipsKey = '';

  const cycle = createSyncCycle(context, {
    getActiveSite,
    onEntrySuperseded: events.entrySuperseded.emit,
    onOutboxDrained: () => void uploadScheduler.requestRun(),
    onMeReceived(me) {
      // The server chooses a socket's events by the memberships that it had when it opened.
      if (membershipsKey !== JSON.stringify(me.memberships)) {
        membershipsKey = JSON.stringify(me.memberships);
        socket?.disconnect();
      }
      onMeReceived(me);
    },
  });

  const cycleScheduler = createScheduler(async countsAsAttempt => {
    const errorCode = await captureErrorCode(async () => {
      await cycle.run(countsAsAttempt);
      await socket?.connect();
    });
    if (!signal.aborted) {
      events.cycleEnded.emit({ errorCode });
    }
    return errorCode === null;
  }, signal);

  const uploadScheduler = createScheduler(async countsAsAttempt => {
    const errorCode = await captureErrorCode(() =>
      uploadPendingFiles(context, countsAsAttempt, upload => requestPull(upload.siteId)),
    );
    return errorCode === null;
  }, signal);

  function requestPull(streamId: string): void {
    cycle.invalidateStream(streamId);
    void cycleScheduler.requestRun();
  }

  function requestFullCycle(): void {
    cycle.invalidateAll();
    void cycleScheduler.requestRun();
  }

  function handleRealtimeEvent(event: RealtimeEvent): void {
    events.realtimeEvent.emit(event);
    if (event.siteId) {
      requestPull(event.siteId);
    } else {
      // A change to the organisation's stream may be a change to the user's role or sites.
      requestFullCycle();
    }
  }

  const socket =
    openSocket &&
    createRealtimeSocket({
      apiClient,
      openSocket,
      signal,
      onEvent: handleRealtimeEvent,
      onSyncNeeded: requestFullCycle,
    });

  function syncNow(): Promise<void> {
    cycle.invalidateAll();
    return cycleScheduler.retryNow();
  }

  return {
    syncNow,
    uploadNow: uploadScheduler.retryNow,
    handleWrite: () => void cycleScheduler.requestRun(),
    handleReconnect() {
      // A socket of the previous network may look open and deliver nothing.
      socket?.disconnect();
      void syncNow();
    },
  };
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { apiClient, database } = options;
  const connectivity = createConnectivity(options.network, apiClient.serverUrl);
  const events: SyncEvents = {
    realtimeEvent: createEmitter(),
    cycleEnded: createEmitter(),
    entrySuperseded: createEmitter(),
  };
  let controls: Controls | null = null;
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
    const loops = startLoops(context, { apiClient, events, signal }, startOptions);
    const unsubscribeFromOutbox = watchOutbox(loops.handleWrite);
    const unsubscribeFromNetwork = connectivity.subscribe(() => {
      if (connectivity.isOnline()) {
        loops.handleReconnect();
      }
    });
    controls = loops;
    lastErrorCode = null;
    void loops.syncNow();
    return () => {
      controls = null;
      unsubscribeFromOutbox();
      unsubscribeFromNetwork();
      abortController.abort();
    };
  }

  return {
    connectivity,
    events,
    start,
    syncNow: async () => controls?.syncNow(),
    uploadNow: async () => controls?.uploadNow(),
    getLastErrorCode: () => lastErrorCode,
  };
}
