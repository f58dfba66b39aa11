import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from '../utils/durations';

export const MIDNIGHT = '00:00';

/** Returns the wall-clock time at `instantMs`, as the UTC instant that has the same digits. */
function getWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs + tzOffset(timeZone, new Date(instantMs)) * MINUTE_MS;
}

/** Adds calendar days to a `YYYY-MM-DD` date. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the wall-clock time as `HH:mm`. */
export function getSiteTimeOfDay(instant: Date, timeZone: string): string {
  return new Date(getWallClockMs(instant.getTime(), timeZone)).toISOString().slice(11, 16);
}

/**
 * Returns the first instant at which the wall clock shows `timeOfDay` on `date`, or later. A time
 * that daylight saving repeats resolves to its first occurrence, and a skipped one to the gap's end.
 */
export function getSiteInstant(date: string, timeOfDay: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  const largestOffsetMinutes = Math.max(
    tzOffset(timeZone, new Date(wallClockMs - DAY_MS)),
    tzOffset(timeZone, new Date(wallClockMs + DAY_MS)),
  );
  let instantMs = wallClockMs - largestOffsetMinutes * MINUTE_MS;
  while (getWallClockMs(instantMs, timeZone) < wallClockMs) {
    instantMs += MINUTE_MS;
  }
  return new Date(instantMs);
}

/** Returns the site's date as `YYYY-MM-DD`. Before `dayStart`, the previous date still runs. */
export function getSiteDate(instant: Date, timeZone: string, dayStart = MIDNIGHT): string {
  const date = new Date(getWallClockMs(instant.getTime(), timeZone)).toISOString().slice(0, 10);
  const isBeforeDayStart =
    dayStart !== MIDNIGHT && instant < getSiteInstant(date, dayStart, timeZone);
  return isBeforeDayStart ? addDaysToDate(date, -1) : date;
}

/** Returns when a checklist of `date` is due. With no `dueTime`, that is the end of the site's day. */
export function getDueInstant(
  date: string,
  dueTime: string | null,
  timeZone: string,
  dayStart = MIDNIGHT,
): Date {
  const timeOfDay = dueTime ?? dayStart;
  const dueDate = timeOfDay <= dayStart ? addDaysToDate(date, 1) : date;
  return getSiteInstant(dueDate, timeOfDay, timeZone);
}
