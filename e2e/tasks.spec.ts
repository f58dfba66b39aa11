import type { Page } from '@playwright/test';
import { pullDocuments } from '../dev/api/account';
import { expect, test } from './support/fixtures';
import { getButton, getText, type PhoneOptions, updateDevice } from './support/phone';
import { goOffline } from './support/syncSteps';
import {
  addComment,
  addTaskPhoto,
  createTask,
  expectTaskStatus,
  openTask,
  pushCriticalFailure,
  reassignTask,
} from './support/taskSteps';
import { addMember, type Tenant } from './support/tenant';

const TITLE = 'Restock till rolls';

async function pullTask(tenant: Tenant) {
  const tasks = await pullDocuments(tenant.admin, tenant, 'tasks');
  return tasks[0];
}

/** Opens a task of the worker on the admin's phone, and on the worker's, which is offline. */
async function openOnTwoPhones(
  tenant: Tenant,
  openPhone: (options: PhoneOptions) => Promise<Page>,
) {
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const adminPage = await openPhone({ account: tenant.admin, site: tenant });
  await createTask(adminPage, { title: TITLE, assigneeName: 'Maya Osei' });
  await openTask(adminPage, TITLE);
  const workerPage = await openPhone({ account: worker, site: tenant });
  await workerPage.getByRole('button', { name: TITLE }).waitFor();
  await goOffline(workerPage);
  await openTask(workerPage, TITLE);
  return { adminPage, workerPage };
}

/** Opens a corrective task on the phone of a worker, who takes it. */
async function takeCorrectiveTask(
  tenant: Tenant,
  openPhone: (options: PhoneOptions) => Promise<Page>,
) {
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  await pushCriticalFailure(tenant, worker, 'Fire exit is clear');
  const page = await openPhone({ account: worker, site: tenant });
  await openTask(page, 'Fix: Fire exit is clear');
  await getButton(page, 'Take this task').click();
  return { page, worker };
}

test('acceptance 8: a corrective task is not done without a photo', async ({
  tenant,
  openPhone,
}) => {
  const { page, worker } = await takeCorrectiveTask(tenant, openPhone);

  await getButton(page, 'Mark done').click();

  await expect(getText(page, 'Add a photo of the fix before you mark')).toBeVisible();
  await expectTaskStatus(page, 'Open');
  await expect
    .poll(() => pullTask(tenant))
    .toMatchObject({ status: 'open', assigneeId: worker.userId });
});

test('a corrective task with a photo can be marked done', async ({ tenant, openPhone }) => {
  const { page } = await takeCorrectiveTask(tenant, openPhone);
  await addTaskPhoto(page);

  await getButton(page, 'Mark done').click();

  await expect.poll(() => pullTask(tenant)).toMatchObject({ status: 'done' });
});

test('an old offline change never reopens a done task', async ({ tenant, openPhone }) => {
  const { adminPage, workerPage } = await openOnTwoPhones(tenant, openPhone);
  await addTaskPhoto(workerPage);
  await addComment(workerPage, 'Two boxes left');
  await getButton(workerPage, 'Start').click();
  await getButton(adminPage, 'Mark done').click();
  await expect.poll(() => pullTask(tenant)).toMatchObject({ status: 'done' });

  await updateDevice(workerPage, { isOnline: true });

  await expect(getText(workerPage, 'another change was kept instead of yours')).toBeVisible();
  await expectTaskStatus(workerPage, 'Done');
  await expect(getText(adminPage, 'Two boxes left')).toBeVisible();
  await expect(adminPage.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  expect(await pullTask(tenant)).toMatchObject({ status: 'done' });
});

test('an offline status change never undoes a reassignment', async ({ tenant, openPhone }) => {
  const colleague = await addMember(tenant, { displayName: 'Jon Park', role: 'worker' });
  const { adminPage, workerPage } = await openOnTwoPhones(tenant, openPhone);
  await reassignTask(adminPage, 'Jon Park');
  await expect.poll(() => pullTask(tenant)).toMatchObject({ assigneeId: colleague.userId });
  await getButton(workerPage, 'Start').click();

  await updateDevice(workerPage, { isOnline: true });

  await expect
    .poll(() => pullTask(tenant))
    .toMatchObject({ status: 'in_progress', assigneeId: colleague.userId });
  await expect(getText(workerPage, 'assigned this task to Jon Park')).toBeVisible();
});
