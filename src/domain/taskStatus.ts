import type { Schemas } from '../types/api';
import { type Access, isManager } from './permissions';

type TaskStatus = Schemas['TaskStatus'];

export interface TaskActor {
  isManager: boolean;
  isAssignee: boolean;
}

export interface StatusMove {
  fromStatus: TaskStatus;
  status: TaskStatus;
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

/**
 * Returns the moves that take a task to `status`, or none when `actor` may not. Only `done` from
 * `open` takes two.
 */
export function planStatusMoves(
  fromStatus: TaskStatus,
  status: TaskStatus,
  actor: TaskActor,
): StatusMove[] {
  const moves: StatusMove[] =
    fromStatus === 'open' && status === 'done'
      ? [
          { fromStatus, status: 'in_progress' },
          { fromStatus: 'in_progress', status },
        ]
      : [{ fromStatus, status }];
  const isAllowed = moves.every(move =>
    listNextStatuses(move.fromStatus, actor).includes(move.status),
  );
  return isAllowed ? moves : [];
}

export function getTaskActor(
  task: { assigneeId: string | null },
  member: Access & { userId: string },
): TaskActor {
  return { isManager: isManager(member), isAssignee: task.assigneeId === member.userId };
}

/** Returns whether a handover at one of `carriedTimes` came after the last reassignment. */
export function isTaskCarried(carriedTimes: string[], reassignedAt: string | null): boolean {
  return carriedTimes.some(
    carriedAt => reassignedAt === null || Date.parse(reassignedAt) <= Date.parse(carriedAt),
  );
}
