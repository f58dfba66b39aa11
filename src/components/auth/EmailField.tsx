import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { Mail } from 'react-native-feather/icons/Mail';
import { FormTextField } from '../ui/FormTextField';
import type { TextFieldProps } from '../ui/TextField';

interface EmailFieldProps<Values extends { email: string }, Output> extends Pick<
  TextFieldProps,
  'enterKeyHint' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
}

export function EmailField<Values extends { email: string }, Output>(
  props: EmailFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      name={'email' as FieldPathByValue<Values, string>}
      icon={Mail}
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
