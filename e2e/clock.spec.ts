import { pullDocuments } from '../dev/api/account';
import { createPosition } from '../dev/standIns/simulatedDevice';
import { clockIn, clockOut, openClockIn, openClockOut } from './support/clockSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, restartApp } from './support/phone';
import { addMember, createSite, type Tenant } from './support/tenant';

function addWorker(tenant: Tenant) {
  return addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
}

function pullTimeEntries(tenant: Tenant) {
  return pullDocuments(tenant.admin, tenant, 'timeEntries');
}

test('acceptance 1: a clock-in inside the fence is saved, and Home shows On shift', async ({
  tenant,
  openPhone,
}) => {
  const device = { position: createPosition(40, 10) };
  const page = await openPhone({ account: await addWorker(tenant), site: tenant, device });

  await clockIn(page);

  await expect(getText(page, /^On shift$/)).toBeVisible();
  await expect
    .poll(() => pullTimeEntries(tenant))
    .toMatchObject([{ type: 'in', insideFence: true, flagged: false }]);
});

test('acceptance 2: a clock-in outside the fence needs a reason and is flagged', async ({
  tenant,
  openPhone,
}) => {
  const device = { position: createPosition(500) };
  const page = await openPhone({ account: await addWorker(tenant), site: tenant, device });
  await openClockIn(page);
  await expect(getText(page, '500 m from site, outside zone')).toBeVisible();
  await expect(getButton(page, 'Clock in')).toBeDisabled();

  await getField(page, 'Reason').fill('Collecting stock');
  await getButton(page, /^Clock in at /).click();

  await expect
    .poll(() => pullTimeEntries(tenant))
    .toMatchObject([{ insideFence: false, flagged: true, reason: 'Collecting stock' }]);
});

test('acceptance 3: a denied location permission is explained and blocks the clock-in', async ({
  tenant,
  openPhone,
}) => {
  const device = { permissions: { location: 'blocked' as const } };
  const page = await openPhone({ account: await addWorker(tenant), site: tenant, device });

  await openClockIn(page);

  await expect(getText(page, 'Location permission is needed')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, /^Clock in/)).toHaveCount(0);
  expect(await pullTimeEntries(tenant)).toEqual([]);
});

test('a clock-out reaches the server with its handover', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: await addWorker(tenant), site: tenant });
  await clockIn(page);

  await clockOut(page, 'Till 2 printer jams.');

  await expect
    .poll(() => pullDocuments(tenant.admin, tenant, 'handovers'))
    .toMatchObject([{ note: 'Till 2 printer jams.' }]);
  expect(await pullTimeEntries(tenant)).toMatchObject([{ type: 'in' }, { type: 'out' }]);
});

test('the handover note survives a restart', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await clockIn(page);
  await openClockOut(page);
  await getField(page, 'Note for next shift').fill('Engineer is booked for 16:00.');
  await getButton(page, 'Back').click();
  await expect(getText(page, /^On shift$/)).toBeVisible();

  await restartApp(page);
  await openClockOut(page);

  await expect(getField(page, 'Note for next shift')).toHaveValue('Engineer is booked for 16:00.');
});

test('a new phone clocks out of a work session at another site', async ({ tenant, openPhone }) => {
  const otherSiteId = await createSite(tenant, { name: 'Mill Road' });
  await clockIn(await openPhone({ account: tenant.admin, site: tenant }));
  await expect.poll(() => pullTimeEntries(tenant)).toHaveLength(1);
  const page = await openPhone({ account: tenant.admin, site: { ...tenant, siteId: otherSiteId } });
  await expect(getText(page, /^At Canal Street$/)).toBeVisible();

  await clockOut(page);

  await expect.poll(() => pullTimeEntries(tenant)).toMatchObject([{ type: 'in' }, { type: 'out' }]);
});
