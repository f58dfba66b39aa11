import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Role, Schemas } from '../../types/api';
import { documentColumns } from './columns';

export const orgs = sqliteTable('orgs', {
  ...documentColumns,
  name: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const regions = sqliteTable(
  'regions',
  { ...documentColumns, name: text().notNull(), updatedAt: text().notNull() },
  table => [index('regions_org').on(table.orgId)],
);

export const sites = sqliteTable(
  'sites',
  {
    ...documentColumns,
    regionId: text(),
    name: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    radiusM: integer().notNull(),
    timezone: text().notNull(),
    dayStart: text().notNull(),
    clockHistory: text({ mode: 'json' }).$type<Schemas['EarlierClock'][]>().notNull().default([]),
    supervisorId: text(),
    archived: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  table => [index('sites_org').on(table.orgId)],
);

export const members = sqliteTable(
  'members',
  {
    ...documentColumns,
    userId: text().notNull(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    siteIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
  },
  table => [
    index('members_org_user').on(table.orgId, table.userId),
    index('members_user').on(table.userId),
  ],
);

export const teams = sqliteTable(
  'teams',
  {
    ...documentColumns,
    name: text().notNull(),
    memberIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    updatedAt: text().notNull(),
  },
  table => [index('teams_org').on(table.orgId)],
);

export type Org = typeof orgs.$inferSelect;
export type Region = typeof regions.$inferSelect;
export type Site = typeof sites.$inferSelect;
export type Member = typeof members.$inferSelect;
export type Team = typeof teams.$inferSelect;
