import type { Page } from '@playwright/test';
import { waitForMail } from '../dev/api/invites';
import {
  enterInviteCode,
  getSiteButton,
  inviteWorker,
  openInvitePage,
  readAppLink,
} from './support/accountSteps';
import { INBOX_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getField, restartApp, updateDevice } from './support/phone';
import { createAccount, createEmailAddress, createTenant, TEST_PASSWORD } from './support/tenant';

async function relaunchWithLink(page: Page, url: string | null) {
  await page.evaluate(openedLink => {
    const state = { ...window.preview.device.getState(), openedLink };
    localStorage.setItem('preview.device', JSON.stringify(state));
  }, url);
  await restartApp(page);
}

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
