import { groupBy } from '../utils/arrays';
import { includesSearchText } from '../utils/text';
import { type Access, canAccessSite } from './permissions';

interface ChoosableSite {
  id: string;
  name: string;
  regionId: string | null;
  archived: boolean;
}

interface NamedRegion {
  id: string;
  name: string;
}

export interface RegionGroup<Site> {
  /** Null for the sites that have no region. */
  region: NamedRegion | null;
  sites: Site[];
}

/** Returns the sites that `member` can work at. */
export function listAvailableSites<Site extends ChoosableSite>(directory: {
  member: Access;
  sites: Site[];
}): Site[] {
  return directory.sites.filter(site => !site.archived && canAccessSite(directory.member, site.id));
}

/** Returns the sites that `member` can make active: also an archived one, while on shift there. */
export function listSelectableSites<Site extends ChoosableSite>(directory: {
  member: Access;
  sites: Site[];
  archivedShiftSiteId: string | null;
}): Site[] {
  const shiftSites = directory.sites.filter(site => site.id === directory.archivedShiftSiteId);
  return [...listAvailableSites(directory), ...shiftSites];
}

/** Keeps the order of `regions`. `searchText` matches a site's name or its region's. */
export function groupSitesByRegion<Site extends ChoosableSite>(
  sites: Site[],
  regions: NamedRegion[],
  searchText: string,
): RegionGroup<Site>[] {
  const regionsById = new Map(regions.map(region => [region.id, region]));
  const sitesByRegion = groupBy(sites, site => regionsById.get(site.regionId ?? '') ?? null);
  return [...regions, null]
    .map(region => ({
      region,
      sites: (sitesByRegion.get(region) ?? []).filter(site =>
        includesSearchText(`${site.name} ${region?.name ?? ''}`, searchText),
      ),
    }))
    .filter(group => group.sites.length > 0);
}
