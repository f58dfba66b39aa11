import { getSiteDate } from '../../domain/siteTime';
import { useNow } from '../app/useNow';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the active site's date, and renders again when its day changes. */
export function useSiteDate(): string {
  const { site } = useWorkspace();
  return getSiteDate(useNow(), site.timezone, site.dayStart);
}
