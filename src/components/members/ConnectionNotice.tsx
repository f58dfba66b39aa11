import type { ReactElement } from 'react';
import { CloudOff } from 'react-native-feather/icons/CloudOff';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Banner } from '../ui/Banner';

interface ConnectionNoticeProps {
  /** Says what needs a connection. */
  message: string;
}

/** Shows only while the phone is offline. */
export function ConnectionNotice({ message }: ConnectionNoticeProps): ReactElement | null {
  return useSyncStatus().isOnline ? null : (
    <Banner tone="warning" icon={CloudOff} title="You are offline." message={message} />
  );
}
