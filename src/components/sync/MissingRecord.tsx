import { type ReactElement, useEffect } from 'react';
import { CloudOff } from 'react-native-feather/icons/CloudOff';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { useSyncNow } from '../../hooks/sync/useSyncNow';
import { describeError } from '../../utils/errorMessages';
import { getErrorCode } from '../../utils/errors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { UnavailableState } from '../ui/UnavailableState';

interface MissingRecordProps {
  /** What the user calls the record, in lower case. */
  noun: string;
  /** The request that reads the record from the server. */
  query: { error?: unknown; isFetching?: boolean; refetch: () => unknown };
}

/** Stands in for a record that is not on the device, and starts a pull that may bring it. */
export function MissingRecord({ noun, query }: MissingRecordProps): ReactElement {
  const syncNow = useSyncNow();
  const errorCode = getErrorCode(query.error);

  useEffect(() => void syncNow(), [syncNow]);

  if (!query.error || query.isFetching) {
    return <Skeleton />;
  }
  if (errorCode === 'forbidden' || errorCode === 'not_found') {
    const title =
      errorCode === 'forbidden' ? `You cannot open this ${noun}` : `This ${noun} was not found`;
    return <UnavailableState reason={errorCode} title={title} />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={`This ${noun} is not on this phone yet`}
      message={describeError(query.error)}
    >
      <Button label="Retry" variant="secondary" icon={RefreshCw} compact onPress={query.refetch} />
    </EmptyState>
  );
}
