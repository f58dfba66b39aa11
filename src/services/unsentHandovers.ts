import { v4 as uuidV4 } from 'uuid';
import type { FileStore } from '../adapters/types';
import type { Connection } from '../database/client';
import { EMPTY_TASK_FORM } from '../domain/taskForm';
import {
  deleteHandoverDraft,
  listHandoverDrafts,
  readHandoverDraft,
  type StoredHandoverDraft,
} from './handoverDrafts';
import { insertDraftRecords } from './handovers';
import { insertTask } from './tasks';
import type { WriteContext } from './writeContext';

const NOTE_TASK_TITLE = 'Read the note from an earlier shift';

/** Lists the drafts that hold work and that no clock-out will send, because their session ended. */
export async function listUnsentHandovers(
  connection: Connection,
  orgId: string,
  openClockInId: string | null,
): Promise<StoredHandoverDraft[]> {
  const drafts = await listHandoverDrafts(connection);
  return drafts
    .filter(draft => draft.orgId === orgId && draft.clockInId !== openClockInId)
    .filter(draft => draft.note.trim() || draft.newTasks.length + draft.newIncidents.length > 0);
}

/**
 * A handover needs a clock-out, which a corrected work session lacks, so the note becomes a task
 * for the next shift. A second call changes nothing.
 */
export function sendUnsentHandover(
  context: WriteContext,
  { clockInId, siteId }: StoredHandoverDraft,
): Promise<void> {
  return context.database.write(async transaction => {
    const draft = await readHandoverDraft(transaction, clockInId);
    await insertDraftRecords(transaction, context, draft);
    if (draft.note.trim()) {
      await insertTask(transaction, context, {
        ...EMPTY_TASK_FORM,
        id: uuidV4(),
        siteId,
        source: 'handover',
        title: NOTE_TASK_TITLE,
        description: draft.note.trim(),
      });
    }
    await deleteHandoverDraft(transaction, clockInId);
  });
}

export async function discardUnsentHandover(
  context: WriteContext,
  files: Pick<FileStore, 'remove'>,
  clockInId: string,
): Promise<void> {
  const photos = await context.database.write(async transaction => {
    const { newIncidents } = await readHandoverDraft(transaction, clockInId);
    await deleteHandoverDraft(transaction, clockInId);
    return newIncidents.flatMap(incident => incident.photos);
  });
  await Promise.all(photos.map(({ localPath }) => files.remove(localPath)));
}
