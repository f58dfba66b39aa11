import { eq } from 'drizzle-orm';
import { v4 as uuidV4 } from 'uuid';
import type { Connection } from '../database/client';
import { listWorkSessionIncidents } from '../database/queries/incidents';
import { listOpenTasks } from '../database/queries/tasks';
import type { TimeEntry } from '../database/schema/attendance';
import { acknowledgements, type Handover, handovers } from '../database/schema/handovers';
import { deriveAcknowledgementId } from '../domain/ids';
import { deleteHandoverDraft, type HandoverDraft, readHandoverDraft } from './handoverDrafts';
import { insertIncident } from './incidents';
import { enqueueChange } from './sync/enqueue';
import { insertTask } from './tasks';
import type { WriteContext } from './writeContext';

interface NewHandover {
  clockIn: TimeEntry;
  clockOutId: string;
  note: string;
  /** What the Sync queue calls the clock-out. */
  label: string;
}

/** Call it inside a write. */
export async function insertDraftRecords(
  transaction: Connection,
  context: WriteContext,
  { newTasks, newIncidents }: HandoverDraft,
): Promise<void> {
  for (const task of newTasks) {
    await insertTask(transaction, context, task);
  }
  for (const incident of newIncidents) {
    await insertIncident(transaction, context, incident);
  }
}

/** Turns the work session's draft into records. Call it in the write that stores the clock-out. */
export async function insertHandover(
  transaction: Connection,
  context: WriteContext,
  { clockIn, clockOutId, note, label }: NewHandover,
): Promise<void> {
  const { siteId } = clockIn;
  const draft = await readHandoverDraft(transaction, clockIn.id);
  const openTasks = await listOpenTasks(transaction, siteId);
  const carriedTasks = openTasks.filter(task => draft.carriedTaskIds.includes(task.id));
  const reportedIncidents = await listWorkSessionIncidents(transaction, clockIn);
  await insertDraftRecords(transaction, context, draft);

  const id = uuidV4();
  const fields = {
    fromTimeEntryId: clockOutId,
    note: note.trim(),
    carriedTaskIds: [...carriedTasks, ...draft.newTasks].map(task => task.id),
    incidentIds: [...reportedIncidents, ...draft.newIncidents].map(incident => incident.id),
    createdAt: context.timeProvider.now().toISOString(),
  };
  await transaction.insert(handovers).values({
    ...fields,
    id,
    orgId: context.orgId,
    siteId,
    fromUserId: context.userId,
    periodStart: clockIn.deviceTime,
  });
  // Tasks and incidents are not parents, so that a rejected one cannot hold back the note.
  await enqueueChange(transaction, context, {
    collection: 'handovers',
    docId: id,
    siteId,
    payload: { action: 'create', ...fields },
    parentIds: [clockOutId],
    label,
  });
  await deleteHandoverDraft(transaction, clockIn.id);
}

/** A second call changes nothing. */
export function acknowledgeHandover(
  context: WriteContext,
  { id: handoverId, siteId }: Pick<Handover, 'id' | 'siteId'>,
  authorName: string,
): Promise<void> {
  const { orgId, userId } = context;
  const id = deriveAcknowledgementId(handoverId, userId);
  return context.database.write(async transaction => {
    if ((await transaction.$count(acknowledgements, eq(acknowledgements.id, id))) > 0) {
      return;
    }
    const fields = { handoverId, createdAt: context.timeProvider.now().toISOString() };
    await transaction.insert(acknowledgements).values({ ...fields, id, orgId, siteId, userId });
    await enqueueChange(transaction, context, {
      collection: 'acknowledgements',
      docId: id,
      siteId,
      payload: { action: 'create', ...fields },
      label: `Handover from ${authorName}`,
    });
  });
}
