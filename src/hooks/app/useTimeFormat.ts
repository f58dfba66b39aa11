import { useContext, useMemo } from 'react';
import { getSiteDate } from '../../domain/siteTime';
import { createTimeFormat, type TimeFormat } from '../../domain/timeFormat';
import { WorkspaceContext } from '../sites/useWorkspace';
import { useAdapters } from './useAdapters';
import { useNow } from './useNow';

/** Formats times in `timeZone`: by default the active site's, or the phone's when there is none. */
export function useTimeFormat(timeZone?: string): TimeFormat {
  const { timeProvider } = useAdapters();
  const activeSite = useContext(WorkspaceContext)?.site;
  const zone = timeZone ?? activeSite?.timezone ?? timeProvider.getTimeZone();
  const uses24HourClock = timeProvider.uses24HourClock();
  const today = getSiteDate(useNow(), zone);
  return useMemo(
    () => createTimeFormat(zone, uses24HourClock, today),
    [zone, uses24HourClock, today],
  );
}
