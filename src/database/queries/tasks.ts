import { and, eq, inArray } from 'drizzle-orm';
import { compareTasks, OPEN_TASK_STATUSES } from '../../domain/tasks';
import type { Connection } from '../client';
import { type Task, tasks } from '../schema/tasks';

/** Sorted by priority, then by due date. */
export async function listOpenTasks(connection: Connection, siteId: string): Promise<Task[]> {
  const rows = await connection
    .select()
    .from(tasks)
    .where(and(eq(tasks.siteId, siteId), inArray(tasks.status, OPEN_TASK_STATUSES)));
  return rows.sort(compareTasks);
}

export async function listCorrectiveTasks(connection: Connection, runId: string): Promise<Task[]> {
  const rows = await connection.select().from(tasks).where(eq(tasks.sourceRunId, runId));
  return rows.sort(compareTasks);
}
