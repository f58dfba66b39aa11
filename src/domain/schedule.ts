import type { Schemas } from '../types/api';
import { getDueInstant, getIsoWeekday, getSiteDate } from './siteTime';

type SchedulePeriod = Schemas['SchedulePeriod'];
type ScheduleFields = Omit<SchedulePeriod, 'effectiveFrom'>;

export interface ScheduledTemplate extends ScheduleFields {
  /** Oldest first. */
  scheduleHistory: SchedulePeriod[];
}

export interface ScheduledSite {
  id: string;
  timezone: string;
  dayStart: string;
  createdAt: string;
}

export type OccurrenceState = 'due' | 'overdue' | 'done' | 'missed';

/** A daily checklist at one site on one date. */
export interface Occurrence {
  state: OccurrenceState;
  /** Null when the checklist is due at the end of the site's day. */
  dueTime: string | null;
  dueAt: Date;
}

function isScheduled(fields: ScheduleFields, siteId: string, date: string): boolean {
  return (
    fields.active &&
    fields.schedule === 'daily' &&
    fields.siteIds.includes(siteId) &&
    fields.weekdays.includes(getIsoWeekday(date))
  );
}

function findPeriodBefore(template: ScheduledTemplate, instant: Date): SchedulePeriod | undefined {
  return template.scheduleHistory.filter(period => new Date(period.effectiveFrom) < instant).pop();
}

/** A checklist that reached the site only after its due time could not have been done on time. */
function wasScheduledByDueTime(
  template: ScheduledTemplate,
  site: ScheduledSite,
  date: string,
  dueAt: Date,
): boolean {
  const period = findPeriodBefore(template, dueAt);
  return (
    period !== undefined && isScheduled(period, site.id, date) && new Date(site.createdAt) < dueAt
  );
}

/** Withdrawing a checklist after its due time does not erase that day's occurrence. */
function findPastSchedule(
  template: ScheduledTemplate,
  { id, timezone, dayStart }: ScheduledSite,
  date: string,
): SchedulePeriod | undefined {
  const lastPeriod = findPeriodBefore(template, getDueInstant(date, null, timezone, dayStart));
  if (lastPeriod && isScheduled(lastPeriod, id, date)) {
    return lastPeriod;
  }
  return template.scheduleHistory.find(
    period =>
      isScheduled(period, id, date) &&
      findPeriodBefore(template, getDueInstant(date, period.dueTime, timezone, dayStart)) ===
        period,
  );
}

/**
 * Returns null when `template` is not due at `site` on `date`. An earlier date follows the schedule
 * history; today and later dates follow the current fields.
 */
export function findOccurrence(
  template: ScheduledTemplate,
  site: ScheduledSite,
  date: string,
  isCompleted: boolean,
  now: Date,
): Occurrence | null {
  const { timezone, dayStart } = site;
  const hasDayEnded = date < getSiteDate(now, timezone, dayStart);
  const fields = hasDayEnded ? findPastSchedule(template, site, date) : template;
  if (!fields || !isScheduled(fields, site.id, date)) {
    return null;
  }

  const { dueTime } = fields;
  const dueAt = getDueInstant(date, dueTime, timezone, dayStart);
  if (isCompleted) {
    return { state: 'done', dueTime, dueAt };
  }
  if (!hasDayEnded) {
    return { state: now >= dueAt ? 'overdue' : 'due', dueTime, dueAt };
  }
  return wasScheduledByDueTime(template, site, date, dueAt)
    ? { state: 'missed', dueTime, dueAt }
    : null;
}
