import { executeSql } from './database';

// An empty schema that exists from the start of a load to its end. Alembic would report a table.
const MARKER_SCHEMA = 'sample_load_in_progress';

/** Empties a database whose sample load did not finish. It had no users before that load. */
export async function clearInterruptedLoad(databaseUrl: string): Promise<void> {
  const markerSql = 'select 1 from pg_namespace where nspname = $1';
  if ((await executeSql(databaseUrl, markerSql, [MARKER_SCHEMA])) > 0) {
    console.log('The last sample load was interrupted, so it starts again.');
    await executeSql(databaseUrl, 'truncate users, orgs, pending_mail cascade');
  }
}

/** Calls `load` if the database has no users, and marks the database until it resolves. */
export async function loadIfEmpty(databaseUrl: string, load: () => Promise<void>): Promise<void> {
  if ((await executeSql(databaseUrl, 'select 1 from users limit 1')) > 0) {
    return;
  }
  console.log('Loading sample data...');
  await executeSql(databaseUrl, `create schema if not exists ${MARKER_SCHEMA}`);
  await load();
  await executeSql(databaseUrl, `drop schema ${MARKER_SCHEMA}`);
}
