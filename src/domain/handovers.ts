import { z } from 'zod';
import { DAY_MS } from '../utils/durations';
import { createParagraphSchema } from './textSchemas';

export const RECENT_HANDOVER_MS = DAY_MS;

export const handoverFormSchema = z.object({
  note: createParagraphSchema('Write a note, or tap Nothing to report'),
});

export type HandoverFormValues = z.infer<typeof handoverFormSchema>;

/**
 * Returns the unacknowledged ones among the latest handover and those of the last 24 hours.
 * `colleagueHandovers` must be newest first.
 */
export function selectWaitingHandovers<Item extends { createdAt: string; isAcknowledged: boolean }>(
  colleagueHandovers: readonly Item[],
  now: Date,
): Item[] {
  return colleagueHandovers.filter(({ createdAt, isAcknowledged }, index) => {
    const isRecent = now.getTime() - Date.parse(createdAt) <= RECENT_HANDOVER_MS;
    return !isAcknowledged && (index === 0 || isRecent);
  });
}

/** Appends the server's records that the device does not hold, newest first and each once. */
export function appendOlderRecords<Item extends { id: string; createdAt: string }>(
  localRecords: readonly Item[],
  serverRecords: readonly Item[],
): Item[] {
  const olderRecordsById = new Map(serverRecords.map(record => [record.id, record]));
  localRecords.forEach(({ id }) => olderRecordsById.delete(id));
  const olderRecords = [...olderRecordsById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return [...localRecords, ...olderRecords];
}
