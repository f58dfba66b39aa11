import { z } from 'zod';
import type { Period } from './period';
import { addDaysToDate } from './siteTime';

export const MAX_PACK_DAY_COUNT = 92;
export const PACK_LIFETIME_HOURS = 48;

export interface PackValues extends Period {
  siteId: string;
}

/** `getToday` returns a site's current date. */
export function createPackSchema(
  getToday: (siteId: string) => string,
): z.ZodType<PackValues, PackValues> {
  return z
    .object({ siteId: z.string(), fromDate: z.string(), toDate: z.string() })
    .refine(({ siteId, toDate }) => toDate <= getToday(siteId), {
      path: ['toDate'],
      error: 'Choose today or an earlier day',
    })
    .refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['fromDate'],
      error: 'The first day cannot be after the last day',
    })
    .refine(({ fromDate, toDate }) => toDate < addDaysToDate(fromDate, MAX_PACK_DAY_COUNT), {
      path: ['fromDate'],
      error: `A pack covers up to ${MAX_PACK_DAY_COUNT} days. Choose a later first day`,
    });
}
