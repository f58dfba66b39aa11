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

/** A change of clock moves no due time that had passed, and moves none into the past. */
export function getSiteDueInstant(site: SiteClocks, date: string, dueTime: string | null): Date {
  let dueAt = getDueInstant(date, dueTime, site.timezone, site.dayStart);
  for (const clock of [...site.clockHistory].reverse()) {
    const earlierDueAt = getDueInstant(date, dueTime, clock.timezone, clock.dayStart);
    const replacedAt = new Date(clock.replacedAt);
    if (earlierDueAt <= replacedAt || dueAt <= replacedAt) {
      dueAt = earlierDueAt;
    }
  }
  return dueAt;
}
