import { type ReactElement, useState } from 'react';
import { Users } from 'react-native-feather';
import type { TaskListState } from '../../hooks/tasks/useTaskList';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { OptionList } from '../ui/OptionList';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface TaskFilterBarProps {
  list: TaskListState;
}

const ALL_TEAMS_LABEL = 'All teams';

export function TaskFilterBar({ list }: TaskFilterBarProps): ReactElement {
  const { segment, view, changeView, teams, team } = list;
  const [isChoosingTeam, setIsChoosingTeam] = useState(false);
  const showsTeams = teams.length > 0 && segment !== 'mine';
  return (
    <Column gap="sm">
      <SearchField
        label="Search tasks"
        value={view.searchText}
        onChange={searchText => changeView({ searchText })}
      />
      <Row wrap>
        {segment !== 'overdue' && (
          <Chip
            role="checkbox"
            label="Finished"
            selected={view.showsFinished}
            onPress={() => changeView({ showsFinished: !view.showsFinished })}
          />
        )}
        {showsTeams && (
          <Chip
            icon={Users}
            label={team?.name ?? ALL_TEAMS_LABEL}
            selected={team !== undefined}
            onPress={() => setIsChoosingTeam(true)}
          />
        )}
      </Row>
      <Sheet visible={isChoosingTeam} title="Team" onClose={() => setIsChoosingTeam(false)}>
        <OptionList
          role="radio"
          options={[
            { value: null, label: ALL_TEAMS_LABEL },
            ...teams.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValues={[team?.id ?? null]}
          onSelect={teamId => {
            setIsChoosingTeam(false);
            changeView({ teamId });
          }}
        />
      </Sheet>
    </Column>
  );
}
