import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { NEW_PASSWORD_FIELD, PASSWORD_FIELD } from '../../components/auth/fieldPresets';
import { ConnectionNotice } from '../../components/members/ConnectionNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { firstPasswordSchema, passwordChangeSchema } from '../../domain/accountForms';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { useToast } from '../../hooks/app/useToast';
import { useChangePasswordMutation } from '../../store/api/passwordApi';
import { meReceived } from '../../store/slices/account';

const CHANGE_WORDING = {
  title: 'Change password',
  heading: 'Choose a new password',
  description: 'You stay signed in on this phone, and are signed out everywhere else.',
};

const FIRST_PASSWORD_WORDING = {
  title: 'Set a password',
  heading: 'Add a password',
  description:
    'You can then sign in with it, or with single sign-on. You are signed out on other phones.',
};

export function EditPasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasPassword = useAppSelector(state => state.account.me?.hasPassword);
  const { showSuccess } = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(hasPassword ? passwordChangeSchema : firstPasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(
    form,
    async request => {
      const me = await changePassword(request).unwrap();
      showSuccess('Password saved');
      guard.allowLeave();
      navigation.goBack();
      dispatch(meReceived(me));
    },
    hasPassword ? { wrong_password: 'currentPassword' } : {},
  );

  return (
    <AccountFormScreen
      {...(hasPassword ? CHANGE_WORDING : FIRST_PASSWORD_WORDING)}
      submitLabel="Save password"
      submission={submission}
      guard={guard}
    >
      <ConnectionNotice message="Saving a password needs a connection." />
      {hasPassword && (
        <FormTextField
          {...PASSWORD_FIELD}
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign out, then tap “Forgot password?”"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submission.submit}
      />
    </AccountFormScreen>
  );
}
