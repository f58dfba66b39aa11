import { MINUTE_MS } from '../utils/durations';
import type { GeofenceResult } from './geofence';
import { getSiteDate } from './siteTime';
import { formatDuration, formatTimeRange, type TimeFormat } from './timeFormat';
import type { ClockLocation, ShiftHours } from './workSession';

/** Returns "42 m", "1.3 km" or "26 km", with a no-break space. */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) {
    return `${Math.round(distanceM)}\u00a0m`;
  }
  return `${(distanceM / 1000).toFixed(distanceM < 10_000 ? 1 : 0)}\u00a0km`;
}

/** Returns "8:04". */
export function formatHoursAndMinutes(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}`;
}

export function describeGeofence({ distanceM, insideFence }: GeofenceResult): string {
  return `${formatDistance(distanceM)} from site, ${insideFence ? 'inside' : 'outside'} zone`;
}

export function describeClockLocation({ insideFence, flags }: ClockLocation): string {
  if (flags.includes('no_fix')) {
    return 'no location';
  }
  return insideFence ? 'inside zone' : 'outside zone';
}

/** Returns "06:00 – 14:00". */
export function formatShiftHours(shift: ShiftHours, { formatTime }: TimeFormat): string {
  return formatTimeRange(formatTime(shift.scheduledStart), formatTime(shift.scheduledEnd));
}

/** Returns "today 06:00 – 14:00". */
export function formatShiftDayAndHours(shift: ShiftHours, timeFormat: TimeFormat): string {
  return `${timeFormat.formatDayOf(shift.scheduledStart)} ${formatShiftHours(shift, timeFormat)}`;
}

/** Returns "at 05:58" on the site's current date, and "yesterday 18:30" on another. */
export function formatClockInTime(
  deviceTime: string,
  now: Date,
  timeZone: string,
  timeFormat: TimeFormat,
): string {
  const isToday = getSiteDate(new Date(deviceTime), timeZone) === getSiteDate(now, timeZone);
  return isToday
    ? `at ${timeFormat.formatTime(deviceTime)}`
    : timeFormat.formatDayAndTime(deviceTime);
}

export function describeShiftTiming(shift: ShiftHours, now: Date): string {
  const untilStartMs = Date.parse(shift.scheduledStart) - now.getTime();
  const sinceEndMs = now.getTime() - Date.parse(shift.scheduledEnd);
  if (sinceEndMs > 0) {
    return `Your shift ended ${formatDuration(sinceEndMs)} ago`;
  }
  if (Math.abs(untilStartMs) < MINUTE_MS) {
    return 'Your shift starts now';
  }
  return untilStartMs > 0
    ? `Your shift starts in ${formatDuration(untilStartMs)}`
    : `Your shift started ${formatDuration(-untilStartMs)} ago`;
}
