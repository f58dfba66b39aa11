import { type ReactElement, useState } from 'react';
import { Search } from 'react-native-feather/icons/Search';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { FigureBoard } from '../../components/overview/FigureBoard';
import { GroupedList } from '../../components/overview/GroupedList';
import { SiteProgressRow } from '../../components/overview/SiteProgressRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { OnlineContent } from '../../components/ui/OnlineContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { MIN_SEARCHABLE_ITEM_COUNT, SearchField } from '../../components/ui/SearchField';
import {
  countScheduled,
  groupByRegion,
  type SiteOverview,
  sumFigures,
} from '../../domain/overview';
import { isManager } from '../../domain/permissions';
import { useRefreshControl } from '../../hooks/app/useRefreshControl';
import { useOverview } from '../../hooks/overview/useOverview';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { getVisibleData } from '../../store/api/onlineQuery';
import { includesSearchText } from '../../utils/text';

function describeRegionProgress(sites: SiteOverview[]): string {
  const figures = sumFigures(sites);
  const scheduledCount = countScheduled(figures);
  return scheduledCount > 0 ? `${figures.done} of ${scheduledCount} done` : '';
}

export function OverviewScreen(): ReactElement {
  const { member, regions } = useWorkspace();
  const query = useOverview();
  const refreshControl = useRefreshControl(query.refetch);
  const [searchText, setSearchText] = useState('');
  const sites = getVisibleData(query)?.sites ?? [];
  const isSearching = searchText !== '';

  function getRegionName(regionId: string | null): string {
    const fallbackName = regions.length > 0 ? 'Other sites' : 'Sites';
    return regions.find(({ id }) => id === regionId)?.name ?? fallbackName;
  }

  const matches = sites.filter(site =>
    includesSearchText(`${site.name} ${getRegionName(site.regionId)}`, searchText),
  );
  const groups = groupByRegion(matches).map(region => ({
    key: String(region.regionId),
    title: getRegionName(region.regionId),
    detail: describeRegionProgress(region.sites),
    items: region.sites,
  }));

  if (!isManager(member)) {
    return <UnavailableScreen title="All sites" />;
  }
  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader title="All sites">
          {(sites.length >= MIN_SEARCHABLE_ITEM_COUNT || isSearching) && (
            <SearchField label="Search sites" value={searchText} onChange={setSearchText} />
          )}
        </ScreenHeader>
      }
    >
      <GroupedList
        groups={groups}
        refreshControl={refreshControl}
        renderRow={site => <SiteProgressRow site={site} />}
        header={
          <OnlineContent query={query}>
            {() => !isSearching && <FigureBoard figures={sumFigures(sites)} />}
          </OnlineContent>
        }
        footer={
          isSearching && matches.length === 0 ? (
            <EmptyState icon={Search} title="No site matches" message="Try a different name." />
          ) : undefined
        }
      />
    </Screen>
  );
}
