import type { Connection } from '../database/client';
import {
  deleteLocalValue,
  findLocalValue,
  listLocalValues,
  saveLocalValue,
} from '../database/queries/localValues';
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

export interface DraftAddress {
  clockInId: string;
  siteId: string;
}

/** Names its own site, because the clock-in's row can leave the device before the draft does. */
export interface StoredHandoverDraft extends HandoverDraft, DraftAddress {
  orgId: string;
}

/** Returns the fields to replace. */
export type HandoverDraftChange = (draft: HandoverDraft) => Partial<HandoverDraft>;

const KEY_PREFIX = 'handoverDraft:';
const EMPTY_DRAFT: HandoverDraft = { note: '', carriedTaskIds: [], newTasks: [], newIncidents: [] };

function getDraftKey(clockInId: string): string {
  return `${KEY_PREFIX}${clockInId}`;
}

export async function readHandoverDraft(
  connection: Connection,
  clockInId: string,
): Promise<HandoverDraft> {
  return (await findLocalValue<HandoverDraft>(connection, getDraftKey(clockInId))) ?? EMPTY_DRAFT;
}

export function listHandoverDrafts(connection: Connection): Promise<StoredHandoverDraft[]> {
  return listLocalValues(connection, KEY_PREFIX);
}

/** Call it inside a write. */
export async function changeHandoverDraft(
  transaction: Connection,
  { orgId }: WriteContext,
  { clockInId, siteId }: DraftAddress,
  change: HandoverDraftChange,
): Promise<void> {
  const draft = await readHandoverDraft(transaction, clockInId);
  const changedDraft: StoredHandoverDraft = {
    ...draft,
    ...change(draft),
    orgId,
    siteId,
    clockInId,
  };
  await saveLocalValue(transaction, getDraftKey(clockInId), changedDraft);
}

export function updateHandoverDraft(
  context: WriteContext,
  address: DraftAddress,
  change: HandoverDraftChange,
): Promise<void> {
  return context.database.write(transaction =>
    changeHandoverDraft(transaction, context, address, change),
  );
}

/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertDraftItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

export function deleteHandoverDraft(transaction: Connection, clockInId: string): Promise<void> {
  return deleteLocalValue(transaction, getDraftKey(clockInId));
}
