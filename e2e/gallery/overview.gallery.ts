import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { getButton, getText, openTab, updateDevice } from '../support/phone';
import { ensureSampleData, signInAsSampleSupervisor } from '../support/sampleData';
import { captureScreen } from '../support/screenshots';

function goBack(page: Page) {
  return getButton(page, 'Back').click();
}

test('overview and reports with records', async ({ openPhone }) => {
  test.slow();
  await ensureSampleData();
  const page = await openPhone();
  await signInAsSampleSupervisor(page, 'Canal Street');
  await openTab(page, 'Manage');
  await getButton(page, /^On shift now/).waitFor();
  await captureScreen(page, 'overview-manage');

  await getButton(page, /^All .*sites/).click();
  await captureScreen(page, 'overview-sites');
  await getButton(page, /^Done: /).click();
  await captureScreen(page, 'overview-records');
  await goBack(page);
  await getButton(page, /^Mill Road,/).click();
  await captureScreen(page, 'overview-site');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'overview-site-records');
  await goBack(page);
  await goBack(page);

  await getButton(page, /^Reports/).click();
  await page.getByRole('slider', { name: 'Score chart' }).click();
  await captureScreen(page, 'reports-trends');
  await openTab(page, 'Failures');
  await getText(page, 'Items that fail most').waitFor();
  await captureScreen(page, 'reports-failures');
  await openTab(page, 'Readings');
  await getButton(page, /^Item in/).click();
  await page.getByRole('radio', { name: /^Chilled goods/ }).click();
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'reports-readings');
  await getButton(page, 'Show Readings as a list').click();
  await captureScreen(page, 'reports-list');
  await getButton(page, 'Last 14 days').click();
  await captureScreen(page, 'reports-period');
  await page.getByRole('radio', { name: '90 days' }).click();
  await openTab(page, 'Trends');
  await captureScreen(page, 'reports-trends-quarter');

  await updateDevice(page, { isOnline: false });
  await goBack(page);
  await getText(page, 'You are offline.').waitFor();
  await captureScreen(page, 'overview-offline');
});

test('overview and reports of a new organisation', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTab(page, 'Manage');
  await getButton(page, /^On shift now/).waitFor();
  await captureScreen(page, 'overview-manage-empty');
  await getButton(page, /^On shift now/).click();
  await captureScreen(page, 'overview-records-empty');
  await goBack(page);
  await getButton(page, /^Reports/).click();
  await getText(page, 'Nothing to chart yet').waitFor();
  await captureScreen(page, 'reports-empty');
  await updateDevice(page, { isOnline: false });
  await openTab(page, 'Failures');
  await captureScreen(page, 'reports-offline');
});
