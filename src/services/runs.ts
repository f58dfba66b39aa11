import { eq } from 'drizzle-orm';
import { v4 as uuidV4 } from 'uuid';
import type { Connection } from '../database/client';
import type { RunDetail } from '../database/projections/runAnswers';
import { buildRunFormRows, listProblemIndexes } from '../database/projections/runForm';
import { getAnswerDrafts } from '../database/queries/runForm';
import { findRunDetail } from '../database/queries/runs';
import type { Site } from '../database/schema/organisation';
import { type Run, runs } from '../database/schema/runs';
import { tasks } from '../database/schema/tasks';
import type { Template } from '../database/schema/templates';
import { evaluateGeofence } from '../domain/geofence';
import { deriveDailyRunId } from '../domain/ids';
import { planCorrectiveTasks } from '../domain/runResults';
import { getSiteDate } from '../domain/siteTime';
import type { LocationFix, Schemas } from '../types/api';
import { CodedError } from '../utils/errors';
import { deleteFormDraft } from './formDrafts';
import { commitDrafts } from './responses';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

export interface RunStartInput {
  site: Site;
  template: Template;
  schedule: Schemas['Schedule'];
  locationFix: LocationFix | null;
  /** The id of a new ad hoc run. A second call with the same id starts no second run. */
  adhocRunId?: string;
}

function buildLocationColumns(
  site: Site,
  userId: string,
  locationFix: LocationFix | null,
): Partial<Run> {
  if (!locationFix) {
    return {};
  }
  const { lat, lng, accuracyM } = locationFix;
  return { locatedBy: userId, lat, lng, accuracyM, ...evaluateGeofence(site, locationFix) };
}

async function getRunDetail(connection: Connection, runId: string): Promise<RunDetail> {
  const detail = await findRunDetail(connection, runId);
  if (!detail) {
    throw new CodedError('not_found', `run ${runId} or its template version is not stored`);
  }
  return detail;
}

async function updateRun(
  transaction: Connection,
  context: WriteContext,
  { run, version }: RunDetail,
  columns: Partial<Run>,
  payload: Schemas['RunEntry']['payload'],
): Promise<void> {
  await transaction.update(runs).set(columns).where(eq(runs.id, run.id));
  await enqueueChange(transaction, context, {
    collection: 'runs',
    docId: run.id,
    siteId: run.siteId,
    payload,
    label: version.name,
  });
}

export function canResumeRun({ status, schedule }: Run): boolean {
  return status === 'abandoned' && schedule === 'daily';
}

async function resumeIfAbandoned(
  transaction: Connection,
  context: WriteContext,
  runId: string,
): Promise<void> {
  const detail = await getRunDetail(transaction, runId);
  if (!canResumeRun(detail.run)) {
    return;
  }
  const { templateVersionId, schedule, forDate } = detail.run;
  const startedAt = context.timeProvider.now().toISOString();
  await updateRun(
    transaction,
    context,
    detail,
    { status: 'in_progress', abandonedAt: null, abandonReason: null, endedBy: null },
    { action: 'start', templateVersionId, schedule, forDate, startedAt, locationFix: null },
  );
}

export function resumeRun(context: WriteContext, runId: string): Promise<void> {
  return context.database.write(transaction => resumeIfAbandoned(transaction, context, runId));
}

/**
 * Resolves to the id of the run to open. A site has one daily run per template and date: this
 * starts it, resumes it if it was abandoned, and otherwise leaves it as it is.
 */
export function startRun(context: WriteContext, input: RunStartInput): Promise<string> {
  const { site, template, schedule, locationFix, adhocRunId = uuidV4() } = input;
  const now = context.timeProvider.now();
  const forDate = getSiteDate(now, site.timezone, site.dayStart);
  const runId = schedule === 'daily' ? deriveDailyRunId(template.id, site.id, forDate) : adhocRunId;

  return context.database.write(async transaction => {
    if (await transaction.select().from(runs).where(eq(runs.id, runId)).get()) {
      await resumeIfAbandoned(transaction, context, runId);
      return runId;
    }
    const templateVersionId = template.currentVersionId;
    if (templateVersionId === null) {
      throw new CodedError('not_found', `template ${template.id} has no current version`);
    }
    const fields = { templateVersionId, schedule, forDate, startedAt: now.toISOString() };
    await transaction.insert(runs).values({
      ...fields,
      id: runId,
      orgId: context.orgId,
      siteId: site.id,
      templateId: template.id,
      templateVersion: template.version,
      userId: context.userId,
      status: 'in_progress',
      ...buildLocationColumns(site, context.userId, locationFix),
    });
    await enqueueChange(transaction, context, {
      collection: 'runs',
      docId: runId,
      siteId: site.id,
      payload: { action: 'start', ...fields, locationFix },
      parentIds: [site.id, template.id, templateVersionId],
      label: template.name,
    });
    return runId;
  });
}

