import type { Page } from '@playwright/test';
import { type Account, createEntry, pushEntries } from '../../dev/api/account';
import { type Mail, sendInvite } from '../../dev/api/invites';
import { INBOX_URL } from './environment';
import { openManageScreen } from './manageSteps';
import { getButton, getField } from './phone';
import type { Tenant } from './tenant';

export function getSiteButton(page: Page, siteName: string) {
  return getButton(page, new RegExp(`^Switch site: ${siteName},`));
}

export async function signIn(page: Page, { email, password }: Pick<Account, 'email' | 'password'>) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function openSignOutSheet(page: Page) {
  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  return page.getByRole('dialog');
}

export async function signOut(page: Page) {
  const sheet = await openSignOutSheet(page);
  await sheet.getByRole('button', { name: /^Sign out/ }).click();
}

/** Starts on Sign in, and ends on the screen that names the organisation. */
export async function enterInviteCode(page: Page, email: string, code: string) {
  await getButton(page, 'Use an invite').click();
  await getField(page, 'Invite code').fill(code);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Continue').click();
}

export async function openNewInvite(page: Page) {
  await openManageScreen(page, 'Invites');
  await getButton(page, 'Invite people').click();
}

/** Resolves to the mailed code. */
export function inviteWorker({ admin, orgId, siteId }: Tenant, email: string) {
  return sendInvite(INBOX_URL, admin, orgId, { email, role: 'worker', siteIds: [siteId] });
}

export async function createRegion({ admin, orgId }: Tenant, name: string) {
  const updatedAt = new Date().toISOString();
  const entry = createEntry('regions', { action: 'create', name, updatedAt });
  await pushEntries(admin, { orgId }, [entry]);
  return entry.docId;
}

/** Resolves to the provider's page, in the stand-in for the system browser. */
export async function openProvider(page: Page) {
  const popup = page.waitForEvent('popup');
  await getButton(page, 'Use single sign-on').click();
  return popup;
}

export async function signInWithProvider(page: Page, email: string) {
  const providerPage = await openProvider(page);
  await getField(providerPage, 'Work email').fill(email);
  await getButton(providerPage, 'Continue').click({ noWaitAfter: true });
}

/** Opens the mail's link in the phone's browser. */
export async function openInvitePage(page: Page, mail: Mail) {
  const invitePage = await page.context().newPage();
  await invitePage.goto(/^http\S+$/m.exec(mail.text)![0]);
  return invitePage;
}

/** Resolves to the address that the invite page's button hands to the app. */
export async function readAppLink(invitePage: Page) {
  const link = invitePage.getByRole('link', { name: 'Open in Shiftproof' });
  const url = await link.getAttribute('href');
  await invitePage.close();
  return url;
}
