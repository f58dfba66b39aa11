import { listUpcomingShifts } from '../../database/queries/attendance';
import type { Shift } from '../../database/schema/attendance';
import { addDaysToDate } from '../../domain/siteTime';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
import { useSiteDate } from '../checklists/useSiteDate';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the user's first shift at the active site that has not ended or been clocked in to. */
export function useNextShift(): Shift | undefined {
  const { site, member } = useWorkspace();
  const now = useNow().toISOString();
  // The argument changes daily, so that the result does not reload each minute.
  const yesterday = addDaysToDate(useSiteDate(), -1);
  const shifts = useLiveQuery(listUpcomingShifts, member.userId, site.id, yesterday);
  return shifts?.find(shift => shift.scheduledEnd > now);
}
