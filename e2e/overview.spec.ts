import { createEntry, pushEntries } from '../dev/api/account';
import { createCompletionEntry, createRunAddress, createStartEntry } from '../dev/api/runs';
import { createItem, createTemplate } from '../dev/api/templates';
import { expect, test } from './support/fixtures';
import { completeDeliveryCheck, createOldSite, getPastDate } from './support/historySteps';
import { getButton, getText, openTab } from './support/phone';
import { pushCriticalFailure } from './support/taskSteps';
import { addMember, type Tenant } from './support/tenant';

function getPastTime(minutesAgo: number) {
  return new Date(Date.now() - minutesAgo * 60_000).toISOString();
}

function createShiftEntry(userId: string, minutesAgo: number) {
  return createEntry('shifts', {
    action: 'create',
    userId,
    scheduledStart: getPastTime(minutesAgo),
    scheduledEnd: getPastTime(minutesAgo - 8 * 60),
    cancelled: false,
    updatedAt: getPastTime(0),
  });
}

/** Stores a late arrival without a location, an absence, a failed check and an incident. */
async function pushProblemRecords(site: Tenant) {
  const lateWorker = await addMember(site, { displayName: 'Maya Osei', role: 'worker' });
  const absentWorker = await addMember(site, { displayName: 'Jon Park', role: 'worker' });
  await pushCriticalFailure(site, site.admin, 'Fire exit is clear');
  const now = getPastTime(0);
  await pushEntries(site.admin, site, [
    createShiftEntry(lateWorker.userId, 30),
    createShiftEntry(absentWorker.userId, 90),
    createEntry('incidents', {
      action: 'create',
      severity: 'low',
      description: 'Spill in aisle 3',
      createdAt: now,
    }),
  ]);
  await pushEntries(lateWorker, site, [
    createEntry('timeEntries', {
      action: 'clockIn',
      deviceTime: now,
      locationFix: null,
      reason: 'No signal',
    }),
  ]);
}

test('To review counts the three lists of the review queue', async ({ tenant, openPhone }) => {
  await pushProblemRecords(await createOldSite(tenant));
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTab(page, 'Manage');

  await getButton(page, /^To review\D*3$/).click();

  await expect(page.getByRole('tab', { name: /^(Time|Checks|Incidents)\s1$/ })).toHaveCount(3);
});

test('each figure opens its records, and each record its details', async ({
  tenant,
  openPhone,
}) => {
  await pushProblemRecords(await createOldSite(tenant));
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTab(page, 'Manage');

  await getButton(page, 'All sites').click();
  const paths = [
    { figure: /^On shift: 1/, row: /Maya Osei/, detail: /No signal/ },
    { figure: /^Late: 1/, row: /Maya Osei/, detail: /No signal/ },
    { figure: /^Absent: 1/, row: /Jon Park/, detail: 'Save shift' },
    { figure: /^Corrective tasks/, row: /Fix: Fire exit is clear/, detail: /Safety walk/ },
    { figure: /^Open incidents/, row: /Spill in aisle 3/, detail: /Resolve|resolved/ },
  ];
  for (const { figure, row, detail } of paths) {
    await getButton(page, figure).click();
    await getButton(page, row).click();
    await expect(getText(page, detail).first()).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, row).waitFor();
    await getButton(page, 'Back').click();
  }
});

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
