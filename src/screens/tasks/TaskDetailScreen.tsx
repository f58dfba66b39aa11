import type { ReactElement } from 'react';
import { TaskHeading } from '../../components/tasks/TaskHeading';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { findTask } from '../../database/queries/tasks';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import type { ScreenProps } from '../../types/navigation';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const task = useLiveQuery(findTask, route.params.taskId);
  return (
    <Screen header={<ScreenHeader title="Task" />}>
      {task ? <TaskHeading task={task} /> : <Skeleton />}
    </Screen>
  );
}
