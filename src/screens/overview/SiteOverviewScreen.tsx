import type { ReactElement } from 'react';
import { BarChart2 } from 'react-native-feather/icons/BarChart2';
import { Flag } from 'react-native-feather/icons/Flag';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { FigureBoard } from '../../components/overview/FigureBoard';
import { GroupedList } from '../../components/overview/GroupedList';
import { OverviewRecordRow } from '../../components/overview/OverviewRecordRow';
import { TruncationNotice } from '../../components/overview/TruncationNotice';
import { FIGURE_STYLES } from '../../components/overview/figureStyles';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { OnlineContent } from '../../components/ui/OnlineContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { calculateFigures, type Figure } from '../../domain/overview';
import { isManager } from '../../domain/permissions';
import { useRefreshControl } from '../../hooks/app/useRefreshControl';
import { useOverviewRecords } from '../../hooks/overview/useOverview';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { getVisibleData } from '../../store/api/onlineQuery';
import type { ScreenProps } from '../../types/navigation';
import { groupBy } from '../../utils/arrays';

const FIGURES_BY_URGENCY: Figure[] = [
  'overdue',
  'absent',
  'incidents',
  'correctiveTasks',
  'missed',
  'late',
  'due',
  'onShift',
  'done',
];

export function SiteOverviewScreen({
  navigation,
  route,
}: ScreenProps<'SiteOverview'>): ReactElement {
  const { siteId } = route.params;
  const { member, sites } = useWorkspace();
  const title = sites.find(({ id }) => id === siteId)?.name ?? 'Site';
  const query = useOverviewRecords({ siteId });
  const refreshControl = useRefreshControl(query.refetch);
  const recordsByFigure = groupBy(getVisibleData(query)?.records ?? [], record => record.figure);
  const figures = calculateFigures(figure => recordsByFigure.get(figure)?.length ?? 0);
  const groups = FIGURES_BY_URGENCY.map(figure => ({
    key: figure,
    title: FIGURE_STYLES[figure].title,
    detail: String(figures[figure]),
    items: recordsByFigure.get(figure) ?? [],
  }));

  if (!isManager(member)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <Screen scrollable={false} header={<ScreenHeader title={title} />}>
      <GroupedList
        groups={groups}
        refreshControl={refreshControl}
        renderRow={record => <OverviewRecordRow record={record} />}
        header={
          <OnlineContent query={query}>
            {({ records, isTruncated }) => (
              <>
                <FigureBoard figures={figures} siteId={siteId} />
                {isTruncated && <TruncationNotice recordCount={records.length} />}
              </>
            )}
          </OnlineContent>
        }
        footer={
          <Section title="More about this site">
            <ListGroup>
              <ListRow
                icon={Flag}
                title="Review queue"
                subtitle="Time, failed checks and incidents"
                onPress={() => navigation.navigate('ReviewQueue', { siteId })}
              />
              <ListRow
                icon={BarChart2}
                title="Reports"
                subtitle="This site over time"
                onPress={() => navigation.navigate('Reports', { siteId })}
              />
            </ListGroup>
          </Section>
        }
      />
    </Screen>
  );
}
