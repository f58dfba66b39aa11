import type { LocationFix, Schemas } from '../types/api';
import { HOUR_MS } from '../utils/durations';
import { type Coordinates, evaluateGeofence } from './geofence';

/** A longer work session counts as a missed clock-out. */
const MAX_WORK_SESSION_DURATION_MS = 16 * HOUR_MS;

/** A clock-in further than this outside a shift's scheduled hours does not belong to it. */
export const MAX_SHIFT_OFFSET_MS = 4 * HOUR_MS;

export interface ShiftHours {
  scheduledStart: string;
  scheduledEnd: string;
}

/** The columns of a time entry that its location decides. */
export interface ClockLocation {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  insideFence: boolean;
  flags: Schemas['TimeEntryFlag'][];
}

export const ABSENT_LOCATION = {
  lat: null,
  lng: null,
  accuracyM: null,
  distanceM: null,
  insideFence: false,
};

/** A time entry whose result has `insideFence` false needs a reason. */
export function evaluateClockLocation(
  site: Coordinates & { radiusM: number },
  locationFix: LocationFix | null,
): ClockLocation {
  if (!locationFix) {
    return { ...ABSENT_LOCATION, flags: ['no_fix'] };
  }
  const { mocked, ...position } = locationFix;
  const geofence = evaluateGeofence(site, position);
  const flags: ClockLocation['flags'] = [];
  if (!geofence.insideFence) {
    flags.push('outside_zone');
  }
  if (mocked) {
    flags.push('mock_location');
  }
  return { ...position, ...geofence, flags };
}

/** Returns the elapsed time, which is 0 if the device's clock has been set back past `clockIn`. */
export function getElapsedMs(clockIn: { deviceTime: string }, end: Date): number {
  return Math.max(0, end.getTime() - Date.parse(clockIn.deviceTime));
}

export function isClockOutMissed(clockIn: { deviceTime: string }, now: Date): boolean {
  return getElapsedMs(clockIn, now) > MAX_WORK_SESSION_DURATION_MS;
}

/** Returns the shift whose start is nearest, or the earlier of two that are equally near. */
export function findNearestShift<Shift extends ShiftHours>(
  shifts: Shift[],
  clockInTime: Date,
): Shift | null {
  const clockInMs = clockInTime.getTime();
  const getOffsetMs = (shift: Shift): number =>
    Math.abs(Date.parse(shift.scheduledStart) - clockInMs);
  const candidates = shifts.filter(
    shift =>
      Date.parse(shift.scheduledStart) - MAX_SHIFT_OFFSET_MS <= clockInMs &&
      clockInMs <= Date.parse(shift.scheduledEnd) + MAX_SHIFT_OFFSET_MS,
  );
  candidates.sort(
    (first, second) =>
      getOffsetMs(first) - getOffsetMs(second) ||
      Date.parse(first.scheduledStart) - Date.parse(second.scheduledStart),
  );
  return candidates[0] ?? null;
}
