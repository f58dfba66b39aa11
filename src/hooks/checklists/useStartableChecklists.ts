import type { Checklist } from '../../database/queries/checklists';
import { useWorkspace } from '../sites/useWorkspace';
import { useChecklists } from './useChecklists';

/** Returns the checklists that can be started at the active site, or undefined while loading. */
export function useStartableChecklists(): Checklist[] | undefined {
  const { site } = useWorkspace();
  return useChecklists()?.filter(
    ({ template }) => template.active && template.siteIds.includes(site.id),
  );
}
