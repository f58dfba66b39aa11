import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { TaskDetail } from '../../components/tasks/TaskDetail';
import { TaskUnavailable } from '../../components/tasks/TaskUnavailable';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useTaskRecord } from '../../hooks/tasks/useTaskRecord';
import type { ScreenProps } from '../../types/navigation';
import { getErrorCode } from '../../utils/errors';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { record, isOnDevice, error, retry } = useTaskRecord(route.params.taskId);
  const header = <ScreenHeader title="Task" />;
  const errorCode = getErrorCode(error);

  if (errorCode === 'forbidden' || errorCode === 'not_found') {
    return (
      <Screen header={header}>
        <TaskUnavailable reason={errorCode} />
      </Screen>
    );
  }
  const placeholder = (
    <Screen header={header}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton rowCount={4} />}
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
