import { screen } from '@testing-library/react-native';
import { getClockOffsetMs, seedClockIn, seedShift } from '../../../../dev/testing/attendance';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { seedStoredTask } from '../../../../dev/testing/storedTasks';
import { seedTemplate } from '../../../../dev/testing/templates';
import { COLLEAGUE_ID, USER_ID } from '../../../../dev/testing/workspace';
import { streamCursors } from '../../../database/schema/sync';
import type { WriteContext } from '../../../services/writeContext';
import { HomeScreen } from '../HomeScreen';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const CLOCK_IN_TIME = '2027-01-11T05:58:00.000Z';

async function renderHome(now: string, seed: (context: WriteContext) => Promise<unknown>) {
  const { device } = await renderScreen(HomeScreen, {
    device: { clockOffsetMs: getClockOffsetMs(now) },
    seed,
  });
  return {
    setNow: (instant: string) => device.update({ clockOffsetMs: getClockOffsetMs(instant) }),
  };
}

it('shows the next shift while off shift', async () => {
  await renderHome('2027-01-10T20:00:00Z', context =>
    seedShift(context, '2027-01-11T06:00:00.000Z', '2027-01-11T14:00:00.000Z'),
  );

  expect(await screen.findByText('Tomorrow 06:00 –\u2060 14:00')).toBeVisible();
});

it('advances the timer while on shift', async () => {
  const { setNow } = await renderHome('2027-01-11T06:00:00Z', context =>
    seedClockIn(context, { deviceTime: CLOCK_IN_TIME }),
  );
  await screen.findByText('Clocked in at 05:58, inside zone');

  setNow('2027-01-11T09:39:00Z');

  expect(await screen.findByText('3 h 41 min')).toBeVisible();
});

it('prompts after 16 hours', async () => {
  await renderHome('2027-01-11T21:59:00Z', context =>
    seedClockIn(context, { deviceTime: CLOCK_IN_TIME }),
  );

  expect(await screen.findByText('Did you forget to clock out?')).toBeVisible();
});

it("shows the new day's checklists after midnight", async () => {
  const { setNow } = await renderHome('2027-01-10T23:50:00Z', context =>
    seedTemplate(context, { name: 'Monday clean', weekdays: [1], createdAt: CREATED_AT }),
  );
  await screen.findByText('No checklists today');

  setNow('2027-01-11T00:00:00Z');

  expect(await screen.findByText('Monday clean')).toBeVisible();
});

it("lists only the user's tasks", async () => {
  await renderHome(CLOCK_IN_TIME, async context => {
    await seedStoredTask(context, { title: 'Task A', priority: 'low', assigneeId: USER_ID });
    await seedStoredTask(context, { title: 'Task B', priority: 'high', assigneeId: COLLEAGUE_ID });
    await seedStoredTask(context, { title: 'Task C', priority: 'critical', assigneeId: USER_ID });
  });

  const titles = await screen.findAllByText(/^Task [A-C]$/);

  expect(titles.map(title => title.props.children)).not.toContain('Task B');
});

it('lists the task of the highest priority first', async () => {
  await renderHome(CLOCK_IN_TIME, async context => {
    await seedStoredTask(context, { title: 'Task A', priority: 'low', assigneeId: USER_ID });
    await seedStoredTask(context, { title: 'Task B', priority: 'high', assigneeId: COLLEAGUE_ID });
    await seedStoredTask(context, { title: 'Task C', priority: 'critical', assigneeId: USER_ID });
  });

  const titles = await screen.findAllByText(/^Task [A-C]$/);

  expect(titles.map(title => title.props.children)).toEqual(['Task C', 'Task A']);
});

it("leads a user without tasks to the site's unassigned ones", async () => {
  await renderHome(CLOCK_IN_TIME, context =>
    seedStoredTask(context, { title: 'Task A', priority: 'low', assigneeId: null }),
  );

  expect(
    await screen.findByRole('button', { name: /1 unassigned task at this site/ }),
  ).toBeVisible();
});

function undoFirstPull({ database }: WriteContext) {
  return database.write(async transaction =>
    transaction.update(streamCursors).set({ isLoaded: false }),
  );
}

it('offers Retry when the first pull has no connection', async () => {
  await renderScreen(HomeScreen, { seed: undoFirstPull, device: { isOnline: false } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});

it('shows a skeleton for each list during the first pull', async () => {
  await renderHome(CLOCK_IN_TIME, undoFirstPull);

  await screen.findByText('Off shift');

  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(2);
});
