import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../../types/api';
import { siteDocumentColumns } from './columns';

export const runs = sqliteTable(
  'runs',
  {
    ...siteDocumentColumns,
    templateId: text().notNull(),
    templateVersionId: text().notNull(),
    templateVersion: integer().notNull(),
    schedule: text().$type<Schemas['Schedule']>().notNull(),
    forDate: text().notNull(),
    userId: text().notNull(),
    status: text().$type<Schemas['RunStatus']>().notNull(),
    startedAt: text().notNull(),
    completedAt: text(),
    abandonedAt: text(),
    abandonReason: text(),
    endedBy: text(),
    serverTime: text(),
    locatedBy: text(),
    lat: real(),
    lng: real(),
    accuracyM: real(),
    distanceM: real(),
    insideFence: integer({ mode: 'boolean' }),
  },
  table => [
    index('runs_site_date').on(table.siteId, table.forDate),
    index('runs_site_status').on(table.siteId, table.status),
  ],
);

export const responses = sqliteTable(
  'responses',
  {
    ...siteDocumentColumns,
    runId: text().notNull(),
    itemId: text().notNull(),
    templateVersionId: text().notNull(),
    userId: text().notNull(),
    value: text({ mode: 'json' }).$type<boolean | number | string>(),
    result: text().$type<Schemas['ResponseResult']>(),
    note: text(),
    scanFormat: text(),
    answeredAt: text().notNull(),
    serverTime: text(),
  },
  table => [
    index('responses_run_item').on(table.runId, table.itemId),
    index('responses_site_result').on(table.siteId, table.result, table.answeredAt),
  ],
);

export type Run = typeof runs.$inferSelect;
export type ItemResponse = typeof responses.$inferSelect;
