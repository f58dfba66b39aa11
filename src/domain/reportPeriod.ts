import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate } from './siteTime';

/** Both dates are included. */
export interface ReportPeriod {
  fromDate: string;
  toDate: string;
}

export const MAX_REPORT_DAY_COUNT = 92;

export function createRecentPeriod(today: string, dayCount: number): ReportPeriod {
  return { fromDate: addDaysToDate(today, 1 - dayCount), toDate: today };
}

export function countPeriodDays({ fromDate, toDate }: ReportPeriod): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate)) + 1;
}

export function listPeriodDates(period: ReportPeriod): string[] {
  return Array.from({ length: countPeriodDays(period) }, (_, offset) =>
    addDaysToDate(period.fromDate, offset),
  );
}

/** Returns the message for a period that the server would refuse. */
export function findPeriodError(period: ReportPeriod): string | undefined {
  const dayCount = countPeriodDays(period);
  if (dayCount < 1) {
    return 'Choose a last day on or after the first day.';
  }
  return dayCount > MAX_REPORT_DAY_COUNT
    ? `A report covers up to ${MAX_REPORT_DAY_COUNT} days. This is ${dayCount}.`
    : undefined;
}
