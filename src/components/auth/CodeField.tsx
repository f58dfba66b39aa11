import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { Hash } from 'react-native-feather/icons/Hash';
import { FormTextField } from '../ui/FormTextField';
import type { TextFieldProps } from '../ui/TextField';

interface CodeFieldProps<Values extends { code: string }, Output> extends Pick<
  TextFieldProps,
  'label' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
}

export function CodeField<Values extends { code: string }, Output>(
  props: CodeFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      name={'code' as FieldPathByValue<Values, string>}
      icon={Hash}
      placeholder="ABCDE-23456"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}
