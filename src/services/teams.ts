import { eq } from 'drizzle-orm';
import { type Team, teams } from '../database/schema/organisation';
import { toggleValue } from '../utils/arrays';
import { getChangedFields, hasFields } from '../utils/changedFields';
import { CodedError } from '../utils/errors';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

export type TeamDetails = Pick<Team, 'name' | 'memberIds'>;

/** A second call with the same `teamId` changes nothing. */
export function createTeam(
  context: WriteContext,
  teamId: string,
  details: TeamDetails,
): Promise<void> {
  const fields = { ...details, updatedAt: context.timeProvider.now().toISOString() };
  return context.database.write(async transaction => {
    if (await transaction.select().from(teams).where(eq(teams.id, teamId)).get()) {
      return;
    }
    await transaction.insert(teams).values({ ...fields, id: teamId, orgId: context.orgId });
    await enqueueChange(transaction, context, {
      collection: 'teams',
      docId: teamId,
      siteId: null,
      payload: { action: 'create', ...fields },
      label: `Team: ${details.name}`,
    });
  });
}

/** `change` receives the stored team. */
function changeTeam(
  context: WriteContext,
  teamId: string,
  change: (team: Team) => TeamDetails,
): Promise<void> {
  const updatedAt = context.timeProvider.now().toISOString();
  return context.database.write(async transaction => {
    const team = await transaction.select().from(teams).where(eq(teams.id, teamId)).get();
    if (!team) {
      throw new CodedError('not_found', `teamId ${teamId} is not in the database`);
    }
    const details = change(team);
    const changes = getChangedFields<TeamDetails>(team, details);
    if (!hasFields(changes)) {
      return;
    }
    await transaction
      .update(teams)
      .set({ ...changes, updatedAt })
      .where(eq(teams.id, team.id));
    await enqueueChange(transaction, context, {
      collection: 'teams',
      docId: team.id,
      siteId: null,
      payload: { action: 'edit', changes, updatedAt },
      label: `Team: ${details.name}`,
    });
  });
}

/** `before` is what the form opened with. People who joined or left the team since stay that way. */
export function editTeam(context: WriteContext, before: Team, after: TeamDetails): Promise<void> {
  const addedIds = after.memberIds.filter(id => !before.memberIds.includes(id));
  const removedIds = before.memberIds.filter(id => !after.memberIds.includes(id));
  return changeTeam(context, before.id, team => ({
    name: after.name === before.name ? team.name : after.name,
    memberIds: [...new Set([...team.memberIds, ...addedIds])].filter(
      id => !removedIds.includes(id),
    ),
  }));
}

export function toggleTeamMember(
  context: WriteContext,
  teamId: string,
  userId: string,
): Promise<void> {
  return changeTeam(context, teamId, ({ name, memberIds }) => ({
    name,
    memberIds: toggleValue(memberIds, userId),
  }));
}

export function deleteTeam(context: WriteContext, team: Team): Promise<void> {
  return context.database.write(async transaction => {
    await transaction.delete(teams).where(eq(teams.id, team.id));
    await enqueueChange(transaction, context, {
      collection: 'teams',
      docId: team.id,
      siteId: null,
      payload: null,
      label: `Delete team: ${team.name}`,
    });
  });
}
