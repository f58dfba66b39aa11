import { useState } from 'react';
import type { QueueSegment, ReviewQueue } from './useReviewQueue';

export const QUEUE_SEGMENTS: QueueSegment[] = ['time', 'checks', 'incidents'];

/**
 * Selects the first list that has items, until the user chooses one. The first fresh result fixes
 * the selection, so that clearing a list's last item does not switch to another.
 */
export function useQueueSegment({
  query,
  segments,
}: ReviewQueue): [QueueSegment, (segment: QueueSegment) => void] {
  const [cachedTimeStamp] = useState(query.fulfilledTimeStamp);
  const [selectedSegment, selectSegment] = useState<QueueSegment | null>(null);
  const defaultSegment = QUEUE_SEGMENTS.find(segment => segments[segment].count > 0) ?? 'time';
  if (selectedSegment === null && query.fulfilledTimeStamp !== cachedTimeStamp) {
    selectSegment(defaultSegment);
  }
  return [selectedSegment ?? defaultSegment, selectSegment];
}
