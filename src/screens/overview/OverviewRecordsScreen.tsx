import type { ReactElement } from 'react';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { GroupedList } from '../../components/overview/GroupedList';
import { OverviewRecordRow } from '../../components/overview/OverviewRecordRow';
import { TruncationNotice } from '../../components/overview/TruncationNotice';
import { FIGURE_STYLES } from '../../components/overview/figureStyles';
import { EmptyState } from '../../components/ui/EmptyState';
import { OnlineContent } from '../../components/ui/OnlineContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isManager } from '../../domain/permissions';
import { useRefreshControl } from '../../hooks/app/useRefreshControl';
import { useOverviewRecords } from '../../hooks/overview/useOverview';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { getVisibleData } from '../../store/api/onlineQuery';
import type { ScreenProps } from '../../types/navigation';
import { groupBy } from '../../utils/arrays';

export function OverviewRecordsScreen({ route }: ScreenProps<'OverviewRecords'>): ReactElement {
  const { title, icon, emptyMessage } = FIGURE_STYLES[route.params.figure];
  const { member, sites } = useWorkspace();
  const query = useOverviewRecords(route.params);
  const refreshControl = useRefreshControl(query.refetch);
  const recordsBySiteId = groupBy(getVisibleData(query)?.records ?? [], record => record.siteId);
  const groups = [...recordsBySiteId]
    .map(([siteId, records]) => ({
      key: siteId,
      title: sites.find(({ id }) => id === siteId)?.name ?? 'New site',
      detail: String(records.length),
      items: records,
    }))
    .sort((first, second) => second.items.length - first.items.length);

  if (!isManager(member)) {
    return <UnavailableScreen title={title} />;
  }
  const header = <ScreenHeader title={title} />;
  if (groups.length === 0) {
    return (
      <Screen header={header} refreshControl={refreshControl}>
        <OnlineContent query={query}>
          {() => <EmptyState icon={icon} title="Nothing here" message={emptyMessage} />}
        </OnlineContent>
      </Screen>
    );
  }
  return (
    <Screen scrollable={false} header={header}>
      <GroupedList
        groups={groups}
        refreshControl={refreshControl}
        renderRow={record => <OverviewRecordRow record={record} />}
        header={
          <OnlineContent query={query}>
            {({ records, isTruncated }) =>
              isTruncated && <TruncationNotice recordCount={records.length} />
            }
          </OnlineContent>
        }
      />
    </Screen>
  );
}
