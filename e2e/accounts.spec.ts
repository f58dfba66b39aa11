import type { Page } from '@playwright/test';
import { pullDocuments, requestAs } from '../dev/api/account';
import { inviteExistingAccount, parseInviteCode, waitForMail } from '../dev/api/invites';
import {
  enterInviteCode,
  getSiteButton,
  inviteWorker,
  openInvitePage,
  openNewInvite,
  openSignOutSheet,
  readAppLink,
  signIn,
  signInWithProvider,
  signOut,
} from './support/accountSteps';
import { clockIn } from './support/clockSteps';
import { INBOX_URL, SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, restartApp, updateDevice } from './support/phone';
import {
  addMember,
  createAccount,
  createEmailAddress,
  createSite,
  createTenant,
  TEST_PASSWORD,
} from './support/tenant';

function readStoredAccessToken(page: Page): Promise<string> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('preview.tokens')!).accessToken);
}

async function relaunchWithLink(page: Page, url: string | null) {
  await page.evaluate(openedLink => {
    const state = { ...window.preview.device.getState(), openedLink };
    localStorage.setItem('preview.device', JSON.stringify(state));
  }, url);
  await restartApp(page);
}

test('a new user registers, creates an organisation and is asked for a site', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await getButton(page, 'Create an account').click();
  await getField(page, 'Your name').fill('Priya Shah');
  await getField(page, 'Email').fill(createEmailAddress());
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await getButton(page, 'Create organisation').click();
  await getField(page, 'Organisation name').fill('Harbour Foods');
  await getButton(page, 'Create organisation').click();

  await expect(getButton(page, 'Add a site')).toBeVisible();
});

test('an admin invites a worker, who joins with the mailed code and clocks in', async ({
  tenant,
  openPhone,
}) => {
  const email = createEmailAddress();
  const adminPage = await openPhone({ account: tenant.admin, site: tenant });
  await openNewInvite(adminPage);
  await getField(adminPage, 'Emails').fill(email);
  await getButton(adminPage, 'Send invite').click();
  const code = parseInviteCode(await waitForMail(INBOX_URL, email));

  const page = await openPhone();
  await enterInviteCode(page, email, code.toLowerCase());
  await getField(page, 'Your name').fill('Maya Osei');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Join').click();
  await clockIn(page);

  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
});

test('an invite link asks before it connects a new phone, and the worker joins', async ({
  tenant,
  openPhone,
}) => {
  const email = createEmailAddress();
  await inviteWorker(tenant, email);
  const page = await openPhone();
  await page.evaluate(() => window.preview.setServerUrl(''));
  const invitePage = await openInvitePage(page, await waitForMail(INBOX_URL, email));

  await updateDevice(page, { openedLink: await readAppLink(invitePage) });
  await getButton(page, 'Use this server').click();
  await getButton(page, 'Continue').click();
  await getField(page, 'Your name').fill('Maya Osei');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Join').click();

  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
});

test('an invite link launches the app of a member, who joins a second organisation', async ({
  tenant,
  openPhone,
}) => {
  const other = await createTenant('Northgate Bakery');
  await inviteWorker(other, tenant.admin.email);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
  const invitePage = await openInvitePage(page, await waitForMail(INBOX_URL, tenant.admin.email));

  await relaunchWithLink(page, await readAppLink(invitePage));
  await getButton(page, 'Join').click();

  await expect(getButton(page, 'Switch site: Canal Street, Northgate Bakery')).toBeVisible();
});

test('a user signs in through the OIDC provider', async ({ tenant, openPhone }) => {
  const page = await openPhone();

  await signInWithProvider(page, tenant.admin.email);

  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
});

test('a user resets a forgotten password with the mailed code', async ({ tenant, openPhone }) => {
  const { email } = tenant.admin;
  const password = 'a brand new password';
  const page = await openPhone();

  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  const mail = await waitForMail(INBOX_URL, email);
  await getField(page, 'Reset code').fill(/^Your reset code: (\S+)$/m.exec(mail.text)![1]!);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save and sign in').click();
  await signOut(page);
  await signIn(page, { email, password });

  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
});

