import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { countConfirmedReviews } from '../../database/queries/attendance';
import { useLiveQuery } from '../app/useLiveQuery';
import { useSyncStatus } from '../sync/useSyncStatus';

interface RefetchableQuery {
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}

/** Reads `query` again after a return to the screen, a change of connectivity, or a new review. */
export function useReviewRefetch({ isFetching, isUninitialized, refetch }: RefetchableQuery): void {
  const isFocused = useIsFocused();
  const { isOnline } = useSyncStatus();
  const reviewCount = useLiveQuery(countConfirmedReviews);
  const stateKey = reviewCount === undefined ? null : `${isFocused}:${isOnline}:${reviewCount}`;
  const handledKeyRef = useRef<string | null>(null);

  useEffect(() => {
    handledKeyRef.current ??= stateKey;
    // A running request may predate the change, and `refetch` would only join it.
    if (stateKey === handledKeyRef.current || isFetching) {
      return;
    }
    handledKeyRef.current = stateKey;
    if (isFocused && !isUninitialized) {
      refetch();
    }
  }, [stateKey, isFocused, isFetching, isUninitialized, refetch]);
}
