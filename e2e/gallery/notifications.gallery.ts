import { EventEmitter, once } from 'node:events';
import { createEntry, pushEntries } from '../../dev/api/account';
import { SERVER_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { assignTask, openNotifications, waitUntilSynced } from '../support/notificationSteps';
import { getButton, getText, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { addMember } from '../support/tenant';

const HOUR_MS = 3_600_000;
const LONG_TITLE =
  'Move everything from the walk-in chiller to the spare unit before the engineer arrives, and label each crate with its shelf';

function createShiftEntry(userId: string, dayOffset: number) {
  const startMs = Date.now() + dayOffset * 24 * HOUR_MS;
  return createEntry('shifts', {
    action: 'create',
    userId,
    scheduledStart: new Date(startMs).toISOString(),
    scheduledEnd: new Date(startMs + 8 * HOUR_MS).toISOString(),
    cancelled: false,
    updatedAt: new Date().toISOString(),
  });
}

test('the bell, the list and the settings', async ({ tenant, openPhone }) => {
  const account = await addMember(tenant, { displayName: 'Dana Lee', role: 'supervisor' });
  const page = await openPhone({ account, site: tenant });
  await waitUntilSynced(page);
  await openNotifications(page);
  await expect(getText(page, 'No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
  await getButton(page, 'Back').click();

  const createdAt = new Date().toISOString();
  const taskId = await assignTask(tenant, account.userId, { title: LONG_TITLE });
  await pushEntries(tenant.admin, tenant, [createShiftEntry(account.userId, 9)]);
  await pushEntries(tenant.admin, tenant, [
    ...[1, 2, 3, 4, 5].map(dayOffset => createShiftEntry(account.userId, dayOffset)),
    createEntry('comments', { action: 'create', taskId, body: 'By noon, please', createdAt }),
    createEntry('incidents', {
      action: 'create',
      severity: 'high',
      description: 'Water leaking through the stockroom ceiling',
      createdAt,
    }),
  ]);
  await expect(getButton(page, 'Notifications, 5 unread')).toBeVisible();
  await captureScreen(page, 'notifications-bell');
  await openNotifications(page);
  await captureScreen(page, 'notifications-list');

  await getButton(page, 'Mark all read').click();
  await assignTask(tenant, account.userId);
  await expect(getText(page, 'Restock till rolls')).toBeVisible();
  await updateDevice(page, { isOnline: false });
  await getButton(page, 'Notification settings').click();
  await page.getByRole('switch', { name: /Comments/ }).click();
  await captureScreen(page, 'notifications-settings');
  await getButton(page, 'Back').click();
  await expect(getText(page, /No connection/)).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});

test('denied permission', async ({ tenant, openPhone }) => {
  const device = { permissions: { notifications: 'blocked' as const } };
  const page = await openPhone({ account: tenant.admin, site: tenant, device });
  await openNotifications(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'notifications-denied');
  await getButton(page, 'Notification settings').click();
  await captureScreen(page, 'notifications-settings-denied');
});

test('loading and error', async ({ tenant, openPhone }) => {
  const page = await openPhone();
  const gate = new EventEmitter();
  const released = once(gate, 'release');
  await page.route(`${SERVER_URL}/notifications`, async route => {
    await released;
    await route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await page.evaluate(({ admin, orgId, siteId }) => {
    const login = { email: admin.email, password: admin.password };
    return window.preview.signIn(login, { orgId, siteId });
  }, tenant);
  await openNotifications(page);
  await captureScreen(page, 'notifications-loading');
  gate.emit('release');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'notifications-error');
});
