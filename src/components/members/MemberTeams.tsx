import type { ReactElement } from 'react';
import type { Member, Team } from '../../database/schema/organisation';
import { canEditTeam } from '../../domain/permissions';
import { useAction } from '../../hooks/app/useAction';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useTeamSummaries } from '../../hooks/members/useTeamSummaries';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { editTeam } from '../../services/teams';
import { toggleValue } from '../../utils/arrays';
import { formatCount } from '../../utils/text';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

interface MemberTeamsProps {
  member: Member;
}

/** Each switch saves at once, through the outbox. */
export function MemberTeams({ member }: MemberTeamsProps): ReactElement | null {
  const context = useWriteContext(member.orgId);
  const canMove = canEditTeam(useWorkspace().member, [member]);
  const summaries = useTeamSummaries()?.filter(
    ({ team, isEditable }) => (canMove && isEditable) || team.memberIds.includes(member.userId),
  );
  const toggle = useAction((team: Team) =>
    editTeam(context, team, { ...team, memberIds: toggleValue(team.memberIds, member.userId) }),
  );
  if (!summaries?.length) {
    return null;
  }
  return (
    <Section title="Teams">
      <ListGroup>
        {summaries.map(({ team, members, isEditable }) => (
          <SwitchRow
            key={team.id}
            title={team.name}
            subtitle={formatCount(members.length, 'person', 'people')}
            value={team.memberIds.includes(member.userId)}
            disabled={!isEditable}
            onChange={() => toggle.run(team)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
