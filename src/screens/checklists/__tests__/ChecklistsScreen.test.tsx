import { fireEvent, screen } from '@testing-library/react-native';
import { getClockOffsetMs } from '../../../../dev/testing/attendance';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { seedStoredAnswer, seedStoredRun } from '../../../../dev/testing/storedRuns';
import { createItem, seedTemplate } from '../../../../dev/testing/templates';
import { sites } from '../../../database/schema/organisation';
import { runs } from '../../../database/schema/runs';
import { ChecklistsScreen } from '../ChecklistsScreen';

const NOW = '2027-03-10T08:00:00.000Z';
const YESTERDAY = '2027-03-09';
const YESTERDAY_MORNING = `${YESTERDAY}T05:00:00.000Z`;

async function renderSegment(name, seed) {
  const rendered = await renderScreen(ChecklistsScreen, {
    device: { clockOffsetMs: getClockOffsetMs(NOW) },
    routes: ['ChecklistRun', 'RunRecord'],
    seed,
  });
  fireEvent.press(await screen.findByRole('tab', { name }));
  return rendered;
}

it('opens on the segment that its route names', async () => {
  await renderScreen(ChecklistsScreen, { params: { segment: 'history' } });

  expect(await screen.findByRole('tab', { name: 'History' })).toBeSelected();
});

describe('Today', () => {
  it('offers the ad hoc checklists when nothing is scheduled', async () => {
    await renderSegment('Today', context => seedTemplate(context, { schedule: 'adhoc' }));

    expect(await screen.findByRole('button', { name: 'Start a checklist' })).toBeVisible();
  });

  it('lists a run left unfinished on an earlier day', async () => {
    await renderSegment('Today', async context =>
      seedStoredRun(context, await seedTemplate(context), YESTERDAY, { status: 'in_progress' }),
    );

    expect(await screen.findByText(/^Started yesterday 06:10 by you/)).toBeVisible();
  });

  it("does not repeat today's daily run among the unfinished ones", async () => {
    await renderSegment('Today', async context =>
      seedStoredRun(context, await seedTemplate(context), '2027-03-10', { status: 'in_progress' }),
    );

    expect(await screen.findAllByText('Opening checks')).toHaveLength(1);
  });
});

describe('Ad hoc', () => {
  it("offers only the site's active checklists", async () => {
    await renderSegment('Ad hoc', async context => {
      await seedTemplate(context, { name: 'Daily check' });
      await seedTemplate(context, { name: 'Retired check', active: false });
      await seedTemplate(context, { name: 'Foreign check', siteIds: ['another-site'] });
    });

    expect(await screen.findByText('Daily check')).toBeVisible();
    expect(screen.queryByText(/Retired|Foreign/)).toBeNull();
  });

  it('filters by name', async () => {
    await renderSegment('Ad hoc', async context => {
      await seedTemplate(context, { name: 'Café opening' });
      await seedTemplate(context, { name: 'Safety walk' });
    });

    fireEvent.changeText(await screen.findByPlaceholderText('Search checklists'), 'cafe');

    expect(await screen.findByText('Café opening')).toBeVisible();
    expect(screen.queryByText('Safety walk')).toBeNull();
  });

  it('starts one run on a double tap', async () => {
    const { database } = await renderSegment('Ad hoc', context => seedTemplate(context));
    const button = await screen.findByRole('button', { name: /Opening checks/ });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Route: ChecklistRun');
    const storedRuns = await database.read(connection => connection.select().from(runs));
    expect(storedRuns).toMatchObject([{ schedule: 'adhoc' }]);
  });
});

describe('History', () => {
  it('shows the score of a completed run', async () => {
    const items = [createItem(), createItem()];
    await renderSegment('History', async context => {
      const run = await seedStoredRun(context, await seedTemplate(context, { items }), YESTERDAY);
      await seedStoredAnswer(context, run, items[0]);
      await seedStoredAnswer(context, run, items[1], { value: false, result: 'fail' });
    });

    expect(await screen.findByText('50%')).toBeVisible();
  });

  it('shows a completion in the time zone that the site had then', async () => {
    const clockHistory = [{ timezone: 'Europe/London', dayStart: '00:00', replacedAt: NOW }];
    await renderSegment('History', async context => {
      await seedStoredRun(context, await seedTemplate(context), YESTERDAY, {
        completedAt: `${YESTERDAY}T18:00:00.000Z`,
      });
      await context.database.write(transaction =>
        transaction.update(sites).set({ timezone: 'Asia/Tokyo', clockHistory }),
      );
    });

    expect(await screen.findByText(/^Done 18:00 /)).toBeVisible();
  });

  it('shows a checklist that nobody started as missed', async () => {
    await renderSegment('History', context =>
      seedTemplate(context, { createdAt: YESTERDAY_MORNING, dueTime: '09:00' }),
    );

    expect(await screen.findAllByText('Missed')).toHaveLength(1);
  });

  it('shows an abandoned ad hoc run', async () => {
    await renderSegment('History', async context =>
      seedStoredRun(context, await seedTemplate(context), YESTERDAY, {
        schedule: 'adhoc',
        status: 'abandoned',
      }),
    );

    expect(await screen.findByText('Abandoned')).toBeVisible();
  });

  it('reads earlier days from the phone on request', async () => {
    await renderSegment('History', async context =>
      seedStoredRun(context, await seedTemplate(context), '2027-02-23'),
    );
    await screen.findByText('Nothing in the last 10 days');

    fireEvent.press(screen.getByRole('button', { name: 'Show earlier days' }));

    expect(await screen.findByText('Tue 23 Feb')).toBeVisible();
  });
});
