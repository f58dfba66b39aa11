import { useMemo } from 'react';
import { type ChecklistRow, createDayRows } from '../../database/projections/checklistRows';
import { listDailyRunOverviews } from '../../database/queries/checklists';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
import { useWorkspace } from '../sites/useWorkspace';
import { useChecklists } from './useChecklists';
import { useSiteDate } from './useSiteDate';

export interface TodayChecklistSummary {
  /** What is left to do, earliest first, then what is done. */
  rows: ChecklistRow[];
  doneCount: number;
  totalCount: number;
}

/** Returns the active site's daily checklists for its current date, or undefined while loading. */
export function useTodayChecklists(): TodayChecklistSummary | undefined {
  const { site } = useWorkspace();
  const now = useNow();
  const today = useSiteDate();
  const checklists = useChecklists();
  const overviews = useLiveQuery(listDailyRunOverviews, site.id, today);

  return useMemo(() => {
    if (!checklists || !overviews) {
      return undefined;
    }
    const dayRows = createDayRows(site, today, checklists, overviews, now);
    const openRows = dayRows.filter(row => row.state === 'due' || row.state === 'overdue');
    const doneRows = dayRows.filter(row => row.state === 'done');
    const rows = [...openRows, ...doneRows];
    return { rows, doneCount: doneRows.length, totalCount: rows.length };
  }, [site, today, checklists, overviews, now]);
}
