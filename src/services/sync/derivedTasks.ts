import { and, eq, isNotNull } from 'drizzle-orm';
import type { Connection } from '../../database/client';
import { type EntrySummary, listEntrySummaries } from '../../database/queries/outbox';
import { tasks } from '../../database/schema/tasks';
import type { DocumentKey } from './rowDeletion';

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
