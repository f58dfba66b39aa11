import type { Page } from '@playwright/test';
import { createEntry, pushEntries } from '../../dev/api/account';
import { test } from '../support/fixtures';
import { getButton, getField, getText, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import {
  addComment,
  addTaskPhoto,
  openTask,
  openTasks,
  pushCriticalFailure,
  pushTask,
  reassignTask,
} from '../support/taskSteps';
import { addMember, createSite } from '../support/tenant';

const LONG_TITLE =
  'Replace the flickering light above the returns cage in the rear stock room before the audit';

function getTimeInHours(hourCount: number) {
  return new Date(Date.now() + hourCount * 3_600_000).toISOString();
}

async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

test('task list and form', async ({ tenant, openPhone }) => {
  const maya = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  await createSite(tenant, { name: 'Mill Road' });
  const team = { name: 'Bakery', memberIds: [maya.userId], updatedAt: getTimeInHours(0) };
  await pushEntries(tenant.admin, { orgId: tenant.orgId }, [
    createEntry('teams', { action: 'create', ...team }),
  ]);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTasks(page);
  await captureScreen(page, 'tasks-empty');

  await pushCriticalFailure(tenant, maya, 'Fire exit is clear');
  await pushTask(tenant, { title: LONG_TITLE, assigneeId: maya.userId, dueAt: getTimeInHours(-30) });
  await pushTask(tenant, { source: 'handover', dueAt: getTimeInHours(2) });
  await pushTask(tenant, { title: 'Label the new shelf', priority: 'low' });
  await getText(page, 'Site 4').waitFor();
  await captureScreen(page, 'tasks-list');

  await getButton(page, 'New task').click();
  await getButton(page, 'Create task').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await captureScreen(page, 'tasks-form-invalid');
  await getButton(page, /^Assignee/).click();
  await captureScreen(page, 'tasks-assignee');
});

test('task detail', async ({ tenant, openPhone }) => {
  const maya = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  await pushCriticalFailure(tenant, maya, 'Fire exit is clear');
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTask(page, 'Fix: Fire exit is clear');
  await getButton(page, 'Mark done').click();
  await captureScreen(page, 'tasks-photo-required');

  await reassignTask(page, 'Maya Osei');
  await addComment(page, 'Move them to bay 2, please.');
  await getButton(page, 'Start').click();
  await getButton(page, 'Blocked').click();
  await getButton(page, 'Mark blocked').click();
  await captureScreen(page, 'tasks-block-invalid');
  await closeSheet(page);

  await updateDevice(page, { isOnline: false });
  await addTaskPhoto(page);
  await captureScreen(page, 'tasks-detail');
  await getButton(page, 'Mark done').click();
  await getField(page, 'Write a comment').fill('All clear now');
  await captureScreen(page, 'tasks-done-offline');
});
