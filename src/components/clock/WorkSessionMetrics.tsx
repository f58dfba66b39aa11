import type { ReactElement } from 'react';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Clock } from 'react-native-feather/icons/Clock';
import type { TimeEntry } from '../../database/schema/attendance';
import { formatHoursAndMinutes } from '../../domain/clockText';
import { getElapsedMs } from '../../domain/workSession';
import { useNow } from '../../hooks/app/useNow';
import { useTodayChecklists } from '../../hooks/checklists/useTodayChecklists';
import { Row } from '../ui/Layout';
import { MetricCard } from '../ui/MetricCard';

interface WorkSessionMetricsProps {
  clockIn: TimeEntry;
}

export function WorkSessionMetrics({ clockIn }: WorkSessionMetricsProps): ReactElement {
  const elapsedMs = getElapsedMs(clockIn, useNow());
  const { doneCount = 0, totalCount = 0 } = useTodayChecklists() ?? {};
  return (
    <Row gap="md" align="stretch">
      <MetricCard label="Hours this shift" value={formatHoursAndMinutes(elapsedMs)} icon={Clock} />
      <MetricCard
        label="Checklists done"
        value={totalCount === 0 ? '–' : `${doneCount}/${totalCount}`}
        icon={Clipboard}
        tone={doneCount === totalCount ? 'success' : 'warning'}
      />
    </Row>
  );
}
