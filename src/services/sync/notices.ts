import { and, eq, inArray } from 'drizzle-orm';
import type { Connection, Database } from '../../database/client';
import { type OutboxEntry, type SyncNotice, syncNotices } from '../../database/schema/sync';
import { templateVersions } from '../../database/schema/templates';
import type { Schemas } from '../../types/api';
import { getTemplateLabel } from '../templates';

async function insertNotices(connection: Connection, notices: SyncNotice[]): Promise<void> {
  if (notices.length > 0) {
    await connection.insert(syncNotices).values(notices).onConflictDoNothing();
  }
}

/**
 * Leaves one notice for each document, because one action can be several entries, such as taking,
 * starting and finishing a task. Resolves to the entries that have a notice.
 */
export async function reportSupersededEntries(
  connection: Connection,
  entries: OutboxEntry[],
): Promise<OutboxEntry[]> {
  const reportedEntries = [...new Map(entries.map(entry => [entry.docId, entry])).values()];
  await insertNotices(
    connection,
    reportedEntries.map(entry => ({ ...entry, entryId: entry.id })),
  );
  return reportedEntries;
}

/**
 * Leaves a notice for each of the user's template versions that a concurrent edit has overridden
 * since the device stored it. Call it before `documents` are stored.
 */
export async function reportOverriddenVersions(
  connection: Connection,
  userId: string,
  documents: Schemas['DocumentSet'],
): Promise<void> {
  const versionIds = (documents.templateVersions ?? [])
    .filter(version => version.overridden && version.createdBy === userId)
    .map(version => version.id);
  if (versionIds.length === 0) {
    return;
  }
  const versions = await connection
    .select()
    .from(templateVersions)
    .where(and(inArray(templateVersions.id, versionIds), eq(templateVersions.overridden, false)));
  await insertNotices(
    connection,
    versions.map(({ id, name, createdAt }) => ({
      entryId: id,
      siteId: null,
      collection: 'templateVersions',
      label: getTemplateLabel(name),
      createdAt,
    })),
  );
}

export async function dismissNotice(database: Database, entryId: string): Promise<void> {
  await database.write(connection =>
    connection.delete(syncNotices).where(eq(syncNotices.entryId, entryId)),
  );
}
