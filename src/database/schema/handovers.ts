import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../../types/api';
import { siteDocumentColumns } from './columns';

export const incidents = sqliteTable(
  'incidents',
  {
    ...siteDocumentColumns,
    reporterId: text().notNull(),
    severity: text().$type<Schemas['IncidentSeverity']>().notNull(),
    description: text().notNull(),
    createdAt: text().notNull(),
    resolved: integer({ mode: 'boolean' }).notNull(),
    resolvedBy: text(),
    resolvedAt: text(),
    resolutionNote: text(),
  },
  table => [index('incidents_site_resolved').on(table.siteId, table.resolved, table.createdAt)],
);

export const handovers = sqliteTable(
  'handovers',
  {
    ...siteDocumentColumns,
    fromUserId: text().notNull(),
    fromTimeEntryId: text().notNull(),
    periodStart: text().notNull(),
    note: text().notNull(),
    carriedTaskIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    incidentIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('handovers_site_time').on(table.siteId, table.createdAt)],
);

export const acknowledgements = sqliteTable(
  'acknowledgements',
  {
    ...siteDocumentColumns,
    handoverId: text().notNull(),
    userId: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('acknowledgements_handover').on(table.handoverId)],
);

export type Incident = typeof incidents.$inferSelect;
export type Handover = typeof handovers.$inferSelect;
export type Acknowledgement = typeof acknowledgements.$inferSelect;
