import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { MapPin, Users } from 'react-native-feather';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { Field } from '../../components/ui/Field';
import { FormTextField } from '../../components/ui/FormTextField';
import { MultiSelectField } from '../../components/ui/MultiSelectField';
import { type Option, OptionList } from '../../components/ui/OptionList';
import { MAX_INVITE_COUNT } from '../../config/limits';
import { listTeams } from '../../database/queries/organisation';
import { canManageSites, isAdmin, ROLE_LABELS } from '../../domain/permissions';
import { listAvailableSites } from '../../domain/siteChoices';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useInviteForm } from '../../hooks/invites/useInviteForm';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { Role } from '../../types/api';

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
  const workspace = useWorkspace();
  const { members } = useMembers();
  const { form, submission, guard } = useInviteForm();
  const role = useWatch({ control: form.control, name: 'role' });
  const teamOptions = (useLiveQuery(listTeams, workspace.org.id) ?? [])
    .filter(team =>
      members
        .filter(({ userId, active }) => active && team.memberIds.includes(userId))
        .every(({ siteIds }) => canManageSites(workspace.member, siteIds)),
    )
    .map(team => ({ value: team.id, label: team.name }));
  const siteOptions = listAvailableSites(workspace).map(site => ({
    value: site.id,
    label: site.name,
    description: workspace.regions.find(region => region.id === site.regionId)?.name,
  }));

  return (
    <AccountFormScreen
      title="New invite"
      heading={isAdmin(workspace.member) ? 'Invite colleagues' : 'Invite workers'}
      description={`We email each person their own code to join ${workspace.org.name}.`}
      submitLabel="Send invite"
      submission={submission}
      guard={guard}
    >
      <FormTextField
        control={form.control}
        name="emails"
        label="Emails"
        hint={`Type one, or paste up to ${MAX_INVITE_COUNT}, separated by commas or lines.`}
        placeholder="name@example.com"
        multiline
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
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
      {teamOptions.length > 0 && (
        <Controller
          control={form.control}
          name="teamIds"
          render={({ field }) => (
            <MultiSelectField
              label="Teams"
              placeholder="No team"
              icon={Users}
              options={teamOptions}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </AccountFormScreen>
  );
}
