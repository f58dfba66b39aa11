import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { countPeriodDays } from './reportPeriod';
import { getWeekStart } from './shiftPlan';
import { addDaysToDate } from './siteTime';

/** Both dates are included. */
export interface PayPeriod {
  fromDate: string;
  toDate: string;
}

export type PayPeriodKind = 'week' | 'month' | 'custom';

const MAX_PAY_PERIOD_DAY_COUNT = 35;

function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function getWeekPeriod(date: string): PayPeriod {
  const fromDate = getWeekStart(date);
  return { fromDate, toDate: addDaysToDate(fromDate, 6) };
}

export function getMonthPeriod(date: string): PayPeriod {
  return { fromDate: `${date.slice(0, 7)}-01`, toDate: formatIsoDate(endOfMonth(parseISO(date))) };
}

/** Returns the next week or month for a `step` of 1, and the previous one for -1. */
export function stepPeriod(period: PayPeriod, kind: 'week' | 'month', step: number): PayPeriod {
  return kind === 'week'
    ? getWeekPeriod(addDaysToDate(period.fromDate, 7 * step))
    : getMonthPeriod(formatIsoDate(addMonths(parseISO(period.fromDate), step)));
}

export function getPeriodError(period: PayPeriod): string | undefined {
  const dayCount = countPeriodDays(period);
  if (dayCount < 1) {
    return 'Choose a last day on or after the first';
  }
  return dayCount > MAX_PAY_PERIOD_DAY_COUNT
    ? `Choose up to ${MAX_PAY_PERIOD_DAY_COUNT} days`
    : undefined;
}
