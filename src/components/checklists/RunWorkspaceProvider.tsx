import { type ReactElement, type ReactNode, useMemo } from 'react';
import { listMembers } from '../../database/queries/organisation';
import type { Run } from '../../database/schema/runs';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { createMemberDirectory, MemberDirectoryContext } from '../../hooks/sites/useMembers';
import { useOrgDirectories, WorkspaceContext } from '../../hooks/sites/useWorkspace';

interface RunWorkspaceProviderProps {
  run: Run;
  /** Shown until the run's site and colleagues have been read. */
  fallback: ReactElement;
  children: ReactNode;
}

/** Gives `children` the run's own site, time zone and people, which may not be the active ones. */
export function RunWorkspaceProvider({
  run,
  fallback,
  children,
}: RunWorkspaceProviderProps): ReactElement {
  const directory = useOrgDirectories().find(({ org }) => org.id === run.orgId);
  const members = useLiveQuery(listMembers, run.orgId);
  const memberDirectory = useMemo(() => members && createMemberDirectory(members), [members]);
  const workspace = useMemo(() => {
    const site = directory?.sites.find(({ id }) => id === run.siteId);
    return directory && site && { ...directory, site };
  }, [directory, run.siteId]);

  if (!workspace || !memberDirectory) {
    return fallback;
  }
  return (
    <WorkspaceContext value={workspace}>
      <MemberDirectoryContext value={memberDirectory}>{children}</MemberDirectoryContext>
    </WorkspaceContext>
  );
}
