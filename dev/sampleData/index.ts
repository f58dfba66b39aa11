import { loadAttendance } from './attendance';
import { loadCorrectiveFixes } from './correctiveTasks';
import { loadHandovers } from './handovers';
import { loadIncidents } from './incidents';
import { silenceOldNotifications } from './notifications';
import { createHarbourFoods, createLanternCoffee } from './organisations';
import type { SampleServices } from './people';
import { loadRuns } from './runs';
import { backdateServerTimes } from './serverTimes';
import { loadShifts } from './shifts';
import type { SampleSite } from './sites';
import { loadTasks } from './tasks';
import type { SampleTemplate } from './templates';

async function loadStoreHistory(site: SampleSite, templates: SampleTemplate[]): Promise<void> {
  const shifts = await loadShifts(site);
  const clockOuts = await loadAttendance(site, shifts);
  await loadCorrectiveFixes(site, await loadRuns(site, shifts, templates));
  const openTasks = await loadTasks(site, shifts);
  const incidents = await loadIncidents(site, shifts);
  await loadHandovers(site, clockOuts, openTasks, incidents);
}

async function loadCafeHistory(site: SampleSite, templates: SampleTemplate[]): Promise<void> {
  const shifts = await loadShifts(site);
  await loadAttendance(site, shifts);
  await loadCorrectiveFixes(site, await loadRuns(site, shifts, templates));
}

/** Fills a server that has none of the test logins yet. Its public API creates every record. */
export async function loadSampleData(services: SampleServices): Promise<void> {
  const now = new Date().toISOString();
  const retailer = await createHarbourFoods(services, now);
  const cafe = await createLanternCoffee(services, retailer.dana, now);
  await Promise.all([
    ...retailer.sites.map(site => loadStoreHistory(site, retailer.templates)),
    ...cafe.sites.map(site => loadCafeHistory(site, cafe.templates)),
  ]);
  for (const { orgId } of [retailer, cafe]) {
    await backdateServerTimes(services.databaseUrl, orgId);
    await silenceOldNotifications(services.databaseUrl, orgId);
  }
}
