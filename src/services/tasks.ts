import { eq } from 'drizzle-orm';
import { MAX_PHOTO_COUNT } from '../config/limits';
import type { Connection } from '../database/client';
import { listMedia } from '../database/queries/media';
import { findActiveMember } from '../database/queries/organisation';
import { findTaskRecord } from '../database/queries/taskRecord';
import { findTask } from '../database/queries/tasks';
import type { Media } from '../database/schema/media';
import { type Task, tasks } from '../database/schema/tasks';
import { canAccessSite } from '../domain/permissions';
import type { TaskFormValues } from '../domain/taskForm';
import { canTakeTask } from '../domain/taskHistory';
import { getTaskActor, planStatusMoves } from '../domain/taskStatus';
import type { LocationFix } from '../types/api';
import { hasFields } from '../utils/changedFields';
import { CodedError } from '../utils/errors';
import { getCaller, requireManager } from './access';
import { insertComment, type NewComment } from './comments';
import { deleteFormDraft } from './formDrafts';
import type { CapturedMedia } from './media/capture';
import { attachMedia, removeMedia } from './media/records';
import { enqueueChange } from './sync/enqueue';
import { enqueueTaskChange, getTask, getTaskLabel } from './taskEntries';
import type { WriteContext } from './writeContext';

export interface NewTask extends TaskFormValues {
  id: string;
  siteId: string;
  source: 'manual' | 'handover';
}

export type StatusRequest =
  | { status: 'in_progress' | 'cancelled' }
  | { status: 'blocked'; comment: NewComment }
  | { status: 'done'; locationFix: LocationFix | null };

/** Call it inside a write. A worker's task needs source `handover`, and no assignee but the worker. */
export async function insertTask(
  transaction: Connection,
  context: WriteContext,
  newTask: NewTask,
): Promise<void> {
  const { id, siteId, title, description, source, priority, assigneeId, dueAt } = newTask;
  if (source !== 'handover' || (assigneeId !== null && assigneeId !== context.userId)) {
    await requireManager(transaction, context);
  }
  if (await findTask(transaction, id)) {
    return;
  }
  const createdAt = context.timeProvider.now().toISOString();
  const fields = { title, description, source, priority, assigneeId, dueAt, createdAt };
  await transaction.insert(tasks).values({
    ...fields,
    id,
    orgId: context.orgId,
    siteId,
    status: 'open',
    statusUpdatedAt: createdAt,
    createdBy: context.userId,
    updatedAt: createdAt,
  });
  await enqueueChange(transaction, context, {
    collection: 'tasks',
    docId: id,
    siteId,
    payload: { action: 'create', ...fields },
    label: getTaskLabel(fields),
  });
}

export function createTask(context: WriteContext, newTask: NewTask): Promise<void> {
  return context.database.write(transaction => insertTask(transaction, context, newTask));
}

async function updateTask(
  transaction: Connection,
  context: WriteContext,
  task: Task,
  changes: Partial<TaskFormValues>,
): Promise<void> {
  const updatedAt = context.timeProvider.now().toISOString();
  await transaction
    .update(tasks)
    .set({ ...changes, updatedAt })
    .where(eq(tasks.id, task.id));
  await enqueueTaskChange(transaction, context, task, { action: 'edit', changes, updatedAt });
}

/** `changes` holds only what the user changed, so that a colleague's other edits stand. */
export function editTask(
  context: WriteContext,
  taskId: string,
  changes: Partial<TaskFormValues>,
): Promise<void> {
  return context.database.write(async transaction => {
    await requireManager(transaction, context);
    const task = await getTask(transaction, taskId);
    if (changes.assigneeId) {
      const assignee = await findActiveMember(transaction, task.orgId, changes.assigneeId);
      if (!assignee || !canAccessSite(assignee, task.siteId)) {
        const message = `assigneeId ${changes.assigneeId} has no access to siteId ${task.siteId}`;
        throw new CodedError('assignee_unavailable', message);
      }
    }
    if (hasFields(changes)) {
      await updateTask(transaction, context, task, changes);
    }
  });
}

