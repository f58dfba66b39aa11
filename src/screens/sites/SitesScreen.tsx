import type { ReactElement } from 'react';
import { Archive } from 'react-native-feather/icons/Archive';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Plus } from 'react-native-feather/icons/Plus';
import { SearchableList } from '../../components/manage/SearchableList';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { Site } from '../../database/schema/organisation';
import { isAdmin, isManager } from '../../domain/permissions';
import { useManagedSites } from '../../hooks/sites/useManagedSites';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/text';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>): ReactElement {
  const { org, member, regions, sites: allSites } = useWorkspace();
  const { getName } = useMembers();
  const archivedSites = isAdmin(member) ? allSites.filter(site => site.archived) : [];
  const sites = [...useManagedSites(), ...archivedSites];

  function describeSite(site: Site): string {
    return joinDetails(
      regions.find(region => region.id === site.regionId)?.name,
      `${site.radiusM} m zone`,
      site.supervisorId ? getName(site.supervisorId) : 'No supervisor',
    );
  }

  function openEditor(siteId?: string): void {
    navigation.navigate('SiteEditor', { orgId: org.id, siteId });
  }

  if (!isManager(member)) {
    return <UnavailableScreen title="Sites" />;
  }
  return (
    <Screen
      header={<ScreenHeader title="Sites" />}
      footer={isAdmin(member) && <Button label="Add site" icon={Plus} onPress={openEditor} />}
      scrollable={false}
    >
      <SearchableList
        items={sites}
        searchLabel="Search sites"
        getKey={site => site.id}
        getSearchText={site => `${site.name} ${describeSite(site)}`}
        renderRow={site => (
          <ListRow
            icon={site.archived ? Archive : MapPin}
            tone={site.archived ? 'neutral' : 'primary'}
            title={site.name}
            subtitle={describeSite(site)}
            accessory={site.archived ? <Badge label="Archived" /> : undefined}
            onPress={() => openEditor(site.id)}
          />
        )}
      />
    </Screen>
  );
}
