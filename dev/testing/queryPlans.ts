import type { SqlDriver } from '../../src/adapters/types';
import { openDatabase, type Operation } from '../../src/database/client';
import { seedHistory } from './deviceHistory';
import { createMemorySqlDriver, createTestAdapters } from './testAdapters';
import { ORG_ID, seedWorkspace, USER_ID } from './workspace';

/** Runs `query` on a few days of records, and lists each step of its plans that scans a table. */
export async function listTableScans(query: Operation<unknown>) {
  const driver = await createMemorySqlDriver();
  const statements: Parameters<SqlDriver['execute']>[] = [];
  const database = await openDatabase({
    execute(...statement) {
      statements.push(statement);
      return driver.execute(...statement);
    },
  });
  await seedWorkspace(database);
  const { timeProvider } = createTestAdapters();
  await seedHistory({ database, timeProvider, userId: USER_ID, orgId: ORG_ID }, 3);
  statements.length = 0;
  await database.read(query);

  const scans: string[] = [];
  for (const [sql, parameters] of statements) {
    const plan = await driver.execute(`explain query plan ${sql}`, parameters);
    // Drizzle writes a condition on an empty list as `false`, so the statement reads no row.
    if (!/\bwhere false\b/.test(sql)) {
      const steps = plan.map(row => String(row.at(-1)));
      scans.push(...steps.filter(step => /^SCAN |AUTOMATIC/.test(step)));
    }
  }
  return scans;
}
