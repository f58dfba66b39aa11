import { createEntry, pushEntries } from '../../dev/api/account';
import { waitForMail } from '../../dev/api/invites';
import type { Schemas } from '../../src/types/api';
import {
  getSiteButton,
  inviteWorker,
  openInvitePage,
  openProvider,
  readAppLink,
  signIn,
  signInWithProvider,
} from '../support/accountSteps';
import { INBOX_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openManageScreen } from '../support/manageSteps';
import { getButton, getField, getText, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { createEmailAddress } from '../support/tenant';

test('invites', async ({ tenant, openPhone }) => {
  const updatedAt = new Date().toISOString();
  await pushEntries(tenant.admin, { orgId: tenant.orgId }, [
    createEntry('teams', { action: 'create', name: 'Bakery', memberIds: [], updatedAt }),
  ]);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openManageScreen(page, 'Invites');
  await expect(getText(page, 'No invites waiting')).toBeVisible();
  await captureScreen(page, 'access-invites-empty');

  await getButton(page, 'Invite people').click();
  await page.getByRole('radio', { name: /^Supervisor/ }).click();
  await captureScreen(page, 'access-invite-supervisor', getButton(page, /^Sites:/));

  await page.getByRole('radio', { name: /^Worker/ }).click();
  await getField(page, 'Emails').fill('Jon Park <jon@example.com>; Amy Wu, sam@example');
  await getButton(page, 'Send invite').click();
  await expect(getText(page, 'Not a valid email')).toBeVisible();
  await captureScreen(page, 'access-invite-invalid');

  await getField(page, 'Emails').fill(
    'amy@example.com, jon@example.com, sam@example.com, maximilian.featherstone-haugh@stores.example.com',
  );
  await getButton(page, /^Teams/).click();
  await page.getByRole('checkbox', { name: 'Bakery' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Send invite').click();
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(4);
  await expect(page.getByText('4 invites on their way')).toBeHidden();
  await captureScreen(page, 'access-invites');

  await page.route('**/invites?*', async route => {
    const response = await route.fetch();
    const invites: Schemas['InviteSummary'][] = await response.json();
    const statuses = ['retrying', 'queued', 'sent', 'expired'];
    const json = invites.map((invite, index) => ({ ...invite, status: statuses[index] }));
    await route.fulfill({ response, json });
  });
  await expect(getText(page, '1 email not sent yet')).toBeVisible();
  await captureScreen(page, 'access-invites-undelivered');

  await getButton(page, /^amy@example.com/).click();
  await captureScreen(page, 'access-invite-details');

  await getButton(page, 'Revoke invite').click();
  await captureScreen(page, 'access-invite-revoke');

  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, 'Revoke').click();
  await expect(getButton(page, /^amy@example.com/)).toBeHidden();
  await updateDevice(page, { isOnline: false });
  await expect(getText(page, 'You are offline')).toBeVisible();
  await captureScreen(page, 'access-invites-offline');
});

test('invite link', async ({ tenant, openPhone }) => {
  const email = createEmailAddress();
  await inviteWorker(tenant, email);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
  const invitePage = await openInvitePage(page, await waitForMail(INBOX_URL, email));
  await captureScreen(invitePage, 'access-link-page');
  const appLink = await readAppLink(invitePage);

  await updateDevice(page, {
    openedLink: `shiftproof://invite?server=shifts.example.com&email=${email}&code=ABCDE-23456`,
  });
  await expect(getButton(page, 'Sign out and switch')).toBeVisible();
  await captureScreen(page, 'access-link-other-server');
  await getButton(page, 'Not now').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await updateDevice(page, { openedLink: appLink });
  await expect(getButton(page, 'Sign out and continue')).toBeVisible();
  await captureScreen(page, 'access-link-other-account');

  await getButton(page, 'Sign out and continue').click();
  await expect(getButton(page, 'Join')).toBeVisible();

  await signInWithProvider(page, email);
  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
  await getButton(page, 'Profile').click();
  await getButton(page, /password/i).click();
  await expect(getText(page, 'Add a password')).toBeVisible();
  await captureScreen(page, 'access-set-password');

  await getField(page, 'New password').fill('correct horse');
  await getButton(page, 'Save password').click();
  await expect(getButton(page, 'Save password')).toBeHidden();
  await getButton(page, /password/i).click();
  await getField(page, 'Current password').fill('wrong horse');
  await getField(page, 'New password').fill('another horse');
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'not your current password')).toBeVisible();
  await captureScreen(page, 'access-change-password');
});

test('single sign-on, rate limit and reset', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(getButton(page, 'Use single sign-on')).toBeVisible();

  await getButton(await openProvider(page), 'Cancel').click({ noWaitAfter: true });
  await expect(getText(page, 'was cancelled')).toBeVisible();
  await signInWithProvider(page, 'unverified@example.com');
  await expect(getText(page, 'has not verified')).toBeVisible();
  await captureScreen(page, 'access-sso-unverified');

  await page.reload();
  const login = { email: createEmailAddress(), password: 'not the password' };
  await expect(async () => {
    await signIn(page, login);
    await expect(getText(page, 'Too many attempts')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await captureScreen(page, 'access-rate-limited');

  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'access-forgot-password');

  await getButton(page, 'Send code').click();
  await getField(page, 'Reset code').fill('WRONG-22222');
  await getField(page, 'New password').fill('correct horse');
  await getButton(page, 'Save and sign in').click();
  await expect(getText(page, 'Check it against the email')).toBeVisible();
  await captureScreen(page, 'access-reset-wrong-code');
});
