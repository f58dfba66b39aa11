import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/**
 * The system picker works in the phone's zone, where daylight saving skips some times. A date is
 * therefore held at noon, and a time on a day when no zone changes its offset.
 */
function convertToLocalDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2001-01-10T${value}`);
}

export function DateTimePicker({
  visible,
  label,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      isVisible={visible}
      accessibilityLabel={label}
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      date={convertToLocalDate(mode, value)}
      confirmTextIOS="Done"
      onConfirm={date => onConfirm(format(date, VALUE_FORMATS[mode]))}
      onCancel={onCancel}
    />
  );
}
