import type { SqlDriver } from '../adapters/types';
import allMigrations from './migrations/statements.generated.json';
import { runTransaction } from './transaction';

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: string[][] = allMigrations,
): Promise<void> {
  const [versionRow] = await driver.execute('pragma user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  for (const [offset, statements] of migrations.slice(appliedCount).entries()) {
    await runTransaction(driver, async () => {
      for (const statement of statements) {
        await driver.execute(statement, []);
      }
      await driver.execute(`pragma user_version = ${appliedCount + offset + 1}`, []);
    });
  }
}
