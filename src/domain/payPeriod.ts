import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Period } from './period';
import { getWeekStart } from './shiftPlan';
import { addDaysToDate } from './siteTime';

export type PayPeriodKind = 'week' | 'month' | 'custom';

function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function getWeekPeriod(date: string): Period {
  const fromDate = getWeekStart(date);
  return { fromDate, toDate: addDaysToDate(fromDate, 6) };
}

export function getMonthPeriod(date: string): Period {
  return { fromDate: `${date.slice(0, 7)}-01`, toDate: formatIsoDate(endOfMonth(parseISO(date))) };
}

/** Returns the next week or month for a `step` of 1, and the previous one for -1. */
export function stepPeriod(period: Period, kind: 'week' | 'month', step: number): Period {
  return kind === 'week'
    ? getWeekPeriod(addDaysToDate(period.fromDate, 7 * step))
    : getMonthPeriod(formatIsoDate(addMonths(parseISO(period.fromDate), step)));
}
