import type { OutboxEntry } from '../../database/schema/sync';
import type { StreamAddress } from '../../database/syncedTables';
import type { Schemas } from '../../types/api';
import type { Emitter } from '../../utils/emitter';
import { captureErrorCode } from '../../utils/errors';
import type { ApiClient } from '../api/client';
import { uploadPendingFiles } from '../media/upload';
import type { SyncContext } from './context';
import { createSyncCycle } from './cycle';
import { createScheduler } from './scheduler';
import { createRealtimeSocket, type OpenSocket, type RealtimeEvent } from './socket';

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

interface LoopOptions extends StartOptions {
  apiClient: ApiClient;
  events: SyncEvents;
  signal: AbortSignal;
}

export interface SyncLoops {
  syncNow(): Promise<void>;
  uploadNow(): Promise<void>;
  handleWrite(): void;
  handleReconnect(): void;
}

/** Connects the cycle, the uploads and the socket, which all end when `signal` aborts. */
export function createSyncLoops(
  context: SyncContext,
  { apiClient, events, signal, getActiveSite, onMeReceived, openSocket }: LoopOptions,
): SyncLoops {
  const cycle = createSyncCycle(context, {
    getActiveSite,
    onEntrySuperseded: events.entrySuperseded.emit,
    onOutboxDrained: () => void uploadScheduler.requestRun(),
    onMeReceived,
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
