import { canManageSites } from '../../domain/permissions';
import { useManagedSites } from './useManagedSites';
import { useWorkspace } from './useWorkspace';

interface SiteOption {
  value: string;
  label: string;
  description?: string;
}

/** Returns the sites whose records the user may report on: open ones, and then archived ones. */
export function useRecordSiteOptions(): SiteOption[] {
  const { member, sites } = useWorkspace();
  const archivedSites = sites.filter(site => site.archived && canManageSites(member, [site.id]));
  return [...useManagedSites(), ...archivedSites].map(site => ({
    value: site.id,
    label: site.name,
    description: site.archived ? 'Archived' : undefined,
  }));
}
