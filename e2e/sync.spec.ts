import { createEntry, pullDocuments, pushEntries } from '../dev/api/account';
import { createItem, createTemplate } from '../dev/api/templates';
import { clockIn } from './support/clockSteps';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getText, restartApp, signInDirectly, updateDevice } from './support/phone';
import { completeChecklist, openChecklist, takePhoto } from './support/runSteps';
import { clockInElsewhere, goOffline, openSyncQueue, waitForBadge } from './support/syncSteps';

test('a change made offline survives a restart and syncs on reconnect', async ({
  tenant,
  openPhone,
}) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await goOffline(page);
  await clockIn(page);
  await restartApp(page);
  await waitForBadge(page, '1 waiting');

  await updateDevice(page, { isOnline: true });

  await waitForBadge(page, 'Synced');
  expect(await pullDocuments(tenant.admin, tenant, 'timeEntries')).toHaveLength(1);
});

test('a photo taken offline is uploaded on reconnect', async ({ tenant, openPhone }) => {
  const items = [createItem({ label: 'Shop front', kind: 'photo' })];
  const template = { name: 'Opening checks', siteIds: [tenant.siteId], items };
  await createTemplate(tenant.admin, tenant.orgId, template);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await goOffline(page);
  await openChecklist(page, 'Opening checks');
  await takePhoto(page, 'Shop front');
  await completeChecklist(page);

  await updateDevice(page, { isOnline: true });

  await expect
    .poll(() => pullDocuments(tenant.admin, tenant, 'media'))
    .toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a change made elsewhere is announced by the socket and appears', async ({
  tenant,
  openPhone,
}) => {
  const page = await openPhone();
  const socketPromise = page.waitForEvent('websocket', socket => socket.url().includes('/ws?'));
  const { admin, orgId, siteId } = tenant;
  await signInDirectly(page, admin, tenant);
  const framePromise = (await socketPromise).waitForEvent('framereceived');
  await waitForBadge(page, 'Synced');

  const changes = { name: 'Canal Street North' };
  await pushEntries(admin, { orgId }, [
    createEntry('sites', { action: 'edit', changes, updatedAt: new Date().toISOString() }, siteId),
  ]);

  await framePromise;
  await expect(getButton(page, /^Switch site: Canal Street North/)).toBeVisible();
});

test('a captive portal leaves the change queued until the network works', async ({
  tenant,
  openPhone,
}) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await waitForBadge(page, 'Synced');
  await page.route(`${SERVER_URL}/**`, route =>
    route.fulfill({ status: 403, contentType: 'text/html', body: '<html>Accept the terms</html>' }),
  );
  await clockIn(page);
  await openSyncQueue(page);
  await expect(getText(page, /This network may need you to sign in/)).toBeVisible();

  await page.unrouteAll();

  await expect(getText(page, 'Everything is synced')).toBeVisible({ timeout: 45_000 });
  expect(await pullDocuments(tenant.admin, tenant, 'timeEntries')).toHaveLength(1);
});

test('a refused clock-in is explained, and can be discarded', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await goOffline(page);
  await clockInElsewhere(tenant);
  await clockIn(page);
  await updateDevice(page, { isOnline: true });
  await waitForBadge(page, '1 failed');
  await openSyncQueue(page);
  await expect(getText(page, /already clocked in/)).toBeVisible();

  await getButton(page, /^Discard Clock-in/).click();
  await getButton(page, 'Discard').click();

  await expect(getText(page, 'Everything is synced')).toBeVisible();
});
