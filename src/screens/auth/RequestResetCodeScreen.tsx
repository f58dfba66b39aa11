import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { EmailField } from '../../components/auth/EmailField';
import { TextButton } from '../../components/ui/TextButton';
import { resetCodeRequestSchema } from '../../domain/accountForms';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useRequestResetCodeMutation } from '../../store/api/passwordApi';
import type { Schemas } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function RequestResetCodeScreen({
  navigation,
  route,
}: ScreenProps<'RequestResetCode'>): ReactElement {
  const [requestResetCode] = useRequestResetCodeMutation();
  const form = useForm({
    resolver: zodResolver(resetCodeRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  function openCodeEntry({ email }: Schemas['ResetCodeRequest']): void {
    // An invite works only for the address that it came with.
    const inviteCode = email === route.params.email ? route.params.inviteCode : undefined;
    navigation.navigate('EnterResetCode', { email, inviteCode });
  }

  const submission = useOnlineSubmit(form, async request => {
    await requestResetCode(request).unwrap();
    openCodeEntry(request);
  });

  return (
    <AccountFormScreen
      title="Forgot password"
      heading="Reset your password"
      description="Enter the email that you sign in with, and we will send you a code."
      submitLabel="Send code"
      submission={submission}
      guard={guard}
    >
      <EmailField control={form.control} enterKeyHint="go" onSubmitEditing={submission.submit} />
      <TextButton label="I already have a code" onPress={form.handleSubmit(openCodeEntry)} />
    </AccountFormScreen>
  );
}