test('a signed-out user who has an account joins with their password', async ({
  tenant,
  openPhone,
}) => {
  const account = await createAccount('Maya Osei');
  const code = await inviteWorker(tenant, account.email);
  const page = await openPhone();

  await enterInviteCode(page, account.email, code);
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Join').click();

  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
});

test('a signed-in user with no organisation joins with a code', async ({ tenant, openPhone }) => {
  const account = await createAccount('Maya Osei');
  const code = await inviteWorker(tenant, account.email);
  const page = await openPhone({ account });

  await getButton(page, 'Use an invite').click();
  await getField(page, 'Invite code').fill(code);
  await getButton(page, 'Join').click();

  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
});

test('one login switches between two organisations', async ({ tenant, openPhone }) => {
  const other = await createTenant('Northgate Bakery');
  const siteIds = [await createSite(other, { name: 'Market Hall' })];
  await inviteExistingAccount(INBOX_URL, other.admin, other.orgId, tenant.admin, {
    role: 'worker',
    siteIds,
  });
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();

  await getButton(page, 'Profile').click();
  await getButton(page, /^Northgate Bakery/).click();

  await expect(getButton(page, 'Switch site: Market Hall, Northgate Bakery')).toBeVisible();
});

test('a phone with no server asks for one before Sign in', async ({ openPhone }) => {
  const page = await openPhone();
  await page.evaluate(() => window.preview.setServerUrl(''));

  await getField(page, 'Server address').fill(`${SERVER_URL}/`);
  await getButton(page, 'Connect').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('signing out revokes the auth session', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
  const phoneAccount = { ...tenant.admin, accessToken: await readStoredAccessToken(page) };

  await signOut(page);

  await expect(() =>
    expect(requestAs(phoneAccount, { url: '/me' })).rejects.toMatchObject({ status: 401 }),
  ).toPass({ timeout: 20_000 });
});

test('a revoked auth session returns to Sign in, which says why', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
  const phoneAccount = { ...tenant.admin, accessToken: await readStoredAccessToken(page) };

  await requestAs(phoneAccount, { method: 'POST', url: '/auth/logout' });
  await restartApp(page);

  await expect(getText(page, 'You have been signed out')).toBeVisible();
});

test('tokens that outlive a reinstall lead to Sign in', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getButton(page, 'Sync queue: Synced')).toBeVisible();

  await page.context().addInitScript(() => localStorage.removeItem('persist:shiftproof'));
  await restartApp(page);
  await page.evaluate(serverUrl => window.preview.setServerUrl(serverUrl), SERVER_URL);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('unsent work waits for its author while someone else uses the phone', async ({
  tenant,
  openPhone,
}) => {
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const pullTimeEntries = () => pullDocuments(tenant.admin, tenant, 'timeEntries');
  const page = await openPhone({ account: worker, site: tenant });
  await expect(getText(page, 'No checklists today')).toBeVisible();

  await test.step('the worker is warned, and signs out offline', async () => {
    await updateDevice(page, { isOnline: false });
    await clockIn(page);
    const sheet = await openSignOutSheet(page);
    await expect(sheet).toContainText('Sign out with 1 unsent change?');
    await getButton(page, 'Sign out anyway').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
  });

  await test.step('the next user sends none of it', async () => {
    await updateDevice(page, { isOnline: true });
    await signIn(page, tenant.admin);
    await expect(getText(page, 'No checklists today')).toBeVisible();
    await expect(getButton(page, 'Sync queue: Synced')).toBeVisible();
    expect(await pullTimeEntries()).toEqual([]);
  });

  await test.step('it syncs as the worker when they return', async () => {
    await signOut(page);
    await signIn(page, worker);
    await expect.poll(pullTimeEntries).toMatchObject([{ userId: worker.userId }]);
  });
});
