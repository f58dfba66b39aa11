import { useState } from 'react';
import { HISTORY_WINDOW_MS } from '../../config/sync';
import { handoverHistoryApi, type HistoryCollection } from '../../store/api/handoverHistoryApi';
import type { Schemas } from '../../types/api';
import { useNow } from '../app/useNow';
import { useWorkspace } from '../sites/useWorkspace';

export interface OlderRecords {
  pages: Schemas['DocumentSet'][];
  hasNextPage: boolean;
  isLoading: boolean;
  error: unknown;
  loadNextPage: () => void;
}

/** Reads what has left the device's history window from the server, on request. */
export function useOlderRecords(collection: HistoryCollection): OlderRecords {
  const { org, site } = useWorkspace();
  const siteAgeMs = useNow().getTime() - Date.parse(site.createdAt);
  const [isRequested, setIsRequested] = useState(false);
  const query = handoverHistoryApi.useListOlderRecordsInfiniteQuery(
    { collection, orgId: org.id, siteId: site.id },
    { skip: !isRequested },
  );

  function loadNextPage(): void {
    if (!isRequested) {
      setIsRequested(true);
    } else if (query.currentData) {
      void query.fetchNextPage();
    } else {
      void query.refetch();
    }
  }

  return {
    pages: query.currentData?.pages.map(page => page.documents) ?? [],
    hasNextPage: query.currentData ? query.hasNextPage : siteAgeMs > HISTORY_WINDOW_MS,
    isLoading: query.isFetching,
    error: query.error,
    loadNextPage,
  };
}
