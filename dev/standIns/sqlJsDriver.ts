import type { Database } from 'sql.js';
import type { SqlDriver, SqlValue } from '../../src/adapters/types';

/** `onCommit` is awaited after each commit, as a write to disk would be. */
export function createSqlJsDriver(database: Database, onCommit?: () => Promise<void>): SqlDriver {
  return {
    async execute(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows: SqlValue[][] = [];
      try {
        while (statement.step()) {
          rows.push(statement.get() as SqlValue[]);
        }
      } finally {
        statement.free();
      }
      if (sql === 'commit') {
        await onCommit?.();
      }
      return rows;
    },
  };
}
