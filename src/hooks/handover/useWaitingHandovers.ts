import { type ColleagueHandover, listColleagueHandovers } from '../../database/queries/handovers';
import { RECENT_HANDOVER_MS, selectWaitingHandovers } from '../../domain/handovers';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the site's handovers that the user should read, newest first. */
export function useWaitingHandovers(siteId: string): ColleagueHandover[] {
  const { member } = useWorkspace();
  const now = useNow();
  // A date, so that the result does not reload each minute.
  const since = new Date(now.getTime() - RECENT_HANDOVER_MS).toISOString().slice(0, 10);
  const handovers = useLiveQuery(listColleagueHandovers, siteId, member.userId, since);
  return selectWaitingHandovers(handovers ?? [], now);
}
