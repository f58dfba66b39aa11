import { listSiteShifts } from '../../database/queries/shifts';
import type { Shift } from '../../database/schema/attendance';
import { addDaysToDate } from '../../domain/siteTime';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';

// Covers any zone's offset from UTC, and an overnight shift that began the day before.
const MARGIN_DAYS = 2;

/** Returns the shifts of every site on this phone that could share time with the given dates. */
export function useShiftsAround(firstDate: string, dayCount: number): Shift[] | undefined {
  const { sites } = useWorkspace();
  return useLiveQuery(
    listSiteShifts,
    sites.map(site => site.id),
    addDaysToDate(firstDate, -MARGIN_DAYS),
    addDaysToDate(firstDate, dayCount + MARGIN_DAYS),
  );
}
