import type { Site } from '../../database/schema/organisation';
import { canManageSites } from '../../domain/permissions';
import { useWorkspace } from './useWorkspace';

/** Returns the active organisation's open sites that the user may change, by name. */
export function useManagedSites(): Site[] {
  const { member, sites } = useWorkspace();
  return sites.filter(site => !site.archived && canManageSites(member, [site.id]));
}
