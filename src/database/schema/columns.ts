import { integer, text } from 'drizzle-orm/sqlite-core';

// Timestamps are `toISOString` text, which sorts chronologically. Synced tables have no foreign
// keys, because a pull may deliver a child before its parent.

export const documentColumns = {
  id: text().primaryKey(),
  orgId: text().notNull(),
  /** The server's version of the row. It is 0 until the server has confirmed the row. */
  syncVersion: integer().notNull().default(0),
};

export const siteDocumentColumns = {
  ...documentColumns,
  siteId: text().notNull(),
};
