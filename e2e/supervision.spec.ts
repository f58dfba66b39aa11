import { readFile } from 'node:fs/promises';
import { TZDate, tzScan } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { addDays, format, subDays } from 'date-fns';
import { type Account, createEntry, pullDocuments, pushEntries } from '../dev/api/account';
import { createPosition } from '../dev/standIns/simulatedDevice';
import { clockIn, clockOut } from './support/clockSteps';
import { expect, test } from './support/fixtures';
import { getButton, getText, launchPhone, restartApp, updateDevice } from './support/phone';
import { addShift, openShiftPlan } from './support/shiftSteps';
import { goOffline, waitForBadge } from './support/syncSteps';
import { addMember, createTenant, type Tenant } from './support/tenant';
import { chooseCustomPeriod, correctTimes, openManageScreen } from './support/timesheetSteps';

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
let supervisorPhone: Page;
let workerPhone: Page;
const uncaughtErrors: Error[] = [];

function setPhoneTime(date: string, time: string, distanceM: number) {
  const clockOffsetMs = getInstant(date, time).getTime() - Date.now();
  return updateDevice(workerPhone, { clockOffsetMs, position: createPosition(distanceM) });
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
  supervisorPhone = await launchPhone(browser, { account: supervisor, site: tenant });
  supervisorPhone.on('pageerror', error => uncaughtErrors.push(error));
  workerPhone = await launchPhone(browser, { account: worker, site: tenant });
});

test.afterAll(async () => {
  await supervisorPhone.context().close();
  await workerPhone.context().close();
});

test('a supervisor plans a week, and the worker gets their own shifts', async () => {
  await openShiftPlan(supervisorPhone);
  await getButton(supervisorPhone, 'Next week').click();

  await addShift(supervisorPhone, { person: 'Maya Osei', startTime: '09:00', endTime: '17:00' });
  await addShift(supervisorPhone, { person: 'Jon Park', startTime: '22:00', endTime: '06:00' });

  await expect.poll(() => pullDocuments(tenant.admin, tenant, 'shifts')).toHaveLength(2);
  expect(await pullDocuments(worker, tenant, 'shifts')).toMatchObject([{ userId: worker.userId }]);
});

test('the worker clocks in outside the zone with a reason', async () => {
  await goOffline(workerPhone);
  await setPhoneTime(FRIDAY, '09:00', 500);

  await clockIn(workerPhone, 'Collecting stock');

  await expect(getText(workerPhone, /outside zone$/)).toBeVisible();
});

test('the worker forgets to clock out of the next shift, and the server flags it', async () => {
  await setPhoneTime(FRIDAY, '17:00', 20);
  await clockOut(workerPhone);
  await setPhoneTime(SATURDAY, '22:00', 20);
  await clockIn(workerPhone);

  await updateDevice(workerPhone, { clockOffsetMs: 0, isOnline: true });
  await waitForBadge(workerPhone, 'Synced');

  await expect
    .poll(async () => (await pullClockIns()).flatMap(({ flags }) => flags))
    .toContain('missed_clock_out');
});

test('the review queue shows both, with cause, distance and reason', async () => {
  await restartApp(supervisorPhone);

  await openManageScreen(supervisorPhone, 'Review queue');

  await expect(
    getButton(supervisorPhone, /Outside the zone, 500 m away.*Collecting stock/),
  ).toBeVisible();
  await expect(getButton(supervisorPhone, /Missed clock-out/)).toBeVisible();
});

test('correcting the start of the shift outside the zone takes it off the queue', async () => {
  await getButton(supervisorPhone, /Outside the zone/).click();

  await correctTimes(supervisorPhone, { 'Start time': '09:30' }, 'Arrived at half past');

  await expect(getButton(supervisorPhone, /Missed clock-out/)).toBeVisible();
  await expect(getButton(supervisorPhone, /Outside the zone/)).toBeHidden();
});

test('offline, the queue keeps its rows and says that they may be stale', async () => {
  await getButton(supervisorPhone, /Missed clock-out/).click();
  await updateDevice(supervisorPhone, { isOnline: false });

  await getButton(supervisorPhone, 'Back').click();

  await expect(getText(supervisorPhone, 'You are offline.')).toBeVisible();
  await expect(getButton(supervisorPhone, /Missed clock-out/)).toBeVisible();
  await updateDevice(supervisorPhone, { isOnline: true });
});

test('giving the forgotten shift an end empties the queue', async () => {
  await getButton(supervisorPhone, /Missed clock-out/).click();

  await correctTimes(supervisorPhone, { 'End date': SUNDAY, 'End time': '06:00' }, 'Left with Jon');

  await expect(getText(supervisorPhone, 'No flagged time')).toBeVisible();
});

test('removing the reviewed rows raised no error', () => {
  expect(uncaughtErrors).toEqual([]);
});

test('the correction ends the shift on the phone of the worker', async () => {
  await expect(getText(workerPhone, /^Off shift$/)).toBeVisible();
});

test('the worker sees the corrected shifts in My hours', async () => {
  await getButton(workerPhone, /^My hours/).click();

  await chooseCustomPeriod(workerPhone, MONDAY, SUNDAY);

  await expect(getButton(workerPhone, /7 h 30 min.*Corrected/)).toBeVisible();
  await expect(
    getButton(workerPhone, new RegExp(`${NIGHT_MINUTES / 60} h.*Missed clock-out.*Corrected`)),
  ).toBeVisible();
});

test('the exported totals match a separate calculation across the clock change', async () => {
  await restartApp(supervisorPhone);
  await openManageScreen(supervisorPhone, 'Timesheets');
  await chooseCustomPeriod(supervisorPhone, MONDAY, SUNDAY);
  const download = supervisorPhone.waitForEvent('download');

  await getButton(supervisorPhone, 'Export for payroll').click();

  const text = await readFile(await (await download).path(), 'utf8');
  const rows = parse<{ Person: string; Minutes: string }>(text, { bom: true, columns: true });
  const minutes: Record<string, number> = {};
  for (const row of rows) {
    minutes[row.Person] = (minutes[row.Person] ?? 0) + Number(row.Minutes);
  }
  expect(minutes).toEqual(EXPECTED_MINUTES);
});
