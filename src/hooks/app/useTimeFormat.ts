import { useContext, useMemo } from 'react';
import { getSiteDate } from '../../domain/siteTime';
import { createTimeFormat, type DisplayZone, type TimeFormat } from '../../domain/timeFormat';
import { WorkspaceContext } from '../sites/useWorkspace';
import { useAdapters } from './useAdapters';
import { useNow } from './useNow';

/** Formats times in `displayZone`: by default the active site's, or the phone's when there is none. */
export function useTimeFormat(displayZone?: DisplayZone): TimeFormat {
  const { timeProvider } = useAdapters();
  const activeSite = useContext(WorkspaceContext)?.site;
  const zone = displayZone ?? activeSite ?? timeProvider.getTimeZone();
  const uses24HourClock = timeProvider.uses24HourClock();
  const today = getSiteDate(useNow(), typeof zone === 'string' ? zone : zone.timezone);
  return useMemo(
    () => createTimeFormat(zone, uses24HourClock, today),
    [zone, uses24HourClock, today],
  );
}
