import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Briefcase } from 'react-native-feather/icons/Briefcase';
import { z } from 'zod';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { ForgotPasswordButton } from '../../components/auth/ForgotPasswordButton';
import { SingleSignOnButton } from '../../components/auth/SingleSignOnButton';
import { NAME_FIELD, NEW_PASSWORD_FIELD, PASSWORD_FIELD } from '../../components/auth/fieldPresets';
import { Badge } from '../../components/ui/Badge';
import { FormTextField } from '../../components/ui/FormTextField';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { registrationSchema, signInSchema } from '../../domain/accountForms';
import { ROLE_LABELS } from '../../domain/permissions';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useAuthSession } from '../../hooks/auth/useAuthSession';
import type { ScreenProps } from '../../types/navigation';

const existingAccountSchema = signInSchema.extend({ displayName: z.string() });

/** The second step of using an invite while signed out: register, or sign in, and join. */
export function InviteAccountScreen({
  navigation,
  route,
}: ScreenProps<'InviteAccount'>): ReactElement {
  const { email, code: inviteCode, orgName, role, hasAccount } = route.params;
  const { signIn } = useAuthSession();
  const form = useForm({
    resolver: zodResolver(hasAccount ? existingAccountSchema : registrationSchema),
    defaultValues: { email, displayName: '', password: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(
    form,
    ({ displayName, password }) =>
      hasAccount
        ? signIn({ url: '/auth/login', data: { email, password, inviteCode } })
        : signIn({ url: '/auth/register', data: { displayName, email, password, inviteCode } }),
    { invalid_credentials: 'password' },
  );

  return (
    <AccountFormScreen
      title="Use an invite"
      heading="You’re invited"
      description={
        hasAccount
          ? 'You already have an account. Enter its password to join.'
          : 'Add your name and a password to join.'
      }
      submitLabel="Join"
      submission={submission}
      guard={guard}
    >
      <ListGroup>
        <ListRow
          icon={Briefcase}
          title={orgName}
          subtitle={email}
          accessory={<Badge label={ROLE_LABELS[role]} tone="primary" />}
        />
      </ListGroup>
      {!hasAccount && (
        <FormTextField
          {...NAME_FIELD}
          control={form.control}
          name="displayName"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormTextField
        {...(hasAccount ? PASSWORD_FIELD : NEW_PASSWORD_FIELD)}
        control={form.control}
        name="password"
        onSubmitEditing={submission.submit}
      />
      {hasAccount && (
        <ForgotPasswordButton
          onPress={() => navigation.navigate('RequestResetCode', { email, inviteCode })}
        />
      )}
      <SingleSignOnButton inviteCode={inviteCode} />
    </AccountFormScreen>
  );
}
