import type { RunListing } from '../../database/projections/runOverviews';
import { addDaysToDate } from '../../domain/siteTime';
import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

export const HISTORY_PAGE_DAY_COUNT = 10;

interface RunHistoryRequest {
  orgId: string;
  siteId: string;
  /** The last date of the first page. Each further page holds the days before the previous one. */
  toDate: string;
}

function getPageEndDate(toDate: string, pageIndex: number): string {
  return addDaysToDate(toDate, -pageIndex * HISTORY_PAGE_DAY_COUNT);
}

export const runHistoryApi = serverApi.injectEndpoints({
  endpoints: build => ({
    listRunHistory: build.infiniteQuery<RunListing, RunHistoryRequest, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (_lastPage, _pages, lastPageIndex) => lastPageIndex + 1,
      },
      query: ({ queryArg: { orgId, siteId, toDate }, pageParam }) => ({
        url: '/runs',
        params: {
          orgId,
          siteId,
          fromDate: addDaysToDate(getPageEndDate(toDate, pageParam + 1), 1),
          toDate: getPageEndDate(toDate, pageParam),
        },
      }),
      transformResponse: ({ documents, results }: Schemas['RunHistoryResponse']) => ({
        runs: documents.runs ?? [],
        templateVersions: documents.templateVersions ?? [],
        results,
      }),
    }),
    getRunRecord: build.query<Schemas['DocumentSet'], string>({
      query: runId => ({ url: `/runs/${encodeURIComponent(runId)}` }),
      transformResponse: ({ documents }: Schemas['RunRecordResponse']) => documents,
    }),
  }),
});
