import { addDaysToDate, getSiteDate, getSiteInstant } from '../../src/domain/siteTime';
import type { LocationFix } from '../../src/types/api';
import { type Account, createEntry, pushEntries } from '../api/account';
import { createPosition } from '../standIns/simulatedDevice';
import { createSampleOutbox, type SampleOutbox } from './outbox';
import type { SampleOrg } from './people';
import { HISTORY_DAY_COUNT, TIME_ZONE } from './time';

export interface SiteOptions {
  name: string;
  regionId: string | null;
  centre: { lat: number; lng: number };
}

export interface CreatedSite extends SiteOptions {
  orgId: string;
  siteId: string;
}

export interface SiteStaff {
  supervisor: Account;
  earlyWorker: Account;
  lateWorker: Account;
  /** Covers the days off of the other two. */
  reliefWorker: Account;
}

export interface SampleSite extends CreatedSite, SiteStaff {
  now: string;
  outbox: SampleOutbox;
}

const FIX_ACCURACY_M = 12;

/** Returns when sites and templates were set up: the evening before the history begins. */
export function getSetupTime(now: string): string {
  const setupDate = addDaysToDate(getSiteDate(new Date(now), TIME_ZONE), -HISTORY_DAY_COUNT - 1);
  return getSiteInstant(setupDate, '23:00', TIME_ZONE).toISOString();
}

export async function createRegion({ admin, orgId }: SampleOrg, name: string): Promise<string> {
  const updatedAt = new Date().toISOString();
  const entry = createEntry('regions', { action: 'create', name, updatedAt });
  await pushEntries(admin, { orgId }, [entry]);
  return entry.docId;
}

export async function createSampleSite(
  { admin, orgId }: Pick<SampleOrg, 'admin' | 'orgId'>,
  options: SiteOptions,
  now: string,
): Promise<CreatedSite> {
  const entry = createEntry('sites', {
    action: 'create',
    name: options.name,
    regionId: options.regionId,
    ...options.centre,
    radiusM: 100,
    timezone: TIME_ZONE,
    dayStart: '00:00',
    supervisorId: null,
    archived: false,
    updatedAt: getSetupTime(now),
  });
  await pushEntries(admin, { orgId }, [entry]);
  return { ...options, orgId, siteId: entry.docId };
}

export async function assignStaff(
  { admin, orgId }: SampleOrg,
  site: CreatedSite,
  staff: SiteStaff,
  now: string,
): Promise<SampleSite> {
  const changes = { supervisorId: staff.supervisor.userId };
  const entry = createEntry('sites', { action: 'edit', changes, updatedAt: now }, site.siteId);
  await pushEntries(admin, { orgId }, [entry]);
  return { ...site, ...staff, now, outbox: createSampleOutbox(orgId, site.siteId, now) };
}

export function createLocationFix(site: CreatedSite, distanceM: number): LocationFix {
  return { ...createPosition(distanceM, FIX_ACCURACY_M, site.centre), mocked: false };
}
