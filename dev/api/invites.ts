import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Schemas } from '../../src/types/api';
import { type Account, registerAccount, requestAs } from './account';

/** A message in maildev's inbox. */
export interface Mail {
  id: string;
  to: { address: string }[];
  subject: string;
  text: string;
}

export type InviteFields = Omit<Schemas['InviteRequest'], 'id' | 'emails'> & { email: string };

export interface NewMember extends InviteFields {
  displayName: string;
  password: string;
}

const DELIVERY_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 250;
const INVITE_CODE_PATTERN = /^Your invite code: (\S+)$/m;

async function listMail(inboxUrl: string, recipient: string): Promise<Mail[]> {
  const response = await fetch(`${inboxUrl}/api/email`);
  const messages = (await response.json()) as Mail[];
  return messages.filter(mail => mail.to.some(({ address }) => address === recipient));
}

/** Resolves to the first mail to `recipient` whose id is not in `ignoredIds`. */
export async function waitForMail(
  inboxUrl: string,
  recipient: string,
  ignoredIds: string[] = [],
): Promise<Mail> {
  const deadline = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const mail = (await listMail(inboxUrl, recipient)).find(({ id }) => !ignoredIds.includes(id));
    if (mail) {
      return mail;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`no mail reached ${recipient} within ${DELIVERY_TIMEOUT_MS} ms`);
}

export function parseInviteCode(mail: Pick<Mail, 'subject' | 'text'>): string {
  const code = INVITE_CODE_PATTERN.exec(mail.text)?.[1];
  if (!code) {
    throw new Error(`mail "${mail.subject}" contains no invite code`);
  }
  return code;
}

/** Sends an invite, and resolves to the code in the delivered mail. */
export async function sendInvite(
  inboxUrl: string,
  inviter: Account,
  orgId: string,
  { email, role, siteIds, teamIds }: InviteFields,
): Promise<string> {
  const earlierMailIds = (await listMail(inboxUrl, email)).map(mail => mail.id);
  const data: Schemas['InviteRequest'] = {
    id: randomUUID(),
    emails: [email],
    role,
    siteIds,
    teamIds,
  };
  await requestAs(inviter, { method: 'POST', url: '/invites', params: { orgId }, data });
  return parseInviteCode(await waitForMail(inboxUrl, email, earlierMailIds));
}

/** Invites a person who has no account, and registers them with the code. */
export async function inviteAndJoin(
  inboxUrl: string,
  inviter: Account,
  orgId: string,
  member: NewMember,
): Promise<Account> {
  const { displayName, email, password } = member;
  const inviteCode = await sendInvite(inboxUrl, inviter, orgId, member);
  return registerAccount(inviter.serverUrl, { displayName, email, password, inviteCode });
}

/** Invites `account`, which then accepts. */
export async function inviteExistingAccount(
  inboxUrl: string,
  inviter: Account,
  orgId: string,
  account: Account,
  access: Omit<InviteFields, 'email'>,
): Promise<void> {
  const code = await sendInvite(inboxUrl, inviter, orgId, { ...access, email: account.email });
  await requestAs(account, { method: 'POST', url: '/invites/accept', data: { code } });
}
