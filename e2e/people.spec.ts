import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { getSiteButton } from './support/accountSteps';
import { clockIn, openClockOut } from './support/clockSteps';
import { expect, test } from './support/fixtures';
import { archiveSite, confirmSheet, listHandoverNotes, openPeople } from './support/peopleSteps';
import { getButton, getField, getText, openTab, restartApp } from './support/phone';
import { addMember, createSite } from './support/tenant';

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
  const workerPhone = await openPhone({ account: worker, site: tenant });
  await expect(getSiteButton(workerPhone, 'Canal Street')).toBeVisible();
  expect(await countOrgRows(workerPhone, tenant.orgId)).toBeGreaterThan(0);
  const adminPhone = await openPhone({ account: tenant.admin, site: tenant });

  await openPeople(adminPhone);
  await getButton(adminPhone, /Maya Osei/).click();
  await getButton(adminPhone, 'Remove from organisation').click();
  await confirmSheet(adminPhone, 'Remove');

  await expect(getText(workerPhone, 'You are no longer in Harbour Foods')).toBeVisible();
  await expect.poll(() => countOrgRows(workerPhone, tenant.orgId)).toBe(0);
});

test('a promoted worker gets the Manage tab', async ({ tenant, openPhone }) => {
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const workerPhone = await openPhone({ account: worker, site: tenant });
  const adminPhone = await openPhone({ account: tenant.admin, site: tenant });

  await openPeople(adminPhone);
  await getButton(adminPhone, /Maya Osei/).click();
  await adminPhone.getByRole('radio', { name: /^Supervisor/ }).click();
  await getButton(adminPhone, 'Save changes').click();

  await expect(workerPhone.getByRole('tab', { name: 'Manage' })).toBeVisible();
});

test('a worker clocks out of their only site after it is archived', async ({
  tenant,
  openPhone,
}) => {
  await createSite(tenant, { name: 'Mill Road' });
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const page = await openPhone({ account: worker, site: tenant });
  await clockIn(page);
  await archiveSite(tenant, 'Old Canal Street');
  await expect(getSiteButton(page, 'Old Canal Street')).toBeVisible();
  await restartApp(page);

  await openClockOut(page);
  await getField(page, 'Note for next shift').fill('Keys are in the safe');
  await expect(getText(page, /from site, inside zone$/)).toBeVisible();
  await getButton(page, 'Hand over and clock out').click();

  await expect(page.getByRole('heading', { name: 'Choose a site' })).toBeVisible();
  await expect.poll(() => listHandoverNotes(tenant)).toEqual(['Keys are in the safe']);
});

test('a user changes their name', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });

  await getButton(page, 'Profile').click();
  await getButton(page, /^Name/).click();
  await getField(page, 'Your name').fill('Priya Lund');
  await getButton(page, 'Save name').click();

  await expect(getButton(page, /^Name.*Priya Lund/)).toBeVisible();
});

test('an admin renames the organisation', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });

  await openTab(page, 'Manage');
  await getButton(page, /^Organisation/).click();
  await getField(page, 'Organisation name').fill('Quay Foods');
  await confirmSheet(page, 'Save');

  await expect(getButton(page, /^Organisation.*Quay Foods/)).toBeVisible();
});
