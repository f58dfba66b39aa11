import type { SqlDriver } from '../adapters/types';

export async function runTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('begin immediate', []);
  try {
    const result = await operation();
    await driver.execute('commit', []);
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has already rolled back and this statement
    // fails too. The first error is the one to report.
    await driver.execute('rollback', []).catch(() => undefined);
    throw error;
  }
}
