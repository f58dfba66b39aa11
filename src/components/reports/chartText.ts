import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const NO_VALUE = '–';
const READING_PRECISION = 4;

/** `YYYY-MM-DD` to "4 Jan". */
export function formatShortDate(date: string): string {
  return format(parseISO(date), 'd MMM');
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${percent}%`;
}

/** Keeps two decimal places, or four significant digits of a value below 1. */
export function roundMean(mean: number): number {
  return Number(Math.abs(mean) < 1 ? mean.toPrecision(READING_PRECISION) : mean.toFixed(2));
}

/** Returns "45 min", "5.5 h" or "3.2 days". */
export function formatFixTime(seconds: number | null): string {
  if (seconds === null) {
    return NO_VALUE;
  }
  const hours = seconds / 3600;
  if (hours < 1) {
    return `${Math.floor(seconds / 60)} min`;
  }
  return hours < 48 ? `${Number(hours.toFixed(1))} h` : `${Number((hours / 24).toFixed(1))} days`;
}
