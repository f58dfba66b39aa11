import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Collection, PushEntry } from '../../types/api';

const entryColumns = {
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
};

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    ...entryColumns,
    state: text().$type<'queued' | 'failed'>().notNull().default('queued'),
    attempts: integer().notNull().default(0),
    /** An error code. */
    lastError: text(),
  },
  table => [index('outbox_doc').on(table.docId)],
);

/** Applied entries, kept for a while so that they can be resent to a server restored from backup. */
export const sentEntries = sqliteTable(
  'sent_entries',
  {
    sequence: integer().primaryKey(),
    id: text().notNull(),
    ...entryColumns,
    /** By the server's clock. */
    appliedAt: text().notNull(),
  },
  table => [index('sent_entries_time').on(table.appliedAt)],
);

/** The server's newest version of each document that has outbox entries. */
export const heldDocuments = sqliteTable('held_documents', {
  docId: text().primaryKey(),
  collection: text().$type<Collection>().notNull(),
  syncVersion: integer().notNull(),
  /** Null when the server has deleted the document, or the user may no longer read it. */
  document: text({ mode: 'json' }).$type<SyncedDocument>(),
});

/** Entries that lost a conflict, listed until their author dismisses them. */
export const syncNotices = sqliteTable('sync_notices', {
  /** For an overridden template version, the id of that version. */
  entryId: text().primaryKey(),
  siteId: text(),
  collection: text().$type<PushEntry['collection']>().notNull(),
  label: text().notNull(),
  createdAt: text().notNull(),
});

export const streamCursors = sqliteTable('stream_cursors', {
  /** The id of the organisation or the site. */
  streamId: text().primaryKey(),
  orgId: text().notNull(),
  /** Empty when the next pull starts from the beginning. */
  cursor: text().notNull(),
  /** True once a first pull has delivered its last page. */
  isLoaded: integer({ mode: 'boolean' }).notNull(),
  /** True when the stream's rows may differ from the server's in a way that no pull reports. */
  needsReload: integer({ mode: 'boolean' }).notNull().default(false),
});

export interface SyncedDocument {
  id: string;
  syncVersion: number;
}

export type OutboxEntry = typeof outbox.$inferSelect;
export type StreamCursor = typeof streamCursors.$inferSelect;
export type SyncNotice = typeof syncNotices.$inferSelect;
