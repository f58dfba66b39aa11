import { expect, type Page } from '@playwright/test';
import { type Account, createEntry, pushEntries } from '../../dev/api/account';
import {
  createAnswerEntry,
  createCompletionEntry,
  createRunAddress,
  createStartEntry,
} from '../../dev/api/runs';
import { createItem, createTemplate } from '../../dev/api/templates';
import type { Schemas } from '../../src/types/api';
import { getPastDate } from './historySteps';
import { getButton, getField, getText, openTab } from './phone';
import type { Tenant } from './tenant';

/** Starts on any tab. */
export async function openTasks(page: Page, segment: 'Mine' | 'Site' | 'Overdue' = 'Site') {
  await openTab(page, 'Tasks');
  await openTab(page, new RegExp(`^${segment} \\d+$`));
}

export async function expectTaskDetail(page: Page, title: string) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Starts on any tab, and ends on the detail of an open task. */
export async function openTask(page: Page, title: string) {
  await openTasks(page);
  await page.getByRole('button', { name: title }).click();
  await expectTaskDetail(page, title);
}

async function chooseAssignee(page: Page, assigneeName: string) {
  await page.getByRole('radio', { name: assigneeName }).click();
  await expect(page.getByRole('heading', { name: 'Assign to' })).toBeHidden();
}

/** Starts on any tab of a supervisor or an admin, and ends on the Tasks tab. */
export async function createTask(page: Page, task: { title: string; assigneeName?: string }) {
  await openTasks(page);
  await getButton(page, 'New task').click();
  await getField(page, 'Title').fill(task.title);
  if (task.assigneeName) {
    await getButton(page, /^Assignee/).click();
    await chooseAssignee(page, task.assigneeName);
  }
  await getButton(page, 'Create task').click();
  await expect(page.getByRole('button', { name: task.title })).toBeVisible();
}

/** Starts on Task detail. */
export async function reassignTask(page: Page, assigneeName: string) {
  await getButton(page, /^(Reassign|Assign)$/).click();
  await chooseAssignee(page, assigneeName);
}

/** Starts on Task detail. */
export async function addComment(page: Page, body: string) {
  await getField(page, 'Write a comment').fill(body);
  await getButton(page, 'Send comment').click();
  await expect(getField(page, 'Write a comment')).toHaveValue('');
}

/** Starts on Task detail. */
export async function expectTaskStatus(page: Page, label: string) {
  await expect(getText(page, new RegExp(`^${label}$`)).first()).toBeVisible();
}

/** Starts on Task detail. */
export async function addTaskPhoto(page: Page) {
  await getButton(page, 'Add photo').click();
  await expect(page.getByRole('button', { name: 'View photo' }).first()).toBeVisible();
}

export function createTaskEntry(overrides: Partial<Schemas['TaskCreate']>) {
  return createEntry('tasks', {
    action: 'create',
    title: 'Restock till rolls',
    description: '',
    source: 'manual',
    priority: 'medium',
    assigneeId: null,
    dueAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  });
}

/** Creates an open task through the API, as the admin, and resolves to its id. */
export async function pushTask(tenant: Tenant, overrides: Partial<Schemas['TaskCreate']> = {}) {
  const entry = createTaskEntry(overrides);
  await pushEntries(tenant.admin, tenant, [entry]);
  return entry.docId;
}

/** Completes a checklist through the API with a critical failure, which creates "Fix: `label`". */
export async function pushCriticalFailure(tenant: Tenant, author: Account, label: string) {
  const item = createItem({ label, critical: true });
  const template = await createTemplate(tenant.admin, tenant.orgId, {
    name: 'Safety walk',
    siteIds: [tenant.siteId],
    schedule: 'adhoc',
    items: [item],
  });
  const run = createRunAddress(template, tenant.siteId, getPastDate(0), 'adhoc');
  const answeredAt = new Date().toISOString();
  const note = 'Delivery cages are blocking the rear exit.';
  await pushEntries(author, tenant, [
    createStartEntry(run, answeredAt),
    createAnswerEntry(run, author, item, { value: false, note, answeredAt }),
    createCompletionEntry(run, answeredAt),
  ]);
}
