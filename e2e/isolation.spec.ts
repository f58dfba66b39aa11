import { type Account, createEntry, pushEntries, requestAs } from '../dev/api/account';
import { expect, test } from './support/fixtures';
import { createTenant, type Tenant } from './support/tenant';

const TASK_TITLE = 'Count the safe';

async function createTask({ admin, orgId, siteId }: Tenant) {
  const entry = createEntry('tasks', {
    action: 'create',
    title: TASK_TITLE,
    description: '',
    source: 'manual',
    priority: 'high',
    assigneeId: null,
    dueAt: null,
    createdAt: new Date().toISOString(),
  });
  await pushEntries(admin, { orgId, siteId }, [entry]);
  return entry.docId;
}

function getTask(account: Account, taskId: string) {
  return requestAs(account, { url: `/tasks/${taskId}` });
}

test('acceptance 10: a task of another organisation is denied', async ({ tenant }) => {
  const taskId = await createTask(await createTenant('Northfield Pharmacy'));

  await expect(getTask(tenant.admin, taskId)).rejects.toMatchObject({
    code: 'forbidden',
    status: 403,
  });
});

test("a task of the user's own organisation is returned by id", async ({ tenant }) => {
  const taskId = await createTask(tenant);

  expect(await getTask(tenant.admin, taskId)).toMatchObject({ id: taskId, title: TASK_TITLE });
});
