import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Device only: small values that survive a restart, such as drafts. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
