import { listUserShifts } from '../../database/queries/shifts';
import type { Shift } from '../../database/schema/attendance';
import type { Site } from '../../database/schema/organisation';
import { addDaysToDate } from '../../domain/siteTime';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
import { useWorkspace } from '../sites/useWorkspace';

export interface UpcomingShift {
  shift: Shift;
  site: Site;
}

/** Returns the user's shifts that have not ended, at any site, cancelled ones included. */
export function useUpcomingShifts(): UpcomingShift[] | undefined {
  const { org, member, sites } = useWorkspace();
  const now = useNow().toISOString();
  // The argument changes daily, so that the result does not reload each minute.
  const from = addDaysToDate(now.slice(0, 10), -2);
  return useLiveQuery(listUserShifts, member.userId, org.id, from)?.flatMap(shift => {
    const site = sites.find(({ id }) => id === shift.siteId);
    return site && shift.scheduledEnd > now ? [{ shift, site }] : [];
  });
}
