import { randomUUID } from 'node:crypto';
import type { Connection, Operation } from '../../src/database/client';
import { findOpenWorkSession, listUpcomingShifts } from '../../src/database/queries/attendance';
import {
  findRunRecord,
  listChecklists,
  listRunOverviews,
  listUnfinishedRunOverviews,
} from '../../src/database/queries/checklists';
import { listColleagueHandovers } from '../../src/database/queries/handovers';
import { listUserShifts } from '../../src/database/queries/shifts';
import { findTaskRecord } from '../../src/database/queries/taskRecord';
import {
  countTaskComments,
  listFinishedTasks,
  listOpenTasks,
} from '../../src/database/queries/tasks';
import { shifts, timeEntries } from '../../src/database/schema/attendance';
import { handovers } from '../../src/database/schema/handovers';
import { responses, runs } from '../../src/database/schema/runs';
import { comments, tasks } from '../../src/database/schema/tasks';
import { addDaysToDate } from '../../src/domain/siteTime';
import type { WriteContext } from '../../src/services/writeContext';
import type { PublishedTemplate } from '../api/templates';
import { createStoredTask } from './storedTasks';
import { createItem, seedTemplate } from './templates';
import { COLLEAGUE_ID, ORG_ID, SITE_ID, USER_ID } from './workspace';

const TODAY = '2026-06-15';
const YESTERDAY = addDaysToDate(TODAY, -1);
const SHIFT_HOURS = ['06', '12', '18'];
const SITE_COLUMNS = { orgId: ORG_ID, siteId: SITE_ID, syncVersion: 1 };

/** The queries that each screen runs when it opens. Each shows the same rows at any `dayCount`. */
export const SCREEN_QUERIES: Record<string, Operation<unknown>> = {
  async home(connection) {
    await findOpenWorkSession(connection, { userId: USER_ID, orgId: ORG_ID }, null);
    await listUpcomingShifts(connection, USER_ID, SITE_ID, YESTERDAY);
    await listUserShifts(connection, USER_ID, ORG_ID, YESTERDAY);
    await listColleagueHandovers(connection, SITE_ID, USER_ID, YESTERDAY);
    await listChecklists(connection, ORG_ID);
    await listRunOverviews(connection, SITE_ID, TODAY, TODAY);
    await listOpenTasks(connection, SITE_ID);
  },
  async tasks(connection) {
    await listOpenTasks(connection, SITE_ID);
    await listFinishedTasks(connection, SITE_ID, { assigneeIds: [], searchText: '' }, 30);
    await countTaskComments(connection, SITE_ID, []);
  },
  async finished_tasks(connection) {
    const filter = { assigneeIds: null, searchText: '' };
    const page = await listFinishedTasks(connection, SITE_ID, filter, 30);
    const taskIds = page.map(({ id }) => id);
    await countTaskComments(connection, SITE_ID, taskIds);
  },
  task_record: connection => findTaskRecord(connection, `task-${TODAY}-0`),
  async history(connection) {
    await listChecklists(connection, ORG_ID);
    await listUnfinishedRunOverviews(connection, SITE_ID);
    await listRunOverviews(connection, SITE_ID, addDaysToDate(TODAY, -9), TODAY);
  },
  run_record: connection => findRunRecord(connection, `run-${TODAY}T06:00:00.000Z`),
};

async function insertRun(connection: Connection, template: PublishedTemplate, instant: string) {
  const runId = `run-${instant}`;
  const columns = { ...SITE_COLUMNS, templateVersionId: template.versionId, userId: USER_ID };
  await connection.insert(runs).values({
    ...columns,
    id: runId,
    templateId: template.templateId,
    templateVersion: 1,
    schedule: 'adhoc',
    forDate: instant.slice(0, 10),
    status: 'completed',
    startedAt: instant,
  });
  const answer = { ...columns, runId, value: true, result: 'pass', answeredAt: instant } as const;
  await connection
    .insert(responses)
    .values(template.items.map(item => ({ ...answer, id: randomUUID(), itemId: item.id })));
}

function insertHandover(connection: Connection, instant: string) {
  return connection.insert(handovers).values({
    ...SITE_COLUMNS,
    id: randomUUID(),
    fromUserId: COLLEAGUE_ID,
    fromTimeEntryId: randomUUID(),
    periodStart: instant,
    note: 'Nothing to report',
    carriedTaskIds: [],
    incidentIds: [],
    createdAt: instant,
  });
}

/** Today's work session is still open. */
async function insertWorkSession(connection: Connection, date: string) {
  const [start, end] = [`${date}T06:00:00.000Z`, `${date}T14:00:00.000Z`];
  const [shiftId, clockInId] = [randomUUID(), randomUUID()];
  const columns = { ...SITE_COLUMNS, userId: USER_ID };
  const period = { scheduledStart: start, scheduledEnd: end, updatedAt: start };
  await connection.insert(shifts).values({ ...columns, ...period, id: shiftId, cancelled: false });
  const entry = { ...columns, shiftId, insideFence: true, flagged: false, flags: [] };
  await connection
    .insert(timeEntries)
    .values({ ...entry, id: clockInId, type: 'in', deviceTime: start });
  if (date !== TODAY) {
    await connection
      .insert(timeEntries)
      .values({ ...entry, id: randomUUID(), type: 'out', clockInId, deviceTime: end });
  }
}

/** The tasks of the last two days are open. */
async function insertTasks(connection: Connection, date: string) {
  const dayTasks = Array.from({ length: 10 }, (_, index) =>
    createStoredTask({
      id: `task-${date}-${index}`,
      status: date >= YESTERDAY ? 'open' : 'done',
      statusUpdatedAt: `${date}T12:0${index}:00.000Z`,
    }),
  );
  await connection.insert(tasks).values(dayTasks);
  const comment = { ...SITE_COLUMNS, authorId: USER_ID, body: 'On it', createdAt: date };
  await connection
    .insert(comments)
    .values(dayTasks.map(task => ({ ...comment, id: randomUUID(), taskId: task.id })));
}

/** Stores `dayCount` days of one site: a work session, 3 runs, 3 handovers and 10 tasks a day. */
export async function seedHistory(context: WriteContext, dayCount: number) {
  const items = Array.from({ length: 12 }, () => createItem());
  const template = await seedTemplate(context, { items });
  await context.database.write(async transaction => {
    for (let age = dayCount - 1; age >= 0; age--) {
      const date = addDaysToDate(TODAY, -age);
      await insertWorkSession(transaction, date);
      await insertTasks(transaction, date);
      for (const hour of SHIFT_HOURS) {
        await insertRun(transaction, template, `${date}T${hour}:00:00.000Z`);
        await insertHandover(transaction, `${date}T${hour}:00:00.000Z`);
      }
    }
  });
}
