import { type ReactElement, type ReactNode, useMemo } from 'react';
import {
  listMembers,
  listOrgDirectories,
  type OrgDirectory,
} from '../../database/queries/organisation';
import { listSelectableSites } from '../../domain/siteChoices';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useAppSelector } from '../../hooks/app/useStore';
import { useUserServices } from '../../hooks/app/useUserServices';
import { createMemberDirectory, MemberDirectoryContext } from '../../hooks/sites/useMembers';
import {
  OrgDirectoriesContext,
  type Workspace,
  WorkspaceContext,
} from '../../hooks/sites/useWorkspace';

interface WorkspaceProviderProps {
  children: ReactNode;
}

function findWorkspace(
  directory: OrgDirectory | undefined,
  siteId: string | null,
): Workspace | null {
  const site = directory && listSelectableSites(directory).find(({ id }) => id === siteId);
  if (!directory || !site) {
    return null;
  }
  return { ...directory, site };
}

/** Provides the user's organisations, and the active site while it is still open to them. */
export function WorkspaceProvider({ children }: WorkspaceProviderProps): ReactElement | null {
  const { userId } = useUserServices();
  const { orgId, siteId } = useAppSelector(state => state.workspace);
  const directories = useLiveQuery(listOrgDirectories, userId);
  const members = useLiveQuery(listMembers, orgId ?? '');
  const directory = directories?.find(({ org }) => org.id === orgId);
  const workspace = useMemo(() => findWorkspace(directory, siteId), [directory, siteId]);
  const memberDirectory = useMemo(() => createMemberDirectory(members ?? []), [members]);

  if (!directories) {
    return null;
  }
  return (
    <OrgDirectoriesContext value={directories}>
      <WorkspaceContext value={workspace}>
        <MemberDirectoryContext value={memberDirectory}>{children}</MemberDirectoryContext>
      </WorkspaceContext>
    </OrgDirectoriesContext>
  );
}
