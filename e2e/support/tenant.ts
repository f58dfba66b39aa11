import { randomUUID } from 'node:crypto';
import {
  type Account,
  createEntry,
  createOrg,
  pushEntries,
  registerAccount,
} from '../../dev/api/account';
import { inviteAndJoin } from '../../dev/api/invites';
import { DEFAULT_SITE_CENTRE } from '../../dev/standIns/simulatedDevice';
import type { Schemas } from '../../src/types/api';
import { INBOX_URL, SERVER_URL } from './environment';

export const TEST_PASSWORD = 'correct horse battery';

/** A new organisation with one site, whose zone has a radius of 100 m. */
export interface Tenant {
  orgId: string;
  siteId: string;
  admin: Account;
}

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function createAccount(displayName: string) {
  return registerAccount(SERVER_URL, {
    displayName,
    email: createEmailAddress(),
    password: TEST_PASSWORD,
  });
}

export async function createSite(
  { admin, orgId }: Omit<Tenant, 'siteId'>,
  overrides: Partial<Schemas['SiteCreate']> = {},
) {
  const entry = createEntry('sites', {
    action: 'create',
    name: 'Canal Street',
    ...DEFAULT_SITE_CENTRE,
    radiusM: 100,
    timezone: 'Europe/London',
    dayStart: '00:00',
    regionId: null,
    supervisorId: null,
    archived: false,
    updatedAt: new Date().toISOString(),
    ...overrides,
  });
  await pushEntries(admin, { orgId }, [entry]);
  return entry.docId;
}

export async function createTenant(orgName = 'Harbour Foods'): Promise<Tenant> {
  const admin = await createAccount('Priya Shah');
  const orgId = await createOrg(admin, orgName);
  return { admin, orgId, siteId: await createSite({ admin, orgId }) };
}

/** Invites a new user, who joins with the mailed code. `siteIds` defaults to the tenant's site. */
export function addMember(
  tenant: Tenant,
  member: { displayName: string; role: Schemas['Role']; siteIds?: string[] },
) {
  return inviteAndJoin(INBOX_URL, tenant.admin, tenant.orgId, {
    displayName: member.displayName,
    role: member.role,
    siteIds: member.siteIds ?? [tenant.siteId],
    email: createEmailAddress(),
    password: TEST_PASSWORD,
  });
}
