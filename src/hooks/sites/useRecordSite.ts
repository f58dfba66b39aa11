import type { TimeFormat } from '../../domain/timeFormat';
import { useTimeFormat } from '../app/useTimeFormat';
import { useWorkspace } from './useWorkspace';

export interface RecordSite {
  siteName: string;
  timeZone: string;
  timeFormat: TimeFormat;
}

/** Describes the site of a record, which may not be the active one or have synced yet. */
export function useRecordSite(siteId: string): RecordSite {
  const { sites, site: activeSite } = useWorkspace();
  const site = sites.find(({ id }) => id === siteId);
  const timeZone = (site ?? activeSite).timezone;
  return { siteName: site?.name ?? 'Another site', timeZone, timeFormat: useTimeFormat(timeZone) };
}
