import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Plus } from 'react-native-feather/icons/Plus';
import type { OrgChoice } from '../../hooks/sites/useSitePicker';
import { FirstPullState } from '../sync/FirstPullState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CheckAgainButton } from './CheckAgainButton';

interface OrgWithoutSitesProps {
  org: OrgChoice;
  /** Uses less space, beside other organisations. */
  compact?: boolean;
}

/** Says why an organisation offers no site to choose. */
export function OrgWithoutSites({ org, compact = false }: OrgWithoutSitesProps): ReactElement {
  const navigation = useNavigation();
  if (!org.isLoaded) {
    return <FirstPullState streamId={org.orgId} compact={compact} />;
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
