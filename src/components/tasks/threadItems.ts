import type { TaskRecord } from '../../database/queries/taskRecord';
import type { OutboxEntry } from '../../database/schema/sync';
import type { Task } from '../../database/schema/tasks';
import type { TaskFormValues } from '../../domain/taskForm';
import { getEventTime } from '../../domain/taskHistory';
import { PRIORITY_BADGES } from '../../domain/tasks';
import type { TimeFormat } from '../../domain/timeFormat';

export interface ThreadItem {
  id: string;
  kind: 'comment' | 'event';
  /** Null for a change that the server made by itself. */
  authorId: string | null;
  /** A comment's body, or the words that follow the author's name. */
  text: string;
  createdAt: string;
  delivery: 'sent' | 'queued' | 'failed';
}

export interface ThreadWording extends Pick<TimeFormat, 'formatDayAndTime'> {
  getName: (userId: string) => string;
}

type ChangedFields = Partial<TaskFormValues> & { status?: Task['status']; mediaId?: null };

interface TaskChange extends Omit<ThreadItem, 'kind' | 'text'> {
  fromStatus?: unknown;
  after: ChangedFields;
}

const CREATION_TEXTS: Record<Task['source'], string> = {
  manual: 'created this task',
  corrective: 'ended the checklist that created this task',
  handover: 'left this task for the next shift',
};

const STATUS_TEXTS: Record<Task['status'], string> = {
  open: 'opened this task',
  in_progress: 'started this task',
  blocked: 'marked this task blocked',
  done: 'marked this task done',
  cancelled: 'cancelled this task',
};

function describeAssignment(
  assigneeId: string | null,
  authorId: string | null,
  { getName }: ThreadWording,
): string {
  if (assigneeId === null) {
    return 'unassigned this task';
  }
  return assigneeId === authorId
    ? 'took this task'
    : `assigned this task to ${getName(assigneeId)}`;
}

function describeChange(change: TaskChange, wording: ThreadWording): string {
  const { status, assigneeId, title, description, priority, dueAt, mediaId } = change.after;
  if (status) {
    const isResumed = status === 'in_progress' && change.fromStatus === 'blocked';
    return isResumed ? 'resumed this task' : STATUS_TEXTS[status];
  }
  const phrases = [
    assigneeId !== undefined && describeAssignment(assigneeId, change.authorId, wording),
    title !== undefined && `changed the title to “${title}”`,
    description !== undefined && 'changed the description',
    priority && `set the priority to ${PRIORITY_BADGES[priority].label.toLowerCase()}`,
    dueAt && `set the due date to ${wording.formatDayAndTime(dueAt)}`,
    dueAt === null && 'removed the due date',
    mediaId === null && 'removed a photo',
  ];
  return phrases.filter(Boolean).join(', ') || 'edited this task';
}

function listUnsentChanges(entries: OutboxEntry[], userId: string): TaskChange[] {
  return entries.flatMap(({ id, payload, createdAt, state }): TaskChange[] => {
    const fields = { id, authorId: userId, createdAt, delivery: state };
    if (payload?.action === 'changeStatus') {
      return [{ ...fields, fromStatus: payload.fromStatus, after: { status: payload.status } }];
    }
    if (payload?.action === 'edit') {
      return [{ ...fields, after: payload.changes as ChangedFields }];
    }
    return [];
  });
}

/** Merges the comments, the history and the unsent changes of `userId`, oldest first. */
export function createThread(
  { task, comments, auditEvents, unsentEntries }: TaskRecord,
  userId: string,
  wording: ThreadWording,
): ThreadItem[] {
  const sentChanges = [...auditEvents]
    .sort((a, b) => a.syncVersion - b.syncVersion)
    .map((event): TaskChange => ({
      id: event.id,
      authorId: event.actorId,
      createdAt: getEventTime(event),
      delivery: 'sent',
      fromStatus: event.before?.status,
      after: event.after ?? {},
    }));
  const events = [...sentChanges, ...listUnsentChanges(unsentEntries, userId)].map(
    (change): ThreadItem => ({ ...change, kind: 'event', text: describeChange(change, wording) }),
  );
  const commentItems = comments.map(
    ({ id, authorId, body, createdAt, syncVersion }): ThreadItem => ({
      id,
      kind: 'comment',
      authorId,
      text: body,
      createdAt,
      delivery: syncVersion === 0 ? 'queued' : 'sent',
    }),
  );
  const creation: ThreadItem = {
    id: task.id,
    kind: 'event',
    authorId: task.createdBy,
    text: CREATION_TEXTS[task.source],
    createdAt: task.createdAt,
    delivery: task.syncVersion === 0 ? 'queued' : 'sent',
  };
  // The sort is stable, so the two moves of one "Mark done" keep their order.
  const items = [...events, ...commentItems].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  return [creation, ...items];
}
