import { act, screen } from '@testing-library/react-native';
import { getClockOffsetMs } from '../../../../dev/testing/attendance';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { seedStoredAnswer, seedStoredRun } from '../../../../dev/testing/storedRuns';
import { createItem, seedTemplate } from '../../../../dev/testing/templates';
import { runs } from '../../../database/schema/runs';
import { streamCursors } from '../../../database/schema/sync';
import { TodayChecklists } from '../TodayChecklists';

const TODAY = '2027-03-10';
const ITEMS = [createItem(), createItem()];

function createClockChange(instant) {
  return { clockOffsetMs: getClockOffsetMs(instant) };
}

function renderSection(seedRun = async (_context, _template): Promise<unknown> => undefined) {
  return renderScreen(TodayChecklists, {
    device: createClockChange(`${TODAY}T08:00:00Z`),
    routes: ['ChecklistRun', 'RunRecord'],
    seed: async context =>
      seedRun(context, await seedTemplate(context, { dueTime: '09:00', items: ITEMS })),
  });
}

async function pressChecklist() {
  await pressButton(/Opening checks/);
}

it('says so when no checklist is due', async () => {
  await renderScreen(TodayChecklists);

  expect(await screen.findByText('No checklists today')).toBeVisible();
});

it('shows a skeleton instead of the empty state until the first sync', async () => {
  await renderScreen(TodayChecklists, {
    seed: ({ database }) => database.write(transaction => transaction.delete(streamCursors)),
  });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(screen.queryByText('No checklists today')).toBeNull();
});

it('starts the run of a due checklist', async () => {
  const { database } = await renderSection();

  await pressChecklist();

  await screen.findByText('Route: ChecklistRun');
  const storedRuns = await database.read(connection => connection.select().from(runs));
  expect(storedRuns).toMatchObject([{ forDate: TODAY, schedule: 'daily' }]);
});

it('counts the answered items of a run in progress', async () => {
  await renderSection(async (context, template) => {
    const run = await seedStoredRun(context, template, TODAY, { status: 'in_progress' });
    await seedStoredAnswer(context, run, ITEMS[0]);
  });

  expect(await screen.findByText('Due 09:00 · 1 of 2 answered')).toBeVisible();
});

it('resumes an abandoned run', async () => {
  const { database } = await renderSection((context, template) =>
    seedStoredRun(context, template, TODAY, { status: 'abandoned' }),
  );

  await pressChecklist();

  await screen.findByText('Route: ChecklistRun');
  const storedRuns = await database.read(connection => connection.select().from(runs));
  expect(storedRuns).toMatchObject([{ status: 'in_progress' }]);
});

it('opens the record of a completed run', async () => {
  await renderSection((context, template) => seedStoredRun(context, template, TODAY));

  await pressChecklist();

  expect(await screen.findByText('Route: RunRecord')).toBeVisible();
});

it('does not count an ad hoc run as the daily one', async () => {
  await renderSection((context, template) =>
    seedStoredRun(context, template, TODAY, { schedule: 'adhoc' }),
  );

  expect(await screen.findByText('0 of 1 done')).toBeVisible();
});

it('turns overdue by itself when the due time passes', async () => {
  const { device } = await renderSection();
  await screen.findByText('Due 09:00 · 2 items');

  act(() => device.update(createClockChange(`${TODAY}T09:01:00Z`)));

  expect(await screen.findByText('Overdue')).toBeVisible();
});

it('starts a new day by itself after midnight', async () => {
  const { device } = await renderSection((context, template) =>
    seedStoredRun(context, template, TODAY),
  );
  await screen.findByText('1 of 1 done');

  act(() => device.update(createClockChange('2027-03-11T00:01:00Z')));

  expect(await screen.findByText('0 of 1 done')).toBeVisible();
});
