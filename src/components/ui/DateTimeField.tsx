import { type ReactElement, useState } from 'react';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { Clock } from 'react-native-feather/icons/Clock';
import type { DateTimePickerProps } from '../../adapters/types';
import { useAdapters } from '../../hooks/app/useAdapters';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DateTimeFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress' | 'icon'> {
  mode: DateTimePickerProps['mode'];
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode: wall-clock values, with no zone. */
  value: string | null;
  /** Where the picker opens while `value` is null. */
  initialValue: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const timeFormat = useTimeFormat();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? timeFormat.formatDate : timeFormat.formatTimeOfDay;
  return (
    <>
      <PickerField
        icon={mode === 'date' ? Calendar : Clock}
        valueText={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <DateTimePicker
        visible={isOpen}
        label={fieldProps.label}
        mode={mode}
        value={value ?? initialValue}
        onCancel={() => setIsOpen(false)}
        onConfirm={confirmedValue => {
          setIsOpen(false);
          onChange(confirmedValue);
        }}
      />
    </>
  );
}
