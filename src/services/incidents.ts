import { eq } from 'drizzle-orm';
import { MAX_PHOTO_COUNT } from '../config/limits';
import type { Connection } from '../database/client';
import { findIncident } from '../database/queries/incidents';
import { incidents } from '../database/schema/handovers';
import { getIncidentTitle, type IncidentFormValues } from '../domain/incidents';
import { CodedError } from '../utils/errors';
import { requireManager } from './access';
import { deleteFormDraft } from './formDrafts';
import type { CapturedMedia } from './media/capture';
import { attachMedia } from './media/records';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

export interface NewIncident extends IncidentFormValues {
  id: string;
  siteId: string;
  photos: CapturedMedia[];
}

function getIncidentLabel(incident: { description: string }): string {
  return `Incident: ${getIncidentTitle(incident)}`;
}

/** Call it inside a write. A second call with the same `id` changes nothing. */
export async function insertIncident(
  transaction: Connection,
  context: WriteContext,
  { id, siteId, severity, description, photos }: NewIncident,
): Promise<void> {
  if (photos.length > MAX_PHOTO_COUNT) {
    const message = `photos must have at most ${MAX_PHOTO_COUNT} items, got ${photos.length}`;
    throw new CodedError('media_limit_reached', message);
  }
  if (await findIncident(transaction, id)) {
    return;
  }
  const fields = { severity, description, createdAt: context.timeProvider.now().toISOString() };
  const label = getIncidentLabel(fields);
  await transaction.insert(incidents).values({
    ...fields,
    id,
    orgId: context.orgId,
    siteId,
    reporterId: context.userId,
    resolved: false,
  });
  await enqueueChange(transaction, context, {
    collection: 'incidents',
    docId: id,
    siteId,
    payload: { action: 'create', ...fields },
    label,
  });
  for (const photo of photos) {
    await attachMedia(transaction, context, photo, {
      siteId,
      parentCollection: 'incidents',
      parentId: id,
      label,
    });
  }
}

/** The first resolution stands, as on the server. */
export function resolveIncident(
  context: WriteContext,
  incidentId: string,
  note: string,
): Promise<void> {
  return context.database.write(async transaction => {
    await requireManager(transaction, context);
    const incident = await findIncident(transaction, incidentId);
    if (!incident) {
      throw new CodedError('not_found', `incident ${incidentId} is not on this device`);
    }
    await deleteFormDraft(transaction, 'incidentResolution', incidentId);
    if (incident.resolved) {
      return;
    }
    const resolvedAt = context.timeProvider.now().toISOString();
    await transaction
      .update(incidents)
      .set({ resolved: true, resolvedBy: context.userId, resolvedAt, resolutionNote: note })
      .where(eq(incidents.id, incidentId));
    await enqueueChange(transaction, context, {
      collection: 'incidents',
      docId: incidentId,
      siteId: incident.siteId,
      payload: { action: 'resolve', note, resolvedAt },
      label: getIncidentLabel(incident),
    });
  });
}
