import SystemPicker, {
  DateTimePickerAndroid,
  type IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../types';

interface PlatformPickerProps extends Omit<DateTimePickerProps, 'value' | 'onConfirm'> {
  date: Date;
  onConfirm: (date: Date) => void;
}

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/**
 * The system picker works in the phone's zone, where daylight saving skips some times. A date is
 * therefore held at noon, and a time on a day when no zone changes its offset.
 */
function convertToLocalDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2001-01-10T${value}`);
}

function AndroidPicker({ visible, mode, date, onConfirm, onCancel }: PlatformPickerProps): null {
  const confirmDate = useEffectEvent(onConfirm);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: date,
      onValueChange: (_event, chosenDate) => confirmDate(chosenDate),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [visible, mode]);
  return null;
}

/** The modal passes `onChange`, which the system picker has deprecated. */
function IosModalContent({ onChange, ...props }: IOSNativeProps): ReactElement {
  return <SystemPicker {...props} onValueChange={onChange as IOSNativeProps['onValueChange']} />;
}

function IosPicker({ visible, label, ...props }: PlatformPickerProps): ReactElement {
  return (
    <DateTimePickerModal
      {...props}
      isVisible={visible}
      accessibilityLabel={label}
      display={IOS_DISPLAYS[props.mode]}
      customPickerIOS={IosModalContent}
      confirmTextIOS="Done"
    />
  );
}

export function DateTimePicker({ value, onConfirm, ...props }: DateTimePickerProps): ReactElement {
  const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
  return (
    <Picker
      {...props}
      date={convertToLocalDate(props.mode, value)}
      onConfirm={date => onConfirm(format(date, VALUE_FORMATS[props.mode]))}
    />
  );
}
