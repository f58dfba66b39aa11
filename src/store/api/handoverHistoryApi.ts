import type { HandoverRecord } from '../../database/queries/handovers';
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

function createHandoverRecord({
  documents,
}: Schemas['HandoverRecordResponse']): HandoverRecord | null {
  const { handovers = [], acknowledgements = [], tasks = [], incidents = [] } = documents;
  const [handover] = handovers;
  if (!handover) {
    return null;
  }
  return {
    handover,
    acknowledgements: acknowledgements.sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    tasks: tasks.sort(compareTasks),
    incidents: incidents.map(incident => ({ ...incident, photoCount: incident.mediaIds.length })),
    otherIncidents: [],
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
