import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { CodeField } from '../../components/auth/CodeField';
import { EmailField } from '../../components/auth/EmailField';
import { INVITE_CODE_ERROR_FIELDS } from '../../components/auth/fieldPresets';
import { inviteLookupSchema } from '../../domain/accountForms';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useLookUpInviteMutation } from '../../store/api/inviteApi';
import type { ScreenProps } from '../../types/navigation';

/** The first step of using an invite while signed out. */
export function FindInviteScreen({ navigation, route }: ScreenProps<'AcceptInvite'>): ReactElement {
  const [lookUpInvite] = useLookUpInviteMutation();
  const form = useForm({
    resolver: zodResolver(inviteLookupSchema),
    defaultValues: { email: route.params?.email ?? '', code: route.params?.code ?? '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(
    form,
    async request => {
      const invite = await lookUpInvite(request).unwrap();
      navigation.navigate('InviteAccount', { ...request, ...invite });
    },
    INVITE_CODE_ERROR_FIELDS,
  );

  // A link fills in both fields, so the form is needed only if the lookup fails.
  const isFromLink = route.params !== undefined;
  const submitLink = useEffectEvent(submission.submit);
  useEffect(() => {
    if (isFromLink) {
      submitLink();
    }
  }, [isFromLink]);

  return (
    <AccountFormScreen
      title="Use an invite"
      heading="Join your team"
      description={
        isFromLink
          ? 'These details came from your invite link.'
          : 'Enter the email that your invite was sent to, and the code inside it.'
      }
      submitLabel="Continue"
      submission={submission}
      guard={guard}
    >
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('code')} />
      <CodeField control={form.control} label="Invite code" onSubmitEditing={submission.submit} />
    </AccountFormScreen>
  );
}
