import { and, between, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '../../config/limits';
import { countPeriodDays, createRecentPeriod } from '../../domain/period';
import { addDaysToDate } from '../../domain/siteTime';
import type { Connection } from '../client';
import type { RunDetail } from '../projections/runAnswers';
import { createRunOverviews, type RunOverview } from '../projections/runOverviews';
import { type AuditEvent, auditEvents } from '../schema/audit';
import { responses, runs } from '../schema/runs';
import type { Task } from '../schema/tasks';
import { type Template, templates, templateVersions } from '../schema/templates';
import { findRunDetail, listTemplateVersions } from './runs';
import { listCorrectiveTasks } from './tasks';

/** A template with the size of its current version. */
export interface Checklist {
  template: Template;
  itemCount: number;
}

export interface RecentRuns {
  dayCount: number;
  overviews: RunOverview[];
}

/** Everything that the read-only record of a run shows. */
export interface RunRecord extends RunDetail {
  /** The events of the run and its answers. */
  auditEvents: AuditEvent[];
  correctiveTasks: Task[];
}

/** Sorted by name. Inactive templates are included, because earlier days may have needed them. */
export function listChecklists(connection: Connection, orgId: string): Promise<Checklist[]> {
  return connection
    .select({
      template: templates,
      itemCount: sql<number>`json_array_length(${templateVersions.items})`,
    })
    .from(templates)
    .innerJoin(templateVersions, eq(templateVersions.id, templates.currentVersionId))
    .where(eq(templates.orgId, orgId))
    .orderBy(sql`${templates.name} collate nocase`);
}

async function listOverviewsWhere(
  connection: Connection,
  runCondition: SQL | undefined,
): Promise<RunOverview[]> {
  const matchingRuns = await connection
    .select()
    .from(runs)
    .where(runCondition)
    .orderBy(desc(runs.startedAt));
  const results = await connection
    .select({
      runId: responses.runId,
      itemId: responses.itemId,
      templateVersionId: responses.templateVersionId,
      result: responses.result,
    })
    .from(runs)
    .innerJoin(responses, eq(responses.runId, runs.id))
    .where(runCondition);
  const versions = await listTemplateVersions(connection, [...matchingRuns, ...results]);
  return createRunOverviews({ runs: matchingRuns, results, templateVersions: versions });
}

/** Both dates are included. Newest first. */
export function listRunOverviews(
  connection: Connection,
  siteId: string,
  fromDate: string,
  toDate: string,
): Promise<RunOverview[]> {
  return listOverviewsWhere(
    connection,
    and(eq(runs.siteId, siteId), between(runs.forDate, fromDate, toDate)),
  );
}

/** Lists the runs of the site's daily checklists on `date`. */
export function listDailyRunOverviews(
  connection: Connection,
  siteId: string,
  date: string,
): Promise<RunOverview[]> {
  return listOverviewsWhere(
    connection,
    and(eq(runs.siteId, siteId), eq(runs.forDate, date), eq(runs.schedule, 'daily')),
  );
}

/**
 * Reads `loadedDayCount` days and one more page, which ends with the day of its last run or at
 * `maxDayCount`. Both counts include `today`.
 */
export async function readRecentRuns(
  connection: Connection,
  siteId: string,
  today: string,
  loadedDayCount: number,
  maxDayCount: number,
): Promise<RecentRuns> {
  const earliestDate = createRecentPeriod(today, maxDayCount).fromDate;
  const pageStartDate = addDaysToDate(today, -loadedDayCount);
  const lastRun = await connection
    .select({ forDate: runs.forDate })
    .from(runs)
    .where(and(eq(runs.siteId, siteId), between(runs.forDate, earliestDate, pageStartDate)))
    .orderBy(desc(runs.forDate))
    .limit(1)
    .offset(PAGE_SIZE - 1)
    .get();
  const fromDate = lastRun?.forDate ?? earliestDate;
  return {
    dayCount: countPeriodDays({ fromDate, toDate: today }),
    overviews: await listRunOverviews(connection, siteId, fromDate, today),
  };
}

/** Newest first. */
export function listUnfinishedRunOverviews(
  connection: Connection,
  siteId: string,
): Promise<RunOverview[]> {
  return listOverviewsWhere(
    connection,
    and(eq(runs.siteId, siteId), eq(runs.status, 'in_progress')),
  );
}

export async function findRunRecord(
  connection: Connection,
  runId: string,
): Promise<RunRecord | null> {
  const detail = await findRunDetail(connection, runId);
  if (!detail) {
    return null;
  }
  const docIds = [runId, ...detail.answers.map(({ id }) => id)];
  return {
    ...detail,
    auditEvents: await connection
      .select()
      .from(auditEvents)
      .where(inArray(auditEvents.docId, docIds)),
    correctiveTasks: await listCorrectiveTasks(connection, runId),
  };
}
