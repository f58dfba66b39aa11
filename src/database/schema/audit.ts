import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Collection, Schemas } from '../../types/api';
import { siteDocumentColumns } from './columns';

export const auditEvents = sqliteTable(
  'audit_events',
  {
    ...siteDocumentColumns,
    actorId: text(),
    action: text().$type<Schemas['AuditAction']>().notNull(),
    docCollection: text().$type<Collection>().notNull(),
    docId: text().notNull(),
    before: text({ mode: 'json' }).$type<Record<string, unknown>>(),
    after: text({ mode: 'json' }).$type<Record<string, unknown>>(),
    deviceTime: text().notNull(),
    serverTime: text().notNull(),
  },
  table => [index('audit_events_doc').on(table.docId)],
);

export type AuditEvent = typeof auditEvents.$inferSelect;
