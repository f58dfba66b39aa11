import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getClockOffsetMs,
  OTHER_SITE,
  seedClockIn,
  seedOtherSite,
} from '../../../../dev/testing/attendance';
import {
  createNewIncident,
  listOutboxEntries,
  seedHandover,
  seedIncident,
} from '../../../../dev/testing/handovers';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { startScriptedServer } from '../../../../dev/testing/scriptedServer';
import { seedStoredAnswer, seedStoredRun } from '../../../../dev/testing/storedRuns';
import { createItem, seedTemplate } from '../../../../dev/testing/templates';
import { createWriteContext, SITE_ID, USER_ID } from '../../../../dev/testing/workspace';
import { type Handover, incidents } from '../../../database/schema/handovers';
import { responses, runs } from '../../../database/schema/runs';
import { templateVersions } from '../../../database/schema/templates';
import { EMPTY_TASK_FORM } from '../../../domain/taskForm';
import { readHandoverDraft, updateHandoverDraft } from '../../../services/handoverDrafts';
import { findIncidentDraft, saveIncidentDraft } from '../../../services/incidentDrafts';
import type { WriteContext } from '../../../services/writeContext';
import { HomeScreen } from '../../home/HomeScreen';
import { IncidentDetailScreen } from '../../incidents/IncidentDetailScreen';
import { IncidentFormScreen } from '../../incidents/IncidentFormScreen';
import { HandoverDetailScreen } from '../HandoverDetailScreen';
import { HandoverTaskScreen } from '../HandoverTaskScreen';
import { WaitingHandoversScreen } from '../WaitingHandoversScreen';

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await waitFor(() => expect(button).toBeEnabled());
  fireEvent.press(button);
}

describe('a handover of 06:00 to 14:00', () => {
  const TEMPLATE_CREATED_AT = '2027-01-01T00:00:00.000Z';

  async function renderHandover(
    seed: (context: WriteContext) => Promise<unknown>,
    overrides: Partial<Handover> = {},
  ) {
    await renderScreen(HandoverDetailScreen, {
      params: { handoverId: 'handover' },
      device: { clockOffsetMs: getClockOffsetMs('2027-01-12T09:00:00Z') },
      seed: async context => {
        await seed(context);
        await seedHandover(context, {
          id: 'handover',
          periodStart: '2027-01-11T06:00:00.000Z',
          createdAt: '2027-01-11T14:00:00.000Z',
          ...overrides,
        });
      },
    });
  }

  it('lists only the checks that failed in its period', async () => {
    const items = [createItem({ label: 'Exit is clear' }), createItem({ label: 'Floor is dry' })];
    await renderHandover(async context => {
      const run = await seedStoredRun(
        context,
        await seedTemplate(context, { items }),
        '2027-01-11',
      );
      await seedStoredAnswer(context, run, items[0]!, { result: 'fail' });
      const answeredAt = '2027-01-11T15:00:00.000Z';
      await seedStoredAnswer(context, run, items[1]!, { result: 'fail', answeredAt });
    });

    expect(await screen.findByText('Exit is clear')).toBeVisible();
    expect(screen.queryByText('Floor is dry')).toBeNull();
  });

  it('lists only the checklists that were missed by its end', async () => {
    await renderHandover(async context => {
      const createdAt = TEMPLATE_CREATED_AT;
      await seedTemplate(context, { name: 'Midday clean', dueTime: '13:00', createdAt });
      await seedTemplate(context, { name: 'Closing checks', dueTime: '22:00', createdAt });
    });

    expect(await screen.findByText('Midday clean')).toBeVisible();
    expect(screen.queryByText('Closing checks')).toBeNull();
  });

  it('lists an earlier incident that is still unresolved', async () => {
    await renderHandover(context =>
      seedIncident(context, { createdAt: '2027-01-09T10:00:00.000Z' }),
    );

    expect(await screen.findByText('Leak under the sink')).toBeVisible();
  });

  it('names its site when another one is active', async () => {
    await renderHandover(seedOtherSite, { siteId: OTHER_SITE.id });

    expect(await screen.findByText('This is for Mill Road.')).toBeVisible();
  });

  it('offers its author no acknowledgement', async () => {
    await renderHandover(seedOtherSite, { fromUserId: USER_ID });

    await screen.findByText('Bread delivery is late');
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });
});

it('explains a handover that is not on an offline phone', async () => {
  await renderScreen(HandoverDetailScreen, {
    params: { handoverId: 'unknown' },
    device: { isOnline: false },
  });

  expect(await screen.findByText('This handover is not on this phone yet')).toBeVisible();
});

