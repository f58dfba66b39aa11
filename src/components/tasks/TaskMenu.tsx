import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { XCircle } from 'react-native-feather/icons/XCircle';
import type { Task } from '../../database/schema/tasks';
import { getTaskActor, listNextStatuses } from '../../domain/taskStatus';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { type MenuAction, MenuButton } from '../ui/MenuButton';

interface TaskMenuProps {
  task: Task;
}

/** What a manager may do to an unfinished task. */
export function TaskMenu({ task }: TaskMenuProps): ReactElement {
  const navigation = useNavigation();
  const { member } = useWorkspace();
  const { changeStatus } = useTaskActions(task);
  const [isCancelling, setIsCancelling] = useState(false);
  const actions: MenuAction[] = [
    {
      label: 'Edit task',
      icon: Edit3,
      onPress: () => navigation.navigate('TaskForm', { taskId: task.id }),
    },
  ];
  if (listNextStatuses(task.status, getTaskActor(task, member)).includes('cancelled')) {
    actions.push({
      label: 'Cancel task',
      icon: XCircle,
      destructive: true,
      onPress: () => setIsCancelling(true),
    });
  }
  return (
    <>
      <MenuButton title="Task" actions={actions} />
      <ConfirmSheet
        visible={isCancelling}
        title="Cancel this task?"
        message="It moves to the finished tasks and cannot be reopened. Its comments and photos stay."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep task"
        destructive
        onConfirm={() => {
          setIsCancelling(false);
          void changeStatus.run({ status: 'cancelled' });
        }}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
