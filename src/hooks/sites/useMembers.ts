import { createContext, useContext } from 'react';
import type { Member } from '../../database/schema/organisation';

export interface MemberDirectory {
  /** Sorted by name, removed members included. */
  members: Member[];
  getName: (userId: string | null) => string;
}

const UNKNOWN_MEMBER_NAME = 'Colleague';

export function createMemberDirectory(members: Member[]): MemberDirectory {
  const names = new Map(members.map(member => [member.userId, member.displayName]));
  return { members, getName: userId => names.get(userId ?? '') ?? UNKNOWN_MEMBER_NAME };
}

export const MemberDirectoryContext = createContext(createMemberDirectory([]));

/** Returns the people of the active organisation. */
export function useMembers(): MemberDirectory {
  return useContext(MemberDirectoryContext);
}
