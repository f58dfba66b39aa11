import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TaskFormFields } from '../../components/tasks/TaskFormFields';
import { Button } from '../../components/ui/Button';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import {
  EMPTY_TASK_FORM,
  getTaskFormValues,
  taskFormSchema,
  type TaskFormValues,
} from '../../domain/taskForm';
import { useAction } from '../../hooks/app/useAction';
import { useDraftGuard } from '../../hooks/app/useDraftGuard';
import { useFormChanges } from '../../hooks/app/useFormChanges';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useNewId } from '../../hooks/app/useNewId';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import {
  type DraftAddress,
  readHandoverDraft,
  updateHandoverDraft,
  upsertDraftItem,
} from '../../services/handoverDrafts';
import type { NewTask } from '../../services/tasks';
import type { ScreenProps } from '../../types/navigation';

interface HandoverTaskFormProps extends DraftAddress {
  /** The draft's task to edit. Without one, the form adds a task. */
  editedTask: NewTask | undefined;
}

const HEADER = <ScreenHeader title="Task for next shift" leading="close" />;

function HandoverTaskForm({ siteId, clockInId, editedTask }: HandoverTaskFormProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const site = workspace.sites.find(({ id }) => id === siteId) ?? workspace.site;
  const context = useWriteContext(workspace.org.id);
  const newId = useNewId();
  const form = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: editedTask ? getTaskFormValues(editedTask) : EMPTY_TASK_FORM,
  });
  const guard = useDraftGuard('handoverTask', editedTask?.id ?? clockInId, useFormChanges(form));

  const save = useAction(async (values: TaskFormValues) => {
    const task: NewTask = { ...values, id: editedTask?.id ?? newId, siteId, source: 'handover' };
    await updateHandoverDraft(context, { clockInId, siteId }, ({ newTasks }) => ({
      newTasks: upsertDraftItem(newTasks, task),
    }));
    guard.allowLeave();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={HEADER}
      footer={
        <Button
          label={editedTask ? 'Save changes' : 'Add to handover'}
          loading={save.isRunning}
          onPress={form.handleSubmit(values => save.run(values))}
        />
      }
    >
      <TaskFormFields control={form.control} site={site} showsAssignee={false} />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

/** Adds an unassigned task to the handover's draft, or edits one. The clock-out creates it. */
export function HandoverTaskScreen({ route }: ScreenProps<'HandoverTask'>): ReactElement {
  const { siteId, clockInId, taskId } = route.params;
  const draft = useLiveQuery(readHandoverDraft, clockInId);
  if (!draft) {
    return <Screen header={HEADER} />;
  }
  const editedTask = draft.newTasks.find(({ id }) => id === taskId);
  return <HandoverTaskForm siteId={siteId} clockInId={clockInId} editedTask={editedTask} />;
}
