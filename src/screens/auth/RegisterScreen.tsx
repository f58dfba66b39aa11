import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { EmailField } from '../../components/auth/EmailField';
import { NAME_FIELD, NEW_PASSWORD_FIELD } from '../../components/auth/fieldPresets';
import { FormTextField } from '../../components/ui/FormTextField';
import { registrationSchema } from '../../domain/accountForms';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useAuthSession } from '../../hooks/auth/useAuthSession';

export function RegisterScreen(): ReactElement {
  const { signIn } = useAuthSession();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(form, data => signIn({ url: '/auth/register', data }), {
    email_taken: 'email',
  });

  return (
    <AccountFormScreen
      title="Create an account"
      heading="Welcome to Shiftproof"
      description="One login covers every site and organisation that you work for."
      submitLabel="Create account"
      submission={submission}
      guard={guard}
    >
      <FormTextField
        {...NAME_FIELD}
        control={form.control}
        name="displayName"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        name="password"
        onSubmitEditing={submission.submit}
      />
    </AccountFormScreen>
  );
}
