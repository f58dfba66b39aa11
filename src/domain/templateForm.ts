import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../config/limits';
import type { Schemas } from '../types/api';

export type TemplateSettings = Omit<Schemas['TemplateCreate'], 'action' | 'updatedAt'>;

/** ISO weekdays: Monday is 1. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const templateFormSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter a name for the checklist').max(MAX_NAME_LENGTH),
    siteIds: z.array(z.string()).min(1, 'Choose at least one site'),
    schedule: z.enum(['daily', 'adhoc']),
    dueTime: z.string().nullable(),
    weekdays: z.array(z.number()),
    active: z.boolean(),
  })
  .refine(values => values.schedule === 'adhoc' || values.weekdays.length > 0, {
    path: ['weekdays'],
    message: 'Choose at least one day',
  })
  .transform(normalizeSettings);

/** Gives equal settings one form, and resets the fields that an ad hoc template does not use. */
export function normalizeSettings(settings: TemplateSettings): TemplateSettings {
  const isDaily = settings.schedule === 'daily';
  return {
    name: settings.name,
    siteIds: [...settings.siteIds].sort(),
    schedule: settings.schedule,
    dueTime: isDaily ? settings.dueTime : null,
    weekdays: ALL_WEEKDAYS.filter(weekday => !isDaily || settings.weekdays.includes(weekday)),
    active: settings.active,
  };
}

export function createDefaultSettings(siteId: string): TemplateSettings {
  return {
    name: '',
    siteIds: [siteId],
    schedule: 'daily',
    dueTime: null,
    weekdays: ALL_WEEKDAYS,
    active: true,
  };
}
