import { type Account, requestAs } from '../dev/api/account';
import { expect, test } from './support/fixtures';
import { pushTask } from './support/taskSteps';
import { createTenant } from './support/tenant';

function getTask(account: Account, taskId: string) {
  return requestAs(account, { url: `/tasks/${taskId}` });
}

test('acceptance 10: a task of another organisation is denied', async ({ tenant }) => {
  const taskId = await pushTask(await createTenant('Northfield Pharmacy'));

  await expect(getTask(tenant.admin, taskId)).rejects.toMatchObject({
    code: 'forbidden',
    status: 403,
  });
});

test("a task of the user's own organisation is returned by id", async ({ tenant }) => {
  const taskId = await pushTask(tenant, { title: 'Count the safe' });

  expect(await getTask(tenant.admin, taskId)).toMatchObject({
    id: taskId,
    title: 'Count the safe',
  });
});
