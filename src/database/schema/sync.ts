import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PushEntry } from '../../types/api';

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    orgId: text().notNull(),
    /** Null for an entry of the organisation's stream. */
    siteId: text(),
    collection: text().$type<PushEntry['collection']>().notNull(),
    docId: text().notNull(),
    op: text().$type<PushEntry['op']>().notNull(),
    payload: text({ mode: 'json' }).$type<PushEntry['payload']>(),
    parentIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    label: text().notNull(),
    createdAt: text().notNull(),
    lastServerContactAt: text(),
    state: text().$type<'queued' | 'failed'>().notNull().default('queued'),
    attempts: integer().notNull().default(0),
    lastError: text(),
  },
  table => [index('outbox_doc').on(table.docId)],
);

export const streamCursors = sqliteTable('stream_cursors', {
  /** The id of the organisation or the site. */
  streamId: text().primaryKey(),
  orgId: text().notNull(),
  cursor: text().notNull(),
  /** True once a first pull has delivered its last page. */
  isLoaded: integer({ mode: 'boolean' }).notNull(),
});

export type OutboxEntry = typeof outbox.$inferSelect;
