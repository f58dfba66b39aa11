import { getClockAt } from '../../domain/clockHistory';
import type { TimeFormat } from '../../domain/timeFormat';
import { useTimeFormat } from '../app/useTimeFormat';
import { useWorkspace } from './useWorkspace';

export interface RecordSite {
  siteName: string;
  timeZone: string;
  timeFormat: TimeFormat;
}

/**
 * Describes the site of a record, which may not be the active one or have synced yet. With
 * `recordedAt`, the time zone is the one that the site had then.
 */
export function useRecordSite(siteId: string, recordedAt?: string): RecordSite {
  const { sites, site: activeSite } = useWorkspace();
  const site = sites.find(({ id }) => id === siteId);
  const clocks = site ?? activeSite;
  const { timezone: timeZone } = recordedAt ? getClockAt(clocks, new Date(recordedAt)) : clocks;
  const timeFormat = useTimeFormat(recordedAt ? timeZone : clocks);
  return { siteName: site?.name ?? 'Another site', timeZone, timeFormat };
}
