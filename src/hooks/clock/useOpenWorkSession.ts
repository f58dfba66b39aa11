import { useState } from 'react';
import { findOpenWorkSession, type OpenWorkSession } from '../../database/queries/attendance';
import type { TimeEntry } from '../../database/schema/attendance';
import { useLiveQuery } from '../app/useLiveQuery';
import { useAppSelector } from '../app/useStore';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the open clock-in that `GET /me` last reported for the active organisation. */
export function useReportedClockIn(): TimeEntry | null {
  const { org } = useWorkspace();
  return useAppSelector(
    state =>
      state.account.me?.memberships.find(({ orgId }) => orgId === org.id)?.openClockIn ?? null,
  );
}

/** Returns the session at any site of the active organisation, null if none, undefined at first. */
export function useOpenWorkSession(): OpenWorkSession | null | undefined {
  const { org, member } = useWorkspace();
  const user = { userId: member.userId, orgId: org.id };
  const workSession = useLiveQuery(findOpenWorkSession, user, useReportedClockIn());

  // A new report restarts the query. The last result bridges the gap, so no open form unmounts.
  const [last, setLast] = useState({ orgId: org.id, workSession });
  if (workSession !== undefined && (workSession !== last.workSession || org.id !== last.orgId)) {
    setLast({ orgId: org.id, workSession });
  }
  return last.orgId === org.id ? last.workSession : undefined;
}
