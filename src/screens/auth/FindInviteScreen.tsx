import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import {
  EMAIL_FIELD,
  INVITE_CODE_ERROR_FIELDS,
  INVITE_CODE_FIELD,
} from '../../components/auth/fieldPresets';
import { FormTextField } from '../../components/ui/FormTextField';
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

  return (
    <AccountFormScreen
      title="Use an invite"
      heading="Join your team"
      description={
        route.params
          ? 'These details came from your invite link.'
          : 'Enter the email that your invite was sent to, and the code inside it.'
      }
      submitLabel="Continue"
      submission={submission}
      guard={guard}
    >
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormTextField
        {...INVITE_CODE_FIELD}
        control={form.control}
        name="code"
        onSubmitEditing={submission.submit}
      />
    </AccountFormScreen>
  );
}
