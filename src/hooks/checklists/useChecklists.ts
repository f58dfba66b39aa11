import { type Checklist, listChecklists } from '../../database/queries/checklists';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';
import { useIsStreamLoaded } from '../sync/useIsStreamLoaded';

/**
 * Returns every checklist of the organisation. Returns undefined until the first sync of the
 * organisation and the active site, because a checklist would look missed without its run.
 */
export function useChecklists(): Checklist[] | undefined {
  const { org, site } = useWorkspace();
  const checklists = useLiveQuery(listChecklists, org.id);
  const isOrgLoaded = useIsStreamLoaded(org.id);
  const isSiteLoaded = useIsStreamLoaded(site.id);
  // A site that the server has not confirmed has no runs to wait for.
  return isOrgLoaded && (isSiteLoaded || site.syncVersion === 0) ? checklists : undefined;
}
