import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/types/api';
import { type Account, createOrg, registerAccount, requestAs } from '../api/account';
import { parseInviteCode } from '../api/invites';
import { createItem, createTemplate } from '../api/templates';
import { createSampleSite } from '../sampleData/sites';
import { DEFAULT_SITE_CENTRE } from '../standIns/simulatedDevice';
import type { TestServer } from './server';

/** An organisation with two sites and a daily checklist. The admin has no device. */
export interface Tenant {
  server: TestServer;
  orgId: string;
  siteIds: [string, string];
  admin: Account;
}

function createRegistration(displayName: string): Schemas['RegistrationRequest'] {
  return { displayName, email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
}

export async function createTenant(server: TestServer): Promise<Tenant> {
  const admin = await registerAccount(server.url, createRegistration('admin'));
  const orgId = await createOrg(admin, 'Harbour Foods');

  async function createSite(name: string): Promise<string> {
    const options = { name, regionId: null, centre: DEFAULT_SITE_CENTRE };
    return (await createSampleSite({ admin, orgId }, options, new Date().toISOString())).siteId;
  }

  const siteIds: Tenant['siteIds'] = [await createSite('Site 0'), await createSite('Site 1')];
  const items = [
    createItem({ label: 'Fire exit is clear', safetyCritical: true }),
    createItem({ label: 'Fridge is cold', critical: true, required: false }),
    createItem({ label: 'Floor is dry', required: false }),
  ];
  await createTemplate(admin, orgId, { name: 'Opening', siteIds, items });
  return { server, orgId, siteIds, admin };
}

/** Reads the invite code from the mail queue, which takes no mail server and no waiting. */
export async function addMember(
  { server, admin, orgId }: Tenant,
  displayName: string,
  access: Schemas['MemberAccess'],
): Promise<Account> {
  const registration = createRegistration(displayName);
  const data = { id: randomUUID(), emails: [registration.email], ...access };
  await requestAs(admin, { method: 'POST', url: '/invites', params: { orgId }, data });
  const [mail] = await server.query<{ subject: string; text: string }>(
    'select subject, body as text from pending_mail where recipient = $1',
    [registration.email],
  );
  assert(mail, `no mail is queued for ${registration.email}`);
  return registerAccount(server.url, { ...registration, inviteCode: parseInviteCode(mail) });
}

export async function setMemberAccess(
  { admin, orgId }: Tenant,
  member: Account,
  data: Schemas['MemberAccess'],
): Promise<void> {
  const url = `/members/${member.userId}`;
  await requestAs(admin, { method: 'PUT', url, params: { orgId }, data });
}