/** Gives a run in progress its first location. Completing the run replaces it. */
export function locateRun(
  context: WriteContext,
  { site, runId, locationFix }: { site: Site; runId: string; locationFix: LocationFix },
): Promise<void> {
  return context.database.write(async transaction => {
    const detail = await getRunDetail(transaction, runId);
    if (detail.run.status === 'in_progress' && detail.run.locatedBy === null) {
      const columns = buildLocationColumns(site, context.userId, locationFix);
      await updateRun(transaction, context, detail, columns, { action: 'locate', locationFix });
    }
  });
}

/** These rows get no outbox entry: the server creates the same tasks under the same ids. */
async function storeCorrectiveTasks(
  transaction: Connection,
  context: WriteContext,
  site: Site,
  { run, answers }: RunDetail,
  endedAt: string,
): Promise<void> {
  const rows = planCorrectiveTasks(run.id, answers, new Date(endedAt)).map(
    (plan): typeof tasks.$inferInsert => ({
      ...plan,
      orgId: run.orgId,
      siteId: run.siteId,
      source: 'corrective',
      sourceRunId: run.id,
      status: 'open',
      statusUpdatedAt: endedAt,
      assigneeId: site.supervisorId,
      createdBy: context.userId,
      createdAt: endedAt,
      updatedAt: endedAt,
    }),
  );
  if (rows.length > 0) {
    await transaction.insert(tasks).values(rows).onConflictDoNothing();
  }
}

/**
 * Saves any typed text, then completes the run. If items prevent that, resolves to their indexes
 * and leaves the run in progress. A run that has already ended stays as it is.
 */
export function completeRun(
  context: WriteContext,
  { site, runId, locationFix }: { site: Site; runId: string; locationFix: LocationFix | null },
): Promise<number[]> {
  return context.database.write(async transaction => {
    await commitDrafts(transaction, context, runId);
    const detail = await getRunDetail(transaction, runId);
    if (detail.run.status !== 'in_progress') {
      return [];
    }
    const drafts = await getAnswerDrafts(transaction, runId);
    const problemIndexes = listProblemIndexes(buildRunFormRows(detail, context.userId), drafts);
    if (problemIndexes.length > 0) {
      return problemIndexes;
    }
    const completedAt = context.timeProvider.now().toISOString();
    const location = buildLocationColumns(site, context.userId, locationFix);
    await updateRun(
      transaction,
      context,
      detail,
      { status: 'completed', completedAt, endedBy: context.userId, ...location },
      { action: 'complete', templateVersionId: detail.version.id, completedAt, locationFix },
    );
    await storeCorrectiveTasks(transaction, context, site, detail, completedAt);
    return [];
  });
}

/** Saves any typed text, then abandons the run. A run that has already ended stays as it is. */
export function abandonRun(
  context: WriteContext,
  { site, runId, reason }: { site: Site; runId: string; reason: string },
): Promise<void> {
  return context.database.write(async transaction => {
    await commitDrafts(transaction, context, runId);
    const detail = await getRunDetail(transaction, runId);
    if (detail.run.status !== 'in_progress') {
      return;
    }
    await deleteFormDraft(transaction, 'abandonReason', runId);
    const abandonedAt = context.timeProvider.now().toISOString();
    await updateRun(
      transaction,
      context,
      detail,
      { status: 'abandoned', abandonedAt, abandonReason: reason, endedBy: context.userId },
      { action: 'abandon', abandonedAt, reason },
    );
    await storeCorrectiveTasks(transaction, context, site, detail, abandonedAt);
  });
}
