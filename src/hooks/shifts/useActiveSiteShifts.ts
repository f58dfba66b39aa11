import { listSiteShifts } from '../../database/queries/shifts';
import type { Shift } from '../../database/schema/attendance';
import { addDaysToDate, getSiteInstant } from '../../domain/siteTime';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the active site's shifts that start on the given dates and are not cancelled. */
export function useActiveSiteShifts(firstDate: string, dayCount: number): Shift[] {
  const { site } = useWorkspace();
  const shifts = useLiveQuery(
    listSiteShifts,
    [site.id],
    getSiteInstant(firstDate, '00:00', site.timezone).toISOString(),
    getSiteInstant(addDaysToDate(firstDate, dayCount), '00:00', site.timezone).toISOString(),
  );
  return shifts?.filter(shift => !shift.cancelled) ?? [];
}
