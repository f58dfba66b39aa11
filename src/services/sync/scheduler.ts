import { RETRY_DELAYS_MS } from '../../config/sync';

/** Runs one job at a time, and again with backoff after a failure. */
export interface Scheduler {
  /** Runs the job once more. Resolves when a run that started after this call has ended. */
  requestRun(): Promise<void>;
  /** The same, and it replaces the pending retry. */
  retryNow(): Promise<void>;
}

/** Resolves to true on success, and never rejects. A run during backoff is not an attempt. */
export type Job = (countsAsAttempt: boolean) => Promise<boolean>;

export function getBackoffDelayMs(delaysMs: number[], failureCount: number): number {
  return delaysMs[Math.min(failureCount, delaysMs.length - 1)] as number;
}

export function createScheduler(job: Job, signal: AbortSignal): Scheduler {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function runJob(): Promise<void> {
    isRunQueued = false;
    if (signal.aborted) {
      return;
    }
    if (await job(retryTimer === undefined)) {
      failureCount = 0;
      cancelRetry();
    } else if (retryTimer === undefined && !signal.aborted) {
      retryTimer = setTimeout(retryNow, getBackoffDelayMs(RETRY_DELAYS_MS, failureCount));
      failureCount += 1;
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runJob);
    }
    return lastRun;
  }

  function retryNow(): Promise<void> {
    cancelRetry();
    return requestRun();
  }

  signal.addEventListener('abort', cancelRetry);
  return { requestRun, retryNow };
}
