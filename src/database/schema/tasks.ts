import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../../types/api';
import { siteDocumentColumns } from './columns';

export const tasks = sqliteTable(
  'tasks',
  {
    ...siteDocumentColumns,
    title: text().notNull(),
    description: text().notNull(),
    source: text().$type<Schemas['TaskSource']>().notNull(),
    sourceRunId: text(),
    sourceItemId: text(),
    status: text().$type<Schemas['TaskStatus']>().notNull(),
    statusUpdatedAt: text().notNull(),
    priority: text().$type<Schemas['TaskPriority']>().notNull(),
    assigneeId: text(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    dueAt: text(),
    completedAt: text(),
    completedBy: text(),
    lat: real(),
    lng: real(),
    updatedAt: text().notNull(),
  },
  table => [
    index('tasks_site_status').on(table.siteId, table.status, table.statusUpdatedAt),
    index('tasks_source_run').on(table.sourceRunId),
  ],
);

export const comments = sqliteTable(
  'comments',
  {
    ...siteDocumentColumns,
    taskId: text().notNull(),
    authorId: text().notNull(),
    body: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('comments_task').on(table.taskId)],
);

export type Task = typeof tasks.$inferSelect;
export type TaskComment = typeof comments.$inferSelect;
