import type { Schemas } from '../types/api';
import { MINUTE_MS } from '../utils/durations';
import { formatDistance } from './clockText';
import { type Access, canManageSites, isAdmin } from './permissions';
import { getSiteDate } from './siteTime';
import { formatDuration, formatTimeRange, type TimeFormat } from './timeFormat';

export type WorkSessionRecord = Schemas['WorkSessionRecord'];

type TimeEntry = Schemas['TimeEntryDocument'];
type TimeEntryFlag = Schemas['TimeEntryFlag'];

const FLAG_LABELS: Record<TimeEntryFlag, string> = {
  outside_zone: 'Outside the zone',
  no_fix: 'No location',
  mock_location: 'Mock location',
  clock_skew: 'Phone clock wrong',
  missed_clock_out: 'Missed clock-out',
  overlap: 'Overlap',
};

export function canReviewTime(member: Access & { userId: string }, clockIn: TimeEntry): boolean {
  const isOwnTime = clockIn.userId === member.userId;
  return canManageSites(member, [clockIn.siteId]) && (!isOwnTime || isAdmin(member));
}

/** A missed clock-out has no hours to approve until a correction gives it an end. */
export function needsEndTime({ clockIn, end }: WorkSessionRecord): boolean {
  return end === null && clockIn.flags.includes('missed_clock_out');
}

export function isCorrected({ reviews }: WorkSessionRecord): boolean {
  return reviews.some(review => review.correctedEnd !== null);
}

function hasClockOutAfterCorrection(workSession: WorkSessionRecord): boolean {
  const { clockOut, reviews } = workSession;
  const isSeen = reviews.some(review => review.clockOutId === clockOut?.id);
  return clockOut !== null && !isSeen && isCorrected(workSession);
}

function describeFlag(flag: TimeEntryFlag, { distanceM }: TimeEntry): string {
  return flag === 'outside_zone' && distanceM !== null
    ? `${FLAG_LABELS[flag]}, ${formatDistance(distanceM)} away`
    : FLAG_LABELS[flag];
}

/** Returns why the work session is or was up for review, each cause once. */
export function listCauses(workSession: WorkSessionRecord): string[] {
  const causes = [workSession.clockIn, workSession.clockOut].flatMap(
    entry => entry?.flags.map(flag => describeFlag(flag, entry)) ?? [],
  );
  if (hasClockOutAfterCorrection(workSession)) {
    causes.push('Clocked out after a correction');
  }
  return [...new Set(causes)];
}

export function formatMinutes(minutes: number): string {
  return formatDuration(minutes * MINUTE_MS);
}

/** Drops the seconds of both instants, as the server's timesheet does. */
export function getElapsedMinutes(start: string, end: string): number {
  return Math.floor(Date.parse(end) / MINUTE_MS) - Math.floor(Date.parse(start) / MINUTE_MS);
}

/** Returns "06:00 – 14:00", "22:00 – Sun 25 Oct 06:00" or "From 06:00". */
export function formatSessionTimes(
  { start, end }: Pick<WorkSessionRecord, 'start' | 'end'>,
  timeZone: string,
  { formatTime, formatDayAndTime }: TimeFormat,
): string {
  if (end === null) {
    return `From ${formatTime(start)}`;
  }
  const isSameDate =
    getSiteDate(new Date(start), timeZone) === getSiteDate(new Date(end), timeZone);
  return isSameDate
    ? formatTimeRange(formatTime(start), formatTime(end))
    : `${formatTime(start)} – ${formatDayAndTime(end)}`;
}
