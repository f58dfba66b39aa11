import type { Page } from '@playwright/test';
import type { NotificationTarget } from '../src/adapters/types';
import { PREVIEW_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { openNotifications } from './support/notificationSteps';
import { getButton, restartApp } from './support/phone';
import { waitUntilSynced } from './support/syncSteps';
import { createTask, expectTaskDetail, pushTask } from './support/taskSteps';
import { addMember, createSite } from './support/tenant';

const TITLE = 'Restock till rolls';
const WORKER = { displayName: 'Maya Osei', role: 'worker' } as const;

/** Restarts the app, and returns a list that receives the type of each socket event. */
async function recordSocketEvents(page: Page) {
  const eventTypes: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => eventTypes.push(JSON.parse(String(payload)).type)),
  );
  await Promise.all([page.waitForEvent('websocket'), restartApp(page)]);
  return eventTypes;
}

async function startAppByTap(page: Page, target: NotificationTarget) {
  await page.addInitScript(tappedTarget => {
    const state = JSON.parse(localStorage.getItem('preview.device') ?? '{}');
    localStorage.setItem('preview.device', JSON.stringify({ ...state, tappedTarget }));
  }, target);
  await page.goto(PREVIEW_URL);
}

test('acceptance 11: an assignment reaches the worker, and a tap opens Task detail', async ({
  tenant,
  openPhone,
}) => {
  const worker = await addMember(tenant, WORKER);
  const supervisor = await addMember(tenant, { displayName: 'Dana Lee', role: 'supervisor' });
  const workerPage = await openPhone({
    account: worker,
    site: tenant,
    device: { showsBanners: true },
  });
  await waitUntilSynced(workerPage);
  const eventTypes = await recordSocketEvents(workerPage);
  const supervisorPage = await openPhone({ account: supervisor, site: tenant });

  await createTask(supervisorPage, { title: TITLE, assigneeName: worker.displayName });

  await getButton(
    workerPage,
    `Alert: Dana Lee assigned you a task. ${TITLE} · Canal Street`,
  ).click();
  await expectTaskDetail(workerPage, TITLE);
  // Only the Celery worker sends this event.
  await expect.poll(() => eventTypes).toContain('notification.created');
});

test('a tap that starts the app opens an unpulled task once, at its site', async ({
  tenant,
  openPhone,
}) => {
  const siteId = await createSite(tenant, { name: 'Mill Road' });
  const worker = await addMember(tenant, { ...WORKER, siteIds: [tenant.siteId, siteId] });
  const page = await openPhone({ account: worker, site: tenant });
  await waitUntilSynced(page);
  await page.goto('about:blank');
  const docId = await pushTask(
    { ...tenant, siteId },
    { assigneeId: worker.userId, priority: 'high', title: TITLE },
  );

  await startAppByTap(page, { destination: 'task', orgId: tenant.orgId, siteId, docId });

  await expectTaskDetail(page, TITLE);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Switch site: Mill Road, Harbour Foods')).toBeVisible();
});

test('with no registration or permission, the bell still leads to the task', async ({
  tenant,
  openPhone,
}) => {
  const worker = await addMember(tenant, WORKER);
  const page = await openPhone({
    account: worker,
    site: tenant,
    device: { pushRegistration: 'failing', permissions: { notifications: 'blocked' } },
  });
  await waitUntilSynced(page);

  await pushTask(tenant, { assigneeId: worker.userId, priority: 'high', title: TITLE });

  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  await openNotifications(page);
  await getButton(page, /^Unread: Priya Shah assigned you a task/).click();
  await expectTaskDetail(page, TITLE);
});
