import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../utils/durations';
import { useAdapters } from './useAdapters';

const POLL_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

// Polling also notices a resume and a change of the device's clock. One timer serves every caller.
function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach(notify => notify()), POLL_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = undefined;
    }
  };
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useNow(): Date {
  const { timeProvider } = useAdapters();
  const getMinute = useCallback(
    () => Math.floor(timeProvider.now().getTime() / MINUTE_MS),
    [timeProvider],
  );
  const minute = useSyncExternalStore(subscribeToTicks, getMinute);
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
