import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/types/api';
import { createEntry } from '../api/account';
import { getShift, type SampleShift, type ShiftName } from './shifts';
import type { SampleSite } from './sites';
import { createCommentEntry, createStatusEntry } from './taskEntries';
import { addMinutes, DAY_MINUTES, HOUR_MINUTES } from './time';

interface TaskDefinition {
  title: string;
  description: string;
  priority: Schemas['TaskPriority'];
  /** The shift in which the supervisor creates the task. Its worker is the assignee. */
  daysAgo: number;
  shiftName: ShiftName;
  dueInDays: number;
  status: 'open' | 'in_progress' | 'blocked' | 'done';
  workerComment?: string;
  supervisorReply?: string;
}

/** A manual task that nobody has finished. */
export interface SampleOpenTask {
  taskId: string;
  createdAt: string;
}

const TASKS: TaskDefinition[] = [
  {
    title: 'Build the promotion end display',
    description: 'Follow the planogram on the office door.',
    priority: 'medium',
    daysAgo: 11,
    shiftName: 'early',
    dueInDays: 1,
    status: 'done',
    workerComment: 'Built. We were two cases of pasta short, so I filled the gap with sauce.',
    supervisorReply: 'Looks good, thank you.',
  },
  {
    title: 'Remove the recalled hummus',
    description: 'All 200 g pots from batch L4417. Keep them in the chiller, marked not for sale.',
    priority: 'critical',
    daysAgo: 7,
    shiftName: 'late',
    dueInDays: 0,
    status: 'done',
    workerComment: '14 pots removed and labelled.',
  },
  {
    title: 'Replace light in stock room',
    description: 'The tube above the dry goods rack flickers.',
    priority: 'medium',
    daysAgo: 3,
    shiftName: 'late',
    dueInDays: 1,
    status: 'blocked',
    workerComment: 'We have no tubes of this length.',
    supervisorReply: 'Ordered. They should come with the next delivery.',
  },
  {
    title: 'Count the wine and spirits',
    description: 'Count the shelf and the cage separately.',
    priority: 'high',
    daysAgo: 1,
    shiftName: 'late',
    dueInDays: 2,
    status: 'in_progress',
    workerComment: 'Wine is counted. Spirits still to do.',
  },
  {
    title: 'Restock till rolls',
    description: 'Spare boxes are under the office desk.',
    priority: 'medium',
    daysAgo: 1,
    shiftName: 'early',
    dueInDays: 2,
    status: 'open',
  },
  {
    title: 'Label the new shelf',
    description: 'Print price labels for the free-from range.',
    priority: 'low',
    daysAgo: 2,
    shiftName: 'early',
    dueInDays: 5,
    status: 'open',
  },
];

function addProgress(
  { outbox, supervisor }: SampleSite,
  { worker, start }: SampleShift,
  taskId: string,
  { status, workerComment, supervisorReply }: TaskDefinition,
): void {
  const startedAt = addMinutes(start, 2 * HOUR_MINUTES);
  const stoppedAt = addMinutes(startedAt, 40);
  if (status !== 'open') {
    outbox.add(worker, createStatusEntry(taskId, 'open', 'in_progress', startedAt));
  }
  if (workerComment) {
    outbox.add(worker, createCommentEntry(taskId, workerComment, stoppedAt));
  }
  if (status === 'blocked' || status === 'done') {
    outbox.add(worker, createStatusEntry(taskId, 'in_progress', status, stoppedAt));
  }
  if (supervisorReply) {
    outbox.add(supervisor, createCommentEntry(taskId, supervisorReply, addMinutes(stoppedAt, 25)));
  }
}

/** Assigns manual tasks and works on them. Resolves to those that are still open. */
export async function loadTasks(
  site: SampleSite,
  shifts: SampleShift[],
): Promise<SampleOpenTask[]> {
  const openTasks: SampleOpenTask[] = [];
  for (const task of TASKS) {
    const shift = getShift(shifts, task.daysAgo, task.shiftName);
    const taskId = randomUUID();
    const createdAt = addMinutes(shift.start, HOUR_MINUTES);
    const payload: Schemas['TaskCreate'] = {
      action: 'create',
      title: task.title,
      description: task.description,
      source: 'manual',
      priority: task.priority,
      assigneeId: shift.worker.userId,
      dueAt: addMinutes(shift.end, task.dueInDays * DAY_MINUTES),
      createdAt,
    };
    // The supervisor writes first, so the outbox pushes every task before the work on it.
    site.outbox.add(site.supervisor, createEntry('tasks', payload, taskId, createdAt));
    addProgress(site, shift, taskId, task);
    if (task.status !== 'done') {
      openTasks.push({ taskId, createdAt });
    }
  }
  await site.outbox.flush();
  return openTasks;
}
