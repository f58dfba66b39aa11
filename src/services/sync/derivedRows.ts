import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import { type EntrySummary, listEntrySummaries } from '../../database/queries/outbox';
import { tasks } from '../../database/schema/tasks';
import { templates, templateVersions } from '../../database/schema/templates';
import type { DocumentKey } from './documents';

export interface DerivedTask extends DocumentKey {
  sourceRunId: string | null;
  /** True while the completion or abandonment that makes the server create this task is in the outbox. */
  isAwaited: boolean;
}

export function isRunEnding({ action }: EntrySummary): boolean {
  return action === 'complete' || action === 'abandon';
}

/** Lists the corrective tasks that the device shows and the server has not confirmed. */
export async function listDerivedTasks(
  connection: Connection,
  siteId: string | null,
): Promise<DerivedTask[]> {
  if (!siteId) {
    return [];
  }
  const rows = await connection
    .select({ id: tasks.id, sourceRunId: tasks.sourceRunId })
    .from(tasks)
    .where(and(eq(tasks.siteId, siteId), eq(tasks.syncVersion, 0), isNotNull(tasks.sourceRunId)));
  const entries = rows.length > 0 ? await listEntrySummaries(connection) : [];
  return rows.map(row => ({
    ...row,
    collection: 'tasks',
    isAwaited: entries.some(entry => isRunEnding(entry) && entry.docId === row.sourceRunId),
  }));
}

/** Points each template whose current version was just removed at the newest one that remains. */
export async function restoreCurrentVersions(
  connection: Connection,
  removedDocuments: DocumentKey[],
): Promise<void> {
  const versionIds = removedDocuments
    .filter(({ collection }) => collection === 'templateVersions')
    .map(({ id }) => id);
  const affectedTemplates = await connection
    .select({ id: templates.id })
    .from(templates)
    .where(inArray(templates.currentVersionId, versionIds));
  for (const { id } of affectedTemplates) {
    const newest = await connection
      .select({ currentVersionId: templateVersions.id, version: templateVersions.number })
      .from(templateVersions)
      .where(eq(templateVersions.templateId, id))
      .orderBy(desc(templateVersions.number))
      .get();
    await connection
      .update(templates)
      .set(newest ?? { currentVersionId: null, version: 0 })
      .where(eq(templates.id, id));
  }
}
