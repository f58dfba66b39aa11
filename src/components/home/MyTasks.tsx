import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { listOpenTasks } from '../../database/queries/tasks';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { TaskRow } from '../tasks/TaskRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';

const TITLE = 'My tasks';
const MAX_ROW_COUNT = 5;

/** The user's open tasks at the active site, by priority. */
export function MyTasks(): ReactElement {
  const navigation = useNavigation();
  const { site, member } = useWorkspace();
  const isLoaded = useIsStreamLoaded(site.id);
  const tasks = useLiveQuery(listOpenTasks, site.id)?.filter(
    task => task.assigneeId === member.userId,
  );

  function openTasks(): void {
    navigation.navigate('Tabs', { screen: 'Tasks', params: { segment: 'mine' } });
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
        <Card>
          <EmptyState
            compact
            icon={CheckCircle}
            tone="success"
            title="No open tasks"
            message="Tasks assigned to you appear here."
          />
        </Card>
      </Section>
    );
  }
  return (
    <Section title={TITLE} action={{ label: 'See all', onPress: openTasks }}>
      <ListGroup>
        {tasks.slice(0, MAX_ROW_COUNT).map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ListGroup>
    </Section>
  );
}
