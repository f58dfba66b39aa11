import type { ReactElement } from 'react';
import { Check } from 'react-native-feather/icons/Check';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Clock } from 'react-native-feather/icons/Clock';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { Slash } from 'react-native-feather/icons/Slash';
import { X } from 'react-native-feather/icons/X';
import type { ChecklistRow, ChecklistState } from '../../database/projections/checklistRows';
import type { RunOverview } from '../../database/projections/runOverviews';
import { getPastSiteDate } from '../../domain/clockHistory';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { Tone } from '../../styles/colors';
import { formatCount, joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import type { IconSource } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface ChecklistListRowProps {
  row: ChecklistRow;
  onPress?: (row: ChecklistRow) => void;
}

const APPEARANCES: Record<ChecklistState, { icon: IconSource; tone: Tone; label?: string }> = {
  due: { icon: Clipboard, tone: 'primary' },
  overdue: { icon: Clock, tone: 'danger', label: 'Overdue' },
  done: { icon: Check, tone: 'success', label: 'Done' },
  missed: { icon: X, tone: 'danger', label: 'Missed' },
  inProgress: { icon: Edit3, tone: 'primary' },
  abandoned: { icon: Slash, tone: 'neutral', label: 'Abandoned' },
};

const GOOD_SCORE_PERCENT = 80;

function describeProgress({ answeredCount, itemCount }: RunOverview): string {
  return `${answeredCount} of ${itemCount} answered`;
}

function useSubtitle({ state, date, dueTime, checklist, overview }: ChecklistRow): string {
  const { formatTime, formatTimeOfDay, formatDayAndTime } = useTimeFormat();
  const { site, member } = useWorkspace();
  const { getName } = useMembers();
  const due = dueTime ? `Due ${formatTimeOfDay(dueTime)}` : 'Any time';

  if (!overview) {
    const size = formatCount(checklist?.itemCount ?? 0, 'item');
    return joinDetails(due, state === 'missed' ? 'not started' : size);
  }
  const { run } = overview;
  const { failCount } = overview.score;
  const actorId = run.endedBy ?? run.userId;
  const byActor = `by ${actorId === member.userId ? 'you' : getName(actorId)}`;
  if (run.completedAt) {
    const isLaterDay = getPastSiteDate(site, new Date(run.completedAt)) > date;
    const time = isLaterDay ? formatDayAndTime(run.completedAt) : formatTime(run.completedAt);
    return joinDetails(`Done ${time} ${byActor}`, failCount > 0 && `${failCount}\u00a0failed`);
  }
  if (run.status === 'abandoned') {
    return joinDetails(`Abandoned ${byActor}`, describeProgress(overview));
  }
  const prefix = checklist ? due : `Started ${formatDayAndTime(run.startedAt)} ${byActor}`;
  return joinDetails(prefix, describeProgress(overview));
}

export function ChecklistListRow({ row, onPress }: ChecklistListRowProps): ReactElement {
  const { icon, tone, label } = APPEARANCES[row.state];
  const score = row.state === 'done' ? (row.overview?.score.percent ?? null) : null;
  const badge =
    score === null ? (
      label && <Badge label={label} tone={tone} />
    ) : (
      <Badge label={`${score}%`} tone={score >= GOOD_SCORE_PERCENT ? 'success' : 'warning'} />
    );
  return (
    <ListRow
      title={row.name}
      subtitle={useSubtitle(row)}
      icon={icon}
      tone={tone}
      accessory={badge}
      onPress={onPress && (() => onPress(row))}
    />
  );
}
