import { joinDetails } from '../../utils/text';
import { useTimeFormat } from '../app/useTimeFormat';
import { useOrgDirectories } from '../sites/useWorkspace';

/** Returns where and when a change was made, such as "Canal Street · today 06:24". */
export function useQueueItemContext(item: { siteId: string | null; createdAt: string }): string {
  const site = useOrgDirectories()
    .flatMap(directory => directory.sites)
    .find(({ id }) => id === item.siteId);
  const { formatDayAndTime } = useTimeFormat(site);
  return joinDetails(site?.name, formatDayAndTime(item.createdAt));
}
