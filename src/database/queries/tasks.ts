import { and, count, desc, eq, inArray, isNull, lt, type SQL, sql } from 'drizzle-orm';
import {
  compareTasks,
  matchesTaskFilter,
  OPEN_TASK_STATUSES,
  TASK_PRIORITIES,
  type TaskFilter,
} from '../../domain/tasks';
import type { Connection } from '../client';
import { comments, type Task, tasks } from '../schema/tasks';

export interface TaskListFilter extends TaskFilter {
  /** Done and cancelled tasks instead of open ones. */
  isFinished: boolean;
  /** Only the open tasks that are overdue at this instant. */
  overdueAt: string | null;
}

export interface TaskPage {
  tasks: Task[];
  /** Includes the tasks past the limit. */
  totalCount: number;
}

type TaskQuery = PromiseLike<Task[]> & { limit(rowCount: number): PromiseLike<Task[]> };

export const ALL_OPEN_TASKS: TaskListFilter = {
  assigneeIds: null,
  searchText: '',
  isFinished: false,
  overdueAt: null,
};

const PRIORITY_CASES = TASK_PRIORITIES.map((priority, rank) => sql`when ${priority} then ${rank}`);

/** The order of `compareTasks`, so that SQLite can apply a limit. */
const OPEN_TASK_ORDER = [
  sql`case ${tasks.priority} ${sql.join(PRIORITY_CASES, sql` `)} end`,
  sql`${tasks.dueAt} nulls last`,
  tasks.createdAt,
];

function matchOpenTasks(siteId: string): SQL | undefined {
  return and(eq(tasks.siteId, siteId), inArray(tasks.status, OPEN_TASK_STATUSES));
}

function matchAssignees({ assigneeIds }: TaskFilter): SQL | undefined {
  return assigneeIds ? inArray(tasks.assigneeId, assigneeIds) : undefined;
}

function matchFilteredOpenTasks(siteId: string, filter: TaskListFilter): SQL | undefined {
  const isOverdue = filter.overdueAt ? lt(tasks.dueAt, filter.overdueAt) : undefined;
  return and(matchOpenTasks(siteId), matchAssignees(filter), isOverdue);
}

/** Sorted by priority, then by due date. */
export async function listOpenTasks(connection: Connection, siteId: string): Promise<Task[]> {
  const rows = await connection.select().from(tasks).where(matchOpenTasks(siteId));
  return rows.sort(compareTasks);
}

/** Reads the open tasks that a handover can carry, those of `userId` first. */
export async function readCarriableTasks(
  connection: Connection,
  siteId: string,
  userId: string,
  limit: number,
): Promise<TaskPage> {
  const rows = await connection
    .select()
    .from(tasks)
    .where(matchOpenTasks(siteId))
    .orderBy(desc(sql`${tasks.assigneeId} is ${userId}`), ...OPEN_TASK_ORDER)
    .limit(limit);
  return { tasks: rows, totalCount: await countOpenTasks(connection, siteId, ALL_OPEN_TASKS) };
}

export async function listCorrectiveTasks(connection: Connection, runId: string): Promise<Task[]> {
  const rows = await connection.select().from(tasks).where(eq(tasks.sourceRunId, runId));
  return rows.sort(compareTasks);
}

export async function findTask(connection: Connection, taskId: string): Promise<Task | null> {
  return (await connection.select().from(tasks).where(eq(tasks.id, taskId)).get()) ?? null;
}

function selectOpenTasks(
  connection: Connection,
  siteId: string,
  filter: TaskListFilter,
): TaskQuery {
  return connection
    .select()
    .from(tasks)
    .where(matchFilteredOpenTasks(siteId, filter))
    .orderBy(...OPEN_TASK_ORDER);
}

function selectFinishedTasks(
  connection: Connection,
  siteId: string,
  filter: TaskFilter,
): TaskQuery {
  const matchStatus = (status: Task['status']): SQL | undefined =>
    and(eq(tasks.siteId, siteId), eq(tasks.status, status), matchAssignees(filter));
  // SQLite merges the two index ranges and stops at the limit. With IN, it sorts every row.
  return connection
    .select()
    .from(tasks)
    .where(matchStatus('done'))
    .unionAll(connection.select().from(tasks).where(matchStatus('cancelled')))
    .orderBy(desc(tasks.statusUpdatedAt), tasks.id);
}

/** Open tasks are sorted by priority and due date, and finished ones most recent first. */
export async function listTasks(
  connection: Connection,
  siteId: string,
  filter: TaskListFilter,
  limit: number,
): Promise<Task[]> {
  const query = filter.isFinished
    ? selectFinishedTasks(connection, siteId, filter)
    : selectOpenTasks(connection, siteId, filter);
  if (filter.searchText.trim() === '') {
    return query.limit(limit);
  }
  // SQLite ignores neither accents nor the case of letters outside ASCII.
  return (await query).filter(task => matchesTaskFilter(task, filter)).slice(0, limit);
}

/** Counts the open tasks that match `filter`, whatever its `isFinished`. */
export async function countOpenTasks(
  connection: Connection,
  siteId: string,
  filter: TaskListFilter,
): Promise<number> {
  if (filter.searchText.trim() === '') {
    return connection.$count(tasks, matchFilteredOpenTasks(siteId, filter));
  }
  const rows = await selectOpenTasks(connection, siteId, filter);
  return rows.filter(task => matchesTaskFilter(task, filter)).length;
}

export function countUnassignedTasks(connection: Connection, siteId: string): Promise<number> {
  return connection.$count(tasks, and(matchOpenTasks(siteId), isNull(tasks.assigneeId)));
}

/** Maps each of `taskIds` that has comments to their number. */
export async function countTaskComments(
  connection: Connection,
  taskIds: string[],
): Promise<Record<string, number>> {
  const rows = await connection
    .select({ taskId: comments.taskId, commentCount: count() })
    .from(comments)
    .where(inArray(comments.taskId, taskIds))
    .groupBy(comments.taskId);
  return Object.fromEntries(rows.map(row => [row.taskId, row.commentCount]));
}
