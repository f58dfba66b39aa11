import { type ColleagueHandover, listColleagueHandovers } from '../../database/queries/handovers';
import { selectWaitingHandovers } from '../../domain/handovers';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the site's handovers that the user should read, newest first. */
export function useWaitingHandovers(siteId: string): ColleagueHandover[] {
  const { member } = useWorkspace();
  const handovers = useLiveQuery(listColleagueHandovers, siteId, member.userId);
  return selectWaitingHandovers(handovers ?? [], useNow());
}
