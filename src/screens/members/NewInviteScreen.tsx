import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { MapPin } from 'react-native-feather';
import { v5 as uuidV5 } from 'uuid';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { EMAIL_FIELD } from '../../components/auth/fieldPresets';
import { Field } from '../../components/ui/Field';
import { FormTextField } from '../../components/ui/FormTextField';
import { MultiSelectField } from '../../components/ui/MultiSelectField';
import { type Option, OptionList } from '../../components/ui/OptionList';
import { newInviteSchema } from '../../domain/accountForms';
import { isAdmin, ROLE_LABELS } from '../../domain/permissions';
import { listAvailableSites } from '../../domain/siteChoices';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useNewId } from '../../hooks/app/useNewId';
import { useOnlineSubmit } from '../../hooks/app/useOnlineSubmit';
import { useToast } from '../../hooks/app/useToast';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useCreateInviteMutation } from '../../store/api/accountApi';
import type { Role, Schemas } from '../../types/api';

const ROLE_OPTIONS: Option<Role>[] = [
  { value: 'worker', label: ROLE_LABELS.worker, description: 'Clocks in and runs checklists' },
  {
    value: 'supervisor',
    label: ROLE_LABELS.supervisor,
    description: 'Also manages the work at their sites',
  },
  { value: 'admin', label: ROLE_LABELS.admin, description: 'Manages every site and person' },
];

export function NewInviteScreen(): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { showSuccess } = useToast();
  const [createInvite] = useCreateInviteMutation();
  const formId = useNewId();
  const form = useForm<Omit<Schemas['InviteRequest'], 'id'>>({
    resolver: zodResolver(newInviteSchema),
    defaultValues: { email: '', role: 'worker', siteIds: [workspace.site.id] },
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const guard = useLeaveGuard(form.formState.isDirty);
  const submission = useOnlineSubmit(
    form,
    async values => {
      // A retry repeats the id and sends no second mail. Changed values make another invite.
      const id = uuidV5(JSON.stringify(values), formId);
      await createInvite({ orgId: workspace.org.id, invite: { id, ...values } }).unwrap();
      showSuccess(`Invite on its way to ${values.email}`);
      guard.allowLeave();
      navigation.goBack();
    },
    { already_member: 'email' },
  );
  const siteOptions = listAvailableSites(workspace).map(site => ({
    value: site.id,
    label: site.name,
    description: workspace.regions.find(region => region.id === site.regionId)?.name,
  }));

  return (
    <AccountFormScreen
      title="New invite"
      heading={isAdmin(workspace.member) ? 'Invite a colleague' : 'Invite a worker'}
      description={`We email them a code to join ${workspace.org.name}.`}
      submitLabel="Send invite"
      submission={submission}
      guard={guard}
    >
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        hint="The code works once, and only with this email."
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      {isAdmin(workspace.member) && (
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => (
            <Field label="Role">
              <OptionList
                role="radio"
                options={ROLE_OPTIONS}
                selectedValues={[field.value]}
                onSelect={field.onChange}
              />
            </Field>
          )}
        />
      )}
      {role !== 'admin' && (
        <Controller
          control={form.control}
          name="siteIds"
          render={({ field, fieldState }) => (
            <MultiSelectField
              label="Sites"
              icon={MapPin}
              options={siteOptions}
              values={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
    </AccountFormScreen>
  );
}
