import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { CorrectionValues } from '../../domain/correctionForm';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldRow } from '../ui/FieldRow';

interface CorrectionTimeFieldsProps {
  control: Control<CorrectionValues>;
  boundary: 'start' | 'end';
  /** Where the time picker opens while it has no value. */
  initialTime: string;
  onChanged: () => void;
}

export function CorrectionTimeFields({
  control,
  boundary,
  initialTime,
  onChanged,
}: CorrectionTimeFieldsProps): ReactElement {
  const date = useController({ control, name: `${boundary}Date` });
  const {
    field: { ref, value: time, onChange: changeTime },
    fieldState,
  } = useController({ control, name: `${boundary}Time` });
  const label = boundary === 'start' ? 'Start' : 'End';
  return (
    <FieldRow>
      <DateTimeField
        label={`${label} date`}
        mode="date"
        value={date.field.value}
        initialValue={date.field.value}
        onChange={value => {
          date.field.onChange(value);
          onChanged();
        }}
      />
      <DateTimeField
        ref={ref}
        label={`${label} time`}
        mode="time"
        value={time}
        initialValue={initialTime}
        error={fieldState.error?.message}
        onChange={value => {
          changeTime(value);
          onChanged();
        }}
      />
    </FieldRow>
  );
}
