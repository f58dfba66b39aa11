import type { Role } from '../types/api';

export interface Access {
  role: Role;
  siteIds: readonly string[];
}

export const ROLE_LABELS: Record<Role, string> = {
  worker: 'Worker',
  supervisor: 'Supervisor',
  admin: 'Admin',
};

export function isAdmin(member: Access): boolean {
  return member.role === 'admin';
}

/** True for a supervisor or an admin. */
export function isManager(member: Access): boolean {
  return member.role !== 'worker';
}

export function canAccessSite(member: Access, siteId: string): boolean {
  return isAdmin(member) || member.siteIds.includes(siteId);
}

/** A supervisor may change a record only when every site that it concerns is theirs. */
export function canManageSites(member: Access, siteIds: readonly string[]): boolean {
  return isManager(member) && siteIds.every(siteId => canAccessSite(member, siteId));
}

/** A template without sites is the admins' alone. */
export function canEditTemplate(member: Access, siteIds: readonly string[]): boolean {
  return siteIds.length > 0 ? canManageSites(member, siteIds) : isAdmin(member);
}

export function canViewTemplate(member: Access, siteIds: readonly string[]): boolean {
  return isAdmin(member) || siteIds.some(siteId => canAccessSite(member, siteId));
}

/** Admins see everyone. Others see the admins and the people who share one of their sites. */
export function canViewMember(member: Access, other: Access): boolean {
  return isAdmin(member) || isAdmin(other) || other.siteIds.some(id => canAccessSite(member, id));
}

/** A supervisor may only add a worker to their own sites, or take one off them. */
export function canEditMember(member: Access, other: Access): boolean {
  return isAdmin(member) || (isManager(member) && !isManager(other));
}

export function canRemoveMember(member: Access, other: Access): boolean {
  const isOwnWorker = !isManager(other) && other.siteIds.length > 0;
  return isAdmin(member) || (isOwnWorker && canManageSites(member, other.siteIds));
}

/** A team concerns the sites of its members. */
export function canEditTeam(member: Access, teamMembers: readonly Access[]): boolean {
  const siteIds = teamMembers.flatMap(teamMember => teamMember.siteIds);
  return canManageSites(member, siteIds);
}
