import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { NAME_FIELD } from '../../components/auth/fieldPresets';
import { ConnectionNotice } from '../../components/members/ConnectionNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { profileSchema } from '../../domain/memberForms';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { useToast } from '../../hooks/app/useToast';
import { useSyncNow } from '../../hooks/sync/useSyncNow';
import { useUpdateProfileMutation } from '../../store/api/profileApi';
import { meReceived } from '../../store/slices/account';
import type { ScreenProps } from '../../types/navigation';

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>): ReactElement {
  const dispatch = useAppDispatch();
  const syncNow = useSyncNow();
  const { showSuccess } = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const displayName = useAppSelector(state => state.account.me?.displayName ?? '');
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(form, async changes => {
    dispatch(meReceived(await updateProfile(changes).unwrap()));
    showSuccess('Name saved');
    guard.allowLeave();
    navigation.goBack();
    void syncNow();
  });

  return (
    <AccountFormScreen
      title="Name"
      heading="Change your name"
      description="Colleagues see it in each of your organisations, on past records too."
      submitLabel="Save name"
      submission={submission}
      guard={guard}
    >
      <ConnectionNotice message="Changing your name needs a connection." />
      <FormTextField
        {...NAME_FIELD}
        control={form.control}
        name="displayName"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submission.submit}
      />
    </AccountFormScreen>
  );
}
