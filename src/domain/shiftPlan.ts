import { groupBy } from '../utils/arrays';
import {
  addDaysToDate,
  getIsoWeekday,
  getSiteDate,
  getSiteInstant,
  getSiteTimeOfDay,
} from './siteTime';
import type { ShiftHours } from './workSession';

export const DAYS_PER_WEEK = 7;

export interface ShiftAssignment extends ShiftHours {
  userId: string | null;
}

interface PlannedShift extends ShiftAssignment {
  id: string;
  cancelled: boolean;
}

export interface ShiftTimes {
  startTime: string;
  endTime: string;
}

/** A shift on the site's wall clock. An end at or before the start falls on the next date. */
export interface WallClockHours extends ShiftTimes {
  date: string;
}

/** Returns the Monday of the week that holds `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getIsoWeekday(date));
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDaysToDate(weekStart, offset));
}

export function isOvernight({ startTime, endTime }: WallClockHours): boolean {
  return endTime <= startTime;
}

export function convertToShiftHours(hours: WallClockHours, timeZone: string): ShiftHours {
  const endDate = isOvernight(hours) ? addDaysToDate(hours.date, 1) : hours.date;
  return {
    scheduledStart: getSiteInstant(hours.date, hours.startTime, timeZone).toISOString(),
    scheduledEnd: getSiteInstant(endDate, hours.endTime, timeZone).toISOString(),
  };
}

export function convertToWallClock(shift: ShiftHours, timeZone: string): WallClockHours {
  const start = new Date(shift.scheduledStart);
  return {
    date: getSiteDate(start, timeZone),
    startTime: getSiteTimeOfDay(start, timeZone),
    endTime: getSiteTimeOfDay(new Date(shift.scheduledEnd), timeZone),
  };
}

export function getShiftDurationMs(shift: ShiftHours): number {
  return Date.parse(shift.scheduledEnd) - Date.parse(shift.scheduledStart);
}

export function sumShiftDurationsMs(shifts: readonly ShiftHours[]): number {
  return shifts.reduce((sum, shift) => sum + getShiftDurationMs(shift), 0);
}

/** Returns each distinct pair of start and end times in `shifts`, the most frequent first. */
export function rankShiftTimes(shifts: readonly ShiftHours[], timeZone: string): ShiftTimes[] {
  const groups = groupBy(
    shifts.map(shift => convertToWallClock(shift, timeZone)),
    ({ startTime, endTime }) => `${startTime} ${endTime}`,
  );
  return [...groups.values()]
    .sort((first, second) => second.length - first.length)
    .flatMap(group => group.slice(0, 1))
    .map(({ startTime, endTime }) => ({ startTime, endTime }));
}

/** Returns another shift of the same person that shares time with `shift`. */
export function findOverlap<Other extends PlannedShift>(
  shift: PlannedShift,
  others: readonly Other[],
): Other | undefined {
  if (shift.cancelled || shift.userId === null) {
    return undefined;
  }
  return others.find(
    other =>
      other.userId === shift.userId &&
      other.id !== shift.id &&
      !other.cancelled &&
      other.scheduledStart < shift.scheduledEnd &&
      shift.scheduledStart < other.scheduledEnd,
  );
}

function isSameAssignment(first: ShiftAssignment, second: ShiftAssignment): boolean {
  return (
    first.userId === second.userId &&
    first.scheduledStart === second.scheduledStart &&
    first.scheduledEnd === second.scheduledEnd
  );
}

/**
 * Returns last week's shifts one week later, at the same wall-clock times, without those that this
 * week already has. The shift of someone who is not in `siteUserIds` is copied unassigned.
 */
export function planWeekCopy(
  lastWeekShifts: readonly PlannedShift[],
  thisWeekShifts: readonly PlannedShift[],
  siteUserIds: readonly string[],
  timeZone: string,
): ShiftAssignment[] {
  return lastWeekShifts
    .filter(shift => !shift.cancelled)
    .map(shift => {
      const hours = convertToWallClock(shift, timeZone);
      const date = addDaysToDate(hours.date, DAYS_PER_WEEK);
      const userId = siteUserIds.find(id => id === shift.userId) ?? null;
      return { userId, ...convertToShiftHours({ ...hours, date }, timeZone) };
    })
    .filter(copy => getShiftDurationMs(copy) > 0)
    .filter(copy => !thisWeekShifts.some(shift => isSameAssignment(shift, copy)));
}
