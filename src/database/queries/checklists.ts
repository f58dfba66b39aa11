import { and, between, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { calculateScore, combineResults, type RunScore } from '../../domain/runResults';
import { groupBy } from '../../utils/arrays';
import type { Connection } from '../client';
import { type AuditEvent, auditEvents } from '../schema/audit';
import { type ItemResponse, responses, type Run, runs } from '../schema/runs';
import type { Task } from '../schema/tasks';
import {
  type Template,
  templates,
  type TemplateVersion,
  templateVersions,
} from '../schema/templates';
import { findRunDetail, listTemplateVersions, type RunDetail } from './runs';
import { listCorrectiveTasks } from './tasks';

/** A template with the size of its current version. */
export interface Checklist {
  template: Template;
  itemCount: number;
}

/** What a list shows about a run. */
export interface RunOverview {
  run: Run;
  name: string;
  itemCount: number;
  answeredCount: number;
  score: RunScore;
}

/** Runs with just enough of their answers to score them, from SQLite or from the server. */
export interface RunListing {
  runs: Run[];
  results: Pick<ItemResponse, 'runId' | 'itemId' | 'templateVersionId' | 'result'>[];
  templateVersions: TemplateVersion[];
}

/** Everything that the read-only record of a run shows. */
export interface RunRecord extends RunDetail {
  /** The events of the run and its answers. */
  auditEvents: AuditEvent[];
  correctiveTasks: Task[];
}

/** Leaves out a run whose template version has not been pulled yet. */
export function createRunOverviews(listing: RunListing): RunOverview[] {
  const versionsById = new Map(listing.templateVersions.map(version => [version.id, version]));
  const itemsByKey = new Map(
    listing.templateVersions.flatMap(({ id, items }) =>
      items.map(item => [`${id}:${item.id}`, item]),
    ),
  );
  const resultsByRunId = groupBy(listing.results, ({ runId }) => runId);

  return listing.runs.flatMap(run => {
    const version = versionsById.get(run.templateVersionId);
    if (!version) {
      return [];
    }
    const answers = (resultsByRunId.get(run.id) ?? []).flatMap(response => {
      const item = itemsByKey.get(`${response.templateVersionId}:${response.itemId}`);
      return item ? [{ item, result: response.result, note: null }] : [];
    });
    const answersByItemId = groupBy(answers, ({ item }) => item.id);
    const answeredItems = version.items.filter(
      ({ id }) => combineResults(answersByItemId.get(id) ?? []) !== null,
    );
    return {
      run,
      name: version.name,
      itemCount: version.items.length,
      answeredCount: answeredItems.length,
      score: calculateScore(answers),
    };
  });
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
