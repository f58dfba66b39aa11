import { type Account, createEntry, pushEntries, requestAs } from '../../dev/api/account';
import type { Schemas } from '../../src/types/api';
import type { Tenant } from './tenant';

export function removeMember({ admin, orgId }: Tenant, { userId }: Account) {
  return requestAs(admin, { method: 'DELETE', url: `/members/${userId}`, params: { orgId } });
}

/** The new `name` shows when a phone has received the change. */
export function archiveSite({ admin, orgId, siteId }: Tenant, name: string) {
  const changes = { archived: true, name };
  const updatedAt = new Date().toISOString();
  const entry = createEntry('sites', { action: 'edit', changes, updatedAt }, siteId);
  return pushEntries(admin, { orgId }, [entry]);
}

export async function listHandoverNotes({ admin, orgId, siteId }: Tenant) {
  const request = { url: '/sync/pull', params: { orgId, siteId } };
  const { documents } = await requestAs<Schemas['PullResponse']>(admin, request);
  return documents.handovers?.map(handover => handover.note);
}
