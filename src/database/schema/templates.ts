import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas, TemplateItem } from '../../types/api';
import { documentColumns } from './columns';

export const templates = sqliteTable(
  'templates',
  {
    ...documentColumns,
    name: text().notNull(),
    siteIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    schedule: text().$type<Schemas['Schedule']>().notNull(),
    dueTime: text(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
    scheduleHistory: text({ mode: 'json' }).$type<Schemas['SchedulePeriod'][]>().notNull(),
    currentVersionId: text(),
    version: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  table => [index('templates_org').on(table.orgId)],
);

export const templateVersions = sqliteTable('template_versions', {
  ...documentColumns,
  templateId: text().notNull(),
  number: integer().notNull(),
  name: text().notNull(),
  items: text({ mode: 'json' }).$type<TemplateItem[]>().notNull(),
  createdBy: text().notNull(),
  createdAt: text().notNull(),
  overridden: integer({ mode: 'boolean' }).notNull().default(false),
});

export type Template = typeof templates.$inferSelect;
export type TemplateVersion = typeof templateVersions.$inferSelect;
