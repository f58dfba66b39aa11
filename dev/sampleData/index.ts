import type { Account } from '../api/account';
import { loadAttendance } from './attendance';
import { loadCorrectiveFixes } from './correctiveTasks';
import { loadHandovers } from './handovers';
import { loadIncidents } from './incidents';
import { createHarbourFoods, createLanternCoffee } from './organisations';
import type { SampleServices } from './people';
import { loadRuns } from './runs';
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

async function loadCafe(services: SampleServices, supervisor: Account, now: string): Promise<void> {
  const { sites, templates } = await createLanternCoffee(services, supervisor, now);
  for (const site of sites) {
    const shifts = await loadShifts(site);
    await loadAttendance(site, shifts);
    await loadCorrectiveFixes(site, await loadRuns(site, shifts, templates));
  }
}

/** Fills a server that has none of the test logins yet, through its public API alone. */
export async function loadSampleData(services: SampleServices): Promise<void> {
  const now = new Date().toISOString();
  const { sites, templates, dana } = await createHarbourFoods(services, now);
  await Promise.all([
    ...sites.map(site => loadStoreHistory(site, templates)),
    loadCafe(services, dana, now),
  ]);
}
