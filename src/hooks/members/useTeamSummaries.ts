import { useMemo } from 'react';
import { listTeams } from '../../database/queries/organisation';
import type { Member, Team } from '../../database/schema/organisation';
import { canEditTeam } from '../../domain/permissions';
import { useLiveQuery } from '../app/useLiveQuery';
import { useMembers } from '../sites/useMembers';
import { useWorkspace } from '../sites/useWorkspace';

export interface TeamSummary {
  team: Team;
  /** The team's active members, by name. */
  members: Member[];
  isEditable: boolean;
}

/** Returns the active organisation's teams by name, or undefined while they are being read. */
export function useTeamSummaries(): TeamSummary[] | undefined {
  const { org, member } = useWorkspace();
  const { members: allMembers } = useMembers();
  const teams = useLiveQuery(listTeams, org.id);
  return useMemo(
    () =>
      teams?.map(team => {
        const memberIds = new Set(team.memberIds);
        const members = allMembers.filter(({ active, userId }) => active && memberIds.has(userId));
        return { team, members, isEditable: canEditTeam(member, members) };
      }),
    [teams, allMembers, member],
  );
}
