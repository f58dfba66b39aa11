import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { TaskForm } from '../../components/tasks/TaskForm';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { UnavailableState } from '../../components/ui/UnavailableState';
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
      {task === null && <UnavailableState reason="not_found" title="This task was not found" />}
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
