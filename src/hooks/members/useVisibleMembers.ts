import type { Member } from '../../database/schema/organisation';
import { canViewMember } from '../../domain/permissions';
import { useMembers } from '../sites/useMembers';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the active members whom the user works with, by name. */
export function useVisibleMembers(): Member[] {
  const { member } = useWorkspace();
  return useMembers().members.filter(other => other.active && canViewMember(member, other));
}
