import type { ReactElement } from 'react';
import { getSiteDate, getSiteInstant, getSiteTimeOfDay } from '../../domain/siteTime';
import { DEFAULT_DUE_TIME, listDueChoices } from '../../domain/taskForm';
import { useNow } from '../../hooks/app/useNow';
import { Chip } from '../ui/Chip';
import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { FieldRow } from '../ui/FieldRow';
import { Column, Row } from '../ui/Layout';

interface DueDateFieldProps {
  timeZone: string;
  /** An ISO timestamp. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DueDateField({ timeZone, value, onChange }: DueDateFieldProps): ReactElement {
  const now = useNow();
  const dueAt = value === null ? null : new Date(value);
  const date = getSiteDate(dueAt ?? now, timeZone);
  const timeOfDay = dueAt ? getSiteTimeOfDay(dueAt, timeZone) : DEFAULT_DUE_TIME;
  const isPast = dueAt !== null && dueAt < now;

  function changeDueAt(newDate: string, newTimeOfDay: string): void {
    onChange(getSiteInstant(newDate, newTimeOfDay, timeZone).toISOString());
  }

  return (
    <Field label="Due" hint={isPast ? 'This time has passed, so the task is overdue.' : undefined}>
      <Column gap="sm">
        <Row wrap role="radiogroup" aria-label="Due">
          {listDueChoices(now, timeZone).map(choice => (
            <Chip
              key={choice.label}
              role="radio"
              fill
              label={choice.label}
              selected={choice.dueAt === value}
              onPress={() => onChange(choice.dueAt)}
            />
          ))}
        </Row>
        <FieldRow>
          <DateTimeField
            mode="date"
            label="Due date"
            hideLabel
            placeholder="Date"
            value={dueAt && date}
            initialValue={date}
            onChange={newDate => changeDueAt(newDate, timeOfDay)}
          />
          <DateTimeField
            mode="time"
            label="Due time"
            hideLabel
            placeholder="Time"
            value={dueAt && timeOfDay}
            initialValue={timeOfDay}
            onChange={newTimeOfDay => changeDueAt(date, newTimeOfDay)}
          />
        </FieldRow>
      </Column>
    </Field>
  );
}
