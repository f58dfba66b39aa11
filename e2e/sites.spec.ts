import { createItem, createTemplate } from '../dev/api/templates';
import { getSiteButton } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton, getText, openTab, restartApp } from './support/phone';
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
