import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { CloudOff } from 'react-native-feather/icons/CloudOff';
import { UploadCloud } from 'react-native-feather/icons/UploadCloud';
import { getRunSyncState } from '../../database/queries/runSync';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';

interface RunSyncBannerProps {
  runId: string;
}

export function RunSyncBanner({ runId }: RunSyncBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const syncState = useLiveQuery(getRunSyncState, runId);
  const { isOnline, lastErrorCode } = useSyncStatus();

  if (syncState === undefined) {
    return null;
  }
  if (syncState === 'synced') {
    return <Banner tone="success" icon={CheckCircle} message="Synced. Your team can see it." />;
  }
  if (syncState === 'failed') {
    return (
      <Banner
        tone="danger"
        icon={AlertCircle}
        message="Saved on this phone, but part of it could not be sent."
        action={<TextButton label="Review" onPress={() => navigation.navigate('SyncQueue')} />}
      />
    );
  }
  if (isOnline && lastErrorCode) {
    return (
      <Banner
        icon={CloudOff}
        message="Saved on this phone. It will sync when the server answers."
      />
    );
  }
  return isOnline ? (
    <Banner icon={UploadCloud} message="Saved on this phone. Syncing now." />
  ) : (
    <Banner icon={CloudOff} message="Saved on this phone. It will sync when you are back online." />
  );
}
