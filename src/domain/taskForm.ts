import { z } from 'zod';
import { MAX_PARAGRAPH_LENGTH, MAX_TITLE_LENGTH } from '../config/limits';
import { addDaysToDate, getSiteDate, getSiteInstant } from './siteTime';
import { TASK_PRIORITIES } from './tasks';
import { createParagraphSchema } from './textSchemas';

export const taskFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Say what needs doing')
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer`),
  description: z.string().trim().max(MAX_PARAGRAPH_LENGTH, 'Use 2,000 characters or fewer'),
  priority: z.enum(TASK_PRIORITIES),
  dueAt: z.string().nullable(),
  assigneeId: z.string().nullable(),
});

export type TaskFormValues = z.infer<typeof taskFormSchema>;

export const EMPTY_TASK_FORM: TaskFormValues = {
  title: '',
  description: '',
  priority: 'medium',
  dueAt: null,
  assigneeId: null,
};

export const commentFormSchema = z.object({
  body: createParagraphSchema('Write a comment first'),
});

export interface DueChoice {
  label: string;
  dueAt: string | null;
}

export const DEFAULT_DUE_TIME = '17:00';
const LAST_MINUTE_OF_DAY = '23:59';

export function getTaskFormValues(task: TaskFormValues): TaskFormValues {
  const { title, description, priority, dueAt, assigneeId } = task;
  return { title, description, priority, dueAt, assigneeId };
}

/** Returns the quick choices of a due date. Each is in the future, in the site's `timeZone`. */
export function listDueChoices(now: Date, timeZone: string): DueChoice[] {
  const today = getSiteDate(now, timeZone);
  const getDueAt = (dayCount: number, timeOfDay: string): string =>
    getSiteInstant(addDaysToDate(today, dayCount), timeOfDay, timeZone).toISOString();
  const isBeforeDefaultTime = now < new Date(getDueAt(0, DEFAULT_DUE_TIME));
  return [
    { label: 'None', dueAt: null },
    {
      label: 'Today',
      dueAt: getDueAt(0, isBeforeDefaultTime ? DEFAULT_DUE_TIME : LAST_MINUTE_OF_DAY),
    },
    { label: 'Tomorrow', dueAt: getDueAt(1, DEFAULT_DUE_TIME) },
    { label: 'In a week', dueAt: getDueAt(7, DEFAULT_DUE_TIME) },
  ];
}
