import type { ReactElement } from 'react';
import type { TaskListState } from '../../hooks/tasks/useTaskList';
import { TeamFilter } from '../sites/TeamFilter';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { SearchField } from '../ui/SearchField';

interface TaskFilterBarProps {
  list: TaskListState;
}

export function TaskFilterBar({ list }: TaskFilterBarProps): ReactElement {
  const { segment, view, changeView, teams, team } = list;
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
          <TeamFilter teams={teams} team={team} onChange={teamId => changeView({ teamId })} />
        )}
      </Row>
    </Column>
  );
}
