import { and, eq, sql } from 'drizzle-orm';
import type { Connection } from '../client';
import {
  type Member,
  members,
  type Org,
  orgs,
  type Region,
  regions,
  type Site,
  sites,
  type Team,
  teams,
} from '../schema/organisation';
import { findOpenWorkSession, type UserInOrg } from './attendance';

/** An organisation that the user belongs to, with all of its regions and sites. */
export interface OrgDirectory {
  org: Org;
  member: Member;
  regions: Region[];
  sites: Site[];
  /** An archived site stays open to a user who is on shift there, so that they can clock out. */
  archivedShiftSiteId: string | null;
}

async function findArchivedShiftSiteId(
  connection: Connection,
  user: UserInOrg,
  orgSites: Site[],
): Promise<string | null> {
  if (!orgSites.some(site => site.archived)) {
    return null;
  }
  const workSession = await findOpenWorkSession(connection, user, null);
  return workSession?.site.archived ? workSession.site.id : null;
}

export async function listOrgDirectories(
  connection: Connection,
  userId: string,
): Promise<OrgDirectory[]> {
  const memberships = await connection
    .select({ org: orgs, member: members })
    .from(members)
    .innerJoin(orgs, eq(orgs.id, members.orgId))
    .where(and(eq(members.userId, userId), eq(members.active, true)))
    .orderBy(sql`${orgs.name} collate nocase`);
  const allRegions = await connection
    .select()
    .from(regions)
    .orderBy(sql`${regions.name} collate nocase`);
  const allSites = await connection
    .select()
    .from(sites)
    .orderBy(sql`${sites.name} collate nocase`);
  const directories: OrgDirectory[] = [];
  for (const { org, member } of memberships) {
    const orgSites = allSites.filter(site => site.orgId === org.id);
    directories.push({
      org,
      member,
      regions: allRegions.filter(region => region.orgId === org.id),
      sites: orgSites,
      archivedShiftSiteId: await findArchivedShiftSiteId(connection, member, orgSites),
    });
  }
  return directories;
}

/** Includes removed members, whose names still appear on their records. */
export function listMembers(connection: Connection, orgId: string): Promise<Member[]> {
  return connection
    .select()
    .from(members)
    .where(eq(members.orgId, orgId))
    .orderBy(sql`${members.displayName} collate nocase`);
}

export function listTeams(connection: Connection, orgId: string): Promise<Team[]> {
  return connection
    .select()
    .from(teams)
    .where(eq(teams.orgId, orgId))
    .orderBy(sql`${teams.name} collate nocase`);
}

export function findActiveMember(
  connection: Connection,
  orgId: string,
  userId: string,
): Promise<Member | undefined> {
  return connection
    .select()
    .from(members)
    .where(and(eq(members.orgId, orgId), eq(members.userId, userId), eq(members.active, true)))
    .get();
}
