import { and, eq, inArray, isNotNull, lt, ne, notInArray, type SQL, sql } from 'drizzle-orm';
import { type SQLiteColumn, unionAll } from 'drizzle-orm/sqlite-core';
import { HISTORY_WINDOW_MS, PRUNE_INTERVAL_MS } from '../../config/sync';
import type { Connection } from '../../database/client';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { listEntrySummaries, listUnsentUploads } from '../../database/queries/outbox';
import { shifts, timeEntries, timeReviews } from '../../database/schema/attendance';
import { auditEvents } from '../../database/schema/audit';
import { acknowledgements, handovers, incidents } from '../../database/schema/handovers';
import { media } from '../../database/schema/media';
import { responses, runs } from '../../database/schema/runs';
import { comments, tasks } from '../../database/schema/tasks';
import { matchStream, SYNCED_TABLES, type SyncedTable } from '../../database/syncedTables';
import type { Collection } from '../../types/api';
import { listStoredStreams } from './cursors';
import { deleteExpiredSentEntries } from './epoch';
import { deleteRows } from './rowDeletion';
import { findLastServerContact } from './serverContact';
import type { SyncTransaction } from './transaction';

const LAST_PRUNE_KEY = 'lastPrunedAt';

type PruneRule = [Collection, SQL | undefined];

/** Roots that closed before `cutoff`, as in the server's sync/window.py. The order matters. */
function listRootRules(connection: Connection, cutoff: string): PruneRule[] {
  const sessionEnds = unionAll(
    connection
      .select({
        clockInId: timeEntries.clockInId,
        endTime: sql<string | null>`${timeEntries.deviceTime}`.as('end_time'),
      })
      .from(timeEntries)
      .where(isNotNull(timeEntries.clockInId)),
    connection
      .select({ clockInId: timeReviews.clockInId, endTime: timeReviews.correctedEnd })
      .from(timeReviews),
  ).as('session_ends');
  const closedClockInIds = connection
    .select({ id: sessionEnds.clockInId })
    .from(sessionEnds)
    .groupBy(sessionEnds.clockInId)
    .having(sql`max(${sessionEnds.endTime}) < ${cutoff}`);
  const sourceRunIds = connection
    .select({ id: tasks.sourceRunId })
    .from(tasks)
    .where(isNotNull(tasks.sourceRunId));
  return [
    ['shifts', lt(shifts.scheduledEnd, cutoff)],
    [
      'timeEntries',
      inArray(sql`coalesce(${timeEntries.clockInId}, ${timeEntries.id})`, closedClockInIds),
    ],
    ['tasks', and(inArray(tasks.status, ['done', 'cancelled']), lt(tasks.statusUpdatedAt, cutoff))],
    [
      'runs',
      and(
        ne(runs.status, 'in_progress'),
        sql`coalesce(${runs.completedAt}, ${runs.abandonedAt}) < ${cutoff}`,
        lt(runs.forDate, cutoff.slice(0, 'YYYY-MM-DD'.length)),
        notInArray(runs.id, sourceRunIds),
      ),
    ],
    ['incidents', and(eq(incidents.resolved, true), lt(incidents.resolvedAt, cutoff))],
    ['handovers', lt(handovers.createdAt, cutoff)],
  ];
}

/** Records whose parent is gone. */
function listChildRules(connection: Connection, cutoff: string): PruneRule[] {
  function matchOrphans(parentId: SQLiteColumn, parentTables: SyncedTable[]): SQL | undefined {
    return and(
      ...parentTables.map(table =>
        notInArray(parentId, connection.select({ id: table.id }).from(table)),
      ),
    );
  }
  const auditedTables = [shifts, timeEntries, runs, responses, tasks, incidents, handovers];
  return [
    ['timeReviews', matchOrphans(timeReviews.clockInId, [timeEntries])],
    ['responses', matchOrphans(responses.runId, [runs])],
    ['comments', matchOrphans(comments.taskId, [tasks])],
    ['acknowledgements', matchOrphans(acknowledgements.handoverId, [handovers])],
    [
      'media',
      and(
        lt(media.capturedAt, cutoff),
        matchOrphans(media.parentId, [responses, tasks, incidents]),
      ),
    ],
    [
      'auditEvents',
      and(lt(auditEvents.serverTime, cutoff), matchOrphans(auditEvents.docId, auditedTables)),
    ],
  ];
}

/**
 * Deletes what has left the history window, at most once a day and by the server's clock. Call it
 * only when every stream is up to date. A site that has unsent work is left as it is.
 */
export async function pruneHistory(transaction: SyncTransaction): Promise<void> {
  const { connection } = transaction;
  const serverTime = await findLastServerContact(connection);
  const lastPrunedAtMs = (await findLocalValue<number>(connection, LAST_PRUNE_KEY)) ?? 0;
  if (!serverTime || Date.parse(serverTime) - lastPrunedAtMs < PRUNE_INTERVAL_MS) {
    return;
  }
  const cutoff = new Date(Date.parse(serverTime) - HISTORY_WINDOW_MS).toISOString();
  const unsentWork = [
    ...(await listEntrySummaries(connection)),
    ...(await listUnsentUploads(connection)),
  ];
  for (const stream of await listStoredStreams(connection)) {
    if (!stream.siteId || unsentWork.some(({ siteId }) => siteId === stream.siteId)) {
      continue;
    }
    const rules = [...listRootRules(connection, cutoff), ...listChildRules(connection, cutoff)];
    for (const [collection, condition] of rules) {
      const table = SYNCED_TABLES[collection];
      const rows = await connection
        .select({ id: table.id })
        .from(table)
        .where(and(matchStream(table, stream), condition));
      await deleteRows(
        transaction,
        rows.map(({ id }) => ({ collection, id })),
      );
    }
  }
  await deleteExpiredSentEntries(connection, serverTime);
  await saveLocalValue(connection, LAST_PRUNE_KEY, Date.parse(serverTime));
}
