import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { Clock } from 'react-native-feather/icons/Clock';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useSiteDate } from '../../hooks/checklists/useSiteDate';
import {
  type TodayChecklistSummary,
  useTodayChecklists,
} from '../../hooks/checklists/useTodayChecklists';
import { useUnfinishedRuns } from '../../hooks/checklists/useUnfinishedRuns';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { FirstPullState } from '../sync/FirstPullState';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { ChecklistGroup } from './ChecklistGroup';
import { NoChecklistsState } from './NoChecklistsState';
import { listStyles } from './listStyles';

function DayProgressCard({ rows, doneCount, totalCount }: TodayChecklistSummary): ReactElement {
  const { formatDate } = useTimeFormat();
  const today = useSiteDate();
  const overdueCount = rows.filter(row => row.state === 'overdue').length;
  const isAllDone = doneCount === totalCount;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Column gap="none">
          <Typography variant="detail" color="textMuted">
            {formatDate(today)}
          </Typography>
          <Typography variant="title">{`${doneCount} of ${totalCount} done`}</Typography>
        </Column>
        {overdueCount > 0 && <Badge label={`${overdueCount} overdue`} tone="danger" icon={Clock} />}
        {isAllDone && <Badge label="All done" tone="success" icon={Check} />}
      </Row>
      <ProgressBar
        label="Checklists done today"
        fraction={doneCount / totalCount}
        tone={isAllDone ? 'success' : 'primary'}
      />
    </Card>
  );
}

export function TodayList(): ReactElement {
  const { site } = useWorkspace();
  const today = useTodayChecklists();
  const unfinishedRows = useUnfinishedRuns();
  const refreshControl = useSyncRefreshControl();

  const rows = today?.rows ?? [];
  const groups = [
    { title: 'To do', rows: rows.filter(row => row.state !== 'done') },
    {
      title: 'Unfinished',
      rows: unfinishedRows.filter(({ runId }) => !rows.some(row => row.runId === runId)),
    },
    { title: 'Done', rows: rows.filter(row => row.state === 'done') },
  ].filter(group => group.rows.length > 0);

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={listStyles.scrollContent}>
      {!today && <FirstPullState streamId={site.id} />}
      {today && today.totalCount > 0 && <DayProgressCard {...today} />}
      {today &&
        groups.map(group => (
          <Section key={group.title} title={group.title}>
            <ChecklistGroup rows={group.rows} />
          </Section>
        ))}
      {today && groups.length === 0 && (
        <NoChecklistsState
          title="No checklists today"
          message="Nothing is scheduled at this site."
        />
      )}
    </ScrollView>
  );
}
