import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../../types/api';
import { siteDocumentColumns } from './columns';

export const media = sqliteTable(
  'media',
  {
    ...siteDocumentColumns,
    kind: text().$type<Schemas['MediaKind']>().notNull(),
    parentCollection: text().$type<Schemas['MediaParent']>().notNull(),
    parentId: text().notNull(),
    authorId: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    capturedAt: text().notNull(),
    uploadState: text().$type<Schemas['UploadState']>().notNull(),
    remoteUrl: text(),
    sha256: text(),
  },
  table => [index('media_parent').on(table.parentId)],
);

/** Device only: a file captured on this phone, and the progress of its upload. */
export const mediaUploads = sqliteTable(
  'media_uploads',
  {
    mediaId: text().primaryKey(),
    orgId: text().notNull(),
    siteId: text().notNull(),
    kind: text().$type<Schemas['MediaKind']>().notNull(),
    localPath: text().notNull(),
    /** What the Sync queue calls the record that the file belongs to. */
    label: text().notNull(),
    state: text().$type<'pending' | 'uploaded' | 'failed'>().notNull(),
    attempts: integer().notNull().default(0),
    lastError: text(),
    createdAt: text().notNull(),
    /** By the server's clock. */
    uploadedAt: text(),
  },
  table => [index('media_uploads_state').on(table.state)],
);

export type Media = typeof media.$inferSelect;
export type MediaUpload = typeof mediaUploads.$inferSelect;
