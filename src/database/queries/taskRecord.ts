import { and, eq, like } from 'drizzle-orm';
import type { Connection } from '../client';
import { type AuditEvent, auditEvents } from '../schema/audit';
import { type Handover, handovers } from '../schema/handovers';
import type { Media } from '../schema/media';
import { outbox, type OutboxEntry } from '../schema/sync';
import { comments, type Task, type TaskComment } from '../schema/tasks';
import { listMedia } from './media';
import { isStreamLoaded } from './streams';
import { findTask } from './tasks';

export interface TaskRecord {
  task: Task;
  photos: Media[];
  comments: TaskComment[];
  auditEvents: AuditEvent[];
  /** The handovers that carried the task, oldest first. */
  handovers: Handover[];
  /** This device's changes to the task that the server has not applied, oldest first. */
  unsentEntries: OutboxEntry[];
}

export async function findTaskRecord(
  connection: Connection,
  taskId: string,
): Promise<TaskRecord | null> {
  const task = await findTask(connection, taskId);
  if (!task) {
    return null;
  }
  return {
    task,
    photos: await listMedia(connection, [taskId]),
    comments: await connection.select().from(comments).where(eq(comments.taskId, taskId)),
    auditEvents: await connection.select().from(auditEvents).where(eq(auditEvents.docId, taskId)),
    handovers: await connection
      .select()
      .from(handovers)
      .where(and(eq(handovers.siteId, task.siteId), like(handovers.carriedTaskIds, `%${task.id}%`)))
      .orderBy(handovers.createdAt),
    unsentEntries: await connection
      .select()
      .from(outbox)
      .where(eq(outbox.docId, taskId))
      .orderBy(outbox.sequence),
  };
}

/** No pull updates a task that this device created for a site that it does not sync. */
export async function findCurrentTaskRecord(
  connection: Connection,
  taskId: string,
  activeSiteId: string,
): Promise<TaskRecord | null> {
  const record = await findTaskRecord(connection, taskId);
  if (!record || record.task.siteId === activeSiteId || record.unsentEntries.length > 0) {
    return record;
  }
  return (await isStreamLoaded(connection, record.task.siteId)) ? record : null;
}
