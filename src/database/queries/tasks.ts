import { and, count, desc, eq, inArray, or, type SQL } from 'drizzle-orm';
import {
  compareTasks,
  matchesTaskFilter,
  OPEN_TASK_STATUSES,
  type TaskFilter,
} from '../../domain/tasks';
import type { Connection } from '../client';
import { comments, type Task, tasks } from '../schema/tasks';

function matchOpenTasks(siteId: string): SQL | undefined {
  return and(eq(tasks.siteId, siteId), inArray(tasks.status, OPEN_TASK_STATUSES));
}

/** Sorted by priority, then by due date. */
export async function listOpenTasks(connection: Connection, siteId: string): Promise<Task[]> {
  const rows = await connection.select().from(tasks).where(matchOpenTasks(siteId));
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
  const matchStatus = (status: Task['status']): SQL | undefined =>
    and(
      eq(tasks.siteId, siteId),
      eq(tasks.status, status),
      filter.assigneeIds ? inArray(tasks.assigneeId, filter.assigneeIds) : undefined,
    );
  // SQLite merges the two index ranges and stops at the limit. With IN, it sorts every row.
  const query = connection
    .select()
    .from(tasks)
    .where(matchStatus('done'))
    .unionAll(connection.select().from(tasks).where(matchStatus('cancelled')))
    .orderBy(desc(tasks.statusUpdatedAt), tasks.id);
  if (filter.searchText.trim() === '') {
    return query.limit(limit);
  }
  // SQLite ignores neither accents nor the case of letters outside ASCII.
  return (await query).filter(task => matchesTaskFilter(task, filter)).slice(0, limit);
}

/** Maps the site's open tasks and `finishedTaskIds` to their number of comments, if they have any. */
export async function countTaskComments(
  connection: Connection,
  siteId: string,
  finishedTaskIds: string[],
): Promise<Record<string, number>> {
  const openTaskIds = connection.select({ id: tasks.id }).from(tasks).where(matchOpenTasks(siteId));
  const rows = await connection
    .select({ taskId: comments.taskId, commentCount: count() })
    .from(comments)
    .where(
      or(
        inArray(comments.taskId, openTaskIds),
        // With an empty list, SQLite would scan the table.
        finishedTaskIds.length > 0 ? inArray(comments.taskId, finishedTaskIds) : undefined,
      ),
    )
    .groupBy(comments.taskId);
  return Object.fromEntries(rows.map(row => [row.taskId, row.commentCount]));
}
