import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { getSiteButton } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { confirmSheet } from './support/formSteps';
import { openManageScreen } from './support/manageSteps';
import { getButton, getText } from './support/phone';
import { addMember } from './support/tenant';

/** Reads the SQLite file that the preview keeps in IndexedDB. */
function readDatabaseFile(page: Page) {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const storage = await getResult(indexedDB.open('keyval-store'));
    const values = await getResult(storage.transaction('keyval').objectStore('keyval').getAll());
    return Array.from(values.find(value => value instanceof Uint8Array) as Uint8Array);
  });
}

async function countOrgRows(page: Page, orgId: string) {
  const { Database } = await initSqlJs();
  const database = new Database(await readDatabaseFile(page));
  const [tables] = database.exec("select name from sqlite_master where type = 'table'");
  const rows = (tables?.values ?? []).flatMap(
    ([name]) => database.exec(`select * from "${name}"`)[0]?.values ?? [],
  );
  return rows.filter(row => row.includes(orgId)).length;
}

test("a removed member's phone drops the organisation's data and says so", async ({
  tenant,
  openPhone,
}) => {
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const workerPage = await openPhone({ account: worker, site: tenant });
  await expect(getSiteButton(workerPage, 'Canal Street')).toBeVisible();
  expect(await countOrgRows(workerPage, tenant.orgId)).toBeGreaterThan(0);
  const adminPage = await openPhone({ account: tenant.admin, site: tenant });

  await openManageScreen(adminPage, 'People');
  await getButton(adminPage, /Maya Osei/).click();
  await getButton(adminPage, 'Remove from organisation').click();
  await confirmSheet(adminPage, 'Remove');

  await expect(getText(workerPage, 'You are no longer in Harbour Foods')).toBeVisible();
  await expect.poll(() => countOrgRows(workerPage, tenant.orgId)).toBe(0);
});

test('a promoted worker gets the Manage tab', async ({ tenant, openPhone }) => {
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const workerPage = await openPhone({ account: worker, site: tenant });
  const adminPage = await openPhone({ account: tenant.admin, site: tenant });

  await openManageScreen(adminPage, 'People');
  await getButton(adminPage, /Maya Osei/).click();
  await adminPage.getByRole('radio', { name: /^Supervisor/ }).click();
  await getButton(adminPage, 'Save changes').click();

  await expect(workerPage.getByRole('tab', { name: 'Manage' })).toBeVisible();
});
