import type { Unsubscribe } from '../../adapters/types';
import type { Database } from '../../database/client';
import type { Schemas } from '../../types/api';
import { createEmitter, type Emitter } from '../../utils/emitter';
import { captureErrorCode } from '../../utils/errors';
import type { ApiClient } from '../api/client';
import type { SyncEngine } from '../sync/engine';
import { runIndependentSteps } from '../sync/requests';
import { createScheduler, type Scheduler } from '../sync/scheduler';
import { type AlertAdapters, alertNewNotifications } from './alerts';
import {
  pullInbox,
  listUnsentChanges,
  type InboxContext,
  sendPreferences,
  sendReceipts,
} from './inbox';
import { startReminderLoop } from './reminderLoop';

export interface NotifierOptions extends AlertAdapters {
  userId: string;
  database: Database;
  apiClient: ApiClient;
  syncEngine: SyncEngine;
}

/** Fetches notifications after each sync cycle, shows them, and keeps reminders scheduled. */
export interface Notifier {
  /** The returned function stops it. Reminders stay scheduled. */
  start(): Unsubscribe;
  /** Resolves when the work that earlier sync cycles caused has ended, well or not. */
  flush(): Promise<void>;
  exchangeEnded: Emitter<void>;
  /** Why the last exchange with the server failed. Null when it succeeded. */
  getLastErrorCode(): string | null;
}

export function createNotifier(options: NotifierOptions): Notifier {
  const { database, apiClient, syncEngine, push } = options;
  const exchangeEnded = createEmitter();
  let schedulers: Scheduler[] = [];
  let lastErrorCode: string | null = null;
  let isFetchNeeded = false;
  let unsentToken: string | null = null;

  async function receiveNotifications(context: InboxContext, signal: AbortSignal): Promise<void> {
    if (isFetchNeeded) {
      isFetchNeeded = false;
      await pullInbox(context).catch((error: unknown) => {
        isFetchNeeded = true;
        throw error;
      });
    }
    if (!signal.aborted) {
      await alertNewNotifications(database, options);
    }
  }

  async function sendToken({ request }: InboxContext): Promise<void> {
    const token = unsentToken;
    if (token) {
      const data: Schemas['PushTokenRequest'] = { token };
      await request({ method: 'PUT', url: '/notifications/push-token', data });
      unsentToken = unsentToken === token ? null : unsentToken;
    }
  }

  function createExchangeLoop(signal: AbortSignal): Scheduler {
    const context: InboxContext = {
      database,
      request: config => apiClient.request({ ...config, signal }),
    };
    return createScheduler(async () => {
      lastErrorCode = await captureErrorCode(() =>
        runIndependentSteps([
          () => receiveNotifications(context, signal),
          () => sendReceipts(context),
          () => sendPreferences(context),
          () => sendToken(context),
        ]),
      );
      exchangeEnded.emit();
      return lastErrorCode === null;
    }, signal);
  }

  async function flush(): Promise<void> {
    await Promise.all(schedulers.map(scheduler => scheduler.requestRun()));
  }

  function start(): Unsubscribe {
    const abortController = new AbortController();
    const exchangeLoop = createExchangeLoop(abortController.signal);
    const reminderLoop = startReminderLoop(options, abortController.signal);
    schedulers = [exchangeLoop, reminderLoop];

    let lastUnsentKey = '';
    // Only a new change starts a run. A failing run also writes, and must wait for its backoff.
    function handleUnsentChanges(changes: unknown[]): void {
      if (changes.length > 0 && JSON.stringify(changes) !== lastUnsentKey) {
        void flush();
      }
      lastUnsentKey = JSON.stringify(changes);
    }

    const subscriptions = [
      syncEngine.events.cycleEnded.subscribe(() => {
        isFetchNeeded = true;
        void flush();
      }),
      // The exchange may have brought preferences from another phone.
      exchangeEnded.subscribe(() => void reminderLoop.requestRun()),
      database.watch(listUnsentChanges, handleUnsentChanges, console.error),
      push.onToken(token => {
        unsentToken = token;
        void exchangeLoop.requestRun();
      }),
    ];
    // The socket and each sync cycle need no token, and the next start registers again.
    push.register().catch((error: unknown) => console.warn(`push registration failed: ${error}`));

    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      abortController.abort();
    };
  }

  return {
    start,
    flush,
    exchangeEnded,
    getLastErrorCode: () => lastErrorCode,
  };
}
