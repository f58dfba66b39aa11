import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useContext } from 'react';
import { useForm } from 'react-hook-form';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { CodeField } from '../../components/auth/CodeField';
import { INVITE_CODE_ERROR_FIELDS } from '../../components/auth/fieldPresets';
import { ConnectionNotice } from '../../components/members/ConnectionNotice';
import { inviteAcceptanceSchema } from '../../domain/accountForms';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { useToast } from '../../hooks/app/useToast';
import { WorkspaceContext } from '../../hooks/sites/useWorkspace';
import { useAcceptInviteMutation } from '../../store/api/inviteApi';
import { meReceived } from '../../store/slices/account';
import type { ScreenProps } from '../../types/navigation';

/** Uses an invite while signed in. */
export function JoinOrganisationScreen({
  navigation,
  route,
}: ScreenProps<'AcceptInvite'>): ReactElement {
  const dispatch = useAppDispatch();
  const email = useAppSelector(state => state.account.me?.email);
  const hasActiveSite = useContext(WorkspaceContext) !== null;
  const { showSuccess } = useToast();
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useForm({
    resolver: zodResolver(inviteAcceptanceSchema),
    defaultValues: { code: route.params?.code ?? '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(
    form,
    async request => {
      const { me, orgId } = await acceptInvite(request).unwrap();
      dispatch(meReceived(me));
      showSuccess('Invite accepted');
      guard.allowLeave();
      if (hasActiveSite) {
        navigation.replace('SitePicker', { orgId });
      } else {
        navigation.popToTop();
      }
    },
    INVITE_CODE_ERROR_FIELDS,
  );

  return (
    <AccountFormScreen
      title="Use an invite"
      heading="Join your team"
      description={
        route.params
          ? `This code came from the invite link that was sent to ${email}.`
          : `Enter the code from the invite that was sent to ${email}.`
      }
      submitLabel="Join"
      submission={submission}
      guard={guard}
    >
      <ConnectionNotice message="Joining needs a connection." />
      <CodeField control={form.control} label="Invite code" onSubmitEditing={submission.submit} />
    </AccountFormScreen>
  );
}
