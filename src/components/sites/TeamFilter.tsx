import { type ReactElement, useState } from 'react';
import { Users } from 'react-native-feather/icons/Users';
import type { Team } from '../../database/schema/organisation';
import { Chip } from '../ui/Chip';
import { OptionList } from '../ui/OptionList';
import { Sheet } from '../ui/Sheet';

interface TeamFilterProps {
  teams: Team[];
  team: Team | undefined;
  onChange: (teamId: string | null) => void;
}

const ALL_TEAMS_LABEL = 'All teams';

export function TeamOptionList({ teams, team, onChange }: TeamFilterProps): ReactElement {
  return (
    <OptionList
      role="radio"
      options={[
        { value: null, label: ALL_TEAMS_LABEL },
        ...teams.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      selectedValues={[team?.id ?? null]}
      onSelect={onChange}
    />
  );
}

export function TeamFilter({ teams, team, onChange }: TeamFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={Users}
        label={team?.name ?? ALL_TEAMS_LABEL}
        selected={team !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Team" onClose={() => setIsOpen(false)}>
        <TeamOptionList
          teams={teams}
          team={team}
          onChange={teamId => {
            setIsOpen(false);
            onChange(teamId);
          }}
        />
      </Sheet>
    </>
  );
}
