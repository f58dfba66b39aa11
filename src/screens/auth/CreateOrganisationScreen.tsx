import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Briefcase } from 'react-native-feather/icons/Briefcase';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { ConnectionNotice } from '../../components/members/ConnectionNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { orgCreationSchema } from '../../domain/accountForms';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useNewId } from '../../hooks/app/useNewId';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useAppDispatch } from '../../hooks/app/useStore';
import { useToast } from '../../hooks/app/useToast';
import { useCreateOrgMutation } from '../../store/api/accountApi';
import { meReceived } from '../../store/slices/account';

export function CreateOrganisationScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const [createOrg] = useCreateOrgMutation();
  const id = useNewId();
  const form = useForm({ resolver: zodResolver(orgCreationSchema), defaultValues: { name: '' } });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(form, async ({ name }) => {
    dispatch(meReceived(await createOrg({ id, name }).unwrap()));
    showSuccess('Organisation created');
    guard.allowLeave();
    navigation.goBack();
  });

  return (
    <AccountFormScreen
      title="Create organisation"
      heading="Set up your business"
      description="You will be its admin. Next you add a site, then your checklists and your team."
      submitLabel="Create organisation"
      submission={submission}
      guard={guard}
    >
      <ConnectionNotice message="Creating an organisation needs a connection." />
      <FormTextField
        control={form.control}
        name="name"
        label="Organisation name"
        hint="Your team sees this in their invites and in the app."
        icon={Briefcase}
        autoFocus
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
    </AccountFormScreen>
  );
}
