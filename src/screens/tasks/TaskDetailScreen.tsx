import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { MissingRecord } from '../../components/sync/MissingRecord';
import { TaskDetail } from '../../components/tasks/TaskDetail';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTaskRecord } from '../../hooks/tasks/useTaskRecord';
import type { ScreenProps } from '../../types/navigation';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { record, isOnDevice, isMissing, error, retry } = useTaskRecord(route.params.taskId);
  const placeholder = (
    <Screen header={<ScreenHeader title="Task" />}>
      {isMissing && <MissingRecord noun="task" query={{ error, refetch: retry }} />}
    </Screen>
  );
  if (!record) {
    return placeholder;
  }
  return (
    <RecordWorkspaceProvider record={record.task} fallback={placeholder}>
      <TaskDetail record={record} isOnDevice={isOnDevice} />
    </RecordWorkspaceProvider>
  );
}
