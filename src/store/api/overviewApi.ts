import type { Figure } from '../../domain/overview';
import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

export interface OverviewRecordsRequest {
  orgId: string;
  siteId?: string;
  figure?: Figure;
}

export const overviewApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getOverview: build.query<Schemas['OverviewResponse'], string>({
      query: orgId => ({ url: '/overview', params: { orgId } }),
    }),
    listOverviewRecords: build.query<Schemas['OverviewRecordsResponse'], OverviewRecordsRequest>({
      query: params => ({ url: '/overview/records', params }),
    }),
  }),
});
