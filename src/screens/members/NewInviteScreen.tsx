import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Users } from 'react-native-feather/icons/Users';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { ConnectionNotice } from '../../components/members/ConnectionNotice';
import { RoleField } from '../../components/members/RoleField';
import { SitesField } from '../../components/members/SitesField';
import { FormTextField } from '../../components/ui/FormTextField';
import { MultiSelectField } from '../../components/ui/MultiSelectField';
import { MAX_INVITE_COUNT } from '../../config/limits';
import { isAdmin } from '../../domain/permissions';
import { useInviteForm } from '../../hooks/invites/useInviteForm';
import { useTeamSummaries } from '../../hooks/members/useTeamSummaries';
import { useWorkspace } from '../../hooks/sites/useWorkspace';

const SUPERVISOR_HINT =
  'Once they join, edit the site to make them its supervisor, or corrective tasks stay unassigned.';

export function NewInviteScreen(): ReactElement {
  const workspace = useWorkspace();
  const { form, submission, guard } = useInviteForm();
  const [role, siteIds] = useWatch({ control: form.control, name: ['role', 'siteIds'] });
  const hasUnsupervisedSite = workspace.sites.some(
    site => siteIds.includes(site.id) && !site.supervisorId,
  );
  const teamOptions = (useTeamSummaries() ?? [])
    .filter(({ isEditable }) => isEditable)
    .map(({ team }) => ({ value: team.id, label: team.name }));

  return (
    <AccountFormScreen
      title="New invite"
      heading={isAdmin(workspace.member) ? 'Invite colleagues' : 'Invite workers'}
      description={`We email each person their own code to join ${workspace.org.name}.`}
      submitLabel="Send invite"
      submission={submission}
      guard={guard}
    >
      <ConnectionNotice message="Sending an invite needs a connection." />
      <FormTextField
        control={form.control}
        name="emails"
        label="Emails"
        hint={`Up to ${MAX_INVITE_COUNT}, separated by commas or lines.`}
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
          render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
        />
      )}
      {role !== 'admin' && (
        <Controller
          control={form.control}
          name="siteIds"
          render={({ field, fieldState }) => (
            <SitesField
              ref={field.ref}
              values={field.value}
              onChange={field.onChange}
              hint={role === 'supervisor' && hasUnsupervisedSite ? SUPERVISOR_HINT : undefined}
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
