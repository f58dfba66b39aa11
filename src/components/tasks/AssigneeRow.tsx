import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { User } from 'react-native-feather/icons/User';
import type { Task } from '../../database/schema/tasks';
import { describeTaskTiming, isTaskOverdue } from '../../domain/tasks';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { spacing } from '../../styles/metrics';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';
import { AssigneeSheet, UNASSIGNED_LABEL } from './AssigneeSheet';

interface AssigneeRowProps {
  task: Task;
  canAssign: boolean;
}

export function AssigneeRow({ task, canAssign }: AssigneeRowProps): ReactElement {
  const { site } = useWorkspace();
  const { getName } = useMembers();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { assign } = useTaskActions(task);
  const [isAssigning, setIsAssigning] = useState(false);
  const isOverdue = isTaskOverdue(task, now);
  const name = task.assigneeId ? getName(task.assigneeId) : UNASSIGNED_LABEL;
  return (
    <>
      <ListRow
        title={name}
        subtitle={joinDetails(
          task.dueAt ? `Due ${timeFormat.formatDayAndTime(task.dueAt)}` : 'No due date',
          isOverdue && describeTaskTiming(task, now, timeFormat).toLowerCase(),
        )}
        subtitleColor={isOverdue ? 'danger' : 'textMuted'}
        icon={task.assigneeId ? undefined : User}
        tone="neutral"
        leading={task.assigneeId ? <Avatar name={name} /> : undefined}
        accessory={
          canAssign && (
            <TextButton
              label={task.assigneeId ? 'Reassign' : 'Assign'}
              onPress={() => setIsAssigning(true)}
              style={styles.action}
            />
          )
        }
      />
      <AssigneeSheet
        visible={isAssigning}
        site={site}
        value={task.assigneeId}
        onChange={assign.run}
        onClose={() => setIsAssigning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's padding without making the row taller.
  action: { marginVertical: -spacing.md },
});
