import { createItem, createTemplate } from '../../dev/api/templates';
import { clockIn } from '../support/clockSteps';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/network';
import { getButton, getText, openTab, signInDirectly } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { pushTask } from '../support/taskSteps';
import { addMember, createSite, createTenant } from '../support/tenant';

test("a site's first pull", async ({ tenant, openPhone }) => {
  const account = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const page = await openPhone();
  const failRequests = await holdRequests(page, '/sync/pull?*siteId*');
  await signInDirectly(page, account, tenant);
  await getButton(page, 'Clock in').waitFor();
  await captureScreen(page, 'home-loading');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'tasks-loading');

  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'tasks-error');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-error');
});

test('long names', async ({ openPhone }) => {
  const org = await createTenant('Harbour and Estuary Fine Foods Co-operative Society');
  const name = 'Kingston upon Thames Riverside Retail Park';
  const tenant = { ...org, siteId: await createSite(org, { name }) };
  await createTemplate(tenant.admin, tenant.orgId, {
    name: 'Delivery check',
    schedule: 'adhoc',
    siteIds: [tenant.siteId],
    items: [createItem()],
  });
  await pushTask(tenant);
  const displayName = 'Alexandria Featherstonehaugh-Montgomery';
  const account = await addMember(tenant, { displayName, role: 'worker' });
  const page = await openPhone({ account, site: tenant });
  await getText(page, '1 unassigned task').waitFor();
  await captureScreen(page, 'home-long-names');

  await clockIn(page);
  await captureScreen(page, 'home-toast');
});
