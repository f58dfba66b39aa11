import { randomUUID } from 'node:crypto';
import type { Connection } from '../../src/database/client';
import { shifts, timeEntries } from '../../src/database/schema/attendance';
import { acknowledgements, handovers, incidents } from '../../src/database/schema/handovers';
import { responses, type Run, runs } from '../../src/database/schema/runs';
import { comments, tasks } from '../../src/database/schema/tasks';
import { addDaysToDate } from '../../src/domain/siteTime';
import type { WriteContext } from '../../src/services/writeContext';
import { MINUTE_MS } from '../../src/utils/durations';
import type { PublishedTemplate } from '../api/templates';
import { createStoredTask } from './storedTasks';
import { createItem, seedTemplate } from './templates';
import { COLLEAGUE_ID, ORG_ID, SITE_ID, SUPERVISOR_ID, USER_ID } from './workspace';

export const TODAY = '2026-06-15';
export const YESTERDAY = addDaysToDate(TODAY, -1);
const SHIFT_HOURS = ['06', '12', '18'];
const SITE_COLUMNS = { orgId: ORG_ID, siteId: SITE_ID, syncVersion: 1 };

function addMinutes(instant: string, minuteCount: number) {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

async function insertRun(
  connection: Connection,
  template: PublishedTemplate,
  instant: string,
  schedule: Run['schedule'],
) {
  const runId = `run-${instant}`;
  const columns = { ...SITE_COLUMNS, templateVersionId: template.versionId, userId: USER_ID };
  await connection.insert(runs).values({
    ...columns,
    id: runId,
    templateId: template.templateId,
    templateVersion: 1,
    schedule,
    forDate: instant.slice(0, 10),
    status: 'completed',
    startedAt: instant,
  });
  const answer = { ...columns, runId, value: true, result: 'pass', answeredAt: instant } as const;
  await connection
    .insert(responses)
    .values(template.items.map(item => ({ ...answer, id: randomUUID(), itemId: item.id })));
}

async function insertHandover(connection: Connection, instant: string) {
  const handoverId = `handover-${instant}`;
  await connection.insert(acknowledgements).values({
    ...SITE_COLUMNS,
    id: randomUUID(),
    handoverId,
    userId: SUPERVISOR_ID,
    createdAt: instant,
  });
  await connection.insert(handovers).values({
    ...SITE_COLUMNS,
    id: handoverId,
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
  const [shiftId, clockInId] = [`shift-${date}`, `clock-in-${date}`];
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
async function insertTasks(connection: Connection, date: string, taskCount: number) {
  const dayTasks = Array.from({ length: taskCount }, (_, index) =>
    createStoredTask({
      id: `task-${date}-${index}`,
      status: date >= YESTERDAY ? 'open' : 'done',
      statusUpdatedAt: addMinutes(`${date}T12:00:00.000Z`, index),
    }),
  );
  await connection.insert(tasks).values(dayTasks);
  const comment = { ...SITE_COLUMNS, authorId: USER_ID, body: 'On it', createdAt: date };
  await connection
    .insert(comments)
    .values(dayTasks.map(task => ({ ...comment, id: randomUUID(), taskId: task.id })));
}

/** The incidents of the last two days are unresolved. */
function insertIncident(connection: Connection, instant: string) {
  return connection.insert(incidents).values({
    ...SITE_COLUMNS,
    id: `incident-${instant}`,
    reporterId: USER_ID,
    severity: 'low',
    description: 'Spill',
    createdAt: instant,
    resolved: instant < YESTERDAY,
  });
}

/**
 * Stores, for each day, the user's work session, and `recordMultiplier` times an incident, 3 runs,
 * 3 handovers and 10 tasks. The first 3 runs are daily, and the others ad hoc.
 */
export async function seedHistory(context: WriteContext, dayCount: number, recordMultiplier = 1) {
  const items = Array.from({ length: 12 }, () => createItem());
  const template = await seedTemplate(context, { items });
  await context.database.write(async transaction => {
    for (let age = dayCount - 1; age >= 0; age--) {
      const date = addDaysToDate(TODAY, -age);
      await insertWorkSession(transaction, date);
      await insertTasks(transaction, date, 10 * recordMultiplier);
      for (let index = 0; index < recordMultiplier; index++) {
        await insertIncident(transaction, addMinutes(`${date}T07:00:00.000Z`, index));
        for (const hour of SHIFT_HOURS) {
          const instant = addMinutes(`${date}T${hour}:00:00.000Z`, index);
          await insertRun(transaction, template, instant, index === 0 ? 'daily' : 'adhoc');
          await insertHandover(transaction, instant);
        }
      }
    }
  });
}
