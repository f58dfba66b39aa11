import { pushEntries } from '../../dev/api/account';
import { createItem, createTemplate } from '../../dev/api/templates';
import { createPosition } from '../../dev/standIns/simulatedDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import { clockIn, clockOut, openClockIn, openClockOut } from '../support/clockSteps';
import { expect, test } from '../support/fixtures';
import { addHandoverTask } from '../support/handoverSteps';
import { getButton, getField, getText, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { createShiftEntry } from '../support/shiftSteps';
import { waitUntilSynced } from '../support/syncSteps';
import type { Tenant } from '../support/tenant';

async function createDailyTemplates(tenant: Tenant) {
  const { admin, orgId, siteId } = tenant;
  const templates = [
    { name: 'Fridge temperatures', dueTime: '09:00' },
    { name: 'Closing checks', dueTime: null },
  ];
  for (const template of templates) {
    await createTemplate(admin, orgId, {
      ...template,
      siteIds: [siteId],
      items: [createItem(), createItem()],
      createdAt: new Date(Date.now() - DAY_MS).toISOString(),
    });
  }
}

test('a shift from clock-in to clock-out', async ({ tenant, openPhone }) => {
  await createDailyTemplates(tenant);
  await pushEntries(tenant.admin, tenant, [createShiftEntry(tenant.admin.userId, 5 * MINUTE_MS)]);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getText(page, 'Closing checks')).toBeVisible();
  await captureScreen(page, 'home-off-shift');

  await openClockIn(page);
  await expect(getText(page, '40 m from site, inside zone')).toBeVisible();
  await captureScreen(page, 'clock-in-inside');

  await getButton(page, /^Clock in at /).click();
  await expect(getText(page, /^On shift$/)).toBeVisible();
  await updateDevice(page, { clockOffsetMs: 3 * HOUR_MS + 42 * MINUTE_MS });
  await expect(getText(page, 'Clocked in at Canal Street')).toBeHidden();
  await captureScreen(page, 'home-on-shift');

  await openClockOut(page);
  await getField(page, 'Note for next shift').fill('Dairy fridge engineer is booked for 16:00.');
  await captureScreen(page, 'clock-out-inside');

  await getField(page, 'Note for next shift').fill('');
  await updateDevice(page, { position: createPosition(1300) });
  await getButton(page, 'Hand over and clock out').click();
  await captureScreen(page, 'clock-out-invalid');
});

test('clock-in without a fix inside the zone', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant, device: { position: null } });
  await expect(getText(page, 'No checklists today')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await openClockIn(page);
  await captureScreen(page, 'clock-in-locating');

  await expect(getButton(page, 'Try again')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'clock-in-no-fix');

  await updateDevice(page, { position: createPosition(500) });
  await captureScreen(page, 'clock-in-outside');

  await updateDevice(page, { locationFailure: 'services_disabled' });
  await captureScreen(page, 'clock-in-switched-off');

  await getButton(page, 'Back').click();
  await updateDevice(page, { permissions: { location: 'blocked' } });
  await openClockIn(page);
  await captureScreen(page, 'clock-in-denied');
});

test('a missed clock-out', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await clockIn(page);
  await updateDevice(page, { clockOffsetMs: 20 * HOUR_MS, isOnline: false });
  await expect(getText(page, 'Did you forget to clock out?')).toBeVisible();
  await captureScreen(page, 'home-missed-clock-out');

  await getButton(page, 'Enter when I left').click();
  await getButton(page, 'Hand over and clock out').click();
  await captureScreen(page, 'clock-out-missed');
});

test('a shift that a second phone starts and ends', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  const secondPage = await openPhone({ account: tenant.admin, site: tenant });
  await openClockIn(page);
  await clockIn(secondPage);
  await expect(getText(page, /^You are already on shift/)).toBeVisible();
  await captureScreen(page, 'clock-in-already-on-shift');

  await getButton(page, 'Clock out').click();
  await getField(page, 'Note for next shift').fill('Dairy fridge engineer is booked for 16:00.');
  await addHandoverTask(page, 'Call the plumber');
  await getButton(page, 'Back').click();
  await clockOut(secondPage);
  await waitUntilSynced(secondPage);
  await getButton(page, 'Discard').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-unsent-handover');
});
