import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  completeDeliveryCheck,
  createOldSite,
  openHistory,
  skipLocalHistory,
} from './support/historySteps';
import { getButton, getText, updateDevice } from './support/phone';
import { ensureSampleData, signInAsSampleSupervisor } from './support/sampleData';
import { addMember } from './support/tenant';

test("a supervisor opens a worker's run from History", async ({ tenant, openPhone }) => {
  const site = await createOldSite(tenant);
  const worker = await addMember(site, { displayName: 'Maya Osei', role: 'worker' });
  const supervisor = await addMember(site, { displayName: 'Dana Lee', role: 'supervisor' });
  await completeDeliveryCheck(site, worker, 1);
  const page = await openPhone({ account: supervisor, site });

  await openHistory(page);
  await getButton(page, /Delivery check/).click();

  await expect(getText(page, 'Completed by Maya Osei')).toBeVisible();
  await expect(getText(page, '9.5 °C')).toBeVisible();
});

test.describe('a run older than 30 days', () => {
  let page: Page;

  test.beforeEach(async ({ tenant, openPhone }) => {
    const site = await createOldSite(tenant);
    await completeDeliveryCheck(site, site.admin, 35);
    page = await openPhone({ account: site.admin, site });
    await skipLocalHistory(page);
  });

  test('is listed with its score', async () => {
    await getButton(page, 'Show earlier days').click();

    await expect(getButton(page, /Delivery check/)).toContainText('50%');
  });

  test('opens as a record', async () => {
    await getButton(page, 'Show earlier days').click();
    await getButton(page, /Delivery check/).click();

    await expect(getText(page, '9.5 °C')).toBeVisible();
  });

  test('needs a connection, and is listed after a retry', async () => {
    await updateDevice(page, { isOnline: false });
    await getButton(page, 'Show earlier days').click();
    await expect(getText(page, 'This needs a connection')).toBeVisible();

    await updateDevice(page, { isOnline: true });
    await getButton(page, 'Retry').click();

    await expect(getButton(page, /Delivery check/)).toBeVisible();
  });
});

test('the sample data loads, and a test login sees its history', async ({ openPhone }) => {
  test.slow();
  await ensureSampleData();
  const page = await openPhone();

  await signInAsSampleSupervisor(page, 'Canal Street');
  await openHistory(page);

  await expect(getButton(page, /Opening checks.*Done/).first()).toBeVisible();
});
