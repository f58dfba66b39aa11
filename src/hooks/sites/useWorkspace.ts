import { createContext } from 'react';
import type { OrgDirectory } from '../../database/queries/organisation';
import type { Site } from '../../database/schema/organisation';
import { useRequiredContext } from '../app/useRequiredContext';

/** The active organisation, the user's membership of it, and the active site. */
export interface Workspace extends OrgDirectory {
  site: Site;
}

export const OrgDirectoriesContext = createContext<OrgDirectory[] | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

/** Returns every organisation of the user that is on this phone. */
export function useOrgDirectories(): OrgDirectory[] {
  return useRequiredContext(OrgDirectoriesContext, 'OrgDirectoriesContext');
}

/** Only screens that need an active site may call this. */
export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}
