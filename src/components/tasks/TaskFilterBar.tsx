import { type ReactElement, useState } from 'react';
import { Filter } from 'react-native-feather/icons/Filter';
import { X } from 'react-native-feather/icons/X';
import type { TaskListState } from '../../hooks/tasks/useTaskList';
import { TeamOptionList } from '../sites/TeamFilter';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

interface TaskFilterBarProps {
  list: TaskListState;
}

export function TaskFilterBar({ list }: TaskFilterBarProps): ReactElement {
  const { segment, view, changeView, teams } = list;
  const [isOpen, setIsOpen] = useState(false);
  const offersFinished = segment !== 'overdue';
  const offersTeams = teams.length > 0 && segment !== 'mine';
  const team = offersTeams ? list.team : undefined;

  const applyFilter: TaskListState['changeView'] = changes => {
    setIsOpen(false);
    changeView(changes);
  };

  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column grow>
          <SearchField
            label="Search tasks"
            value={view.searchText}
            onChange={searchText => changeView({ searchText })}
          />
        </Column>
        {(offersFinished || offersTeams) && (
          <IconButton
            icon={Filter}
            label="Filter tasks"
            color="primary"
            onPress={() => setIsOpen(true)}
          />
        )}
      </Row>
      {(view.showsFinished || team) && (
        <Row wrap>
          {view.showsFinished && (
            <Chip
              role="checkbox"
              selected
              icon={X}
              label="Finished"
              onPress={() => changeView({ showsFinished: false })}
            />
          )}
          {team && (
            <Chip
              role="checkbox"
              selected
              icon={X}
              label={team.name}
              onPress={() => changeView({ teamId: null })}
            />
          )}
        </Row>
      )}
      <Sheet visible={isOpen} title="Filter tasks" onClose={() => setIsOpen(false)}>
        {offersFinished && (
          <ListGroup>
            <SwitchRow
              title="Finished tasks"
              subtitle="Show done and cancelled tasks instead"
              value={view.showsFinished}
              onChange={showsFinished => applyFilter({ showsFinished })}
            />
          </ListGroup>
        )}
        {offersTeams && (
          <Field label="Team">
            <TeamOptionList
              teams={teams}
              team={team}
              onChange={teamId => applyFilter({ teamId })}
            />
          </Field>
        )}
      </Sheet>
    </Column>
  );
}
