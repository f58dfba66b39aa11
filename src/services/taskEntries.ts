import type { Connection } from '../database/client';
import { findTask } from '../database/queries/tasks';
import type { Task } from '../database/schema/tasks';
import type { Schemas } from '../types/api';
import { CodedError } from '../utils/errors';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

export async function getTask(connection: Connection, taskId: string): Promise<Task> {
  const task = await findTask(connection, taskId);
  if (!task) {
    throw new CodedError('not_found', `task ${taskId} is not on this device`);
  }
  return task;
}

export function getTaskLabel({ title }: Pick<Task, 'title'>): string {
  return `Task: ${title}`;
}

/** Lists the documents whose entries must be applied before `task` exists on the server. */
export function listTaskOriginIds(task: Task): string[] {
  if (task.syncVersion > 0) {
    return [];
  }
  return task.sourceRunId ? [task.id, task.sourceRunId] : [task.id];
}

export function enqueueTaskChange(
  transaction: Connection,
  context: WriteContext,
  task: Task,
  payload: Schemas['TaskEdit'] | Schemas['TaskStatusChange'],
): Promise<void> {
  return enqueueChange(transaction, context, {
    collection: 'tasks',
    docId: task.id,
    siteId: task.siteId,
    payload,
    parentIds: listTaskOriginIds(task),
    label: getTaskLabel(task),
  });
}
