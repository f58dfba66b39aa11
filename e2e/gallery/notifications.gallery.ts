import { createEntry, pushEntries } from '../../dev/api/account';
import { DAY_MS } from '../../src/utils/durations';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/network';
import { openNotifications } from '../support/notificationSteps';
import { getButton, getText, signInDirectly, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { createShiftEntry } from '../support/shiftSteps';
import { waitUntilSynced } from '../support/syncSteps';
import { pushTask } from '../support/taskSteps';
import { addMember } from '../support/tenant';

const LONG_TITLE =
  'Move everything from the walk-in chiller to the spare unit before the engineer arrives, and label each crate with its shelf';

test('the bell, the list and the settings', async ({ tenant, openPhone }) => {
  const account = await addMember(tenant, { displayName: 'Dana Lee', role: 'supervisor' });
  const page = await openPhone({ account, site: tenant });
  await waitUntilSynced(page);
  await openNotifications(page);
  await expect(getText(page, 'No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
  await getButton(page, 'Back').click();

  const createdAt = new Date().toISOString();
  const taskId = await pushTask(tenant, {
    assigneeId: account.userId,
    priority: 'high',
    title: LONG_TITLE,
  });
  await pushEntries(tenant.admin, tenant, [createShiftEntry(account.userId, 9 * DAY_MS)]);
  await pushEntries(tenant.admin, tenant, [
    ...[1, 2, 3, 4, 5].map(dayOffset => createShiftEntry(account.userId, dayOffset * DAY_MS)),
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
  await pushTask(tenant, { assigneeId: account.userId, priority: 'high' });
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
  const failRequests = await holdRequests(page, '/notifications');
  await signInDirectly(page, tenant.admin, tenant);
  await openNotifications(page);
  await captureScreen(page, 'notifications-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'notifications-error');
});
