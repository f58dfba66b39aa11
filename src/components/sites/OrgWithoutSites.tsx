import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Plus } from 'react-native-feather/icons/Plus';
import { useAction } from '../../hooks/app/useAction';
import type { OrgChoice } from '../../hooks/sites/useSitePicker';
import { useSyncNow } from '../../hooks/sync/useSyncNow';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { CheckAgainButton } from './CheckAgainButton';

interface OrgWithoutSitesProps {
  org: OrgChoice;
  /** Uses less space, beside other organisations. */
  compact?: boolean;
}

function FirstPullState({ compact }: { compact: boolean }): ReactElement {
  const { isOnline, lastErrorCode } = useSyncStatus();
  const retry = useAction(useSyncNow());
  const errorCode = isOnline ? lastErrorCode : 'network_unavailable';
  if (errorCode && !retry.isRunning) {
    return <ErrorState error={{ code: errorCode }} compact={compact} onRetry={retry.run} />;
  }
  return <Skeleton rowCount={compact ? 2 : 4} />;
}

/** Says why an organisation offers no site to choose. */
export function OrgWithoutSites({ org, compact = false }: OrgWithoutSitesProps): ReactElement {
  const navigation = useNavigation();
  if (!org.isLoaded) {
    return <FirstPullState compact={compact} />;
  }
  if (org.role === 'admin') {
    return (
      <EmptyState
        icon={MapPin}
        title="Add your first site"
        message={`A site is a place where people at ${org.orgName} clock in and run checklists.`}
        compact={compact}
      >
        <Button
          label="Add a site"
          icon={Plus}
          compact={compact}
          onPress={() => navigation.navigate('SiteEditor', { orgId: org.orgId })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MapPin}
      title="You have no site yet"
      message={`Ask your admin at ${org.orgName} to add you to a site.`}
      compact={compact}
    >
      <CheckAgainButton />
    </EmptyState>
  );
}
