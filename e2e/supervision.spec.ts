import { readFile } from 'node:fs/promises';
import { TZDate, tzScan } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { addDays, format, subDays } from 'date-fns';
import { type Account, createEntry, pullDocuments, pushEntries } from '../dev/api/account';
import { createPosition } from '../dev/standIns/simulatedDevice';
import { clockIn, clockOut } from './support/clockSteps';
import { expect, test } from './support/fixtures';
import { openManageScreen } from './support/manageSteps';
import { getButton, getText, launchPhone, restartApp, updateDevice } from './support/phone';
import { addShift } from './support/shiftSteps';
import { goOffline, waitForBadge } from './support/syncSteps';
import { addMember, createTenant, type Tenant } from './support/tenant';
import { chooseCustomPeriod, correctTimes } from './support/timesheetSteps';

const TIME_ZONE = 'Europe/London';

// The last change of the clocks that is over two days old. It happens early on a Sunday.
const CLOCK_CHANGE = tzScan(TIME_ZONE, {
  start: subDays(new Date(), 365),
  end: subDays(new Date(), 2),
}).at(-1)!;

function getDate(daysFromChange: number) {
  return format(addDays(new TZDate(CLOCK_CHANGE.date, TIME_ZONE), daysFromChange), 'yyyy-MM-dd');
}

const [MONDAY, FRIDAY, SATURDAY, SUNDAY] = [getDate(-6), getDate(-2), getDate(-1), getDate(0)];

/** `time` is on the wall clock of the site, away from the hour of the change. */
function getInstant(date: string, time: string) {
  const isAfterChange = date === SUNDAY;
  const offsetMinutes = CLOCK_CHANGE.offset - (isAfterChange ? 0 : CLOCK_CHANGE.change);
  return new Date(Date.parse(`${date}T${time}Z`) - offsetMinutes * 60_000);
}

// Worked out from the wall clock: 22:00 to 06:00 is 8 h, less what the clocks moved forward.
const NIGHT_MINUTES = 8 * 60 - CLOCK_CHANGE.change;
const EXPECTED_MINUTES = { 'Maya Osei': 7 * 60 + 30 + NIGHT_MINUTES, 'Jon Park': NIGHT_MINUTES };

let tenant: Tenant;
let worker: Account;
let colleague: Account;
let supervisorPage: Page;
let workerPage: Page;
const uncaughtErrors: Error[] = [];

function setPhoneTime(date: string, time: string, distanceM: number) {
  const clockOffsetMs = getInstant(date, time).getTime() - Date.now();
  return updateDevice(workerPage, { clockOffsetMs, position: createPosition(distanceM) });
}

async function pullClockIns() {
  const timeEntries = await pullDocuments(tenant.admin, tenant, 'timeEntries');
  return timeEntries.filter(({ type }) => type === 'in');
}

function pushColleagueNight() {
  const evidence = { locationFix: { ...createPosition(20), mocked: false }, reason: null };
  const clockInEntry = createEntry('timeEntries', {
    action: 'clockIn',
    deviceTime: getInstant(SATURDAY, '22:00').toISOString(),
    ...evidence,
  });
  const clockOutEntry = createEntry('timeEntries', {
    action: 'clockOut',
    deviceTime: getInstant(SUNDAY, '06:00').toISOString(),
    clockInId: clockInEntry.docId,
    missed: false,
    ...evidence,
  });
  return pushEntries(colleague, tenant, [clockInEntry, clockOutEntry]);
}

test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ browser }) => {
  tenant = await createTenant();
  const supervisor = await addMember(tenant, { displayName: 'Dana Lee', role: 'supervisor' });
  worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  colleague = await addMember(tenant, { displayName: 'Jon Park', role: 'worker' });
  await pushColleagueNight();
  supervisorPage = await launchPhone(browser, { account: supervisor, site: tenant });
  supervisorPage.on('pageerror', error => uncaughtErrors.push(error));
  workerPage = await launchPhone(browser, { account: worker, site: tenant });
});

test.afterAll(async () => {
  await supervisorPage.context().close();
  await workerPage.context().close();
});

