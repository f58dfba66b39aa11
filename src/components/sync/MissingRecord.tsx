import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { CloudOff, Search } from 'react-native-feather';
import { useSyncNow } from '../../hooks/sync/useSyncNow';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

interface MissingRecordProps {
  /** What the user calls the record, in lower case. */
  noun: string;
}

/** Stands in for a record that is not on the device: it pulls, then says why nothing came. */
export function MissingRecord({ noun }: MissingRecordProps): ReactElement {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const { isOnline, lastErrorCode } = useSyncStatus();
  const [isPulling, setIsPulling] = useState(true);

  useEffect(() => {
    if (isPulling) {
      void syncNow().then(() => setIsPulling(false));
    }
  }, [isPulling, syncNow]);

  if (isPulling && isOnline) {
    return <Skeleton />;
  }
  if (!isOnline || lastErrorCode) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={`This ${noun} is not on this phone yet`}
        message="It appears here as soon as the phone can reach the server."
      >
        <Button label="Retry" variant="secondary" compact onPress={() => setIsPulling(true)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Search}
      tone="neutral"
      title={`This ${noun} was not found`}
      message="It may be more than 30 days old, or belong to another site. If that site is one of yours, switch to it first."
    >
      <Button label="Go back" variant="secondary" compact onPress={navigation.goBack} />
    </EmptyState>
  );
}