export function takeTask(context: WriteContext, taskId: string): Promise<void> {
  return context.database.write(async transaction => {
    const record = await findTaskRecord(transaction, taskId);
    if (record?.task.assigneeId === context.userId) {
      return;
    }
    if (!record || !canTakeTask(record, context.userId)) {
      throw new CodedError('task_already_assigned', `task ${taskId} is not unassigned or carried`);
    }
    await updateTask(transaction, context, record.task, { assigneeId: context.userId });
  });
}

async function checkPhotoEvidence(connection: Connection, task: Task): Promise<void> {
  if (task.source === 'corrective' && (await listMedia(connection, [task.id])).length === 0) {
    const message = `corrective task ${task.id} needs a photo before status done`;
    throw new CodedError('task_photo_required', message);
  }
}

/** Records every move that leads to `request.status`, or rejects and changes nothing. */
export function changeTaskStatus(
  context: WriteContext,
  taskId: string,
  request: StatusRequest,
): Promise<void> {
  const { status } = request;
  const changedAt = context.timeProvider.now().toISOString();
  return context.database.write(async transaction => {
    const task = await getTask(transaction, taskId);
    if (task.status === status && status !== 'blocked') {
      return;
    }
    const actor = getTaskActor(task, await getCaller(transaction, context));
    const moves = planStatusMoves(task.status, status, actor);
    if (moves.length === 0) {
      const message = `the caller may not move task ${taskId} from ${task.status} to ${status}`;
      throw new CodedError('invalid_status_transition', message);
    }
    const changes: Partial<Task> = { status, statusUpdatedAt: changedAt, updatedAt: changedAt };
    const locationFix = status === 'done' ? request.locationFix : null;
    if (status === 'done') {
      await checkPhotoEvidence(transaction, task);
      changes.completedAt = changedAt;
      changes.completedBy = context.userId;
      changes.lat = locationFix?.lat ?? null;
      changes.lng = locationFix?.lng ?? null;
    }
    if (status === 'blocked') {
      await insertComment(transaction, context, task, request.comment);
      await deleteFormDraft(transaction, 'blockReason', taskId);
    }
    await transaction.update(tasks).set(changes).where(eq(tasks.id, taskId));
    for (const move of moves) {
      await enqueueTaskChange(transaction, context, task, {
        action: 'changeStatus',
        ...move,
        changedAt,
        isAssignee: task.assigneeId === context.userId,
        locationFix: move.status === 'done' ? locationFix : null,
      });
    }
  });
}

export function addTaskPhoto(
  context: WriteContext,
  taskId: string,
  photo: CapturedMedia,
): Promise<void> {
  return context.database.write(async transaction => {
    const task = await getTask(transaction, taskId);
    const photoCount = (await listMedia(transaction, [taskId])).length;
    if (photoCount >= MAX_PHOTO_COUNT) {
      throw new CodedError(
        'media_limit_reached',
        `task ${taskId} already has ${photoCount} photos`,
      );
    }
    await attachMedia(transaction, context, photo, {
      siteId: task.siteId,
      parentCollection: 'tasks',
      parentId: taskId,
      label: getTaskLabel(task),
    });
  });
}

export function removeTaskPhoto(context: WriteContext, photo: Media): Promise<void> {
  return context.database.write(async transaction => {
    const task = await getTask(transaction, photo.parentId);
    if (photo.authorId !== context.userId) {
      throw new CodedError('forbidden', `media ${photo.id} belongs to another user`);
    }
    if (task.status === 'done') {
      throw new CodedError('evidence_locked', `media ${photo.id} is evidence of task ${task.id}`);
    }
    await removeMedia(transaction, context, photo, getTaskLabel(task));
  });
}
