import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TaskFormFields } from '../../components/tasks/TaskFormFields';
import { Button } from '../../components/ui/Button';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { EMPTY_TASK_FORM, taskFormSchema, type TaskFormValues } from '../../domain/taskForm';
import { useAction } from '../../hooks/app/useAction';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useNewId } from '../../hooks/app/useNewId';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { updateHandoverDraft } from '../../services/handoverDrafts';
import type { NewTask } from '../../services/tasks';
import type { ScreenProps } from '../../types/navigation';

/** Adds an unassigned task to the handover's draft. The clock-out creates it. */
export function HandoverTaskScreen({
  navigation,
  route,
}: ScreenProps<'HandoverTask'>): ReactElement {
  const { siteId, clockInId } = route.params;
  const workspace = useWorkspace();
  const site = workspace.sites.find(({ id }) => id === siteId) ?? workspace.site;
  const context = useWriteContext(workspace.org.id);
  const taskId = useNewId();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: EMPTY_TASK_FORM,
  });
  const guard = useLeaveGuard(formState.isDirty);

  const add = useAction(async (values: TaskFormValues) => {
    const task: NewTask = { ...values, id: taskId, siteId, source: 'handover' };
    await updateHandoverDraft(context, clockInId, ({ newTasks }) => ({
      newTasks: [...newTasks.filter(({ id }) => id !== taskId), task],
    }));
    guard.allowLeave();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="Task for next shift" leading="close" />}
      footer={
        <Button
          label="Add to handover"
          loading={add.isRunning}
          onPress={handleSubmit(values => add.run(values))}
        />
      }
    >
      <TaskFormFields control={control} site={site} showsAssignee={false} />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
