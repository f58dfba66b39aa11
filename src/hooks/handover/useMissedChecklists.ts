import { useMemo } from 'react';
import { HISTORY_WINDOW_MS } from '../../config/sync';
import { type ChecklistRow, createDayRows } from '../../database/projections/checklistRows';
import type { RunOverview } from '../../database/projections/runOverviews';
import { listChecklists, listRunOverviews } from '../../database/queries/checklists';
import type { Handover } from '../../database/schema/handovers';
import { getPastSiteDate } from '../../domain/clockHistory';
import { addDaysToDate } from '../../domain/siteTime';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
import { useChecklists } from '../checklists/useChecklists';
import { useWorkspace } from '../sites/useWorkspace';

/**
 * Returns the daily checklists that are still not done and that fell due during the handover's
 * period or earlier on its last day. `serverOverviews` replaces the device's runs.
 */
export function useMissedChecklists(
  { periodStart, createdAt }: Handover,
  serverOverviews: RunOverview[] | undefined,
): ChecklistRow[] {
  const { site } = useWorkspace();
  const now = useNow();
  const syncedChecklists = useChecklists();
  const orgChecklists = useLiveQuery(listChecklists, site.orgId);
  const checklists = serverOverviews ? orgChecklists : syncedChecklists;
  // The device holds no runs before its history window, so those days cannot be judged.
  const earliestMs = serverOverviews ? 0 : now.getTime() - HISTORY_WINDOW_MS;
  const startMs = Math.max(Date.parse(periodStart), earliestMs);
  const endMs = Math.min(Date.parse(createdAt), now.getTime());
  const fromDate = getPastSiteDate(site, new Date(startMs));
  const toDate = getPastSiteDate(site, new Date(endMs));
  const localOverviews = useLiveQuery(listRunOverviews, site.id, fromDate, toDate);
  const overviews = serverOverviews ?? localOverviews;

  return useMemo(() => {
    if (!checklists || !overviews) {
      return [];
    }
    const rows: ChecklistRow[] = [];
    for (let date = fromDate; date <= toDate; date = addDaysToDate(date, 1)) {
      rows.push(...createDayRows(site, date, checklists, overviews, now));
    }
    return rows.filter(({ state, date, sortTime, checklist }) => {
      const dueMs = Date.parse(sortTime);
      const isInPeriod = dueMs <= endMs && (dueMs >= startMs || date === toDate);
      const existedWhenDue = checklist !== null && Date.parse(checklist.template.createdAt) < dueMs;
      return (state === 'missed' || state === 'overdue') && isInPeriod && existedWhenDue;
    });
  }, [site, checklists, overviews, now, fromDate, toDate, startMs, endMs]);
}
