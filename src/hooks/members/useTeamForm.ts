import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { Team } from '../../database/schema/organisation';
import { createTeamFormSchema } from '../../domain/memberForms';
import { createTeam, deleteTeam, editTeam, type TeamDetails } from '../../services/teams';
import { type Action, useAction } from '../app/useAction';
import { type LeaveGuard, useLeaveGuard } from '../app/useLeaveGuard';
import { useNewId } from '../app/useNewId';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

interface TeamForm {
  control: Control<TeamDetails>;
  guard: LeaveGuard;
  save: Action<[]>;
  deletion: Action<[Team]>;
}

/** Edits `team`, or creates one. `team` is read once, so a pull disturbs no draft. */
export function useTeamForm(team: Team | undefined, allTeams: Team[]): TeamForm {
  const navigation = useNavigation();
  const context = useWriteContext(useWorkspace().org.id);
  const { showSuccess } = useToast();
  const newTeamId = useNewId();
  const [initialTeam] = useState(team);
  const teamId = initialTeam?.id ?? newTeamId;
  const otherNames = allTeams.filter(({ id }) => id !== teamId).map(({ name }) => name);
  const { control, handleSubmit, formState } = useForm<TeamDetails>({
    resolver: zodResolver(createTeamFormSchema(otherNames)),
    defaultValues: { name: initialTeam?.name ?? '', memberIds: initialTeam?.memberIds ?? [] },
  });
  const guard = useLeaveGuard(formState.isDirty);

  function finishChange(message: string): void {
    showSuccess(message);
    guard.allowLeave();
    navigation.goBack();
  }

  async function saveTeam(details: TeamDetails): Promise<void> {
    if (initialTeam) {
      await editTeam(context, initialTeam, details);
    } else {
      await createTeam(context, teamId, details);
    }
    finishChange('Team saved');
  }

  const save = useAction(() => handleSubmit(saveTeam)());
  const deletion = useAction(async (deletedTeam: Team) => {
    await deleteTeam(context, deletedTeam);
    finishChange('Team deleted');
  });
  return { control, guard, save, deletion };
}
