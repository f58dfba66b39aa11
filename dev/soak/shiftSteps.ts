import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { findOpenWorkSession } from '../../src/database/queries/attendance';
import { listOpenTasks } from '../../src/database/queries/tasks';
import { shifts } from '../../src/database/schema/attendance';
import { handovers, incidents } from '../../src/database/schema/handovers';
import { members } from '../../src/database/schema/organisation';
import { requireManager } from '../../src/services/access';
import { updateHandoverDraft } from '../../src/services/handoverDrafts';
import { acknowledgeHandover } from '../../src/services/handovers';
import { insertIncident, resolveIncident } from '../../src/services/incidents';
import { editShift, planShift } from '../../src/services/shifts';
import { clockIn, clockOut } from '../../src/services/timeEntries';
import { createPosition } from '../standIns/simulatedDevice';
import type { Device } from './device';
import { selectRandomRow, type WorkContext, type WorkStep } from './stepContext';
import { buildTask } from './taskSteps';

const SHIFT_LENGTH_MS = 8 * 3_600_000;

async function toggleClock({
  device: { context },
  random,
  site,
  text,
}: WorkContext): Promise<void> {
  const id = randomUUID();
  const position = createPosition(random.nextElement([20, 500]));
  const evidence = { locationFix: { ...position, mocked: false }, reason: text };
  const workSession = await context.database.read(connection =>
    findOpenWorkSession(connection, context, null),
  );
  if (!workSession) {
    return clockIn(context, { id, site, reportedClockIn: null, ...evidence });
  }
  const siteId = workSession.site.id;
  const openTasks = await context.database.read(connection => listOpenTasks(connection, siteId));
  await updateHandoverDraft(context, { clockInId: workSession.clockIn.id, siteId }, () => ({
    carriedTaskIds: openTasks.map(task => task.id),
    newTasks: [buildTask(siteId, text, null)],
  }));
  await clockOut(context, { id, workSession, departure: evidence, note: text });
}

async function selectPlannedUserId(step: WorkContext): Promise<string> {
  const { context } = step.device;
  await context.database.read(connection => requireManager(connection, context));
  const member = await selectRandomRow(step, connection =>
    connection.select().from(members).orderBy(members.displayName),
  );
  return member.userId;
}

export function planShiftNow({ context, activeSiteId }: Device, userId: string): Promise<void> {
  const start = context.timeProvider.now();
  const scheduledEnd = new Date(start.getTime() + SHIFT_LENGTH_MS).toISOString();
  const assignment = { userId, scheduledStart: start.toISOString(), scheduledEnd };
  return planShift(context, { id: randomUUID(), siteId: activeSiteId }, assignment);
}

export const SHIFT_STEPS = {
  toggleClock: { weight: 6, run: toggleClock },
  acknowledgeHandover: {
    weight: 1,
    async run(step) {
      const handover = await selectRandomRow(step, connection =>
        connection
          .select()
          .from(handovers)
          .where(eq(handovers.siteId, step.site.id))
          .orderBy(handovers.note),
      );
      await acknowledgeHandover(step.device.context, handover, 'a colleague');
    },
  },
  reportIncident: {
    weight: 1,
    async run({ device, site, text }) {
      const photos = [await device.capturePhoto()];
      const incident = { id: randomUUID(), siteId: site.id, description: text, photos };
      await device.context.database.write(transaction =>
        insertIncident(transaction, device.context, { ...incident, severity: 'low' }),
      );
    },
  },
  resolveIncident: {
    weight: 1,
    async run(step) {
      const { id } = await selectRandomRow(step, connection =>
        connection
          .select()
          .from(incidents)
          .where(eq(incidents.siteId, step.site.id))
          .orderBy(incidents.description),
      );
      await resolveIncident(step.device.context, id, step.text);
    },
  },
  planShift: {
    weight: 2,
    run: async step => planShiftNow(step.device, await selectPlannedUserId(step)),
  },
  reassignShift: {
    weight: 2,
    async run(step) {
      const userId = await selectPlannedUserId(step);
      const shift = await selectRandomRow(step, connection =>
        connection
          .select()
          .from(shifts)
          .where(eq(shifts.siteId, step.site.id))
          .orderBy(shifts.scheduledStart),
      );
      await editShift(step.device.context, shift, { ...shift, userId });
    },
  },
} satisfies Record<string, WorkStep>;
