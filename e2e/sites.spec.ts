import { pullDocuments } from '../dev/api/account';
import { createItem, createTemplate } from '../dev/api/templates';
import { getSiteButton } from './support/accountSteps';
import { clockIn, openClockOut } from './support/clockSteps';
import { expect, test } from './support/fixtures';
import { createSiteThroughScreens } from './support/manageSteps';
import { archiveSite, listHandoverNotes } from './support/peopleSteps';
import { getButton, getField, getText, openTab, restartApp, updateDevice } from './support/phone';
import { addMember, createSite } from './support/tenant';

test('acceptance 12: after switching site, the lists show only the new site’s data', async ({
  tenant,
  openPhone,
}) => {
  const { admin, orgId, siteId } = tenant;
  const otherSiteId = await createSite(tenant, { name: 'Mill Road' });
  await createTemplate(admin, orgId, {
    name: 'Deli checks',
    siteIds: [siteId],
    items: [createItem()],
  });
  await createTemplate(admin, orgId, {
    name: 'Bakery checks',
    siteIds: [otherSiteId],
    items: [createItem()],
  });
  const worker = await addMember(tenant, {
    displayName: 'Maya Osei',
    role: 'worker',
    siteIds: [siteId, otherSiteId],
  });
  const page = await openPhone({ account: worker, site: tenant });
  await expect(getText(page, 'Deli checks')).toBeVisible();

  await getSiteButton(page, 'Canal Street').click();
  await getButton(page, 'Mill Road').click();

  await expect(getText(page, 'Bakery checks')).toBeVisible();
  await expect(getText(page, 'Deli checks')).toHaveCount(0);
  await openTab(page, 'Checklists');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(getText(page, 'Bakery checks')).toBeVisible();
  await expect(getText(page, 'Deli checks')).toHaveCount(0);
});

test('the chosen site stays active after a restart', async ({ tenant, openPhone }) => {
  await createSite(tenant, { name: 'Mill Road' });
  const page = await openPhone({ account: tenant.admin });
  await getButton(page, 'Mill Road').click();
  await expect(getText(page, 'No checklists today')).toBeVisible();

  await restartApp(page);

  await expect(getSiteButton(page, 'Mill Road')).toBeVisible();
});

test('a site and a region added offline sync after a restart', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(page.getByRole('tab', { name: 'Manage' })).toBeVisible();
  await updateDevice(page, { isOnline: false });
  await createSiteThroughScreens(page, {
    name: 'Mill Road',
    centre: '52.2, 0.14',
    newRegion: 'East',
  });

  await restartApp(page);
  await updateDevice(page, { isOnline: true });

  await expect
    .poll(() => pullDocuments(tenant.admin, { orgId: tenant.orgId }, 'sites'))
    .toContainEqual(
      expect.objectContaining({ name: 'Mill Road', lat: 52.2, regionId: expect.any(String) }),
    );
});

test('a worker clocks out of their only site after it is archived', async ({
  tenant,
  openPhone,
}) => {
  await createSite(tenant, { name: 'Mill Road' });
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const page = await openPhone({ account: worker, site: tenant });
  await clockIn(page);
  await archiveSite(tenant, 'Old Canal Street');
  await expect(getSiteButton(page, 'Old Canal Street')).toBeVisible();
  await restartApp(page);

  await openClockOut(page);
  await getField(page, 'Note for next shift').fill('Keys are in the safe');
  await expect(getText(page, /from site, inside zone$/)).toBeVisible();
  await getButton(page, 'Hand over and clock out').click();

  await expect(page.getByRole('heading', { name: 'Choose a site' })).toBeVisible();
  await expect.poll(() => listHandoverNotes(tenant)).toEqual(['Keys are in the safe']);
});
