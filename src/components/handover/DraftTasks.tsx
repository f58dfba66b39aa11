import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Plus } from 'react-native-feather/icons/Plus';
import { readCarriableTasks } from '../../database/queries/tasks';
import type { Task } from '../../database/schema/tasks';
import { describeTaskTiming, PRIORITY_BADGES } from '../../domain/tasks';
import { useLastResult } from '../../hooks/app/useLastResult';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useNow } from '../../hooks/app/useNow';
import { useRowLimit } from '../../hooks/app/useRowLimit';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { HandoverForm } from '../../hooks/clock/useHandoverForm';
import { useMembers } from '../../hooks/sites/useMembers';
import { toggleValue } from '../../utils/arrays';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ShowMoreRow } from '../ui/ShowMoreRow';
import { DraftActions } from './DraftActions';

interface DraftTasksProps {
  form: HandoverForm;
}

/** The site's open tasks to carry over, the user's own first, and new ones for the next shift. */
export function DraftTasks({
  form: { clockIn, draft, changeDraft },
}: DraftTasksProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { getName } = useMembers();
  const { rowLimit, raiseRowLimit } = useRowLimit();
  const page = useLastResult(
    useLiveQuery(readCarriableTasks, clockIn.siteId, clockIn.userId, rowLimit),
  );
  const openTasks = page?.tasks ?? [];
  const hiddenCount = (page?.totalCount ?? 0) - openTasks.length;

  function describeTask(task: Task): string {
    return joinDetails(
      describeTaskTiming(task, now, timeFormat),
      `${PRIORITY_BADGES[task.priority].label.toLowerCase()} priority`,
      task.assigneeId !== null && task.assigneeId !== clockIn.userId && getName(task.assigneeId),
    );
  }

  function toggleTask(taskId: string): void {
    changeDraft(({ carriedTaskIds }) => ({ carriedTaskIds: toggleValue(carriedTaskIds, taskId) }));
  }

  function openForm(taskId?: string): void {
    navigation.navigate('HandoverTask', { siteId: clockIn.siteId, clockInId: clockIn.id, taskId });
  }

  function removeNewTask(taskId: string): void {
    changeDraft(({ newTasks }) => ({ newTasks: newTasks.filter(({ id }) => id !== taskId) }));
  }

  return (
    <Section title={openTasks.length > 0 ? 'Carry over tasks' : 'Leave for next shift'}>
      {openTasks.length > 0 && (
        <ListGroup>
          {openTasks.map(task => (
            <ChoiceRow
              key={task.id}
              role="checkbox"
              title={task.title}
              subtitle={describeTask(task)}
              checked={draft.carriedTaskIds.includes(task.id)}
              onPress={() => toggleTask(task.id)}
            />
          ))}
          {hiddenCount > 0 && <ShowMoreRow hiddenCount={hiddenCount} onPress={raiseRowLimit} />}
        </ListGroup>
      )}
      {draft.newTasks.length > 0 && (
        <ListGroup>
          {draft.newTasks.map(({ id, title, priority, dueAt }) => (
            <ListRow
              key={id}
              icon={Plus}
              title={title}
              subtitle={joinDetails(
                'New',
                dueAt && `due ${timeFormat.formatDayAndTime(dueAt)}`,
                `${PRIORITY_BADGES[priority].label.toLowerCase()} priority`,
              )}
              accessory={
                <DraftActions
                  noun="task"
                  title={title}
                  onEdit={() => openForm(id)}
                  onRemove={() => removeNewTask(id)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <Button
        label="Add a task for next shift"
        variant="secondary"
        icon={Plus}
        compact
        onPress={() => openForm()}
      />
    </Section>
  );
}
