import { type ReactElement, useState } from 'react';
import { listTeams } from '../../database/queries/organisation';
import type { Site } from '../../database/schema/organisation';
import { canAccessSite, ROLE_LABELS } from '../../domain/permissions';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useMembers } from '../../hooks/sites/useMembers';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { type Option, OptionList } from '../ui/OptionList';
import { Sheet } from '../ui/Sheet';

interface AssigneeSheetProps {
  visible: boolean;
  site: Site;
  value: string | null;
  unassignedHint?: string;
  /** Called only when the choice differs from `value`. */
  onChange: (assigneeId: string | null) => void;
  onClose: () => void;
}

export const UNASSIGNED_LABEL = 'Unassigned';

export function AssigneeSheet({
  visible,
  site,
  value,
  unassignedHint = 'Anyone at the site can take it',
  onChange,
  onClose,
}: AssigneeSheetProps): ReactElement {
  const [teamId, setTeamId] = useState<string | null>(null);
  const siteMembers = useMembers().members.filter(
    member => member.active && canAccessSite(member, site.id),
  );
  const teams = (useLiveQuery(listTeams, site.orgId) ?? []).filter(({ memberIds }) =>
    siteMembers.some(({ userId }) => memberIds.includes(userId)),
  );
  const team = teams.find(({ id }) => id === teamId);
  const options: Option<string | null>[] = [
    { value: null, label: UNASSIGNED_LABEL, description: unassignedHint },
    ...siteMembers
      .filter(({ userId }) => !team || team.memberIds.includes(userId))
      .map(({ userId, displayName, role }) => ({
        value: userId,
        label: displayName,
        description: ROLE_LABELS[role],
      })),
  ];

  function handleSelect(assigneeId: string | null): void {
    onClose();
    if (assigneeId !== value) {
      onChange(assigneeId);
    }
  }

  return (
    <Sheet visible={visible} title="Assign to" onClose={onClose}>
      {teams.length > 0 && (
        <Row wrap role="radiogroup" aria-label="Team">
          <Chip role="radio" label="Everyone" selected={!team} onPress={() => setTeamId(null)} />
          {teams.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              selected={id === teamId}
              onPress={() => setTeamId(id)}
            />
          ))}
        </Row>
      )}
      <OptionList role="radio" options={options} selectedValues={[value]} onSelect={handleSelect} />
    </Sheet>
  );
}
