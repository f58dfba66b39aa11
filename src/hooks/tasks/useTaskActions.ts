import type { Task } from '../../database/schema/tasks';
import { changeTaskStatus, editTask, type StatusRequest, takeTask } from '../../services/tasks';
import { type Action, useAction } from '../app/useAction';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useMembers } from '../sites/useMembers';

export interface TaskActions {
  changeStatus: Action<[request: StatusRequest]>;
  take: Action<[]>;
  assign: Action<[assigneeId: string | null]>;
}

const STATUS_TOASTS: Record<StatusRequest['status'], string> = {
  in_progress: 'Task in progress',
  blocked: 'Task marked blocked',
  done: 'Task done',
  cancelled: 'Task cancelled',
};

/** `onStatusError` receives a refused move, in place of the default error toast. */
export function useTaskActions(task: Task, onStatusError?: (error: unknown) => void): TaskActions {
  const context = useWriteContext(task.orgId);
  const { getName } = useMembers();
  const { showSuccess } = useToast();
  const changeStatus = useAction(async (request: StatusRequest) => {
    await changeTaskStatus(context, task.id, request);
    showSuccess(STATUS_TOASTS[request.status]);
  }, onStatusError);
  const take = useAction(async () => {
    await takeTask(context, task.id);
    showSuccess('This task is now yours');
  });
  const assign = useAction(async (assigneeId: string | null) => {
    await editTask(context, task.id, { assigneeId });
    showSuccess(assigneeId ? `Assigned to ${getName(assigneeId)}` : 'Task unassigned');
  });
  return { changeStatus, take, assign };
}
