import { execFileSync } from 'node:child_process';
import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/shiftproof_dev';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement, and resolves to the number of rows that it returned. */
export async function executeSql(
  databaseUrl: string,
  sql: string,
  parameters: string[] = [],
): Promise<number> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows.length;
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, migrates it, and resolves to its URL. */
export async function prepareDatabase(databaseName: string): Promise<string> {
  const maintenanceUrl = getDatabaseUrl('postgres');
  const existsSql = 'select 1 from pg_database where datname = $1';
  if ((await executeSql(maintenanceUrl, existsSql, [databaseName])) === 0) {
    await executeSql(maintenanceUrl, `create database ${escapeIdentifier(databaseName)}`);
  }
  const databaseUrl = getDatabaseUrl(databaseName);
  runServerCommand(['alembic', 'upgrade', 'head'], databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const sql = `drop database if exists ${escapeIdentifier(databaseName)} with (force)`;
  await executeSql(getDatabaseUrl('postgres'), sql);
}

export function runServerCommand(commandArguments: string[], databaseUrl: string): void {
  execFileSync('poetry', ['run', ...commandArguments], {
    cwd: 'server',
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
