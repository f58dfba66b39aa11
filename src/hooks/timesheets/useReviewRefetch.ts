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

/** Reads `query` again after a return to the screen, a reconnection, or a confirmed review. */
export function useReviewRefetch({ isFetching, isUninitialized, refetch }: RefetchableQuery): void {
  const isFocused = useIsFocused();
  const { isOnline } = useSyncStatus();
  const reviewCount = useLiveQuery(countConfirmedReviews);
  const isActive = isFocused && isOnline;
  const lastReadRef = useRef({ isActive, reviewCount });

  useEffect(() => {
    // A request that is already running may predate the change, and `refetch` would join it.
    if (isActive && isFetching && lastReadRef.current.reviewCount !== undefined) {
      return;
    }
    const last = lastReadRef.current;
    lastReadRef.current = { isActive, reviewCount };
    const hasNewReview = last.reviewCount !== undefined && last.reviewCount !== reviewCount;
    if (isActive && !isUninitialized && (!last.isActive || hasNewReview)) {
      refetch();
    }
  }, [isActive, isFetching, isUninitialized, reviewCount, refetch]);
}
