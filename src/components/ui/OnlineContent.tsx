import type { ReactElement, ReactNode } from 'react';
import { CloudOff } from 'react-native-feather/icons/CloudOff';
import { formatDuration } from '../../domain/timeFormat';
import { useNow } from '../../hooks/app/useNow';
import { getVisibleData, type OnlineQuery } from '../../store/api/onlineQuery';
import { MINUTE_MS } from '../../utils/durations';
import { describeError } from '../../utils/errorMessages';
import { getErrorCode } from '../../utils/errors';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import { TextButton } from './TextButton';

interface OnlineContentProps<Data> {
  query: OnlineQuery<Data>;
  /** Uses less space, for one section of a screen. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

function describeAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'a moment ago' : `${formatDuration(ageMs)} ago`;
}

/** Shows an online-only result with its loading and error states, and its age when it is stale. */
export function OnlineContent<Data>({
  query,
  compact,
  children,
}: OnlineContentProps<Data>): ReactElement {
  const now = useNow();
  const { error, isFetching, fulfilledTimeStamp = 0, refetch } = query;
  const errorCode = getErrorCode(error);
  const data = getVisibleData(query);

  if (data === undefined) {
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} compact={compact} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      {error !== undefined && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={errorCode === 'network_unavailable' ? 'You are offline.' : describeError(error)}
          message={`This is from ${describeAge(now.getTime() - fulfilledTimeStamp)}.`}
          action={
            <TextButton label="Retry" color="warning" disabled={isFetching} onPress={refetch} />
          }
        />
      )}
      {children(data)}
    </>
  );
}