test('a supervisor plans a week, and the worker gets their own shifts', async () => {
  await openManageScreen(supervisorPage, 'Shifts');
  await getButton(supervisorPage, 'Next week').click();

  await addShift(supervisorPage, { person: 'Maya Osei', startTime: '09:00', endTime: '17:00' });
  await addShift(supervisorPage, { person: 'Jon Park', startTime: '22:00', endTime: '06:00' });

  await expect.poll(() => pullDocuments(tenant.admin, tenant, 'shifts')).toHaveLength(2);
  expect(await pullDocuments(worker, tenant, 'shifts')).toMatchObject([{ userId: worker.userId }]);
});

test('the worker clocks in outside the zone with a reason', async () => {
  await goOffline(workerPage);
  await setPhoneTime(FRIDAY, '09:00', 500);

  await clockIn(workerPage, 'Collecting stock');

  await expect(getText(workerPage, /outside zone$/)).toBeVisible();
});

test('the worker forgets to clock out of the next shift, and the server flags it', async () => {
  await setPhoneTime(FRIDAY, '17:00', 20);
  await clockOut(workerPage);
  await setPhoneTime(SATURDAY, '22:00', 20);
  await clockIn(workerPage);

  await updateDevice(workerPage, { clockOffsetMs: 0, isOnline: true });
  await waitForBadge(workerPage, 'Synced');

  await expect
    .poll(async () => (await pullClockIns()).flatMap(({ flags }) => flags))
    .toContain('missed_clock_out');
});

test('the review queue shows both, with cause, distance and reason', async () => {
  await restartApp(supervisorPage);

  await openManageScreen(supervisorPage, 'Review queue');

  await expect(
    getButton(supervisorPage, /Outside the zone, 500 m away.*Collecting stock/),
  ).toBeVisible();
  await expect(getButton(supervisorPage, /Missed clock-out/)).toBeVisible();
});

test('correcting the start of the shift outside the zone takes it off the queue', async () => {
  await getButton(supervisorPage, /Outside the zone/).click();

  await correctTimes(supervisorPage, { 'Start time': '09:30' }, 'Arrived at half past');

  await expect(getButton(supervisorPage, /Missed clock-out/)).toBeVisible();
  await expect(getButton(supervisorPage, /Outside the zone/)).toBeHidden();
});

test('offline, the queue keeps its rows and says that they may be stale', async () => {
  await getButton(supervisorPage, /Missed clock-out/).click();
  await updateDevice(supervisorPage, { isOnline: false });

  await getButton(supervisorPage, 'Back').click();

  await expect(getText(supervisorPage, 'You are offline.')).toBeVisible();
  await expect(getButton(supervisorPage, /Missed clock-out/)).toBeVisible();
  await updateDevice(supervisorPage, { isOnline: true });
});

test('giving the forgotten shift an end empties the queue', async () => {
  await getButton(supervisorPage, /Missed clock-out/).click();

  await correctTimes(supervisorPage, { 'End date': SUNDAY, 'End time': '06:00' }, 'Left with Jon');

  await expect(getText(supervisorPage, 'No flagged time')).toBeVisible();
});

test('removing the reviewed rows raised no error', () => {
  expect(uncaughtErrors).toEqual([]);
});

test('the correction ends the shift on the phone of the worker', async () => {
  await expect(getText(workerPage, /^Off shift$/)).toBeVisible();
});

test('the worker sees the corrected shifts in My hours', async () => {
  await getButton(workerPage, /^My hours/).click();

  await chooseCustomPeriod(workerPage, MONDAY, SUNDAY);

  await expect(getButton(workerPage, /7 h 30 min.*Corrected/)).toBeVisible();
  await expect(
    getButton(workerPage, new RegExp(`${NIGHT_MINUTES / 60} h.*Missed clock-out.*Corrected`)),
  ).toBeVisible();
});

test('the exported totals match a separate calculation across the clock change', async () => {
  await restartApp(supervisorPage);
  await openManageScreen(supervisorPage, 'Timesheets');
  await chooseCustomPeriod(supervisorPage, MONDAY, SUNDAY);
  const download = supervisorPage.waitForEvent('download');

  await getButton(supervisorPage, 'Export for payroll').click();

  const text = await readFile(await (await download).path(), 'utf8');
  const rows = parse<{ Person: string; Minutes: string }>(text, { bom: true, columns: true });
  const minutes: Record<string, number> = {};
  for (const row of rows) {
    minutes[row.Person] = (minutes[row.Person] ?? 0) + Number(row.Minutes);
  }
  expect(minutes).toEqual(EXPECTED_MINUTES);
});
