import type { Schemas } from '../types/api';
import { getDueInstant, getSiteDate } from './siteTime';

export type SiteClocks = Pick<Schemas['SiteDocument'], 'timezone' | 'dayStart' | 'clockHistory'>;

type SiteClock = Pick<SiteClocks, 'timezone' | 'dayStart'>;

/** Returns the time zone and start of day that the site had at `instant`. */
export function getClockAt(site: SiteClocks, instant: Date): SiteClock {
  return site.clockHistory.find(clock => instant < new Date(clock.replacedAt)) ?? site;
}

export function getPastSiteDate(site: SiteClocks, instant: Date): string {
  const { timezone, dayStart } = getClockAt(site, instant);
  return getSiteDate(instant, timezone, dayStart);
}

/** A due time that had passed when the site's clock was changed does not move. */
export function getPastDueInstant(site: SiteClocks, date: string, dueTime: string | null): Date {
  for (const clock of site.clockHistory) {
    const dueAt = getDueInstant(date, dueTime, clock.timezone, clock.dayStart);
    if (dueAt <= new Date(clock.replacedAt)) {
      return dueAt;
    }
  }
  return getDueInstant(date, dueTime, site.timezone, site.dayStart);
}
