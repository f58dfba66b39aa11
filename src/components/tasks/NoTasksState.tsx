import type { ReactElement } from 'react';
import { Archive } from 'react-native-feather/icons/Archive';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { Search } from 'react-native-feather/icons/Search';
import type { TaskListState, TaskSegment } from '../../hooks/tasks/useTaskList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoTasksStateProps {
  list: TaskListState;
  onShowSite: () => void;
}

const EMPTY_TEXTS: Record<TaskSegment, { title: string; message: string }> = {
  mine: { title: 'Nothing assigned to you', message: 'Tasks assigned to you appear here.' },
  site: {
    title: 'No open tasks',
    message: 'Tasks come from supervisors, failed checks and handovers.',
  },
  overdue: { title: 'Nothing is overdue', message: 'Tasks past their due time appear here.' },
};

export function NoTasksState({ list, onShowSite }: NoTasksStateProps): ReactElement {
  const { segment, view, changeView, counts } = list;
  if (view.searchText.trim() !== '' || (list.team && segment !== 'mine')) {
    return (
      <EmptyState
        icon={Search}
        tone="neutral"
        title="No matching tasks"
        message="Try a shorter word, or clear the filters."
      >
        <Button
          label="Clear filters"
          variant="secondary"
          compact
          onPress={() => changeView({ searchText: '', teamId: null })}
        />
      </EmptyState>
    );
  }
  if (view.showsFinished) {
    return (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title="No finished tasks"
        message="Tasks that were recently done or cancelled appear here."
      />
    );
  }
  return (
    <EmptyState icon={CheckCircle} tone="success" {...EMPTY_TEXTS[segment]}>
      {segment === 'mine' && counts !== undefined && counts.site > 0 && (
        <Button label="See the site’s tasks" variant="secondary" compact onPress={onShowSite} />
      )}
    </EmptyState>
  );
}
