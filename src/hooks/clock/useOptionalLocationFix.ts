import { useCallback, useEffect, useRef, useState } from 'react';
import type { LocationReading } from '../../adapters/types';
import { getUsableFix } from '../../services/location';
import type { LocationFix } from '../../types/api';
import { useAdapters } from '../app/useAdapters';
import { useResume } from '../app/useResume';

/**
 * Follows the position if the permission is already granted, without prompting or rendering.
 * Returns a stable function that gives the latest fresh fix, or null.
 */
export function useOptionalLocationFix(): () => LocationFix | null {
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

  useEffect(() => {
    function handleReading(reading: LocationReading): void {
      if (getUsableFix(reading, timeProvider.now())) {
        readingRef.current = reading;
      }
    }
    // A failure needs no handling: the last reading expires, and the record gets no location.
    return isGranted ? location.watch(handleReading, () => undefined) : undefined;
  }, [location, timeProvider, isGranted]);

  return useCallback(
    () => readingRef.current && getUsableFix(readingRef.current, timeProvider.now()),
    [timeProvider],
  );
}
