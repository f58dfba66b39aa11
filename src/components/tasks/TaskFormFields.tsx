import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { Site } from '../../database/schema/organisation';
import type { TaskFormValues } from '../../domain/taskForm';
import { PRIORITY_BADGES, TASK_PRIORITIES } from '../../domain/tasks';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { AssigneeField } from './AssigneeField';
import { DueDateField } from './DueDateField';

interface TaskFormFieldsProps {
  /** Of a form that uses `taskFormSchema`. */
  control: Control<TaskFormValues>;
  site: Site;
  /** Pass false where the user may not assign the task. */
  showsAssignee?: boolean;
}

export function TaskFormFields({
  control,
  site,
  showsAssignee = true,
}: TaskFormFieldsProps): ReactElement {
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: dueAt } = useController({ control, name: 'dueAt' });
  const { field: assigneeId } = useController({ control, name: 'assigneeId' });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" placeholder="What needs doing?" />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
      />
      {showsAssignee && (
        <AssigneeField site={site} value={assigneeId.value} onChange={assigneeId.onChange} />
      )}
      <Field label="Priority">
        <Row wrap role="radiogroup" aria-label="Priority">
          {TASK_PRIORITIES.map(value => (
            <Chip
              key={value}
              role="radio"
              fill
              label={PRIORITY_BADGES[value].label}
              selected={value === priority.value}
              onPress={() => priority.onChange(value)}
            />
          ))}
        </Row>
      </Field>
      <DueDateField timeZone={site.timezone} value={dueAt.value} onChange={dueAt.onChange} />
    </>
  );
}
