import { randomUUID } from 'node:crypto';
import { createClockIn, listTimeEntries, seedClockIn } from '../../../dev/testing/attendance';
import { createNewIncident, seedHandover, seedIncident } from '../../../dev/testing/handovers';
import { listOutboxEntries } from '../../../dev/testing/outbox';
import { seedStoredTask } from '../../../dev/testing/storedTasks';
import { createWriteContext, SITE_ID, TEST_SITE, USER_ID } from '../../../dev/testing/workspace';
import { listEntrySummaries } from '../../database/queries/outbox';
import { handovers } from '../../database/schema/handovers';
import { EMPTY_TASK_FORM } from '../../domain/taskForm';
import { type HandoverDraft, readHandoverDraft, updateHandoverDraft } from '../handoverDrafts';
import { acknowledgeHandover } from '../handovers';
import { selectSendableEntries } from '../sync/dependencies';
import { clockOut } from '../timeEntries';
import { discardUnsentHandover, listUnsentHandovers, sendUnsentHandover } from '../unsentHandovers';
import type { WriteContext } from '../writeContext';

const CLOCK_IN = createClockIn({ deviceTime: '2020-01-11T06:00:00.000Z' });
const ADDRESS = { clockInId: CLOCK_IN.id, siteId: SITE_ID };
const NEW_TASK = {
  ...EMPTY_TASK_FORM,
  id: randomUUID(),
  siteId: SITE_ID,
  title: 'Call the engineer',
  source: 'handover' as const,
};

let context: WriteContext;

beforeEach(async () => {
  context = await createWriteContext();
  await seedClockIn(context, CLOCK_IN);
});

async function clockOutWithDraft(draft: Partial<HandoverDraft>) {
  await updateHandoverDraft(context, ADDRESS, () => draft);
  await clockOut(context, {
    id: randomUUID(),
    workSession: { clockIn: CLOCK_IN, site: TEST_SITE, shift: null },
    departure: { statedTime: new Date('2020-01-11T14:00:00Z') },
    note: 'All fine',
  });
  return context.database.read(connection => connection.select().from(handovers).get());
}

function readDraft() {
  return context.database.read(connection => readHandoverDraft(connection, CLOCK_IN.id));
}

describe('a clock-out with a draft', () => {
  it('queues each record before the handover that names it', async () => {
    await clockOutWithDraft({ newTasks: [NEW_TASK], newIncidents: [createNewIncident(1)] });

    const collections = (await listOutboxEntries(context)).map(entry => entry.collection);
    expect(collections).toEqual(['timeEntries', 'tasks', 'incidents', 'media', 'handovers']);
  });

  it('carries only the chosen tasks that are still open', async () => {
    const openTaskId = await seedStoredTask(context);
    const doneTaskId = await seedStoredTask(context, { status: 'done' });
    await seedStoredTask(context);

    const handover = await clockOutWithDraft({ carriedTaskIds: [openTaskId, doneTaskId] });

    expect(handover?.carriedTaskIds).toEqual([openTaskId]);
  });

  it('carries its new tasks', async () => {
    const handover = await clockOutWithDraft({ newTasks: [NEW_TASK] });

    expect(handover?.carriedTaskIds).toEqual([NEW_TASK.id]);
  });

  it('names the incidents that the user reported during the work session', async () => {
    const incidentId = await seedIncident(context, { reporterId: USER_ID });
    await seedIncident(context, { reporterId: USER_ID, createdAt: '2020-01-10T09:00:00.000Z' });
    await seedIncident(context);

    expect((await clockOutWithDraft({}))?.incidentIds).toEqual([incidentId]);
  });

  it('still sends the time entry and the note when a task and an incident are rejected', async () => {
    await clockOutWithDraft({ newTasks: [NEW_TASK], newIncidents: [createNewIncident(1)] });
    const entries = (await context.database.read(listEntrySummaries)).map(entry =>
      ['tasks', 'incidents'].includes(entry.collection)
        ? { ...entry, state: 'failed' as const }
        : entry,
    );

    const collections = selectSendableEntries(entries).map(entry => entry.collection);

    expect(collections).toEqual(['timeEntries', 'handovers']);
  });

  describe('of which one part fails', () => {
    beforeEach(async () => {
      const draft = { newTasks: [NEW_TASK], newIncidents: [createNewIncident(6)] };
      await expect(clockOutWithDraft(draft)).rejects.toMatchObject({ code: 'media_limit_reached' });
    });

    it('stores no clock-out', async () => {
      expect(await listTimeEntries(context)).toMatchObject([{ type: 'in' }]);
    });

    it('queues nothing', async () => {
      expect(await listOutboxEntries(context)).toEqual([]);
    });

    it('keeps the draft', async () => {
      expect((await readDraft()).newTasks).toEqual([NEW_TASK]);
    });
  });

  it('deletes the draft', async () => {
    await clockOutWithDraft({ newTasks: [NEW_TASK] });

    expect((await readDraft()).newTasks).toEqual([]);
  });
});

describe('the draft of a work session that was closed elsewhere', () => {
  const incident = createNewIncident(1);

  function listUnsent(openClockInId: string | null = null) {
    return context.database.read(connection =>
      listUnsentHandovers(connection, context.orgId, openClockInId),
    );
  }

  beforeEach(() =>
    updateHandoverDraft(context, ADDRESS, () => ({
      note: 'Bread is late',
      newTasks: [NEW_TASK],
      newIncidents: [incident],
    })),
  );

  it('is not listed while its work session is open', async () => {
    expect(await listUnsent(CLOCK_IN.id)).toEqual([]);
  });

  it('sends each of its parts', async () => {
    const [draft] = await listUnsent();

    await sendUnsentHandover(context, draft!);

    expect(await listOutboxEntries(context)).toMatchObject([
      { docId: NEW_TASK.id },
      { docId: incident.id },
      { collection: 'media' },
      { collection: 'tasks', payload: { description: 'Bread is late' } },
    ]);
  });

  it('is sent once for a double tap', async () => {
    const [draft] = await listUnsent();

    await Promise.all([1, 2].map(() => sendUnsentHandover(context, draft!)));

    expect(await listOutboxEntries(context)).toHaveLength(4);
  });

  it('loses its photo files when it is discarded', async () => {
    const remove = jest.fn();

    await discardUnsentHandover(context, { remove }, CLOCK_IN.id);

    expect(remove.mock.calls).toEqual([[incident.photos[0]!.localPath]]);
  });
});

it('queues one acknowledgement for a double tap', async () => {
  const handover = await seedHandover(context);

  await Promise.all([1, 2].map(() => acknowledgeHandover(context, handover, 'Jon Park')));

  expect(await listOutboxEntries(context)).toMatchObject([{ collection: 'acknowledgements' }]);
});
