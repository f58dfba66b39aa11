import { useState } from 'react';
import { PAGE_SIZE } from '../../config/limits';
import type { Connection } from '../../database/client';
import { useLastResult } from './useLastResult';
import { useLiveQuery } from './useLiveQuery';

export interface PagedRows<Row> {
  /** Undefined until the first result. */
  rows: Row[] | undefined;
  /** True after a full page, and while a page loads. */
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/**
 * Runs a live query whose last parameter is a row limit, which grows a page at a time. The last
 * rows stay while a longer result, or one for other arguments, loads.
 */
export function usePagedQuery<Arguments extends unknown[], Row>(
  query: (connection: Connection, ...queryArguments: [...Arguments, number]) => Promise<Row[]>,
  ...queryArguments: Arguments
): PagedRows<Row> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const rows = useLiveQuery<[...Arguments, number], Row[]>(query, ...queryArguments, limit);

  function loadNextPage(): void {
    if (rows?.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return {
    rows: useLastResult(rows),
    hasNextPage: rows === undefined || rows.length === limit,
    loadNextPage,
  };
}
