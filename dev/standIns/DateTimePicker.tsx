import { type ReactElement, useState } from 'react';
import type { DateTimePickerProps } from '../../src/adapters/types';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { TextField } from '../../src/components/ui/TextField';

const VALUE_PATTERNS = { date: /^\d{4}-\d{2}-\d{2}$/, time: /^([01]\d|2[0-3]):[0-5]\d$/ };

function PickerForm({ mode, value, onConfirm }: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  return (
    <>
      <TextField
        label="Picker value"
        hint="The phone shows its own date and time picker here."
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Set"
        disabled={!VALUE_PATTERNS[mode].test(text)}
        onPress={() => onConfirm(text)}
      />
    </>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.label} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}
