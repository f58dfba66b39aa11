import { screen } from '@testing-library/react-native';
import { getClockOffsetMs, seedClockIn, seedShift } from '../../../../dev/testing/attendance';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { seedTemplate } from '../../../../dev/testing/templates';
import { COLLEAGUE_ID, SITE_ID, USER_ID } from '../../../../dev/testing/workspace';
import { streamCursors } from '../../../database/schema/sync';
import { type Task, tasks } from '../../../database/schema/tasks';
import type { WriteContext } from '../../../services/writeContext';
import { HomeScreen } from '../HomeScreen';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const CLOCK_IN_TIME = '2027-01-11T05:58:00.000Z';
// useNow polls once a second.
const TICK_OPTIONS = { timeout: 10_000 };

async function renderHome(now: string, seed: (context: WriteContext) => Promise<unknown>) {
  const { device } = await renderScreen(HomeScreen, {
    device: { clockOffsetMs: getClockOffsetMs(now) },
    seed,
  });
  return {
    setNow: (instant: string) => device.update({ clockOffsetMs: getClockOffsetMs(instant) }),
  };
}

function seedTask(context: WriteContext, fields: Pick<Task, 'title' | 'priority' | 'assigneeId'>) {
  return context.database.write(async transaction => {
    await transaction.insert(tasks).values({
      ...fields,
      id: fields.title,
      orgId: context.orgId,
      siteId: SITE_ID,
      description: '',
      source: 'manual',
      status: 'open',
      createdBy: COLLEAGUE_ID,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      statusUpdatedAt: CREATED_AT,
    });
  });
}

it('shows the next shift while off shift', async () => {
  await renderHome('2027-01-10T20:00:00Z', context =>
    seedShift(context, '2027-01-11T06:00:00.000Z', '2027-01-11T14:00:00.000Z'),
  );

  expect(await screen.findByText('Tomorrow 06:00 – 14:00')).toBeVisible();
});

it('advances the timer while on shift', async () => {
  const { setNow } = await renderHome('2027-01-11T06:00:00Z', context =>
    seedClockIn(context, { deviceTime: CLOCK_IN_TIME }),
  );
  await screen.findByText('Clocked in at 05:58, inside zone');

  setNow('2027-01-11T09:39:00Z');

  expect(await screen.findByText('3 h 41 min', {}, TICK_OPTIONS)).toBeVisible();
});

it('prompts after 16 hours', async () => {
  await renderHome('2027-01-11T21:59:00Z', context =>
    seedClockIn(context, { deviceTime: CLOCK_IN_TIME }),
  );

  expect(await screen.findByText('Did you forget to clock out?')).toBeVisible();
});

it('marks a checklist overdue when its due time passes', async () => {
  const { setNow } = await renderHome('2027-01-11T08:00:00Z', context =>
    seedTemplate(context, { dueTime: '09:00', createdAt: CREATED_AT }),
  );
  await screen.findByText('Opening checks');

  setNow('2027-01-11T09:01:00Z');

  expect(await screen.findByText('Overdue', {}, TICK_OPTIONS)).toBeVisible();
});

it("shows the new day's checklists after midnight", async () => {
  const { setNow } = await renderHome('2027-01-10T23:50:00Z', context =>
    seedTemplate(context, { name: 'Monday clean', weekdays: [1], createdAt: CREATED_AT }),
  );
  await screen.findByText('No checklists today');

  setNow('2027-01-11T00:00:00Z');

  expect(await screen.findByText('Monday clean', {}, TICK_OPTIONS)).toBeVisible();
});

it("lists only the user's tasks, by priority", async () => {
  await renderHome(CLOCK_IN_TIME, async context => {
    await seedTask(context, { title: 'Task A', priority: 'low', assigneeId: USER_ID });
    await seedTask(context, { title: 'Task B', priority: 'high', assigneeId: COLLEAGUE_ID });
    await seedTask(context, { title: 'Task C', priority: 'critical', assigneeId: USER_ID });
  });

  const titles = await screen.findAllByText(/^Task [A-C]$/);

  expect(titles.map(title => title.props.children)).toEqual(['Task C', 'Task A']);
});

it("leads a user without tasks to the site's unassigned ones", async () => {
  await renderHome(CLOCK_IN_TIME, context =>
    seedTask(context, { title: 'Task A', priority: 'low', assigneeId: null }),
  );

  expect(
    await screen.findByRole('button', { name: /1 unassigned task at this site/ }),
  ).toBeVisible();
});

it('shows a skeleton for each list during the first pull', async () => {
  await renderHome(CLOCK_IN_TIME, ({ database }) =>
    database.write(async transaction => transaction.update(streamCursors).set({ isLoaded: false })),
  );

  await screen.findByText('Off shift');

  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(2);
});
