import { createRunOverviews } from '../../database/projections/runOverviews';
import {
  createFailedChecks,
  type HandoverRecord,
  type PeriodChecks,
} from '../../database/queries/handovers';
import type { IncidentRecord } from '../../database/queries/incidents';
import { compareTasks } from '../../domain/tasks';
import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

export type HistoryCollection = 'handovers' | 'incidents';

interface HistoryRequest {
  collection: HistoryCollection;
  orgId: string;
  siteId: string;
}

function createPeriodChecks(
  { periodStart, createdAt }: Schemas['HandoverDocument'],
  { runs = [], responses = [], templateVersions = [] }: Schemas['DocumentSet'],
): PeriodChecks {
  const failures = responses
    .filter(({ result }) => result === 'fail')
    .filter(({ answeredAt }) => periodStart <= answeredAt && answeredAt <= createdAt)
    .sort((a, b) => a.answeredAt.localeCompare(b.answeredAt));
  return {
    failedChecks: createFailedChecks(failures, templateVersions),
    overviews: createRunOverviews({ runs, results: responses, templateVersions }),
  };
}

function createHandoverRecord({
  documents,
}: Schemas['HandoverRecordResponse']): HandoverRecord | null {
  const { handovers = [], acknowledgements = [], tasks = [], incidents = [] } = documents;
  const [handover] = handovers;
  if (!handover) {
    return null;
  }
  const overviews = incidents.map(incident => ({
    ...incident,
    photoCount: incident.mediaIds.length,
  }));
  return {
    handover,
    acknowledgements: acknowledgements.sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    tasks: tasks.sort(compareTasks),
    incidents: overviews.filter(({ id }) => handover.incidentIds.includes(id)),
    otherIncidents: overviews.filter(({ id }) => !handover.incidentIds.includes(id)),
    serverChecks: createPeriodChecks(handover, documents),
  };
}

function createIncidentRecord({
  documents: { incidents = [], media = [] },
}: Schemas['IncidentRecordResponse']): IncidentRecord | null {
  const [incident] = incidents;
  const photos = media.sort((a, b) => a.capturedAt.localeCompare(b.capturedAt));
  return incident ? { incident, photos } : null;
}

export const handoverHistoryApi = serverApi.injectEndpoints({
  endpoints: build => ({
    listOlderRecords: build.infiniteQuery<Schemas['HistoryPageResponse'], HistoryRequest, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: page => page.nextOffset },
      query: ({ queryArg: { collection, orgId, siteId }, pageParam }) => ({
        url: `/${collection}`,
        params: { orgId, siteId, offset: pageParam },
      }),
    }),
    getHandoverRecord: build.query<HandoverRecord | null, string>({
      query: handoverId => ({ url: `/handovers/${encodeURIComponent(handoverId)}` }),
      transformResponse: createHandoverRecord,
    }),
    getIncidentRecord: build.query<IncidentRecord | null, string>({
      query: incidentId => ({ url: `/incidents/${encodeURIComponent(incidentId)}` }),
      transformResponse: createIncidentRecord,
    }),
  }),
});
