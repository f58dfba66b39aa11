import type { EntrySummary } from '../../database/queries/outbox';

export function isSiteCreation(entry: EntrySummary): boolean {
  return entry.collection === 'sites' && entry.action === 'create';
}

/** A task's photos and comments need the task to exist, and do not need its edits or moves. */
function blocksChildren(cause: EntrySummary): boolean {
  return cause.collection !== 'tasks' || cause.action === 'create';
}

/**
 * Maps the id of each entry that cannot be sent to the failed entry that is the cause. A failed
 * entry holds back later entries of its document and of that document's descendants. The creation
 * of a site also holds back that site's stream. `entries` must be in outbox order.
 */
export function findBlockingEntries(entries: EntrySummary[]): Map<string, EntrySummary> {
  const causesByEntryId = new Map<string, EntrySummary>();
  const causesByDocId = new Map<string, EntrySummary>();
  const causesBySiteId = new Map<string | null, EntrySummary>();
  for (const entry of entries) {
    const inheritedCause =
      causesBySiteId.get(entry.siteId) ??
      causesByDocId.get(entry.docId) ??
      entry.parentIds
        .map(id => causesByDocId.get(id))
        .find(cause => cause && blocksChildren(cause));
    const cause = inheritedCause ?? (entry.state === 'failed' ? entry : undefined);
    if (cause) {
      causesByEntryId.set(entry.id, cause);
      causesByDocId.set(entry.docId, cause);
      if (isSiteCreation(entry)) {
        causesBySiteId.set(entry.docId, cause);
      }
    }
  }
  return causesByEntryId;
}

export function selectSendableEntries(entries: EntrySummary[]): EntrySummary[] {
  const blockingEntries = findBlockingEntries(entries);
  return entries.filter(entry => !blockingEntries.has(entry.id));
}
