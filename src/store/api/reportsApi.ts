import type { AxiosRequestConfig } from 'axios';
import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

export type ReportQuery = Schemas['ReportRequest'] & { orgId: string };
type ReadingsQuery = Schemas['ReadingsRequest'] & { orgId: string };

function createRequest(url: string, { orgId, ...data }: ReportQuery): AxiosRequestConfig {
  return { url, method: 'POST', params: { orgId }, data };
}

export const reportsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getTrendsReport: build.query<Schemas['TrendsResponse'], ReportQuery>({
      query: request => createRequest('/reports/trends', request),
    }),
    getFailuresReport: build.query<Schemas['FailuresResponse'], ReportQuery>({
      query: request => createRequest('/reports/failures', request),
    }),
    getReadingsReport: build.query<Schemas['ReadingsResponse'], ReadingsQuery>({
      query: request => createRequest('/reports/readings', request),
    }),
  }),
});
