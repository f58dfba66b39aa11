import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate } from './siteTime';

/** Both dates are included. */
export interface Period {
  fromDate: string;
  toDate: string;
}

export function createRecentPeriod(today: string, dayCount: number): Period {
  return { fromDate: addDaysToDate(today, 1 - dayCount), toDate: today };
}

export function countPeriodDays({ fromDate, toDate }: Period): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate)) + 1;
}

export function listPeriodDates(period: Period): string[] {
  return Array.from({ length: countPeriodDays(period) }, (_, offset) =>
    addDaysToDate(period.fromDate, offset),
  );
}

/** Returns the message for a period that the server would refuse. */
export function findPeriodError(period: Period, maxDayCount: number): string | undefined {
  const dayCount = countPeriodDays(period);
  if (dayCount < 1) {
    return 'Choose a last day on or after the first day';
  }
  return dayCount > maxDayCount ? `Choose up to ${maxDayCount} days, not ${dayCount}` : undefined;
}
