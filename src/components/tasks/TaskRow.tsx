import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Task } from '../../database/schema/tasks';
import {
  describeTaskTiming,
  isTaskOverdue,
  PRIORITY_BADGES,
  SOURCE_LABELS,
} from '../../domain/tasks';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

interface TaskRowProps {
  task: Task;
}

/** A task in one row of a `ListGroup`. */
export function TaskRow({ task }: TaskRowProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const timeFormat = useTimeFormat();
  return (
    <ListRow
      title={task.title}
      subtitle={joinDetails(
        describeTaskTiming(task, now, timeFormat),
        task.source !== 'manual' && SOURCE_LABELS[task.source].toLowerCase(),
      )}
      subtitleColor={isTaskOverdue(task, now) ? 'danger' : 'textMuted'}
      accessory={<Badge {...PRIORITY_BADGES[task.priority]} />}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}