describe('a handover that is read from the server', () => {
  let server;
  beforeEach(async () => {
    server = await startScriptedServer();
  });
  afterEach(() => server.stop());

  async function createServerDocuments() {
    const context = await createWriteContext();
    const item = createItem({ label: 'Exit is clear' });
    const run = await seedStoredRun(
      context,
      await seedTemplate(context, { items: [item] }),
      '2027-01-11',
    );
    await seedStoredAnswer(context, run, item, { result: 'fail' });
    await seedIncident(context);
    const period = {
      periodStart: '2027-01-11T06:00:00.000Z',
      createdAt: '2027-01-11T14:00:00.000Z',
    };
    const handover = await seedHandover(context, period);
    return context.database.read(async connection => ({
      handovers: [handover],
      runs: await connection.select().from(runs),
      responses: await connection.select().from(responses),
      templateVersions: await connection.select().from(templateVersions),
      incidents: (await connection.select().from(incidents)).map(row => ({ ...row, mediaIds: [] })),
    }));
  }

  it.each([
    ['failed check', 'Exit is clear'],
    ['missed checklist', 'Midday clean'],
    ['unresolved incident', 'Leak under the sink'],
  ])('lists a %s', async (_, expectedText) => {
    server.respond('/handovers/old', { body: { documents: await createServerDocuments() } });

    await renderScreen(HandoverDetailScreen, {
      params: { handoverId: 'old' },
      serverUrl: server.url,
      device: { clockOffsetMs: getClockOffsetMs('2027-04-01T09:00:00Z') },
      seed: context =>
        seedTemplate(context, {
          name: 'Midday clean',
          dueTime: '13:00',
          createdAt: '2027-01-01T00:00:00.000Z',
        }),
    });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('a handover draft', () => {
  const ADDRESS = { clockInId: 'clock-in', siteId: SITE_ID };
  const task = {
    ...EMPTY_TASK_FORM,
    id: 'task',
    siteId: SITE_ID,
    title: 'Call',
    source: 'handover' as const,
  };
  const incident = createNewIncident(1);

  function seed(context: WriteContext) {
    return updateHandoverDraft(context, ADDRESS, () => ({
      newTasks: [task],
      newIncidents: [incident],
    }));
  }

  it('is offered on Home when its work session is no longer open', async () => {
    await renderScreen(HomeScreen, { seed });

    expect(await screen.findByText('Your handover was not sent')).toBeVisible();
  });

  it('takes an edit of its task', async () => {
    const { database } = await renderScreen(HandoverTaskScreen, {
      seed,
      params: { ...ADDRESS, taskId: task.id },
    });

    fireEvent.changeText(await screen.findByDisplayValue('Call'), 'Call the engineer');
    await pressButton('Save changes');

    await screen.findByText('Route: Tabs');
    const draft = await database.read(connection => readHandoverDraft(connection, 'clock-in'));
    expect(draft.newTasks).toEqual([{ ...task, title: 'Call the engineer' }]);
  });

  async function renderIncidentEdit() {
    const result = await renderScreen(IncidentFormScreen, {
      seed,
      params: { ...ADDRESS, incidentId: incident.id },
    });
    fireEvent.changeText(await screen.findByDisplayValue(incident.description), 'Glass, swept up');
    return result;
  }

  it('takes an edit of its incident', async () => {
    const { database } = await renderIncidentEdit();

    await pressButton('Save changes');

    await screen.findByText('Route: Tabs');
    const draft = await database.read(connection => readHandoverDraft(connection, 'clock-in'));
    expect(draft.newIncidents).toEqual([{ ...incident, description: 'Glass, swept up' }]);
  });

  it('keeps the photo files of an incident whose edit is discarded', async () => {
    const { adapters } = await renderIncidentEdit();
    const remove = jest.spyOn(adapters.files, 'remove');

    await pressButton('Close');
    await pressButton('Discard changes');

    await screen.findByText('Route: Tabs');
    expect(remove).not.toHaveBeenCalled();
  });
});

describe('waiting handovers', () => {
  function renderWaitingHandovers() {
    return renderScreen(WaitingHandoversScreen, {
      params: { handoverIds: ['latest', 'earlier'] },
      seed: async context => {
        await seedHandover(context, { id: 'latest', note: 'Nothing to report' });
        await seedHandover(context, { id: 'earlier', note: 'The freezer door sticks' });
      },
    });
  }

  it('shows the next one after an acknowledgement', async () => {
    await renderWaitingHandovers();

    await pressButton('Acknowledge');

    expect(await screen.findByText('The freezer door sticks')).toBeVisible();
  });

  it('can be closed without an acknowledgement', async () => {
    const { context } = await renderWaitingHandovers();
    await screen.findByText('Nothing to report');

    await pressButton('Close');

    await screen.findByText('Route: Tabs');
    expect(await listOutboxEntries(context)).toEqual([]);
  });

  it('appear on Home when one arrives after the clock-in', async () => {
    const { context } = await renderScreen(HomeScreen, { seed: seedClockIn });
    await screen.findByText('On shift');

    await seedHandover(context);

    expect(await screen.findByText('Handover waiting')).toBeVisible();
  });
});

describe('the incident form', () => {
  const TARGET = { siteId: SITE_ID };

  it.each([
    [' ', 'Describe what happened'],
    ['a'.repeat(2001), 'Use 2,000 characters or fewer'],
  ])('refuses invalid description %#', async (description, expectedMessage) => {
    await renderScreen(IncidentFormScreen);
    fireEvent.changeText(await screen.findByLabelText('What happened?'), description);

    await pressButton('Send report');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('offers no sixth photo', async () => {
    await renderScreen(IncidentFormScreen, {
      seed: context => saveIncidentDraft(context, TARGET, createNewIncident(5)),
    });

    expect(await screen.findByText(/The limit is 5 photos/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('deletes the draft when the user discards it', async () => {
    const { database } = await renderScreen(IncidentFormScreen);
    fireEvent.changeText(await screen.findByLabelText('What happened?'), 'Leak');

    await pressButton('Close');
    await pressButton('Discard changes');

    await screen.findByText('Route: Tabs');
    expect(await database.read(connection => findIncidentDraft(connection, TARGET))).toBeNull();
  });
});

it('offers a worker no way to resolve an incident', async () => {
  await renderScreen(IncidentDetailScreen, {
    params: { incidentId: 'incident' },
    seed: context => seedIncident(context, { id: 'incident' }),
  });

  await screen.findByText('Not resolved yet');
  expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();
});
