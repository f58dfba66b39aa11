import { z } from 'zod';
import { HOUR_MS } from '../utils/durations';
import { getSiteDate, getSiteInstant, getSiteTimeOfDay } from './siteTime';
import type { WorkSessionRecord } from './timeReview';

type SessionTimes = Pick<WorkSessionRecord, 'start' | 'end'>;

export interface CorrectionValues {
  startDate: string;
  startTime: string;
  endDate: string;
  /** Null until the reviewer chooses the end of an open session. */
  endTime: string | null;
  reason: string;
}

export interface Correction {
  correctedStart: string;
  correctedEnd: string;
  reason: string;
}

const MAX_CORRECTED_DURATION_MS = 24 * HOUR_MS;

export function createCorrectionValues(
  { start, end }: SessionTimes,
  timeZone: string,
): CorrectionValues {
  return {
    startDate: getSiteDate(new Date(start), timeZone),
    startTime: getSiteTimeOfDay(new Date(start), timeZone),
    endDate: getSiteDate(new Date(end ?? start), timeZone),
    endTime: end && getSiteTimeOfDay(new Date(end), timeZone),
    reason: '',
  };
}

/** An untouched time keeps its instant, because daylight saving shows some times twice. */
function resolveInstant(
  date: string,
  time: string,
  current: string | null,
  timeZone: string,
): string {
  const isUntouched =
    current !== null &&
    getSiteDate(new Date(current), timeZone) === date &&
    getSiteTimeOfDay(new Date(current), timeZone) === time;
  if (!isUntouched) {
    return getSiteInstant(date, time, timeZone).toISOString();
  }
  return new Date(new Date(current).setUTCSeconds(0, 0)).toISOString();
}

export function getCorrectedTimes(
  { startDate, startTime, endDate, endTime }: CorrectionValues,
  current: SessionTimes,
  timeZone: string,
): SessionTimes {
  return {
    start: resolveInstant(startDate, startTime, current.start, timeZone),
    end: endTime && resolveInstant(endDate, endTime, current.end, timeZone),
  };
}

export function getEndError({ start, end }: SessionTimes, now: Date): string | undefined {
  if (end === null) {
    return 'Choose the time this shift ended';
  }
  if (end < start) {
    return 'Choose an end after the start';
  }
  if (Date.parse(end) - Date.parse(start) > MAX_CORRECTED_DURATION_MS) {
    return 'Choose an end within 24 hours of the start';
  }
  return new Date(end) > now ? 'Choose a time that has already passed' : undefined;
}

export function createCorrectionSchema(
  current: SessionTimes,
  timeZone: string,
  now: Date,
): z.ZodType<CorrectionValues, CorrectionValues> {
  return z
    .object({
      startDate: z.string(),
      startTime: z.string(),
      endDate: z.string(),
      endTime: z.string().nullable(),
      reason: z.string().trim().min(1, 'Say why the times are changing'),
    })
    .superRefine((values, context) => {
      const message = getEndError(getCorrectedTimes(values, current, timeZone), now);
      if (message) {
        context.addIssue({ code: 'custom', path: ['endTime'], message });
      }
    });
}
