import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../../types/api';

/** The last answer of `GET /notifications`, with what this device has done since. */
export const notifications = sqliteTable(
  'notifications',
  {
    id: text().primaryKey(),
    orgId: text().notNull(),
    siteId: text().notNull(),
    siteName: text().notNull(),
    timezone: text().notNull(),
    kind: text().$type<Schemas['NotificationKind']>().notNull(),
    docId: text().notNull(),
    itemCount: integer().notNull(),
    actorName: text(),
    subject: text(),
    shiftStart: text(),
    shiftEnd: text(),
    createdAt: text().notNull(),
    isSeen: integer({ mode: 'boolean' }).notNull(),
    isRead: integer({ mode: 'boolean' }).notNull(),
    /** True once this device has shown the alert or decided against it. */
    isAlertHandled: integer({ mode: 'boolean' }).notNull().default(false),
    /** True while the server has not been told of `isSeen` or `isRead`. */
    hasUnsentReceipt: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [index('notifications_created').on(table.createdAt)],
);

export type StoredNotification = typeof notifications.$inferSelect;
