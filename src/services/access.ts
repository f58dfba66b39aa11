import type { Connection } from '../database/client';
import { findActiveMember } from '../database/queries/organisation';
import type { Member } from '../database/schema/organisation';
import { isManager } from '../domain/permissions';
import { CodedError } from '../utils/errors';
import type { WriteContext } from './writeContext';

export async function getCaller(
  connection: Connection,
  { orgId, userId }: WriteContext,
): Promise<Member> {
  const member = await findActiveMember(connection, orgId, userId);
  if (!member) {
    throw new CodedError('forbidden', `userId ${userId} is not a member of orgId ${orgId}`);
  }
  return member;
}

export async function requireManager(connection: Connection, context: WriteContext): Promise<void> {
  if (!isManager(await getCaller(connection, context))) {
    throw new CodedError('forbidden', `userId ${context.userId} is not a supervisor or an admin`);
  }
}
