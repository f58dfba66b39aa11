import { randomUUID } from 'node:crypto';
import { requestAs } from '../../dev/api/account';
import { createItem, createTemplate } from '../../dev/api/templates';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { completeDeliveryCheck, createOldSite, skipLocalHistory } from '../support/historySteps';
import { openManageScreen } from '../support/manageSteps';
import { CORS_HEADERS, holdRequests } from '../support/network';
import { getButton, getText, openTab, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { waitUntilSynced } from '../support/syncSteps';
import { addMember, createSite } from '../support/tenant';

test('a task that is not on the phone', async ({ tenant, openPhone }) => {
  const { orgId, siteId } = tenant;
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await waitUntilSynced(page);
  const failRequests = await holdRequests(page, '/tasks/*/record');
  await updateDevice(page, {
    tappedTarget: { destination: 'task', orgId, siteId, docId: randomUUID() },
  });
  await page.getByRole('heading', { name: 'Task', exact: true }).waitFor();
  await captureScreen(page, 'tasks-detail-loading');

  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'tasks-detail-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'tasks-detail-gone');
});

test('a record that is not on the phone', async ({ tenant, openPhone }) => {
  const site = await createOldSite(tenant);
  await completeDeliveryCheck(site, site.admin, 35);
  const page = await openPhone({ account: site.admin, site });
  await skipLocalHistory(page);
  await getButton(page, 'Show earlier days').click();
  const failRequests = await holdRequests(page, '/runs/*');
  await getButton(page, /Delivery check/).click();
  await captureScreen(page, 'record-loading');

  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'record-error');

  await page.route(`${SERVER_URL}/runs/*`, route =>
    route.continue({ url: `${SERVER_URL}/runs/${randomUUID()}` }),
  );
  await getButton(page, 'Retry').click();
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'record-gone');
});

test('Manage with limited access', async ({ tenant, openPhone }) => {
  const { admin, orgId, siteId } = tenant;
  const siteIds = [siteId, await createSite(tenant, { name: 'Mill Road' })];
  await createTemplate(admin, orgId, { name: 'Opening checks', siteIds, items: [createItem()] });
  const account = await addMember(tenant, { displayName: 'Dana Lee', role: 'supervisor' });
  const page = await openPhone({ account, site: tenant });
  const failRequests = await holdRequests(page, '/overview?*');
  await openTab(page, 'Manage');
  await captureScreen(page, 'manage-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'manage-error');

  await openManageScreen(page, 'Templates');
  await getButton(page, /^Opening checks/).click();
  await captureScreen(page, 'manage-template-read-only');

  await requestAs(admin, {
    method: 'PUT',
    url: `/members/${account.userId}`,
    params: { orgId },
    data: { role: 'worker', siteIds: [siteId] },
  });
  await getText(page, 'This is not available to you').waitFor();
  await captureScreen(page, 'manage-unavailable');
});

test('a render error', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await page.route(`${SERVER_URL}/overview?*`, route =>
    route.fulfill({ json: { sites: null }, headers: CORS_HEADERS }),
  );
  await openTab(page, 'Manage');
  await getButton(page, 'Reopen Shiftproof').waitFor();
  await captureScreen(page, 'recovery');
});
