import type { Role } from '../../src/types/api';
import { type Account, createOrg, registerAccount } from '../api/account';
import { inviteAndJoin } from '../api/invites';
import { SAMPLE_PASSWORD } from './logins';

export interface SampleServices {
  serverUrl: string;
  databaseUrl: string;
  /** The address of the maildev inbox that receives the invites. */
  mailUrl: string;
}

export interface SampleOrg {
  orgId: string;
  admin: Account;
  mailUrl: string;
}

/** Everyone signs in as `<first name>@example.com`. */
function createLogin(displayName: string): Pick<Account, 'displayName' | 'email' | 'password'> {
  const email = `${displayName.split(' ')[0]}@example.com`.toLowerCase();
  return { displayName, email, password: SAMPLE_PASSWORD };
}

export async function createSampleOrg(
  { serverUrl, mailUrl }: SampleServices,
  orgName: string,
  adminName: string,
): Promise<SampleOrg> {
  const admin = await registerAccount(serverUrl, createLogin(adminName));
  return { orgId: await createOrg(admin, orgName), admin, mailUrl };
}

export function addPerson(
  { orgId, admin, mailUrl }: SampleOrg,
  displayName: string,
  role: Role,
  siteIds: string[],
): Promise<Account> {
  return inviteAndJoin(mailUrl, admin, orgId, { ...createLogin(displayName), role, siteIds });
}
