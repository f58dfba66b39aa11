import type { ReactElement } from 'react';
import { UserPlus } from 'react-native-feather/icons/UserPlus';
import type { TaskRecord } from '../../database/queries/taskRecord';
import { canTakeTask } from '../../domain/taskHistory';
import { getTaskActor, listNextStatuses, planStatusMoves } from '../../domain/taskStatus';
import { isTaskOpen } from '../../domain/tasks';
import { useDoubleTapGuard } from '../../hooks/app/useDoubleTapGuard';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { CommentBox } from './CommentBox';
import { FailedCheck } from './FailedCheck';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { TaskFacts } from './TaskFacts';
import { TaskHeading } from './TaskHeading';
import { TaskMenu } from './TaskMenu';
import { TaskPhotos } from './TaskPhotos';
import { TaskStatusBar } from './TaskStatusBar';
import { TaskThread } from './TaskThread';

interface TaskDetailProps {
  record: TaskRecord;
  isOnDevice: boolean;
}

function TaskFooter({ record }: Pick<TaskDetailProps, 'record'>): ReactElement {
  const { task } = record;
  const { member } = useWorkspace();
  const { take } = useTaskActions(task);
  const actor = getTaskActor(task, member);
  // "Mark done" is final, and it appears where "Take this task" or "Resume" was just tapped.
  const isDoneDisabled = useDoubleTapGuard(planStatusMoves(task.status, 'done', actor).length > 0);
  if (listNextStatuses(task.status, actor).length > 0) {
    return <TaskStatusBar record={record} isDoneDisabled={isDoneDisabled} />;
  }
  if (canTakeTask(record, member.userId)) {
    return <Button label="Take this task" icon={UserPlus} onPress={take.run} />;
  }
  return (
    <Typography color="textMuted" align="center">
      Only the assignee or a supervisor can change the status.
    </Typography>
  );
}

export function TaskDetail({ record, isOnDevice }: TaskDetailProps): ReactElement {
  const { task } = record;
  const { member } = useWorkspace();
  const refreshControl = useSyncRefreshControl();
  const isEditable = isOnDevice && isTaskOpen(task);
  const canManage = isEditable && getTaskActor(task, member).isManager;
  return (
    <Screen
      header={<ScreenHeader title="Task" trailing={canManage && <TaskMenu task={task} />} />}
      footer={isEditable && <TaskFooter record={record} />}
      refreshControl={refreshControl}
    >
      {!isOnDevice && <ReadOnlyNotice task={task} />}
      <TaskHeading task={task} />
      <TaskFacts record={record} canAssign={canManage} />
      {task.sourceRunId !== null && <FailedCheck runId={task.sourceRunId} task={task} />}
      <TaskPhotos record={record} isEditable={isEditable} />
      <Section title="Activity">
        <TaskThread record={record} />
        {isOnDevice && <CommentBox task={task} />}
      </Section>
    </Screen>
  );
}
