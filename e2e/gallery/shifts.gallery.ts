import { pushEntries } from '../../dev/api/account';
import { DAY_MS } from '../../src/utils/durations';
import { expect, test } from '../support/fixtures';
import { openManageScreen } from '../support/manageSteps';
import { openNotifications } from '../support/notificationSteps';
import { getButton, getText, openTab, updateDevice } from '../support/phone';
import { ensureSampleData, signInAsSampleSupervisor } from '../support/sampleData';
import { captureScreen } from '../support/screenshots';
import { addShift, copyIntoNextWeek, createShiftEntry, fillShiftForm } from '../support/shiftSteps';
import { addMember } from '../support/tenant';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh';

test('shift plan', async ({ tenant, openPhone }) => {
  await addMember(tenant, { displayName: LONG_NAME, role: 'worker' });
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openManageScreen(page, 'Shifts');
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'shifts-empty');

  await addShift(page, { person: 'Priya Shah', startTime: '06:00', endTime: '14:00' });
  await addShift(page, { person: LONG_NAME, startTime: '22:00', endTime: '06:00' });
  await getButton(page, 'Add shift').click();
  await fillShiftForm(page, { person: LONG_NAME, startTime: '23:00', endTime: '23:00' });
  await getButton(page, 'Save shift').click();
  await captureScreen(page, 'shifts-form-invalid', getButton(page, /^Ends:/));
  await fillShiftForm(page, { person: LONG_NAME, endTime: '07:00' });
  await captureScreen(page, 'shifts-form-overlap');
  await getButton(page, 'Save shift').click();
  await copyIntoNextWeek(page);
  await expect(getText(page, '3 shifts copied')).toBeVisible();

  await getButton(page, /^Priya Shah/).click();
  await getButton(page, 'Cancel shift').click();
  await captureScreen(page, 'shifts-cancel');
  await getButton(page, 'Yes, cancel it').click();
  await expect(getButton(page, /^Priya Shah.*Cancelled/)).toBeVisible();
  await captureScreen(page, 'shifts-week');

  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await getButton(page, 'All shifts').click();
  await captureScreen(page, 'shifts-mine');
});

test('the shift of a notification', async ({ tenant, openPhone }) => {
  const account = await addMember(tenant, { displayName: 'Jon Park', role: 'worker' });
  const entries = Array.from({ length: 20 }, (_, index) =>
    createShiftEntry(account.userId, (index + 1) * DAY_MS),
  );
  await pushEntries(tenant.admin, tenant, entries);
  await pushEntries(tenant.admin, tenant, [createShiftEntry(account.userId, 12.5 * DAY_MS)]);
  const page = await openPhone({ account, site: tenant });
  await openNotifications(page);
  await getButton(page, /Shift added/).click();
  await expect(getText(page, 'Updated')).toBeInViewport();
  await captureScreen(page, 'shifts-notified');

  await updateDevice(page, { uses24HourClock: false });
  await page.reload();
  await getText(page, /^Off shift$/).waitFor();
  await captureScreen(page, 'home-twelve-hour-clock');
  await getButton(page, 'All shifts').click();
  await captureScreen(page, 'shifts-twelve-hour-clock');
});

test('a planned week', async ({ openPhone }) => {
  await ensureSampleData();
  const page = await openPhone();
  await signInAsSampleSupervisor(page, 'Canal Street');
  await openManageScreen(page, 'Shifts');
  await getText(page, /^Today, /).waitFor();
  await captureScreen(page, 'shifts-this-week');
  await getButton(page, 'Plan next week').click();
  await captureScreen(page, 'shifts-next-week');
});
