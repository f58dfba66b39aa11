import { useMemo, useState } from 'react';
import { HISTORY_WINDOW_MS } from '../../config/sync';
import { createHistoryDays, type HistoryDay } from '../../database/projections/checklistRows';
import { createRunOverviews } from '../../database/projections/runOverviews';
import { readRecentRuns } from '../../database/queries/checklists';
import { getPastSiteDate } from '../../domain/clockHistory';
import { addDaysToDate } from '../../domain/siteTime';
import { HISTORY_PAGE_DAY_COUNT, runHistoryApi } from '../../store/api/runHistoryApi';
import { DAY_MS } from '../../utils/durations';
import { useAdapters } from '../app/useAdapters';
import { useLastResult } from '../app/useLastResult';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';
import { useChecklists } from './useChecklists';
import { useSiteDate } from './useSiteDate';

/** The device keeps this many days of runs, today included. */
const LOCAL_DAY_COUNT = HISTORY_WINDOW_MS / DAY_MS;

export interface ChecklistHistory {
  /** Newest first, without days that have no rows. Undefined while loading. */
  days: HistoryDay[] | undefined;
  /** How many days have been searched, today included. */
  dayCount: number;
  /** Where the days before those are, or null when the site did not exist then. */
  nextPageSource: 'device' | 'server' | null;
  isLoadingNextPage: boolean;
  nextPageError: unknown;
  loadNextPage: () => void;
}

/** Pages through the active site's runs and missed checklists: SQLite first, then the server. */
export function useChecklistHistory(): ChecklistHistory {
  const { org, site } = useWorkspace();
  const { timeProvider } = useAdapters();
  const today = useSiteDate();
  const checklists = useChecklists();
  const [loadedDayCount, setLoadedDayCount] = useState(0);
  const [isServerRequested, setIsServerRequested] = useState(false);
  const maxDayCount = Math.min(loadedDayCount + HISTORY_PAGE_DAY_COUNT, LOCAL_DAY_COUNT);
  const local = useLastResult(
    useLiveQuery(readRecentRuns, site.id, today, loadedDayCount, maxDayCount),
  );
  const server = runHistoryApi.useListRunHistoryInfiniteQuery(
    { orgId: org.id, siteId: site.id, toDate: addDaysToDate(today, -LOCAL_DAY_COUNT) },
    { skip: !isServerRequested },
  );
  const serverPages = server.currentData?.pages;
  const dayCount = (local?.dayCount ?? 0) + (serverPages?.length ?? 0) * HISTORY_PAGE_DAY_COUNT;

  const days = useMemo(() => {
    if (!checklists || !local) {
      return undefined;
    }
    const dates = Array.from({ length: dayCount }, (_, index) => addDaysToDate(today, -index));
    const overviews = [...local.overviews, ...(serverPages ?? []).flatMap(createRunOverviews)];
    return createHistoryDays(site, dates, checklists, overviews, timeProvider.now());
  }, [site, today, dayCount, checklists, local, serverPages, timeProvider]);

  function loadNextPage(): void {
    if (dayCount < LOCAL_DAY_COUNT) {
      setLoadedDayCount(dayCount);
    } else if (!isServerRequested) {
      // A new run must not shorten the device's last page, because the server's days follow it.
      setLoadedDayCount(LOCAL_DAY_COUNT);
      setIsServerRequested(true);
    } else {
      void (serverPages ? server.fetchNextPage() : server.refetch());
    }
  }

  const firstSiteDate = getPastSiteDate(site, new Date(site.createdAt));
  const hasNextPage = addDaysToDate(today, -dayCount) >= firstSiteDate;
  const source = dayCount < LOCAL_DAY_COUNT ? 'device' : 'server';
  return {
    days,
    dayCount,
    nextPageSource: hasNextPage ? source : null,
    isLoadingNextPage: server.isFetching,
    nextPageError: server.error,
    loadNextPage,
  };
}
