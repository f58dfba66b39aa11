import type { Page } from '@playwright/test';
import { createEntry, pushEntries } from '../../dev/api/account';
import type { Schemas } from '../../src/types/api';
import { expect } from './fixtures';
import { getButton } from './phone';
import type { Tenant } from './tenant';

/** The admin assigns a task through the API. */
export async function assignTask(
  tenant: Tenant,
  assigneeId: string,
  overrides: Partial<Schemas['TaskCreate']> = {},
) {
  const entry = createEntry('tasks', {
    action: 'create',
    title: 'Restock till rolls',
    description: '',
    source: 'manual',
    priority: 'high',
    assigneeId,
    dueAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  });
  await pushEntries(tenant.admin, tenant, [entry]);
  return entry.docId;
}

export async function openNotifications(page: Page) {
  await getButton(page, /^Notifications(, \d+ unread)?$/).click();
}

export async function waitUntilSynced(page: Page) {
  await expect(getButton(page, 'Sync queue: Synced')).toBeVisible();
}
