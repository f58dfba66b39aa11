import type { Connection } from '../database/client';
import { comments, type Task } from '../database/schema/tasks';
import { commentFormSchema } from '../domain/taskForm';
import { deleteFormDraft, findFormDraft, storeFormDraft } from './formDrafts';
import { enqueueChange } from './sync/enqueue';
import { getTask, getTaskLabel, listTaskOriginIds } from './taskEntries';
import type { WriteContext } from './writeContext';

export interface NewComment {
  id: string;
  body: string;
}

export async function getCommentDraft(connection: Connection, taskId: string): Promise<string> {
  return (await findFormDraft<string>(connection, 'comment', taskId)) ?? '';
}

export function saveCommentDraft(
  context: WriteContext,
  taskId: string,
  text: string,
): Promise<void> {
  return context.database.write(transaction =>
    storeFormDraft(transaction, 'comment', taskId, text || null),
  );
}

export async function insertComment(
  transaction: Connection,
  context: WriteContext,
  task: Task,
  comment: NewComment,
): Promise<void> {
  const { body } = commentFormSchema.parse(comment);
  const { orgId, siteId } = task;
  const fields = { taskId: task.id, body, createdAt: context.timeProvider.now().toISOString() };
  const insertedRows = await transaction
    .insert(comments)
    .values({ ...fields, id: comment.id, orgId, siteId, authorId: context.userId })
    .onConflictDoNothing()
    .returning({ id: comments.id });
  if (insertedRows.length === 0) {
    return;
  }
  await enqueueChange(transaction, context, {
    collection: 'comments',
    docId: comment.id,
    siteId,
    payload: { action: 'create', ...fields },
    parentIds: listTaskOriginIds(task),
    label: getTaskLabel(task),
  });
}

/** Adds the comment and deletes the task's draft. */
export function addComment(
  context: WriteContext,
  taskId: string,
  comment: NewComment,
): Promise<void> {
  return context.database.write(async transaction => {
    await insertComment(transaction, context, await getTask(transaction, taskId), comment);
    await deleteFormDraft(transaction, 'comment', taskId);
  });
}
