import { and, between, eq, inArray } from 'drizzle-orm';
import { canAccessSite } from '../../domain/permissions';
import type { SiteAgenda } from '../../domain/reminders';
import { addDaysToDate, getSiteDate } from '../../domain/siteTime';
import { OPEN_TASK_STATUSES } from '../../domain/tasks';
import type { Connection } from '../client';
import { shifts, timeEntries } from '../schema/attendance';
import type { Site } from '../schema/organisation';
import { runs } from '../schema/runs';
import { tasks } from '../schema/tasks';
import { templates } from '../schema/templates';
import { findOpenWorkSession, listUpcomingShifts } from './attendance';
import { listChecklists } from './checklists';
import { listOrgDirectories } from './organisation';
import { listLoadedStreamIds } from './streams';

const CHECKLIST_DAY_COUNT = 7;

/** A cheap query for `Database.watch`, which reruns it when one of these tables changes. */
export async function probeAgendaTables(connection: Connection): Promise<void> {
  for (const table of [shifts, timeEntries, tasks, runs, templates]) {
    await connection.select({ id: table.id }).from(table).limit(1);
  }
}

async function readSiteWork(
  connection: Connection,
  userId: string,
  site: Site,
  now: Date,
): Promise<Omit<SiteAgenda, 'workSession' | 'templates'>> {
  const today = getSiteDate(now, site.timezone, site.dayStart);
  const lastDate = addDaysToDate(today, CHECKLIST_DAY_COUNT - 1);
  const ownTasks = await connection
    .select({ id: tasks.id, title: tasks.title, dueAt: tasks.dueAt })
    .from(tasks)
    .where(
      and(
        eq(tasks.siteId, site.id),
        inArray(tasks.status, OPEN_TASK_STATUSES),
        eq(tasks.assigneeId, userId),
      ),
    );
  const completedRuns = await connection
    .select({ id: runs.id })
    .from(runs)
    .where(
      and(
        eq(runs.siteId, site.id),
        between(runs.forDate, today, lastDate),
        eq(runs.status, 'completed'),
      ),
    );
  return {
    site,
    dates: Array.from({ length: CHECKLIST_DAY_COUNT }, (_, index) => addDaysToDate(today, index)),
    shifts: await listUpcomingShifts(connection, userId, site.id, now.toISOString()),
    tasks: ownTasks,
    completedRunIds: completedRuns.map(run => run.id),
  };
}

/** Returns what is ahead of the user at each site on this device, which are at most 10. */
export async function listSiteAgendas(
  connection: Connection,
  userId: string,
  now: Date,
): Promise<SiteAgenda[]> {
  const loadedIds = await listLoadedStreamIds(connection);
  const agendas: SiteAgenda[] = [];
  for (const { org, member, sites } of await listOrgDirectories(connection, userId)) {
    const workSession = await findOpenWorkSession(connection, { userId, orgId: org.id }, null);
    const checklists = await listChecklists(connection, org.id);
    const ownSites = sites.filter(
      site => loadedIds.includes(site.id) && !site.archived && canAccessSite(member, site.id),
    );
    for (const site of ownSites) {
      agendas.push({
        ...(await readSiteWork(connection, userId, site, now)),
        workSession: workSession?.site.id === site.id ? workSession : null,
        templates: checklists.map(({ template }) => template),
      });
    }
  }
  return agendas;
}
