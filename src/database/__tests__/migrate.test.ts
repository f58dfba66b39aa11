import { randomUUID } from 'node:crypto';
import { createHandset, signInPhone, startServer } from '../../../dev/testing/syncedPhone';
import { createMemorySqlDriver } from '../../../dev/testing/testAdapters';
import { ORG_ID, SITE_ID, USER_ID } from '../../../dev/testing/workspace';
import type { SqlDriver, SqlValue } from '../../adapters/types';
import { getStorageName } from '../../services/userServices';
import { migrateDatabase } from '../migrate';
import migrations from '../migrations/statements.generated.json';

const EARLIER_VERSIONS = migrations.slice(1).map((_, index) => index + 1);

async function insertRow(driver: SqlDriver, tableName: string, row: Record<string, SqlValue>) {
  const columnNames = Object.keys(row).map(name => `"${name}"`);
  const placeholders = columnNames.map(() => '?');
  await driver.execute(
    `insert into "${tableName}" (${columnNames}) values (${placeholders})`,
    Object.values(row),
  );
}

async function listTableNames(driver: SqlDriver) {
  const sql = "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'";
  return (await driver.execute(sql, [])).map(([name]) => String(name));
}

/** Gives every table a row with a distinct value in each column, and resolves to those rows. */
async function fillTables(driver: SqlDriver) {
  const rowsByTableName = new Map<string, Record<string, SqlValue>>();
  for (const tableName of await listTableNames(driver)) {
    const columns = await driver.execute('select name, type from pragma_table_info(?)', [
      tableName,
    ]);
    const row = Object.fromEntries(
      columns.map(([name, type], index) => [name, type === 'TEXT' ? JSON.stringify(name) : index]),
    );
    await insertRow(driver, tableName, row);
    rowsByTableName.set(tableName, row);
  }
  return rowsByTableName;
}

it.each(EARLIER_VERSIONS)('keeps every row of a filled database of version %i', async version => {
  const driver = await createMemorySqlDriver();
  await migrateDatabase(driver, migrations.slice(0, version));
  const rowsByTableName = await fillTables(driver);

  await migrateDatabase(driver);

  for (const [tableName, row] of rowsByTableName) {
    const columnNames = Object.keys(row).map(name => `"${name}"`);
    const storedRows = await driver.execute(`select ${columnNames} from "${tableName}"`, []);
    expect({ [tableName]: storedRows }).toEqual({ [tableName]: [Object.values(row)] });
  }
});

it('sends an entry that was queued before the upgrade', async () => {
  const server = await startServer();
  const handset = createHandset();
  const fileName = `${getStorageName(server.url, USER_ID)}.sqlite`;
  const driver = await handset.adapters.openSqlDriver(fileName);
  await migrateDatabase(driver, migrations.slice(0, 1));
  const [docId, createdAt] = [randomUUID(), new Date().toISOString()];
  await insertRow(driver, 'outbox', {
    id: randomUUID(),
    orgId: ORG_ID,
    siteId: SITE_ID,
    collection: 'comments',
    docId,
    op: 'upsert',
    payload: JSON.stringify({
      action: 'create',
      taskId: randomUUID(),
      body: 'On order',
      createdAt,
    }),
    parentIds: '[]',
    label: 'Comment',
    createdAt,
  });

  const phone = await signInPhone(server, { handset });
  await phone.sync();

  expect(server.api.store.find(docId)).toMatchObject({ body: 'On order' });
});
