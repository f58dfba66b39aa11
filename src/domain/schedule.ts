import type { Schemas } from '../types/api';
import { getSiteDueInstant, type SiteClocks } from './clockHistory';
import { getIsoWeekday, getSiteDate } from './siteTime';

type SchedulePeriod = Schemas['SchedulePeriod'];
type ScheduleFields = Omit<SchedulePeriod, 'effectiveFrom'>;

export interface ScheduledTemplate extends ScheduleFields {
  /** Oldest first. */
  scheduleHistory: SchedulePeriod[];
}

export interface ScheduledSite extends SiteClocks {
  id: string;
  archived: boolean;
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

/** Withdrawing a checklist after its completion or its due time keeps that day's occurrence. */
function findPastSchedule(
  template: ScheduledTemplate,
  site: ScheduledSite,
  date: string,
  isCompleted: boolean,
): SchedulePeriod | undefined {
  const dayEnd = getSiteDueInstant(site, date, null);
  const latestFirst = template.scheduleHistory
    .filter(period => new Date(period.effectiveFrom) < dayEnd)
    .reverse();
  return latestFirst.find(
    period =>
      isScheduled(period, site.id, date) &&
      (isCompleted ||
        period === latestFirst[0] ||
        findPeriodBefore(template, getSiteDueInstant(site, date, period.dueTime)) === period),
  );
}

/**
 * Returns null when `template` is not due at `site` on `date`. Today and later dates follow the
 * current fields. An earlier date follows the histories, and so does any date of an archived site,
 * which only the schedule history omits.
 */
export function findOccurrence(
  template: ScheduledTemplate,
  site: ScheduledSite,
  date: string,
  isCompleted: boolean,
  now: Date,
): Occurrence | null {
  const hasDayEnded = date < getSiteDate(now, site.timezone, site.dayStart);
  const isPast = hasDayEnded || site.archived;
  const fields = isPast ? findPastSchedule(template, site, date, isCompleted) : template;
  if (!fields || !isScheduled(fields, site.id, date)) {
    return null;
  }

  const { dueTime } = fields;
  const dueAt = getSiteDueInstant(site, date, dueTime);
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
