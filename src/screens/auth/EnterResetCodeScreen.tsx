import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { CodeField } from '../../components/auth/CodeField';
import { NEW_PASSWORD_FIELD } from '../../components/auth/fieldPresets';
import { FormTextField } from '../../components/ui/FormTextField';
import { TextButton } from '../../components/ui/TextButton';
import { RESET_CODE_LIFETIME_MINUTES } from '../../config/limits';
import { passwordResetSchema } from '../../domain/accountForms';
import { useAction } from '../../hooks/app/useAction';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useToast } from '../../hooks/app/useToast';
import { useAuthSession } from '../../hooks/auth/useAuthSession';
import { useRequestResetCodeMutation } from '../../store/api/passwordApi';
import type { ScreenProps } from '../../types/navigation';

export function EnterResetCodeScreen({ route }: ScreenProps<'EnterResetCode'>): ReactElement {
  const { email, inviteCode } = route.params;
  const { signIn } = useAuthSession();
  const { showSuccess } = useToast();
  const [requestResetCode] = useRequestResetCodeMutation();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { code: '', password: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(
    form,
    async values => {
      await signIn({ url: '/auth/password/reset', data: { ...values, email, inviteCode } });
      showSuccess('Password changed');
    },
    { reset_code_invalid: 'code', reset_code_expired: 'code', reset_code_used: 'code' },
  );
  const resendAction = useAction(async () => {
    await requestResetCode({ email }).unwrap();
    showSuccess('New code requested. Check your email');
  });

  return (
    <AccountFormScreen
      title="Forgot password"
      heading="Check your email"
      description={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      submitLabel="Save and sign in"
      submission={submission}
      guard={guard}
    >
      <CodeField
        control={form.control}
        label="Reset code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        name="password"
        label="New password"
        hint={`${NEW_PASSWORD_FIELD.hint}. Saving signs you out on other phones.`}
        onSubmitEditing={submission.submit}
      />
      <TextButton
        label="Send a new code"
        icon={RefreshCw}
        disabled={resendAction.isRunning}
        onPress={resendAction.run}
      />
    </AccountFormScreen>
  );
}
