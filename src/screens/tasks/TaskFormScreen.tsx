import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { TaskForm } from '../../components/tasks/TaskForm';
import { TaskUnavailable } from '../../components/tasks/TaskUnavailable';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findTask } from '../../database/queries/tasks';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import type { ScreenProps } from '../../types/navigation';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactElement {
  const { taskId } = route.params;
  const task = useLiveQuery(findTask, taskId ?? '');
  if (!taskId) {
    return <TaskForm />;
  }
  const placeholder = (
    <Screen header={<ScreenHeader title="Edit task" leading="close" />}>
      {task === null && <TaskUnavailable reason="not_found" />}
    </Screen>
  );
  if (!task) {
    return placeholder;
  }
  return (
    <RecordWorkspaceProvider record={task} fallback={placeholder}>
      <TaskForm task={task} />
    </RecordWorkspaceProvider>
  );
}
