import { inviteExistingAccount } from '../../dev/api/invites';
import {
  createRegion,
  enterInviteCode,
  getSiteButton,
  inviteWorker,
  openNewInvite,
  openSignOutSheet,
  signIn,
} from '../support/accountSteps';
import { clockIn } from '../support/clockSteps';
import { INBOX_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import {
  addMember,
  createAccount,
  createEmailAddress,
  createSite,
  createTenant,
} from '../support/tenant';

test('sign in and server', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'accounts-sign-in');

  await signIn(page, { email: 'maya@example.com', password: 'not the password' });
  await expect(getText(page, 'do not match')).toBeVisible();
  await captureScreen(page, 'accounts-sign-in-refused');

  await updateDevice(page, { isOnline: false });
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'could not reach')).toBeVisible();
  await captureScreen(page, 'accounts-sign-in-offline');

  await getButton(page, 'Change server').click();
  await getButton(page, 'Connect').click();
  await expect(getText(page, 'No Shiftproof server answered')).toBeVisible();
  await captureScreen(page, 'accounts-change-server');

  await page.evaluate(() => window.preview.setServerUrl(''));
  await expect(getText(page, 'Connect to your')).toBeVisible();
  await captureScreen(page, 'accounts-connect-server');
});

test('register', async ({ openPhone }) => {
  const page = await openPhone();
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'accounts-register');

  await getButton(page, 'Create account').click();
  await captureScreen(page, 'accounts-register-invalid');
});

test('use an invite', async ({ tenant, openPhone }) => {
  const email = createEmailAddress();
  const code = await inviteWorker(tenant, email);
  const page = await openPhone();
  await enterInviteCode(page, email, 'WRONG-22222');
  await expect(getText(page, 'does not match')).toBeVisible();
  await captureScreen(page, 'accounts-invite-wrong-code');

  await getField(page, 'Invite code').fill(code);
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Join')).toBeVisible();
  await captureScreen(page, 'accounts-invite-join');
});

test('first organisation', async ({ openPhone }) => {
  const page = await openPhone({ account: await createAccount('Priya Shah') });
  await expect(getButton(page, 'Create organisation')).toBeVisible();
  await captureScreen(page, 'accounts-no-organisation');

  await getButton(page, 'Create organisation').click();
  await getField(page, 'Organisation name').fill('Harbour Foods');
  await captureScreen(page, 'accounts-create-organisation');

  await page.route('**/sync/pull*', () => undefined);
  await getButton(page, 'Create organisation').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'accounts-picker-loading');

  await updateDevice(page, { isOnline: false });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'accounts-picker-offline');

  await page.unroute('**/sync/pull*');
  await updateDevice(page, { isOnline: true });
  await page.reload();
  await expect(getButton(page, 'Add a site')).toBeVisible();
  await captureScreen(page, 'accounts-picker-first-site');
});

test('member with no site', async ({ tenant, openPhone }) => {
  const account = await addMember(tenant, { displayName: 'Jon Park', role: 'worker', siteIds: [] });
  const page = await openPhone({ account });
  await expect(getButton(page, 'Check again')).toBeVisible();
  await captureScreen(page, 'accounts-picker-no-site');
});

test('picker, profile and new invite', async ({ tenant, openPhone }) => {
  const siteNamesByRegion = {
    North: ['Mill Road', 'Quayside', 'Station Parade Express and Distribution Centre'],
    South: ['Abbey Lane', 'Elm Park', 'Market Hall', 'Riverside', 'The Parade'],
  };
  for (const [regionName, siteNames] of Object.entries(siteNamesByRegion)) {
    const regionId = await createRegion(tenant, regionName);
    await Promise.all(siteNames.map(name => createSite(tenant, { name, regionId })));
  }
  const other = await createTenant('Ashgrove Bakery and Coffee Roasters Limited');
  await inviteExistingAccount(INBOX_URL, other.admin, other.orgId, tenant.admin, {
    role: 'supervisor',
    siteIds: [other.siteId],
  });
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await getSiteButton(page, 'Canal Street').click();
  await expect(getButton(page, 'Mill Road')).toBeVisible();
  await captureScreen(page, 'accounts-picker');

  await getField(page, 'Search sites').fill('airport');
  await captureScreen(page, 'accounts-picker-no-match');
  await getButton(page, 'Back').click();

  await getButton(page, 'Profile').click();
  await captureScreen(page, 'accounts-profile');
  await getButton(page, 'Back').click();

  await updateDevice(page, { isOnline: false });
  await clockIn(page);
  await openSignOutSheet(page);
  await expect(page.getByText('Clocked in at Canal Street')).toBeHidden();
  await captureScreen(page, 'accounts-sign-out');
  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Back').click();

  await openNewInvite(page);
  await getField(page, 'Emails').fill('jon@example.com');
  await captureScreen(page, 'accounts-new-invite');

  await getButton(page, 'Send invite').click();
  await expect(getText(page, 'could not reach')).toBeVisible();
  await captureScreen(page, 'accounts-new-invite-offline');
});
