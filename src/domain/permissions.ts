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
