import type { Connection } from '../database/client';
import { deleteLocalValue, findLocalValue, saveLocalValue } from '../database/queries/localValues';
import { changeHandoverDraft, readHandoverDraft, upsertDraftItem } from './handoverDrafts';
import { insertIncident, type NewIncident } from './incidents';
import { MAX_INTERRUPTION_MS } from './openRun';
import type { WriteContext } from './writeContext';

/** Where the form's incident goes. */
export interface IncidentTarget {
  siteId: string;
  /** Adds the incident to the handover of this work session, instead of reporting it at once. */
  clockInId?: string;
  /** Edits this incident of that handover. */
  incidentId?: string;
}

interface OpenIncidentForm {
  target: IncidentTarget;
  orgId: string;
  lastSeenAt: string;
}

const OPEN_FORM_KEY = 'openIncidentForm';

/** A new incident's key omits the work session, so that its draft outlives the clock-out. */
function getDraftKey({ siteId, incidentId }: IncidentTarget): string {
  return `incidentDraft:${incidentId ?? siteId}`;
}

/** Finds the incident that the form edits, as the handover's draft holds it. */
export async function findEditedIncident(
  connection: Connection,
  { clockInId, incidentId }: IncidentTarget,
): Promise<NewIncident | null> {
  const draft = clockInId ? await readHandoverDraft(connection, clockInId) : null;
  return draft?.newIncidents.find(({ id }) => id === incidentId) ?? null;
}

export function findIncidentDraft(
  connection: Connection,
  target: IncidentTarget,
): Promise<NewIncident | null> {
  return findLocalValue<NewIncident>(connection, getDraftKey(target));
}

export function saveIncidentDraft(
  context: WriteContext,
  target: IncidentTarget,
  draft: NewIncident,
): Promise<void> {
  const lastSeenAt = context.timeProvider.now().toISOString();
  const openForm: OpenIncidentForm = { target, orgId: context.orgId, lastSeenAt };
  return context.database.write(async transaction => {
    await saveLocalValue(transaction, getDraftKey(target), draft);
    await saveLocalValue(transaction, OPEN_FORM_KEY, openForm);
  });
}

async function deleteDraft(transaction: Connection, target: IncidentTarget): Promise<void> {
  await deleteLocalValue(transaction, getDraftKey(target));
  await deleteLocalValue(transaction, OPEN_FORM_KEY);
}

export function discardIncidentDraft(context: WriteContext, target: IncidentTarget): Promise<void> {
  return context.database.write(transaction => deleteDraft(transaction, target));
}

/** Gives `incident` to its target and deletes the draft. A second call changes nothing. */
export function submitIncidentDraft(
  context: WriteContext,
  target: IncidentTarget,
  incident: NewIncident,
): Promise<void> {
  return context.database.write(async transaction => {
    const { clockInId, siteId } = target;
    if (clockInId) {
      await changeHandoverDraft(transaction, context, { clockInId, siteId }, draft => ({
        newIncidents: upsertDraftItem(draft.newIncidents, incident),
      }));
    } else {
      await insertIncident(transaction, context, incident);
    }
    await deleteDraft(transaction, target);
  });
}

/** Finds the form that was on screen when the app's process ended, if that was recent. */
export async function findInterruptedIncidentTarget(
  context: WriteContext,
): Promise<IncidentTarget | null> {
  const openForm = await context.database.read(connection =>
    findLocalValue<OpenIncidentForm>(connection, OPEN_FORM_KEY),
  );
  if (openForm?.orgId !== context.orgId) {
    return null;
  }
  const elapsedMs = context.timeProvider.now().getTime() - Date.parse(openForm.lastSeenAt);
  return elapsedMs <= MAX_INTERRUPTION_MS ? openForm.target : null;
}
