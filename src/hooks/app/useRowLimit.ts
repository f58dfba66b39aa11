import { useState } from 'react';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export interface RowLimit {
  rowLimit: number;
  raiseRowLimit: () => void;
}

/** How many rows a section shows before its "Show more" row. */
export function useRowLimit(): RowLimit {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  return { rowLimit, raiseRowLimit: () => setRowLimit(rowLimit + PAGE_ROW_COUNT) };
}
