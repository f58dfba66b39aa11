import { eq } from 'drizzle-orm';
import { v4 as uuidV4 } from 'uuid';
import type { Site } from '../database/schema/organisation';
import { type Run, runs } from '../database/schema/runs';
import type { Template } from '../database/schema/templates';
import { evaluateGeofence } from '../domain/geofence';
import { deriveDailyRunId } from '../domain/ids';
import { getSiteDate } from '../domain/siteTime';
import type { LocationFix, Schemas } from '../types/api';
import { AppError } from '../utils/errors';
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

/**
 * Resolves to the id of the run to open. A site has one daily run per template and date: this
 * starts it, resumes it if it was abandoned, and otherwise leaves it as it is.
 */
export function startRun(context: WriteContext, input: RunStartInput): Promise<string> {
  const { site, template, schedule, locationFix, adhocRunId = uuidV4() } = input;
  const now = context.timeProvider.now();
  const startedAt = now.toISOString();
  const forDate = getSiteDate(now, site.timezone, site.dayStart);
  const runId = schedule === 'daily' ? deriveDailyRunId(template.id, site.id, forDate) : adhocRunId;

  return context.database.write(async transaction => {
    const run = await transaction.select().from(runs).where(eq(runs.id, runId)).get();
    if (run && !(run.status === 'abandoned' && run.schedule === 'daily')) {
      return runId;
    }
    const templateVersionId = run?.templateVersionId ?? template.currentVersionId;
    if (templateVersionId === null) {
      throw new AppError('not_found', `template ${template.id} has no current version`);
    }
    if (run) {
      await transaction
        .update(runs)
        .set({ status: 'in_progress', abandonedAt: null, abandonReason: null, endedBy: null })
        .where(eq(runs.id, runId));
    } else {
      await transaction.insert(runs).values({
        id: runId,
        orgId: context.orgId,
        siteId: site.id,
        templateId: template.id,
        templateVersionId,
        templateVersion: template.version,
        schedule,
        forDate,
        userId: context.userId,
        status: 'in_progress',
        startedAt,
        ...buildLocationColumns(site, context.userId, locationFix),
      });
    }
    await enqueueChange(transaction, context, {
      collection: 'runs',
      docId: runId,
      siteId: site.id,
      payload: { action: 'start', templateVersionId, schedule, forDate, startedAt, locationFix },
      parentIds: [site.id, template.id, templateVersionId],
      label: template.name,
    });
    return runId;
  });
}
