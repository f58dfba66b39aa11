import type { ReactElement } from 'react';
import { Server } from 'react-native-feather/icons/Server';
import type { ServerForm } from '../../hooks/auth/useServerForm';
import { FormTextField } from '../ui/FormTextField';

interface ServerAddressFieldProps {
  serverForm: ServerForm;
}

export function ServerAddressField({ serverForm }: ServerAddressFieldProps): ReactElement {
  return (
    <FormTextField
      control={serverForm.form.control}
      name="address"
      label="Server address"
      hint="Your admin can give you this."
      placeholder="shifts.example.com"
      icon={Server}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={serverForm.submission.submit}
    />
  );
}
