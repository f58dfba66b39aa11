import { type ReactElement, useState } from 'react';
import { Edit2 } from 'react-native-feather/icons/Edit2';
import { Layers } from 'react-native-feather/icons/Layers';
import { Plus } from 'react-native-feather/icons/Plus';
import { Trash2 } from 'react-native-feather/icons/Trash2';
import { SearchableList } from '../../components/manage/SearchableList';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { DeleteRegionSheet } from '../../components/sites/DeleteRegionSheet';
import { RegionSheet } from '../../components/sites/RegionSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { MenuButton } from '../../components/ui/MenuButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { Region } from '../../database/schema/organisation';
import { isAdmin } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { formatCount } from '../../utils/text';

type OpenSheet = { kind: 'edit'; region?: Region } | { kind: 'delete'; region: Region };

export function RegionsScreen(): ReactElement {
  const workspace = useWorkspace();
  const { member, regions, sites } = workspace;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function countSites(region: Region): number {
    return sites.filter(site => site.regionId === region.id).length;
  }

  function renderRow(region: Region): ReactElement {
    const siteCount = countSites(region);
    const actions = [
      { label: 'Rename', icon: Edit2, onPress: () => setSheet({ kind: 'edit', region }) },
      {
        label: 'Delete',
        icon: Trash2,
        destructive: true,
        onPress: () => setSheet({ kind: 'delete', region }),
      },
    ];
    return (
      <Row gap="none">
        <Column grow>
          <ListRow
            icon={Layers}
            title={region.name}
            subtitle={siteCount > 0 ? formatCount(siteCount, 'site') : 'No sites yet'}
            trailing={null}
            onPress={() => setSheet({ kind: 'edit', region })}
          />
        </Column>
        <MenuButton title={region.name} label={`Actions for ${region.name}`} actions={actions} />
      </Row>
    );
  }

  if (!isAdmin(member)) {
    return <UnavailableScreen title="Regions" />;
  }
  return (
    <>
      <Screen
        header={<ScreenHeader title="Regions" />}
        footer={
          <Button label="Add region" icon={Plus} onPress={() => setSheet({ kind: 'edit' })} />
        }
        scrollable={regions.length === 0}
      >
        {regions.length === 0 ? (
          <EmptyState
            icon={Layers}
            title="No regions yet"
            message="Regions group your sites, so people find theirs quickly."
          />
        ) : (
          <SearchableList
            items={regions}
            searchLabel="Search regions"
            getKey={region => region.id}
            getSearchText={region => region.name}
            renderRow={renderRow}
          />
        )}
      </Screen>
      {sheet?.kind === 'edit' && (
        <RegionSheet directory={workspace} region={sheet.region} onClose={() => setSheet(null)} />
      )}
      {sheet?.kind === 'delete' && (
        <DeleteRegionSheet
          region={sheet.region}
          siteCount={countSites(sheet.region)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
