import type { ReactElement } from 'react';
import { useAction } from '../../hooks/app/useAction';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { useSyncErrorCode } from '../../hooks/sync/useSyncErrorCode';
import { useSyncNow } from '../../hooks/sync/useSyncNow';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

interface FirstPullStateProps {
  /** The id of the organisation or the site whose rows are awaited. */
  streamId: string;
  /** Uses less space, for one section of a screen. */
  compact?: boolean;
}

/** Stands in for synced rows: a skeleton, or why the stream's first pull has not finished. */
export function FirstPullState({ streamId, compact = false }: FirstPullStateProps): ReactElement {
  const isLoaded = useIsStreamLoaded(streamId);
  const errorCode = useSyncErrorCode();
  const retry = useAction(useSyncNow());
  if (isLoaded === false && errorCode && !retry.isRunning) {
    return <ErrorState error={{ code: errorCode }} compact={compact} onRetry={retry.run} />;
  }
  return <Skeleton rowCount={compact ? 2 : 4} />;
}
