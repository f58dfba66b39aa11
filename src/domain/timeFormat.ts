import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { MINUTE_MS } from '../utils/durations';
import { preventLineBreaks } from '../utils/text';
import { getClockAt, type SiteClocks } from './clockHistory';
import { addDaysToDate, getSiteDate, getSiteTimeOfDay } from './siteTime';

/** A `Date` or an ISO timestamp. */
type Instant = Date | string;

/** A fixed time zone, or a site, which shows each instant in the zone that it had then. */
export type DisplayZone = string | SiteClocks;

export interface TimeFormat {
  /** `14:00` to "14:00" or "2:00 pm". */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** An instant to its wall-clock time at the site. */
  formatTime: (instant: Instant) => string;
  /** `YYYY-MM-DD` to "Mon 4 Jan", with the year when it is not this one. */
  formatDate: (date: string) => string;
  /** `YYYY-MM-DD` to "today", "yesterday", "tomorrow" or "Mon 4 Jan". */
  formatDay: (date: string) => string;
  /** An instant to its day at the site, as `formatDay` words it. */
  formatDayOf: (instant: Instant) => string;
  /** An instant to "today 06:24" or "Mon 4 Jan 06:24". */
  formatDayAndTime: (instant: Instant) => string;
}

/** Returns "3 h 41 min", "8 h" or "12 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/**
 * Returns "06:00 – 14:00", which stays on one line: U+2060 forbids a break after the dash. A range
 * of 12-hour times can be wider than a line of large text, so it may break there, and only there.
 */
export function formatTimeRange(startTime: string, endTime: string): string {
  const separator = endTime.includes(' ') ? '\u00a0– ' : '\u00a0–\u2060\u00a0';
  return [startTime, endTime].map(preventLineBreaks).join(separator);
}

function getTimeZoneAt(zone: DisplayZone, instant: Date): string {
  return typeof zone === 'string' ? zone : getClockAt(zone, instant).timezone;
}

/** `today` is the calendar date in `zone`. */
export function createTimeFormat(
  zone: DisplayZone,
  uses24HourClock: boolean,
  today: string,
): TimeFormat {
  const dayNames = {
    [addDaysToDate(today, -1)]: 'yesterday',
    [today]: 'today',
    [addDaysToDate(today, 1)]: 'tomorrow',
  };

  function formatTimeOfDay(timeOfDay: string): string {
    // A date on which no zone changes its offset, so that every wall-clock time exists.
    return uses24HourClock ? timeOfDay : format(parseISO(`2001-01-10T${timeOfDay}`), 'h:mm aaa');
  }

  function formatTime(instant: Instant): string {
    const time = new Date(instant);
    return formatTimeOfDay(getSiteTimeOfDay(time, getTimeZoneAt(zone, time)));
  }

  function formatDate(date: string): string {
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return format(parseISO(date), isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
  }

  function formatDay(date: string): string {
    return dayNames[date] ?? formatDate(date);
  }

  function formatDayOf(instant: Instant): string {
    const time = new Date(instant);
    return formatDay(getSiteDate(time, getTimeZoneAt(zone, time)));
  }

  function formatDayAndTime(instant: Instant): string {
    return `${formatDayOf(instant)} ${formatTime(instant)}`;
  }

  return { formatTimeOfDay, formatTime, formatDate, formatDay, formatDayOf, formatDayAndTime };
}

export function createSiteTimeFormat(
  timeZone: string,
  uses24HourClock: boolean,
  now: Date,
): TimeFormat {
  return createTimeFormat(timeZone, uses24HourClock, getSiteDate(now, timeZone));
}
