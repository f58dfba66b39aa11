import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { DATABASE_URL, executeSql, getDatabaseUrl } from './database';

export function exitWithAdvice(advice: string): never {
  console.error(advice);
  process.exit(1);
}

/** Exits with one line of advice when Poetry, the server's packages or PostgreSQL is missing. */
export async function checkServerPrerequisites(): Promise<void> {
  if (spawnSync('poetry', ['--version']).status !== 0) {
    exitWithAdvice('Poetry was not found. Install it, then run: poetry -C server install');
  }
  if (!existsSync('server/.venv')) {
    exitWithAdvice("The server's packages are missing. Run: poetry -C server install");
  }
  try {
    await executeSql(getDatabaseUrl('postgres'), 'select 1');
  } catch (error) {
    const { host } = new URL(DATABASE_URL);
    exitWithAdvice(
      `Cannot connect to PostgreSQL at ${host} (${String(error)}). Start it, or set DATABASE_URL.`,
    );
  }
}
