import type { WorkSessionRecord } from '../../domain/timeReview';
import type { OnlineQuery } from '../../store/api/onlineQuery';
import { timesheetApi } from '../../store/api/timesheetApi';
import type { Schemas } from '../../types/api';
import { useLiveRefetch } from '../overview/useLiveRefetch';
import { useWorkspace } from '../sites/useWorkspace';
import { useLocallyReviewedIds } from './useLocallyReviewedIds';

export type QueueSegment = 'time' | 'checks' | 'incidents';

export type QueueItem =
  | { key: string; segment: 'time'; workSession: WorkSessionRecord }
  | { key: string; segment: 'checks'; check: Schemas['FailedCheck'] }
  | { key: string; segment: 'incidents'; incident: Schemas['IncidentDocument'] };

export interface ReviewQueue {
  query: OnlineQuery<Schemas['ReviewQueueResponse']>;
  /** `count` exceeds the number of items when the server shortened the list. */
  segments: Record<QueueSegment, { items: QueueItem[]; count: number }>;
}

/** A work session leaves the queue as soon as this user reviews it, also offline. */
export function useReviewQueue(siteId: string | null): ReviewQueue {
  const query = timesheetApi.useGetReviewQueueQuery({ orgId: useWorkspace().org.id, siteId });
  useLiveRefetch(query.refetch);
  const {
    workSessions = [],
    workSessionCount = 0,
    failedChecks = [],
    failedCheckCount = 0,
    incidents = [],
    incidentCount = 0,
  } = query.currentData ?? {};
  const reviewedIds = useLocallyReviewedIds(workSessions);
  const timeItems = workSessions
    .filter(({ clockIn }) => !reviewedIds.has(clockIn.id))
    .map((workSession): QueueItem => ({
      key: workSession.clockIn.id,
      segment: 'time',
      workSession,
    }));
  const checkItems = failedChecks.map((check): QueueItem => ({
    key: `${check.runId}:${check.itemId}`,
    segment: 'checks',
    check,
  }));
  const incidentItems = incidents.map((incident): QueueItem => ({
    key: incident.id,
    segment: 'incidents',
    incident,
  }));
  return {
    query,
    segments: {
      time: { items: timeItems, count: workSessionCount - reviewedIds.size },
      checks: { items: checkItems, count: failedCheckCount },
      incidents: { items: incidentItems, count: incidentCount },
    },
  };
}
