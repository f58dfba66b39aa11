import { useState } from 'react';
import type { Connection } from '../../database/client';
import { useLiveQuery } from './useLiveQuery';

export const PAGE_SIZE = 30;

export interface PagedRows<Row> {
  /** Undefined until the first page for these arguments. */
  rows: Row[] | undefined;
  /** True after a full page, and while a page loads. */
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/**
 * Runs a live query whose last parameter is a row limit, which grows a page at a time. The earlier
 * pages stay while the next one loads, and other arguments start from the first page.
 */
export function usePagedQuery<Arguments extends unknown[], Row>(
  query: (connection: Connection, ...queryArguments: [...Arguments, number]) => Promise<Row[]>,
  ...queryArguments: Arguments
): PagedRows<Row> {
  const argumentsKey = JSON.stringify(queryArguments);
  const [paging, setPaging] = useState<{ argumentsKey: string; loadedRows: Row[] }>();
  const loadedRows = paging?.argumentsKey === argumentsKey ? paging.loadedRows : undefined;
  const limit = (loadedRows?.length ?? 0) + PAGE_SIZE;
  const rows = useLiveQuery<[...Arguments, number], Row[]>(query, ...queryArguments, limit);

  function loadNextPage(): void {
    if (rows?.length === limit) {
      setPaging({ argumentsKey, loadedRows: rows });
    }
  }

  return {
    rows: rows ?? loadedRows,
    hasNextPage: rows === undefined || rows.length === limit,
    loadNextPage,
  };
}
