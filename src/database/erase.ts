import type { SqlDriver } from '../adapters/types';
import { runTransaction } from './transaction';

/** Empties every table, and leaves no copy of a row in free pages or the write-ahead log. */
export async function eraseDatabase(driver: SqlDriver): Promise<void> {
  const tables = await driver.execute("select name from sqlite_master where type = 'table'", []);
  await driver.execute('pragma secure_delete = on', []);
  await runTransaction(driver, async () => {
    for (const [tableName] of tables) {
      await driver.execute(`delete from "${tableName}"`, []);
    }
  });
  await driver.execute('vacuum', []);
  await driver.execute('pragma wal_checkpoint(truncate)', []);
}
