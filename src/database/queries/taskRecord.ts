import { and, eq, like } from 'drizzle-orm';
import { isTaskCarried } from '../../domain/taskStatus';
import { isTaskOpen } from '../../domain/tasks';
import type { Connection } from '../client';
import { type AuditEvent, auditEvents } from '../schema/audit';
import { type Handover, handovers } from '../schema/handovers';
import type { Media } from '../schema/media';
import { outbox, type OutboxEntry } from '../schema/sync';
import { comments, type Task, type TaskComment } from '../schema/tasks';
import { listMedia } from './media';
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

/** An event's device time may be wrong, but the event cannot have happened after it arrived. */
export function getEventTime({ deviceTime, serverTime }: AuditEvent): string {
  return Date.parse(deviceTime) < Date.parse(serverTime) ? deviceTime : serverTime;
}

/** A worker may take an open task that is unassigned, or that a handover carried over. */
export function canTakeTask(record: TaskRecord, userId: string): boolean {
  const { task } = record;
  if (!isTaskOpen(task) || task.assigneeId === userId) {
    return false;
  }
  const reassignments = record.auditEvents.filter(({ action }) => action === 'reassigned');
  const reassignedAt = reassignments.map(getEventTime).sort().pop() ?? null;
  const carriedTimes = record.handovers.map(({ createdAt }) => createdAt);
  return task.assigneeId === null || isTaskCarried(carriedTimes, reassignedAt);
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
