import { screen } from '@testing-library/react-native';
import { getClockOffsetMs, seedShift } from '../../../../dev/testing/attendance';
import { pressButton, pressControl } from '../../../../dev/testing/formActions';
import { listPayloads } from '../../../../dev/testing/outbox';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { COLLEAGUE_ID, ORG_ID } from '../../../../dev/testing/workspace';
import { teams } from '../../../database/schema/organisation';
import { ShiftEditorScreen } from '../ShiftEditorScreen';
import { ShiftPlanScreen } from '../ShiftPlanScreen';
import { UpcomingShiftsScreen } from '../UpcomingShiftsScreen';

const device = { clockOffsetMs: getClockOffsetMs('2027-02-01T08:00:00Z') };

function seedTuesdayShift(context) {
  return seedShift(context, '2027-02-02T10:00:00.000Z', '2027-02-02T18:00:00.000Z');
}

async function choosePerson(name: string) {
  await pressButton(/^Person:/);
  await pressControl('radio', new RegExp(name));
}

function renderNewShift() {
  const params = { date: '2027-02-02' };
  return renderScreen(ShiftEditorScreen, {
    role: 'supervisor',
    device,
    params,
    seed: seedTuesdayShift,
  });
}

it('queues a new shift for the chosen person', async () => {
  const { database } = await renderNewShift();

  await choosePerson('Jon Park');
  await pressButton('Save shift');

  await screen.findByText('Shift saved');
  expect(await listPayloads({ database })).toMatchObject([
    { action: 'create', userId: COLLEAGUE_ID, scheduledStart: '2027-02-02T09:00:00.000Z' },
  ]);
});

it('sets both times from one of the usual times', async () => {
  const { database } = await renderNewShift();

  await pressControl('radio', '10:00 – 18:00');
  await pressButton('Save shift');

  await screen.findByText('Shift saved');
  expect(await listPayloads({ database })).toMatchObject([
    { scheduledStart: '2027-02-02T10:00:00.000Z', scheduledEnd: '2027-02-02T18:00:00.000Z' },
  ]);
});

describe('on the Wednesday after a shift', () => {
  beforeEach(async () => {
    await renderScreen(ShiftPlanScreen, {
      role: 'supervisor',
      device: { clockOffsetMs: getClockOffsetMs('2027-02-03T08:00:00Z') },
      seed: seedTuesdayShift,
    });
    await screen.findByText('Today, Wed 3 Feb');
  });

  it('starts the plan at today', () => {
    expect(screen.queryByText('Tue 2 Feb')).toBeNull();
  });

  it('shows the earlier days on request', async () => {
    await pressButton('Show earlier days');

    expect(await screen.findByText('Maya Osei')).toBeOnTheScreen();
  });

  it('offers no copy of a week without shifts', () => {
    expect(screen.queryByRole('button', { name: 'Copy last week' })).toBeNull();
  });

  it('offers a copy of this week in the next one', async () => {
    await pressButton('Next week');

    expect(await screen.findByRole('button', { name: 'Copy last week' })).toBeOnTheScreen();
  });
});

it('warns when the person already has a shift at that time', async () => {
  await renderNewShift();

  await choosePerson('Maya Osei');

  expect(await screen.findByText(/Maya Osei is already at Canal Street/)).toBeOnTheScreen();
});

it('hides the shifts of people outside the chosen team', async () => {
  const team = {
    id: 'bakery',
    orgId: ORG_ID,
    name: 'Bakery',
    memberIds: [COLLEAGUE_ID],
    updatedAt: '',
  };
  const seed = async context => {
    await seedTuesdayShift(context);
    await context.database.write(transaction => transaction.insert(teams).values(team));
  };
  await renderScreen(ShiftPlanScreen, { role: 'supervisor', device, seed });
  await screen.findByText('Maya Osei');

  await pressButton('All teams');
  await pressControl('radio', 'Bakery');

  await screen.findByRole('button', { name: 'Bakery' });
  expect(screen.queryByText('Maya Osei')).toBeNull();
});

it('keeps the plan from a worker', async () => {
  await renderScreen(ShiftPlanScreen, { device });

  expect(await screen.findByText('This is not available to you')).toBeOnTheScreen();
});

it("lists a worker's next shift", async () => {
  await renderScreen(UpcomingShiftsScreen, { device, seed: seedTuesdayShift });

  expect(await screen.findByText('10:00 –\u2060 18:00 · 8 h · Canal Street')).toBeOnTheScreen();
});

it('marks the shift of a tapped notification', async () => {
  const params = { shiftId: '' };
  await renderScreen(UpcomingShiftsScreen, {
    device,
    params,
    seed: async context => {
      params.shiftId = await seedTuesdayShift(context);
    },
  });

  expect(await screen.findByText('Updated')).toBeOnTheScreen();
});
