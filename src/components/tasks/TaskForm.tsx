import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Task } from '../../database/schema/tasks';
import { canAccessSite } from '../../domain/permissions';
import {
  EMPTY_TASK_FORM,
  getTaskFormValues,
  taskFormSchema,
  type TaskFormValues,
} from '../../domain/taskForm';
import { useAction } from '../../hooks/app/useAction';
import { useDraftGuard } from '../../hooks/app/useDraftGuard';
import { useFormChanges } from '../../hooks/app/useFormChanges';
import { useNewId } from '../../hooks/app/useNewId';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useManagedSites } from '../../hooks/sites/useManagedSites';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { createTask, editTask } from '../../services/tasks';
import { getChangedFields } from '../../utils/changedFields';
import { Button } from '../ui/Button';
import { DiscardChangesSheet } from '../ui/DiscardChangesSheet';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SelectField } from '../ui/SelectField';
import { TaskFormFields } from './TaskFormFields';

interface TaskFormProps {
  /** The task to edit. Without one, the form creates a task. */
  task?: Task;
}

export function TaskForm({ task }: TaskFormProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const context = useWriteContext(workspace.org.id);
  const sites = useManagedSites();
  const { members } = useMembers();
  const { showSuccess } = useToast();
  const newTaskId = useNewId();
  const [siteId, setSiteId] = useState(workspace.site.id);
  const site = sites.find(({ id }) => id === siteId) ?? workspace.site;
  const [initialValues] = useState(task ? getTaskFormValues(task) : EMPTY_TASK_FORM);
  const form = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: initialValues,
  });
  const { control, getValues, handleSubmit, setValue } = form;
  const fields = useFormChanges(form);
  const guard = useDraftGuard('task', task?.id ?? workspace.site.id, {
    changes: fields.changes && { siteId, fields: fields.changes },
    restore: draft => {
      setSiteId(draft.siteId);
      fields.restore(draft.fields);
    },
  });

  const save = useAction(async (values: TaskFormValues) => {
    if (task) {
      await editTask(context, task.id, getChangedFields(initialValues, values));
      showSuccess('Task saved');
    } else {
      await createTask(context, { ...values, id: newTaskId, siteId: site.id, source: 'manual' });
      showSuccess(site.id === workspace.site.id ? 'Task created' : `Task created at ${site.name}`);
    }
    guard.allowLeave();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function changeSite(newSiteId: string): void {
    setSiteId(newSiteId);
    const assignee = members.find(({ userId }) => userId === getValues('assigneeId'));
    if (assignee && !canAccessSite(assignee, newSiteId)) {
      setValue('assigneeId', null);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={task ? 'Edit task' : 'New task'} leading="close" />}
      footer={
        <Button
          label={task ? 'Save changes' : 'Create task'}
          loading={save.isRunning}
          onPress={handleSubmit(values => save.run(values))}
        />
      }
    >
      {!task && sites.length > 1 && (
        <SelectField
          label="Site"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={site.id}
          onChange={changeSite}
        />
      )}
      <TaskFormFields control={control} site={site} />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
