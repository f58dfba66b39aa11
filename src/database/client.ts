import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver, SqlValue, Unsubscribe } from '../adapters/types';
import { eraseDatabase } from './erase';
import { migrateDatabase } from './migrate';
import { runTransaction } from './transaction';

export type Connection = SqliteRemoteDatabase;
export type Operation<Result> = (connection: Connection) => Promise<Result>;

/**
 * One SQLite connection, used by one operation at a time, so that a rollback never discards another
 * write. Inside an operation use only its argument: a nested `read` or `write` waits forever.
 */
export interface Database {
  read<Result>(query: Operation<Result>): Promise<Result>;
  /** Runs `mutation` in a transaction, which a rejection rolls back. */
  write<Result>(mutation: Operation<Result>): Promise<Result>;
  /** Runs `query` now, and again after each commit that changes a table that it read. */
  watch<Result>(
    query: Operation<Result>,
    onResult: (result: Result) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** Irreversibly empties every table. Watchers are not told. */
  erase(): Promise<void>;
}

// Drizzle quotes every table name and passes values as parameters, so user text cannot match.
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "(\w+)"/gi;

/** Returns a connection that adds to `tableNames` each table that `tablePattern` finds. */
function createConnection(
  driver: SqlDriver,
  tablePattern: RegExp,
  tableNames: Set<string>,
): Connection {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    for (const [, tableName] of sql.matchAll(tablePattern)) {
      tableNames.add(tableName as string);
    }
    const rows = await driver.execute(sql, parameters);
    // For `get`, Drizzle expects the first row itself, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await migrateDatabase(driver);
  const mutex = new Mutex();
  const commitListeners = new Set<(changedTableNames: string[]) => void>();

  function read<Result>(query: Operation<Result>, tableNames = new Set<string>()): Promise<Result> {
    return mutex.runExclusive(() =>
      query(createConnection(driver, READ_TABLE_PATTERN, tableNames)),
    );
  }

  async function write<Result>(mutation: Operation<Result>): Promise<Result> {
    const tableNames = new Set<string>();
    const connection = createConnection(driver, WRITTEN_TABLE_PATTERN, tableNames);
    const result = await mutex.runExclusive(() =>
      runTransaction(driver, () => mutation(connection)),
    );
    commitListeners.forEach(listener => listener([...tableNames]));
    return result;
  }

  function watch<Result>(
    query: Operation<Result>,
    onResult: (result: Result) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe {
    const tableNames = new Set<string>();
    let isQueued = false;

    function runQuery(): void {
      isQueued = true;
      read(connection => {
        isQueued = false;
        return query(connection);
      }, tableNames).then(
        result => commitListeners.has(handleCommit) && onResult(result),
        error => commitListeners.has(handleCommit) && onError(error),
      );
    }

    function handleCommit(changedTableNames: string[]): void {
      if (!isQueued && changedTableNames.some(tableName => tableNames.has(tableName))) {
        runQuery();
      }
    }

    commitListeners.add(handleCommit);
    runQuery();
    return () => commitListeners.delete(handleCommit);
  }

  return { read, write, watch, erase: () => mutex.runExclusive(() => eraseDatabase(driver)) };
}
