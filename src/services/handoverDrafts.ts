import type { Connection } from '../database/client';
import { deleteLocalValue, findLocalValue, saveLocalValue } from '../database/queries/localValues';
import type { NewIncident } from './incidents';
import type { NewTask } from './tasks';
import type { WriteContext } from './writeContext';

/** What the user has prepared for the next shift. It stays on the device until the clock-out. */
export interface HandoverDraft {
  note: string;
  carriedTaskIds: string[];
  newTasks: NewTask[];
  newIncidents: NewIncident[];
}

/** Returns the fields to replace. */
export type HandoverDraftChange = (draft: HandoverDraft) => Partial<HandoverDraft>;

const EMPTY_DRAFT: HandoverDraft = { note: '', carriedTaskIds: [], newTasks: [], newIncidents: [] };

function getDraftKey(clockInId: string): string {
  return `handoverDraft:${clockInId}`;
}

export async function readHandoverDraft(
  connection: Connection,
  clockInId: string,
): Promise<HandoverDraft> {
  return (await findLocalValue<HandoverDraft>(connection, getDraftKey(clockInId))) ?? EMPTY_DRAFT;
}

/** Call it inside a write. */
export async function changeHandoverDraft(
  transaction: Connection,
  clockInId: string,
  change: HandoverDraftChange,
): Promise<void> {
  const draft = await readHandoverDraft(transaction, clockInId);
  await saveLocalValue(transaction, getDraftKey(clockInId), { ...draft, ...change(draft) });
}

export function updateHandoverDraft(
  context: WriteContext,
  clockInId: string,
  change: HandoverDraftChange,
): Promise<void> {
  return context.database.write(transaction => changeHandoverDraft(transaction, clockInId, change));
}

export function deleteHandoverDraft(transaction: Connection, clockInId: string): Promise<void> {
  return deleteLocalValue(transaction, getDraftKey(clockInId));
}
