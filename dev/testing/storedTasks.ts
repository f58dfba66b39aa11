import { randomUUID } from 'node:crypto';
import { type Task, tasks } from '../../src/database/schema/tasks';
import type { WriteContext } from '../../src/services/writeContext';
import { ORG_ID, SITE_ID, SUPERVISOR_ID, USER_ID } from './workspace';

const CREATED_AT = '2021-03-09T06:00:00.000Z';

/** Returns a synced, open task of the user. */
export function createStoredTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    orgId: ORG_ID,
    siteId: SITE_ID,
    syncVersion: 1,
    title: 'Restock till rolls',
    description: '',
    source: 'manual',
    status: 'open',
    statusUpdatedAt: CREATED_AT,
    priority: 'medium',
    assigneeId: USER_ID,
    createdBy: SUPERVISOR_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    sourceRunId: null,
    sourceItemId: null,
    dueAt: null,
    completedAt: null,
    completedBy: null,
    lat: null,
    lng: null,
    ...overrides,
  };
}

/** Resolves to the task's id. */
export async function seedStoredTask(context: WriteContext, overrides: Partial<Task> = {}) {
  const task = createStoredTask(overrides);
  await context.database.write(transaction => transaction.insert(tasks).values(task));
  return task.id;
}
