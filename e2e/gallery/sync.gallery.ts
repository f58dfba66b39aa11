import { createEntry, pushEntries } from '../../dev/api/account';
import { createItem, createTemplate } from '../../dev/api/templates';
import { clockIn } from '../support/clockSteps';
import { SERVER_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openManageScreen } from '../support/manageSteps';
import { getButton, getField, getText, updateDevice } from '../support/phone';
import { openChecklist, takePhoto } from '../support/runSteps';
import { captureScreen } from '../support/screenshots';
import { clockInElsewhere, goOffline, openSyncQueue, waitForBadge } from '../support/syncSteps';

const CHECKLIST_NAME = 'Chilled and frozen delivery acceptance checks for the rear loading bay';

test('synced, offline and unreachable', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await waitForBadge(page, 'Synced');
  await openSyncQueue(page);
  await captureScreen(page, 'sync-synced');

  await page.route(`${SERVER_URL}/**`, route => route.fulfill({ status: 503 }));
  await getButton(page, 'Sync now').click();
  await expect(getText(page, 'Cannot sync right now')).toBeVisible();
  await captureScreen(page, 'sync-unreachable');

  await updateDevice(page, { isOnline: false });
  await captureScreen(page, 'sync-offline');
});

test('waiting and failed', async ({ tenant, openPhone }) => {
  const items = [createItem({ label: 'Delivery note', kind: 'photo' })];
  const template = { name: CHECKLIST_NAME, siteIds: [tenant.siteId], items };
  await createTemplate(tenant.admin, tenant.orgId, template);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await goOffline(page);
  await clockInElsewhere(tenant);
  await clockIn(page);
  await openChecklist(page, CHECKLIST_NAME);
  await takePhoto(page, 'Delivery note');
  await getButton(page, /^(Back|Close)$/).click();
  await expect(getText(page, /^Clocked in at Canal Street/)).toBeHidden();
  await captureScreen(page, 'sync-badge-waiting');
  await openSyncQueue(page);
  await captureScreen(page, 'sync-waiting');

  await page.route(`${SERVER_URL}/media`, route => route.fulfill({ status: 503 }));
  await updateDevice(page, { isOnline: true });
  await expect(getText(page, 'Needs your attention')).toBeVisible();
  await captureScreen(page, 'sync-failed');

  await getButton(page, /^Discard Clock-in/).click();
  await captureScreen(page, 'sync-discard');
});

test('replaced', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await goOffline(page);
  await openManageScreen(page, 'Sites');
  await getButton(page, /^Canal Street/).click();
  await getField(page, 'Site name').fill('Canal Street North');
  await getButton(page, 'Save site').click();
  await expect(getField(page, 'Site name')).toBeHidden();
  await getButton(page, 'Back').click();
  const changes = { name: 'Canal Street Market' };
  const updatedAt = new Date().toISOString();
  await pushEntries(tenant.admin, { orgId: tenant.orgId }, [
    createEntry('sites', { action: 'edit', changes, updatedAt }, tenant.siteId),
  ]);

  await updateDevice(page, { isOnline: true });
  await waitForBadge(page, '1 to check');
  await openSyncQueue(page);
  await captureScreen(page, 'sync-replaced');
});
