import { and, count, desc, eq, inArray } from 'drizzle-orm';
import { compareTasks, matchesTaskFilter, OPEN_TASK_STATUSES, type TaskFilter } from '../../domain/tasks';
import type { Connection } from '../client';
import { comments, type Task, tasks } from '../schema/tasks';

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

export async function findTask(connection: Connection, taskId: string): Promise<Task | null> {
  return (await connection.select().from(tasks).where(eq(tasks.id, taskId)).get()) ?? null;
}

/** Lists done and cancelled tasks, most recently finished first. */
export async function listFinishedTasks(
  connection: Connection,
  siteId: string,
  filter: TaskFilter,
  limit: number,
): Promise<Task[]> {
  const query = connection
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.siteId, siteId),
        inArray(tasks.status, ['done', 'cancelled']),
        filter.assigneeIds ? inArray(tasks.assigneeId, filter.assigneeIds) : undefined,
      ),
    )
    .orderBy(desc(tasks.statusUpdatedAt), tasks.id);
  if (filter.searchText.trim() === '') {
    return query.limit(limit);
  }
  // SQLite ignores neither accents nor the case of letters outside ASCII.
  return (await query).filter(task => matchesTaskFilter(task, filter)).slice(0, limit);
}

/** Maps the id of each task of the site to its number of comments, if it has any. */
export async function countTaskComments(
  connection: Connection,
  siteId: string,
): Promise<Record<string, number>> {
  const rows = await connection
    .select({ taskId: comments.taskId, commentCount: count() })
    .from(tasks)
    .innerJoin(comments, eq(comments.taskId, tasks.id))
    .where(eq(tasks.siteId, siteId))
    .groupBy(comments.taskId);
  return Object.fromEntries(rows.map(row => [row.taskId, row.commentCount]));
}
