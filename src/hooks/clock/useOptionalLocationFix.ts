import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LocationReading, Unsubscribe } from '../../adapters/types';
import { getUsableFix, MAX_FIX_AGE_MS } from '../../services/location';
import type { LocationFix } from '../../types/api';
import { useAdapters } from '../app/useAdapters';
import { useResume } from '../app/useResume';

// A provider may send a stationary device no further reading until it is asked again.
const RESTART_INTERVAL_MS = MAX_FIX_AGE_MS - 10_000;

/**
 * Follows the position if the permission is already granted, without prompting or rendering.
 * Returns a stable function that gives the latest fresh fix, or null. `onFix` receives each one.
 */
export function useOptionalLocationFix(
  onFix?: (locationFix: LocationFix) => void,
): () => LocationFix | null {
  const { location, permissions, timeProvider } = useAdapters();
  const [isGranted, setIsGranted] = useState(false);
  const readingRef = useRef<LocationReading | null>(null);

  const checkPermission = useCallback(() => {
    permissions.check('location').then(
      status => setIsGranted(status === 'granted'),
      () => setIsGranted(false),
    );
  }, [permissions]);

  useEffect(checkPermission, [checkPermission]);
  useResume(checkPermission);

  const reportFix = useEffectEvent((locationFix: LocationFix) => onFix?.(locationFix));

  useEffect(() => {
    if (!isGranted) {
      return undefined;
    }
    function handleReading(reading: LocationReading): void {
      const locationFix = getUsableFix(reading, timeProvider.now());
      if (locationFix) {
        readingRef.current = reading;
        reportFix(locationFix);
      }
    }
    // A failure needs no handling: the last reading expires, and the record gets no location.
    const startWatching = (): Unsubscribe => location.watch(handleReading, () => undefined);
    let stopWatching = startWatching();
    const timer = setInterval(() => {
      stopWatching();
      stopWatching = startWatching();
    }, RESTART_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [location, timeProvider, isGranted]);

  return useCallback(
    () => readingRef.current && getUsableFix(readingRef.current, timeProvider.now()),
    [timeProvider],
  );
}
