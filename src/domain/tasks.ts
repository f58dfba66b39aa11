import type { Tone } from '../styles/colors';
import type { Schemas } from '../types/api';
import { HOUR_MS, MINUTE_MS } from '../utils/durations';
import { formatCount, includesSearchText } from '../utils/text';
import type { TimeFormat } from './timeFormat';

type TaskPriority = Schemas['TaskPriority'];
type TaskStatus = Schemas['TaskStatus'];

interface ScheduledTask {
  status: TaskStatus;
  priority: TaskPriority;
  dueAt: string | null;
  createdAt: string;
}

interface BadgeStyle {
  label: string;
  tone: Tone;
}

/** Most urgent first. */
export const TASK_PRIORITIES: TaskPriority[] = ['critical', 'high', 'medium', 'low'];

export const OPEN_TASK_STATUSES: TaskStatus[] = ['open', 'in_progress', 'blocked'];

export const PRIORITY_BADGES: Record<TaskPriority, BadgeStyle> = {
  critical: { label: 'Critical', tone: 'danger' },
  high: { label: 'High', tone: 'warning' },
  medium: { label: 'Medium', tone: 'primary' },
  low: { label: 'Low', tone: 'neutral' },
};

export const STATUS_BADGES: Record<TaskStatus, BadgeStyle> = {
  open: { label: 'Open', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'primary' },
  blocked: { label: 'Blocked', tone: 'warning' },
  done: { label: 'Done', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const SOURCE_LABELS: Record<Schemas['TaskSource'], string> = {
  manual: 'Manual',
  corrective: 'Corrective',
  handover: 'From handover',
};

const NEAR_DUE_MS = 4 * HOUR_MS;

export function isTaskOpen(task: { status: TaskStatus }): boolean {
  return OPEN_TASK_STATUSES.includes(task.status);
}

export function isTaskOverdue(task: Pick<ScheduledTask, 'status' | 'dueAt'>, now: Date): boolean {
  return isTaskOpen(task) && task.dueAt !== null && new Date(task.dueAt) < now;
}

function getDueMs(task: ScheduledTask): number {
  return task.dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(task.dueAt);
}

/** Orders by priority, then by due date with undated tasks last, then by age. */
export function compareTasks(first: ScheduledTask, second: ScheduledTask): number {
  return (
    TASK_PRIORITIES.indexOf(first.priority) - TASK_PRIORITIES.indexOf(second.priority) ||
    getDueMs(first) - getDueMs(second) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

function formatRoughDuration(durationMs: number): string {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.round(minutes / 60);
  if (minutes < 60) {
    return `${minutes} min`;
  }
  return hours < 24 ? `${hours} h` : formatCount(Math.floor(hours / 24), 'day');
}

/** Returns "Due in 2 h", "Due tomorrow 06:24", "Overdue by 1 day", or when the task was closed. */
export function describeTaskTiming(
  task: ScheduledTask & { statusUpdatedAt: string; completedAt: string | null },
  now: Date,
  timeFormat: TimeFormat,
): string {
  if (!isTaskOpen(task)) {
    const closedAt = timeFormat.formatDayAndTime(task.completedAt ?? task.statusUpdatedAt);
    return `${STATUS_BADGES[task.status].label} ${closedAt}`;
  }
  if (task.dueAt === null) {
    return 'No due date';
  }
  const remainingMs = Date.parse(task.dueAt) - now.getTime();
  if (remainingMs < 0) {
    return `Overdue by ${formatRoughDuration(-remainingMs)}`;
  }
  return remainingMs <= NEAR_DUE_MS
    ? `Due in ${formatRoughDuration(remainingMs)}`
    : `Due ${timeFormat.formatDayAndTime(task.dueAt)}`;
}

export interface TaskFilter {
  /** Null matches every task, assigned or not. */
  assigneeIds: string[] | null;
  searchText: string;
}

export function matchesTaskFilter(
  task: { title: string; description: string; assigneeId: string | null },
  { assigneeIds, searchText }: TaskFilter,
): boolean {
  const matchesAssignee = assigneeIds?.some(userId => userId === task.assigneeId) ?? true;
  return matchesAssignee && includesSearchText(`${task.title} ${task.description}`, searchText);
}
