import type { Adapters, LocationFailure, LocationReading, Unsubscribe } from '../adapters/types';
import { MAX_FIX_ACCURACY_M } from '../domain/geofence';
import type { LocationFix } from '../types/api';

export const MAX_FIX_AGE_MS = 30_000;
export const FIX_TIMEOUT_MS = 20_000;

export type LocationSearch =
  | { status: 'fixed'; locationFix: LocationFix }
  | { status: 'locating' | 'no_fix' | 'denied' | 'services_disabled' };

/** Returns the reading as a fix, or null when it is too old or too inaccurate to use. */
export function getUsableFix(reading: LocationReading, now: Date): LocationFix | null {
  const { timestampMs, ...locationFix } = reading;
  const isFresh = Math.abs(now.getTime() - timestampMs) < MAX_FIX_AGE_MS;
  // iOS reports an invalid position with a negative accuracy.
  const isAccurate = reading.accuracyM >= 0 && reading.accuracyM <= MAX_FIX_ACCURACY_M;
  return isFresh && isAccurate ? locationFix : null;
}

/**
 * Reports each usable fix, `no_fix` after `FIX_TIMEOUT_MS` without one, and `locating` when the
 * last fix expires. The search continues after `no_fix`, so a late fix is still reported.
 */
export function watchLocationFix(
  { location, timeProvider }: Pick<Adapters, 'location' | 'timeProvider'>,
  onChange: (search: LocationSearch) => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function replaceTimer(onTimeout: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, delayMs);
  }

  function handleReading(reading: LocationReading): void {
    const now = timeProvider.now();
    const locationFix = getUsableFix(reading, now);
    if (locationFix) {
      replaceTimer(startSearch, reading.timestampMs + MAX_FIX_AGE_MS - now.getTime());
      onChange({ status: 'fixed', locationFix });
    }
  }

  function handleFailure(failure: LocationFailure): void {
    // `unavailable` is transient, so the running timer decides the outcome.
    if (failure !== 'unavailable') {
      clearTimeout(timer);
      onChange({ status: failure === 'permission_denied' ? 'denied' : 'services_disabled' });
    }
  }

  // A provider may send a stationary device no further reading until it is asked again.
  function startSearch(): void {
    unsubscribe?.();
    onChange({ status: 'locating' });
    replaceTimer(() => onChange({ status: 'no_fix' }), FIX_TIMEOUT_MS);
    unsubscribe = location.watch(handleReading, handleFailure);
  }

  startSearch();
  return () => {
    clearTimeout(timer);
    unsubscribe?.();
  };
}
