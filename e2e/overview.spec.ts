import { pushEntries } from '../dev/api/account';
import { createCompletionEntry, createRunAddress, createStartEntry } from '../dev/api/runs';
import { createItem, createTemplate } from '../dev/api/templates';
import { expect, test } from './support/fixtures';
import { completeDeliveryCheck, createOldSite, getPastDate } from './support/historySteps';
import { getButton, getText, openTab } from './support/phone';

test("the overview follows another site's work and opens its record", async ({
  tenant,
  openPhone,
}) => {
  const otherSite = await createOldSite(tenant);
  const template = await createTemplate(tenant.admin, tenant.orgId, {
    name: 'Opening checks',
    siteIds: [otherSite.siteId],
    schedule: 'daily',
    items: [createItem({ label: 'Lights are on', required: false })],
  });
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTab(page, 'Manage');
  await getButton(page, /^Mill Road, 0%/).waitFor();

  const run = createRunAddress(template, otherSite.siteId, getPastDate(0), 'daily');
  const now = new Date().toISOString();
  await pushEntries(tenant.admin, otherSite, [
    createStartEntry(run, now),
    createCompletionEntry(run, now),
  ]);
  await getButton(page, /^Mill Road, 100%/).click();
  await getButton(page, 'Done: 1').click();
  await getButton(page, /^Opening checks/).click();

  await expect(getText(page, 'Lights are on')).toBeVisible();
});

test('a report leads from a reading outside its limits to the run', async ({
  tenant,
  openPhone,
}) => {
  await completeDeliveryCheck(await createOldSite(tenant), tenant.admin, 2);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTab(page, 'Manage');

  await getButton(page, /^Reports/).click();
  await openTab(page, 'Readings');
  await getButton(page, /9\.5 °C/).click();

  await expect(getText(page, 'Packaging is undamaged')).toBeVisible();
});
