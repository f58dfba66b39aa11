import type { Account } from '../api/account';
import { inviteExistingAccount } from '../api/invites';
import { DEFAULT_SITE_CENTRE } from '../standIns/simulatedDevice';
import { CAFE_CHECKLISTS, STORE_CHECKLISTS } from './checklistDefinitions';
import { addPerson, createSampleOrg, type SampleOrg, type SampleServices } from './people';
import {
  assignStaff,
  type CreatedSite,
  createRegion,
  createSampleSite,
  type SampleSite,
} from './sites';
import { loadTeams } from './teams';
import { loadTemplates, type SampleTemplate } from './templates';

/** An organisation that is set up and staffed, with no history yet. */
export interface StaffedOrg {
  orgId: string;
  sites: SampleSite[];
  templates: SampleTemplate[];
}

async function staffSite(
  org: SampleOrg,
  site: CreatedSite,
  supervisor: Account,
  [earlyName, lateName, reliefName]: [string, string, string],
  now: string,
): Promise<SampleSite> {
  const [earlyWorker, lateWorker, reliefWorker] = await Promise.all([
    addPerson(org, earlyName, 'worker', [site.siteId]),
    addPerson(org, lateName, 'worker', [site.siteId]),
    addPerson(org, reliefName, 'worker', [site.siteId]),
  ]);
  return assignStaff(org, site, { supervisor, earlyWorker, lateWorker, reliefWorker }, now);
}

/** A food retailer with three stores in two regions. */
export async function createHarbourFoods(
  services: SampleServices,
  now: string,
): Promise<StaffedOrg & { dana: Account }> {
  const org = await createSampleOrg(services, 'Harbour Foods', 'Priya Shah');
  const londonId = await createRegion(org, 'London');
  const southCoastId = await createRegion(org, 'South Coast');
  const [canalStreet, millRoad, marineParade] = await Promise.all([
    createSampleSite(
      org,
      { name: 'Canal Street', regionId: londonId, centre: DEFAULT_SITE_CENTRE },
      now,
    ),
    createSampleSite(
      org,
      { name: 'Mill Road', regionId: londonId, centre: { lat: 51.5386, lng: -0.0754 } },
      now,
    ),
    createSampleSite(
      org,
      { name: 'Marine Parade', regionId: southCoastId, centre: { lat: 50.8194, lng: -0.1302 } },
      now,
    ),
  ]);
  const [dana, owen] = await Promise.all([
    addPerson(org, 'Dana Lee', 'supervisor', [canalStreet.siteId, millRoad.siteId]),
    addPerson(org, 'Owen Hughes', 'supervisor', [marineParade.siteId]),
  ]);
  const sites = await Promise.all([
    staffSite(org, canalStreet, dana, ['Maya Osei', 'Jon Park', 'Aisha Khan'], now),
    staffSite(org, millRoad, dana, ['Tom Baker', 'Elena Rossi', 'Sam Okafor'], now),
    staffSite(org, marineParade, owen, ['Grace Lin', 'Marek Nowak', 'Ruby Walsh'], now),
  ]);
  await loadTeams(org, sites, now);
  const siteIds = sites.map(({ siteId }) => siteId);
  const templates = await loadTemplates(org, STORE_CHECKLISTS, siteIds, now);
  return { orgId: org.orgId, sites, templates, dana };
}

/** A second organisation, whose one café is supervised by somebody who already has an account. */
export async function createLanternCoffee(
  services: SampleServices,
  supervisor: Account,
  now: string,
): Promise<StaffedOrg> {
  const org = await createSampleOrg(services, 'Lantern Coffee', 'Felix Moreau');
  const centre = { lat: 51.5033, lng: -0.1133 };
  const cafe = await createSampleSite(org, { name: 'Station Arcade', regionId: null, centre }, now);
  const siteIds = [cafe.siteId];
  await inviteExistingAccount(org.mailUrl, org.admin, org.orgId, supervisor, {
    role: 'supervisor',
    siteIds,
  });
  const site = await staffSite(
    org,
    cafe,
    supervisor,
    ['Nina Costa', 'Leo Grant', 'Hana Sato'],
    now,
  );
  const templates = await loadTemplates(org, CAFE_CHECKLISTS, siteIds, now);
  return { orgId: org.orgId, sites: [site], templates };
}
