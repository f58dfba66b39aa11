import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { ALL_OPEN_TASKS, countUnassignedTasks, listTasks } from '../../database/queries/tasks';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { useSyncErrorCode } from '../../hooks/sync/useSyncErrorCode';
import { formatCount } from '../../utils/text';
import { TaskRow } from '../tasks/TaskRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';

const TITLE = 'My tasks';
const MAX_ROW_COUNT = 5;

/** The user's open tasks at the active site, by priority. */
export function MyTasks(): ReactElement | null {
  const navigation = useNavigation();
  const { site, member } = useWorkspace();
  const isLoaded = useIsStreamLoaded(site.id);
  const syncErrorCode = useSyncErrorCode();
  const filter = { ...ALL_OPEN_TASKS, assigneeIds: [member.userId] };
  const tasks = useLiveQuery(listTasks, site.id, filter, MAX_ROW_COUNT);
  const unassignedCount = useLiveQuery(countUnassignedTasks, site.id) ?? 0;

  function openTasks(segment: 'mine' | 'site'): void {
    navigation.navigate('Tabs', { screen: 'Tasks', params: { segment } });
  }

  // The checklists' section already says why the first pull failed.
  if (isLoaded === false && syncErrorCode && !tasks?.length) {
    return null;
  }
  if (!tasks || (tasks.length === 0 && !isLoaded)) {
    return (
      <Section title={TITLE}>
        <Skeleton rowCount={2} />
      </Section>
    );
  }
  if (tasks.length === 0) {
    return (
      <Section title={TITLE}>
        <ListGroup>
          <ListRow
            icon={CheckCircle}
            tone="success"
            title="Nothing assigned to you"
            subtitle={
              unassignedCount > 0
                ? `${formatCount(unassignedCount, 'unassigned task')} at this site`
                : 'Tasks assigned to you appear here'
            }
            onPress={unassignedCount > 0 ? () => openTasks('site') : undefined}
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section title={TITLE} action={{ label: 'See all', onPress: () => openTasks('mine') }}>
      <ListGroup>
        {tasks.map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ListGroup>
    </Section>
  );
}
