import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { Trash2 } from 'react-native-feather/icons/Trash2';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { describeMember } from '../../components/members/memberText';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { OptionList } from '../../components/ui/OptionList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { MAX_NAME_LENGTH } from '../../config/limits';
import type { Team } from '../../database/schema/organisation';
import { canEditTeam, isManager } from '../../domain/permissions';
import { useTeamForm } from '../../hooks/members/useTeamForm';
import { useTeamSummaries } from '../../hooks/members/useTeamSummaries';
import { useVisibleMembers } from '../../hooks/members/useVisibleMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';
import { toggleValue } from '../../utils/arrays';

interface TeamFormProps {
  title: string;
  team: Team | undefined;
  allTeams: Team[];
}

function TeamForm({ title, team, allTeams }: TeamFormProps): ReactElement {
  const { member: ownMember, sites } = useWorkspace();
  const { control, guard, save, deletion } = useTeamForm(team, allTeams);
  const [isConfirming, setIsConfirming] = useState(false);
  const candidates = useVisibleMembers().filter(member => canEditTeam(ownMember, [member]));
  const options = [
    ...candidates.filter(({ userId }) => team?.memberIds.includes(userId)),
    ...candidates.filter(({ userId }) => !team?.memberIds.includes(userId)),
  ].map(member => ({
    value: member.userId,
    label: member.displayName,
    description: describeMember(member, sites),
  }));
  const deleteButton = team && (
    <IconButton icon={Trash2} label="Delete team" onPress={() => setIsConfirming(true)} />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={deleteButton} />}
      footer={<Button label="Save team" loading={save.isRunning} onPress={save.run} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        placeholder="For example, Bakery"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <Controller
        control={control}
        name="memberIds"
        render={({ field }) => (
          <Section title={`People (${field.value.length} chosen)`}>
            <OptionList
              role="checkbox"
              options={options}
              selectedValues={field.value}
              onSelect={userId => field.onChange(toggleValue(field.value, userId))}
            />
          </Section>
        )}
      />
      {team && (
        <ConfirmSheet
          visible={isConfirming}
          title={`Delete ${team.name}?`}
          message="The team is removed for everyone. Its people keep their sites, tasks and shifts."
          confirmLabel="Delete team"
          loading={deletion.isRunning}
          onConfirm={() => deletion.run(team)}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

export function TeamEditorScreen({ route }: ScreenProps<'TeamEditor'>): ReactElement {
  const { teamId } = route.params;
  const { member } = useWorkspace();
  const summaries = useTeamSummaries();
  const summary = summaries?.find(({ team }) => team.id === teamId);
  const title = teamId ? 'Edit team' : 'New team';

  if (!summaries) {
    return <Screen header={<ScreenHeader title={title} />} />;
  }
  if (teamId ? !summary?.isEditable : !isManager(member)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <TeamForm title={title} team={summary?.team} allTeams={summaries.map(({ team }) => team)} />
  );
}
