import type { Period } from '../../domain/period';
import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

interface SiteFilter {
  orgId: string;
  /** Null selects all of the user's sites. */
  siteId: string | null;
}

export type TimesheetRequest = SiteFilter & Period;

export const timesheetApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getTimesheet: build.query<Schemas['TimesheetResponse'], TimesheetRequest>({
      query: params => ({ url: '/timesheets', params }),
    }),
    getPersonHours: build.query<
      Schemas['PersonHoursResponse'],
      TimesheetRequest & { userId: string }
    >({
      query: ({ userId, ...params }) => ({
        url: `/timesheets/people/${encodeURIComponent(userId)}`,
        params,
      }),
    }),
    getReviewQueue: build.query<Schemas['ReviewQueueResponse'], SiteFilter>({
      query: params => ({ url: '/review-queue', params }),
    }),
  }),
});
