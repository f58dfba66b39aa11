import { screen } from '@testing-library/react-native';
import { getClockOffsetMs, OTHER_SITE, seedOtherSite } from '../../../../dev/testing/attendance';
import { seedHandover, seedIncident } from '../../../../dev/testing/handovers';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { seedStoredAnswer, seedStoredRun } from '../../../../dev/testing/storedRuns';
import { createItem, seedTemplate } from '../../../../dev/testing/templates';
import { createWriteContext, USER_ID } from '../../../../dev/testing/workspace';
import { type Handover, incidents } from '../../../database/schema/handovers';
import { responses, runs } from '../../../database/schema/runs';
import { templateVersions } from '../../../database/schema/templates';
import type { WriteContext } from '../../../services/writeContext';
import { HandoverDetailScreen } from '../HandoverDetailScreen';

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
  const server = setUpScriptedServer();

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
