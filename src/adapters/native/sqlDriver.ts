import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../types';
import { createDataDirectory, getDataDirectory } from './dataDirectory';

// op-sqlite runs only the first statement of a string, so each pragma is its own call.
const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // With NORMAL, a power loss can undo commits that the user has seen as saved.
  'PRAGMA synchronous = FULL',
];

export async function openSqlDriver(name: string): Promise<SqlDriver> {
  await createDataDirectory();
  const connection = open({ name, location: getDataDirectory() });
  for (const pragma of PRAGMAS) {
    await connection.executeRaw(pragma);
  }
  return {
    async execute(sql, parameters) {
      const { rawRows } = await connection.executeRaw(sql, parameters);
      // The schema has no BLOB column.
      return rawRows as SqlValue[][];
    },
  };
}
