import type { Member, Site } from '../../database/schema/organisation';
import { isAdmin, ROLE_LABELS } from '../../domain/permissions';
import { formatCount, joinDetails } from '../../utils/text';

const MAX_NAMED_SITE_COUNT = 2;

export function listSiteNames(member: Member, sites: Site[]): string[] {
  return sites
    .filter(site => !site.archived && member.siteIds.includes(site.id))
    .map(site => site.name);
}

function describeSites(member: Member, sites: Site[]): string {
  if (isAdmin(member)) {
    return 'All sites';
  }
  const names = listSiteNames(member, sites);
  return names.length > MAX_NAMED_SITE_COUNT
    ? formatCount(names.length, 'site')
    : names.join(', ') || 'No site';
}

/** Returns "Worker · Canal Street". */
export function describeMember(member: Member, sites: Site[]): string {
  return joinDetails(ROLE_LABELS[member.role], describeSites(member, sites));
}
