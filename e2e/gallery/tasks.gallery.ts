import { createEntry, pushEntries } from '../../dev/api/account';
import { createStatusEntry } from '../../dev/sampleData/taskEntries';
import { HOUR_MS } from '../../src/utils/durations';
import { expect, test } from '../support/fixtures';
import { closeSheet } from '../support/formSteps';
import { getButton, getField, getText, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import {
  addComment,
  addTaskPhoto,
  createTaskEntry,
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
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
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
  await pushTask(tenant, {
    title: LONG_TITLE,
    assigneeId: maya.userId,
    dueAt: getTimeInHours(-30),
  });
  await pushTask(tenant, { source: 'handover', dueAt: getTimeInHours(2) });
  await pushTask(tenant, { title: 'Label the new shelf', priority: 'low' });
  await getText(page, 'Site 4').waitFor();
  await captureScreen(page, 'tasks-list');

  await getButton(page, 'Filter tasks').click();
  await captureScreen(page, 'tasks-filter');
  await closeSheet(page);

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

  await getButton(page, 'More actions').click();
  await getButton(page, 'Cancel task').click();
  await captureScreen(page, 'tasks-cancel');
  await closeSheet(page);

  await reassignTask(page, 'Maya Osei');
  // This line arrives with the next pull, and moves the Send button.
  await expect(getText(page, /assigned this task to Maya Osei/)).toBeVisible();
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

test('hundreds of tasks', async ({ tenant, openPhone }) => {
  const entries = Array.from({ length: 370 }, (_, index) =>
    createTaskEntry({ title: `Count aisle ${index}`, createdAt: getTimeInHours(-3) }),
  );
  const cancellations = entries
    .slice(0, 70)
    .map(({ docId }, index) =>
      createStatusEntry(docId, 'open', 'cancelled', getTimeInHours(index / 100 - 2)),
    );
  for (const batch of [entries.slice(0, 200), entries.slice(200), cancellations]) {
    await pushEntries(tenant.admin, tenant, batch);
  }
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openTasks(page);
  await getText(page, 'Site 300').waitFor();
  await getButton(page, 'Filter tasks').click();
  await page.getByRole('switch', { name: 'Finished tasks' }).first().click();
  await captureScreen(page, 'tasks-finished');

  await expect(async () => {
    await page.mouse.move(8, 400);
    await page.mouse.wheel(0, 3000);
    await expect(getText(page, /^Count aisle 0$/)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await captureScreen(page, 'tasks-finished-last-page');
});
