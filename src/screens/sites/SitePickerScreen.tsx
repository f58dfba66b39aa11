import { useNavigationState } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { User } from 'react-native-feather/icons/User';
import { NoOrganisationState } from '../../components/sites/NoOrganisationState';
import { OrgWithoutSites } from '../../components/sites/OrgWithoutSites';
import { SiteChoiceList } from '../../components/sites/SiteChoiceList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { MIN_SEARCHABLE_ITEM_COUNT, SearchField } from '../../components/ui/SearchField';
import { type OrgChoice, useSitePicker } from '../../hooks/sites/useSitePicker';
import type { ScreenProps } from '../../types/navigation';

function getTitle(orgs: OrgChoice[] | undefined): string {
  const isSettingUp = orgs?.every(org => org.role === 'admin' && org.sites.length === 0);
  return isSettingUp ? 'Get started' : 'Choose a site';
}

export function SitePickerScreen({ navigation, route }: ScreenProps<'SitePicker'>): ReactElement {
  const { orgs, activeSiteId, isEnteringSite, selectSite } = useSitePicker(route.params?.orgId);
  const isInitialScreen = useNavigationState(state => state.routes[0]?.key === route.key);
  const [searchText, setSearchText] = useState('');
  const siteCount = orgs?.flatMap(org => org.sites).length ?? 0;
  const isSearchable = siteCount >= MIN_SEARCHABLE_ITEM_COUNT;

  const header = (
    <ScreenHeader
      title={getTitle(orgs)}
      leading={isInitialScreen ? 'none' : 'back'}
      trailing={
        isInitialScreen &&
        !isEnteringSite && (
          <IconButton icon={User} label="Profile" onPress={() => navigation.navigate('Profile')} />
        )
      }
    >
      {isSearchable && (
        <SearchField label="Search sites" value={searchText} onChange={setSearchText} />
      )}
    </ScreenHeader>
  );

  if (!orgs) {
    return <Screen header={header} />;
  }
  if (orgs.length <= 1 && siteCount === 0) {
    const [org] = orgs;
    return (
      <Screen header={header}>
        {org ? <OrgWithoutSites org={org} /> : <NoOrganisationState />}
      </Screen>
    );
  }
  return (
    <Screen header={header} scrollable={false}>
      <SiteChoiceList
        orgs={orgs}
        searchText={isSearchable ? searchText : ''}
        activeSiteId={activeSiteId}
        onSelect={selectSite}
      />
    </Screen>
  );
}
