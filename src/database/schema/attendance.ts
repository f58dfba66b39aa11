import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../../types/api';
import { siteDocumentColumns } from './columns';

export const shifts = sqliteTable(
  'shifts',
  {
    ...siteDocumentColumns,
    userId: text(),
    scheduledStart: text().notNull(),
    scheduledEnd: text().notNull(),
    cancelled: integer({ mode: 'boolean' }).notNull(),
    updatedAt: text().notNull(),
  },
  table => [
    index('shifts_site_start').on(table.siteId, table.scheduledStart),
    index('shifts_user_start').on(table.userId, table.scheduledStart),
    index('shifts_user_site_end').on(table.userId, table.siteId, table.scheduledEnd),
  ],
);

export const timeEntries = sqliteTable(
  'time_entries',
  {
    ...siteDocumentColumns,
    userId: text().notNull(),
    shiftId: text(),
    type: text().$type<Schemas['TimeEntryType']>().notNull(),
    clockInId: text(),
    deviceTime: text().notNull(),
    serverTime: text(),
    lat: real(),
    lng: real(),
    accuracyM: real(),
    distanceM: real(),
    insideFence: integer({ mode: 'boolean' }).notNull(),
    reason: text(),
    flagged: integer({ mode: 'boolean' }).notNull(),
    flags: text({ mode: 'json' }).$type<Schemas['TimeEntryFlag'][]>().notNull(),
  },
  table => [
    index('time_entries_user_time').on(table.userId, table.deviceTime),
    index('time_entries_site_time').on(table.siteId, table.deviceTime),
    index('time_entries_shift').on(table.shiftId, table.userId),
    index('time_entries_clock_in').on(table.clockInId),
  ],
);

/** An approval of a work session or, if it has a start and an end, a correction. */
export const timeReviews = sqliteTable(
  'time_reviews',
  {
    ...siteDocumentColumns,
    userId: text().notNull(),
    reviewerId: text().notNull(),
    clockInId: text().notNull(),
    clockInFlags: text({ mode: 'json' }).$type<Schemas['TimeEntryFlag'][]>().notNull(),
    clockOutId: text(),
    correctedStart: text(),
    correctedEnd: text(),
    reason: text(),
    createdAt: text().notNull(),
  },
  table => [
    index('time_reviews_clock_in').on(table.clockInId),
    index('time_reviews_site').on(table.siteId),
  ],
);

export type Shift = typeof shifts.$inferSelect;
export type TimeEntry = typeof timeEntries.$inferSelect;
export type TimeReview = typeof timeReviews.$inferSelect;
