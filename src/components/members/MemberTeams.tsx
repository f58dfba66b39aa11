import type { ReactElement } from 'react';
import type { Member } from '../../database/schema/organisation';
import { canEditTeam } from '../../domain/permissions';
import { useInputSaver } from '../../hooks/app/useInputSaver';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useTeamSummaries } from '../../hooks/members/useTeamSummaries';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { toggleTeamMember } from '../../services/teams';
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
  const saveInput = useInputSaver();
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
            onChange={() => saveInput(() => toggleTeamMember(context, team.id, member.userId))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
