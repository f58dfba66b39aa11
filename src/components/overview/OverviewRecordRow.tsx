import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatShiftHours } from '../../domain/clockText';
import type { OverviewRecord } from '../../domain/overview';
import { getSiteDate } from '../../domain/siteTime';
import { describeTaskTiming, isTaskOverdue, PRIORITY_BADGES } from '../../domain/tasks';
import { formatDuration, type TimeFormat } from '../../domain/timeFormat';
import { useNow } from '../../hooks/app/useNow';
import { useMembers } from '../../hooks/sites/useMembers';
import { useRecordSite } from '../../hooks/sites/useRecordSite';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { OpenIncidentRow } from '../review/OpenIncidentRow';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { FIGURE_STYLES } from './figureStyles';

interface RowProps<SiteRecord> {
  record: SiteRecord;
  timeFormat: TimeFormat;
}

function describeAttendance(
  { shift, workSession }: Schemas['AttendanceRecord'],
  timeFormat: TimeFormat,
  now: Date,
): string {
  const hours = shift && formatShiftHours(shift, timeFormat);
  if (!workSession) {
    return joinDetails(hours, 'not clocked in');
  }
  const startMs = Date.parse(workSession.start);
  return shift
    ? joinDetails(hours, `${formatDuration(startMs - Date.parse(shift.scheduledStart))} late`)
    : joinDetails(
        `Since ${timeFormat.formatTime(workSession.start)}`,
        formatDuration(now.getTime() - startMs),
      );
}

function AttendanceRow({
  record,
  timeFormat,
}: RowProps<Schemas['AttendanceRecord']>): ReactElement {
  const navigation = useNavigation();
  const site = useWorkspace().sites.find(({ id }) => id === record.siteId);
  const name = useMembers().getName(record.userId);
  const { shift, workSession } = record;

  function openRecord(): void {
    if (workSession) {
      navigation.navigate('WorkSession', { workSession });
    } else if (shift && site) {
      const date = getSiteDate(new Date(shift.scheduledStart), site.timezone);
      navigation.navigate('ShiftEditor', { shiftId: shift.id, date, serverShift: shift });
    }
  }

  return (
    <ListRow
      title={name}
      subtitle={describeAttendance(record, timeFormat, useNow())}
      leading={<Avatar name={name} />}
      onPress={openRecord}
    />
  );
}

function ChecklistRow({ record, timeFormat }: RowProps<Schemas['ChecklistRecord']>): ReactElement {
  const navigation = useNavigation();
  const { getName } = useMembers();
  const { icon, tone } = FIGURE_STYLES[record.figure];
  const subtitle = record.completedAt
    ? `Done ${timeFormat.formatTime(record.completedAt)} by ${getName(record.completedBy)}`
    : joinDetails(
        record.dueTime ? `Due ${timeFormat.formatTimeOfDay(record.dueTime)}` : 'Any time',
        record.isStarted ? 'not finished' : 'not started',
      );
  return (
    <ListRow
      title={record.name}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      onPress={
        record.isStarted ? () => navigation.navigate('RunRecord', { runId: record.id }) : undefined
      }
    />
  );
}

function CorrectiveTaskRow({
  record,
  timeFormat,
}: RowProps<Schemas['CorrectiveTaskRecord']>): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <ListRow
      icon={FIGURE_STYLES.correctiveTasks.icon}
      tone={PRIORITY_BADGES[record.priority].tone}
      title={record.title}
      subtitle={describeTaskTiming({ ...record, completedAt: null }, now, timeFormat)}
      subtitleColor={isTaskOverdue(record, now) ? 'danger' : 'textMuted'}
      accessory={<Badge {...PRIORITY_BADGES[record.priority]} />}
      onPress={() => navigation.navigate('TaskDetail', { taskId: record.id })}
    />
  );
}

/** Shows a record's times in the zone of its own site. */
export function OverviewRecordRow({ record }: { record: OverviewRecord }): ReactElement {
  const { timeFormat } = useRecordSite(record.siteId);
  switch (record.type) {
    case 'attendance':
      return <AttendanceRow record={record} timeFormat={timeFormat} />;
    case 'checklist':
      return <ChecklistRow record={record} timeFormat={timeFormat} />;
    case 'task':
      return <CorrectiveTaskRow record={record} timeFormat={timeFormat} />;
    case 'incident':
      return <OpenIncidentRow incident={record} />;
  }
}
