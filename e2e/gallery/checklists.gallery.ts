import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { completeDeliveryCheck, createOldSite, skipLocalHistory } from '../support/historySteps';
import { getButton, getField, getText, openTab, updateDevice } from '../support/phone';
import { ensureSampleData, signInAsSampleSupervisor } from '../support/sampleData';
import { captureScreen } from '../support/screenshots';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('checklists with history', async ({ openPhone }) => {
  await ensureSampleData();
  const page = await openPhone();
  await signInAsSampleSupervisor(page, 'Canal Street');
  await getButton(page, /Fridge temperatures/).waitFor();
  await captureScreen(page, 'checklists-home');

  await openTab(page, 'Checklists');
  await captureScreen(page, 'checklists-today');

  await openTab(page, 'Ad hoc');
  await captureScreen(page, 'checklists-adhoc');
  await getField(page, 'Search checklists').fill('oven');
  await captureScreen(page, 'checklists-adhoc-no-match');

  await openTab(page, 'History');
  await captureScreen(page, 'checklists-history');

  await getButton(page, /Opening checks.*Done/)
    .first()
    .click();
  await getText(page, /^Completed by/).waitFor();
  await captureScreen(page, 'record');
  await scrollDown(page, 700);
  await captureScreen(page, 'record-answers');
  await scrollDown(page, 5000);
  await captureScreen(page, 'record-evidence');
});

test('checklists of a new site', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTab(page, 'Checklists');
  await getText(page, 'Nothing is scheduled').waitFor();
  await captureScreen(page, 'checklists-today-empty');
  await openTab(page, 'Ad hoc');
  await captureScreen(page, 'checklists-adhoc-empty');
  await openTab(page, 'History');
  await captureScreen(page, 'checklists-history-empty');
});

test('older history while offline', async ({ tenant, openPhone }) => {
  const site = await createOldSite(tenant);
  await completeDeliveryCheck(site, site.admin, 35);
  const page = await openPhone({ account: site.admin, site });
  await skipLocalHistory(page);
  await updateDevice(page, { isOnline: false });
  await getButton(page, 'Show earlier days').click();
  await getText(page, 'This needs a connection').waitFor();
  await captureScreen(page, 'checklists-history-offline');

  await updateDevice(page, { isOnline: true });
  await getButton(page, 'Retry').click();
  await getButton(page, /Delivery check/).waitFor();
  await updateDevice(page, { isOnline: false });
  await getButton(page, /Delivery check/).click();
  await getText(page, 'This record is not on this phone yet').waitFor();
  await captureScreen(page, 'record-offline');

  await updateDevice(page, { isOnline: true });
  await getButton(page, 'Retry').click();
  await getText(page, /^Completed by/).waitFor();
  await scrollDown(page, 5000);
  await captureScreen(page, 'record-failed');
});
