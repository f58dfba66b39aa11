import { type ReactElement, type ReactNode, useMemo } from 'react';
import { listMembers } from '../../database/queries/organisation';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { createMemberDirectory, MemberDirectoryContext } from '../../hooks/sites/useMembers';
import { useOrgDirectories, WorkspaceContext } from '../../hooks/sites/useWorkspace';

interface RecordWorkspaceProviderProps {
  record: { orgId: string; siteId: string };
  /** Shown until the record's site and colleagues have been read. */
  fallback: ReactElement;
  children: ReactNode;
}

/** Gives `children` the record's own site, time zone and people, which may not be the active ones. */
export function RecordWorkspaceProvider({
  record,
  fallback,
  children,
}: RecordWorkspaceProviderProps): ReactElement {
  const directory = useOrgDirectories().find(({ org }) => org.id === record.orgId);
  const members = useLiveQuery(listMembers, record.orgId);
  const memberDirectory = useMemo(() => members && createMemberDirectory(members), [members]);
  const workspace = useMemo(() => {
    const site = directory?.sites.find(({ id }) => id === record.siteId);
    return directory && site && { ...directory, site };
  }, [directory, record.siteId]);

  if (!workspace || !memberDirectory) {
    return fallback;
  }
  return (
    <WorkspaceContext value={workspace}>
      <MemberDirectoryContext value={memberDirectory}>{children}</MemberDirectoryContext>
    </WorkspaceContext>
  );
}
