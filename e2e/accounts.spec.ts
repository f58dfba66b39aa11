import { inviteExistingAccount } from '../dev/api/invites';
import { getSiteButton } from './support/accountSteps';
import { INBOX_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { confirmSheet } from './support/formSteps';
import { getButton, getField, openTab } from './support/phone';
import { createSite, createTenant } from './support/tenant';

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
