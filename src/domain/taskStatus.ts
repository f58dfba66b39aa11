import type { Schemas } from '../types/api';

type TaskStatus = Schemas['TaskStatus'];

export interface TaskActor {
  isManager: boolean;
  isAssignee: boolean;
}

const NEXT_STATUSES: Record<TaskStatus, TaskStatus[]> = {
  open: ['in_progress', 'cancelled'],
  in_progress: ['blocked', 'done'],
  blocked: ['in_progress'],
  done: [],
  cancelled: [],
};

function canRequestStatus(status: TaskStatus, actor: TaskActor): boolean {
  return actor.isManager || (actor.isAssignee && status !== 'cancelled');
}

/** Returns the statuses that `actor` may move a task to in one step. */
export function listNextStatuses(fromStatus: TaskStatus, actor: TaskActor): TaskStatus[] {
  return NEXT_STATUSES[fromStatus].filter(status => canRequestStatus(status, actor));
}
