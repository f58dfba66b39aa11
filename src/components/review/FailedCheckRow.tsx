import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Check } from 'react-native-feather/icons/Check';
import { Clock } from 'react-native-feather/icons/Clock';
import { Tool } from 'react-native-feather/icons/Tool';
import { User } from 'react-native-feather/icons/User';
import { X } from 'react-native-feather/icons/X';
import { isTaskOpen, isTaskOverdue, STATUS_BADGES } from '../../domain/tasks';
import { useNow } from '../../hooks/app/useNow';
import { useMembers } from '../../hooks/sites/useMembers';
import { useRecordSite } from '../../hooks/sites/useRecordSite';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { RecordRow } from '../ui/RecordRow';

interface FailedCheckRowProps {
  check: Schemas['FailedCheck'];
}

function useTaskBadges(task: Schemas['CorrectiveTaskState'] | null): ReactElement[] {
  const now = useNow();
  const { getName } = useMembers();
  if (!task) {
    return [<Badge key="status" label="No corrective task" />];
  }
  const { label, tone } = STATUS_BADGES[task.status];
  const isOverdue = isTaskOverdue(task, now);
  const badges = [
    <Badge
      key="status"
      icon={isOverdue ? Clock : Tool}
      label={`Fix ${label.toLowerCase()}${isOverdue ? ', overdue' : ''}`}
      tone={isOverdue ? 'danger' : tone}
    />,
  ];
  if (isTaskOpen(task)) {
    badges.push(
      <Badge
        key="assignee"
        icon={User}
        label={task.assigneeId ? getName(task.assigneeId) : 'Unassigned'}
      />,
    );
  }
  return badges;
}

export function FailedCheckRow({ check }: FailedCheckRowProps): ReactElement {
  const navigation = useNavigation();
  const { task, runId } = check;
  const { siteName, timeFormat } = useRecordSite(check.siteId);
  const isFixed = task?.status === 'done';
  return (
    <RecordRow
      leading={<IconTile icon={isFixed ? Check : X} tone={isFixed ? 'success' : 'danger'} />}
      title={check.itemLabel}
      subtitle={joinDetails(
        check.checklistName,
        timeFormat.formatDayAndTime(check.answeredAt),
        siteName,
      )}
      badges={useTaskBadges(task)}
      onPress={() =>
        task
          ? navigation.navigate('TaskDetail', { taskId: task.id })
          : navigation.navigate('RunRecord', { runId })
      }
    />
  );
}
