import { inviteExistingAccount, parseInviteCode, waitForMail } from '../dev/api/invites';
import {
  enterInviteCode,
  getSiteButton,
  openNewInvite,
  signIn,
  signInWithProvider,
  signOut,
} from './support/accountSteps';
import { clockIn } from './support/clockSteps';
import { INBOX_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { confirmSheet } from './support/formSteps';
import { getButton, getField, openTab } from './support/phone';
import { createEmailAddress, createSite, createTenant, TEST_PASSWORD } from './support/tenant';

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

test('a user changes their name', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });

  await getButton(page, 'Profile').click();
  await getButton(page, /^Name/).click();
  await getField(page, 'Your name').fill('Priya Lund');
  await getButton(page, 'Save name').click();

  await expect(getButton(page, /^Name.*Priya Lund/)).toBeVisible();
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

test('an admin renames the organisation', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });

  await openTab(page, 'Manage');
  await getButton(page, /^Organisation/).click();
  await getField(page, 'Organisation name').fill('Quay Foods');
  await confirmSheet(page, 'Save');

  await expect(getButton(page, /^Organisation.*Quay Foods/)).toBeVisible();
});
