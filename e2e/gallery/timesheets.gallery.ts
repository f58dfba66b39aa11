import { expect, test } from '../support/fixtures';
import { fillPickers } from '../support/formSteps';
import { getPastDate } from '../support/historySteps';
import { openManageScreen } from '../support/manageSteps';
import { getButton, getField, getText, openTab, updateDevice } from '../support/phone';
import { ensureSampleData, signInAsSampleSupervisor } from '../support/sampleData';
import { captureScreen } from '../support/screenshots';
import { chooseCustomPeriod } from '../support/timesheetSteps';

const FLAGGED_ROW_NAME = /Outside the zone|No location/;

test.beforeAll(async () => {
  test.setTimeout(240_000);
  await ensureSampleData();
});

test('review queue', async ({ openPhone }) => {
  const page = await openPhone();
  await signInAsSampleSupervisor(page, 'Canal Street');
  await openManageScreen(page, 'Review queue');
  await expect(getButton(page, FLAGGED_ROW_NAME).first()).toBeVisible();
  await captureScreen(page, 'review-time');
  await openTab(page, 'Checks');
  await captureScreen(page, 'review-checks');
  await openTab(page, 'Incidents');
  await captureScreen(page, 'review-incidents');

  await openTab(page, 'Time');
  await getButton(page, FLAGGED_ROW_NAME).first().click();
  await captureScreen(page, 'review-session');
  await getButton(page, 'Correct times').click();
  await captureScreen(page, 'review-correct');
  await fillPickers(page, { 'End time': '00:05' });
  await getButton(page, 'Save correction').click();
  await captureScreen(page, 'review-correct-invalid');

  await fillPickers(page, { 'Start time': '00:00' });
  await getField(page, 'Reason').fill('Agreed with the closing team');
  await updateDevice(page, { isOnline: false });
  await getButton(page, 'Save correction').click();
  await expect(getText(page, 'You are offline.')).toBeVisible();
  await captureScreen(page, 'review-offline');
});

test('timesheets', async ({ openPhone }) => {
  const page = await openPhone();
  await signInAsSampleSupervisor(page, 'Canal Street');
  await openManageScreen(page, 'Timesheets');
  await expect(getText(page, 'Hours worked')).toBeVisible();
  await captureScreen(page, 'timesheets-week');
  await getButton(page, /^Site:/).click();
  await page.getByRole('radio', { name: 'All my sites' }).click();
  await chooseCustomPeriod(page, getPastDate(6), getPastDate(0));
  await getButton(page, /^To review/).click();
  await captureScreen(page, 'timesheets-to-review');
  await getButton(page, 'Show all').click();
  await getButton(page, /\d+ days?/)
    .first()
    .click();
  await expect(getText(page, 'Hours worked')).toBeVisible();
  await captureScreen(page, 'timesheets-person');
});

test('empty and invalid states', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await getButton(page, /^My hours/).click();
  await expect(getText(page, 'No hours in this period')).toBeVisible();
  await captureScreen(page, 'timesheets-own-empty');
  await chooseCustomPeriod(page, '2026-01-01', '2026-03-01');
  await captureScreen(page, 'timesheets-invalid');

  await getButton(page, 'Back').click();
  await openManageScreen(page, 'Review queue');
  await expect(getText(page, 'No flagged time')).toBeVisible();
  await captureScreen(page, 'review-empty');

  await getButton(page, 'Back').click();
  await page.route('**/timesheets?*', () => undefined);
  await openManageScreen(page, 'Timesheets');
  await captureScreen(page, 'timesheets-loading');
  await updateDevice(page, { isOnline: false });
  await openTab(page, 'Month');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'timesheets-offline');
});
