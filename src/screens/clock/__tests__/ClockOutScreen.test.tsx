import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPosition, type DeviceChanges } from '../../../../dev/standIns/simulatedDevice';
import { getClockOffsetMs, listTimeEntries, seedClockIn } from '../../../../dev/testing/attendance';
import { pressButton, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { seedStoredTask } from '../../../../dev/testing/storedTasks';
import { seedTemplate } from '../../../../dev/testing/templates';
import { readHandoverDraft } from '../../../services/handoverDrafts';
import { ClockOutScreen } from '../ClockOutScreen';

const CLOCK_IN = { id: 'clock-in', deviceTime: '2027-01-11T06:00:00.000Z' };

function renderClockOut(device: DeviceChanges = {}, now = '2027-01-11T14:04:00Z') {
  return renderScreen(ClockOutScreen, {
    device: { ...device, clockOffsetMs: getClockOffsetMs(now) },
    seed: context => seedClockIn(context, CLOCK_IN),
  });
}

async function submitWithNothingToReport() {
  await pressButton('Nothing to report');
  await pressButton('Hand over and clock out');
}

it('shows the hours of the work session', async () => {
  await renderClockOut();

  expect(await screen.findByLabelText('Hours this shift: 8:04')).toBeVisible();
});

it('requires a note', async () => {
  await renderClockOut();
  await screen.findByText('40 m from site, inside zone');

  await pressButton('Hand over and clock out');

  expect(await screen.findByText('Write a note, or tap Nothing to report')).toBeVisible();
});

it('stores the note on each change', async () => {
  const { database } = await renderClockOut();

  fireEvent.changeText(await screen.findByLabelText('Note for next shift'), 'Bread is late');

  const draft = await database.read(connection => readHandoverDraft(connection, CLOCK_IN.id));
  expect(draft.note).toBe('Bread is late');
});

it('requires a reason outside the geofence', async () => {
  await renderClockOut({ position: createPosition(500) });
  await screen.findByText('500 m from site, outside zone');

  await submitWithNothingToReport();

  expect(await screen.findByText('Choose or write a reason')).toBeVisible();
});

it('clocks out with a reason when the permission is denied', async () => {
  const { context } = await renderClockOut({ permissions: { location: 'blocked' } });

  await pressControl('radio', 'GPS is not working');
  await submitWithNothingToReport();

  await screen.findByText('Route: Tabs');
  expect((await listTimeEntries(context))[1]).toMatchObject({ type: 'out', flags: ['no_fix'] });
});

describe('with 7 open tasks', () => {
  function renderWithTasks() {
    return renderScreen(ClockOutScreen, {
      device: { clockOffsetMs: getClockOffsetMs('2027-01-11T14:04:00Z') },
      async seed(context) {
        await seedClockIn(context, CLOCK_IN);
        for (let index = 0; index < 6; index += 1) {
          await seedStoredTask(context, { priority: 'high', assigneeId: null });
        }
        await seedStoredTask(context, { title: 'Own task', priority: 'low' });
      },
    });
  }

  it("lists the user's own task first", async () => {
    await renderWithTasks();

    const [firstRow] = await screen.findAllByRole('checkbox');

    expect(firstRow).toHaveTextContent(/Own task/);
  });

  it('lists the remaining tasks after Show more', async () => {
    await renderWithTasks();

    await pressButton('Show more (2)');

    await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(7));
  });
});

describe('after 16 hours', () => {
  async function renderAndChooseTime(timeOfDay: string) {
    const result = await renderClockOut({}, '2027-01-12T06:00:00Z');
    await pressButton('Time: Choose');
    fireEvent.changeText(await screen.findByLabelText('Picker value'), timeOfDay);
    await pressButton('Set');
    return result;
  }

  it('clocks out at the stated time, flagged', async () => {
    const { context } = await renderAndChooseTime('14:30');

    await submitWithNothingToReport();

    await screen.findByText('Route: Tabs');
    expect((await listTimeEntries(context))[1]).toMatchObject({
      deviceTime: '2027-01-11T14:30:00.000Z',
      flags: ['missed_clock_out'],
    });
  });

  it('names the unfinished checklists', async () => {
    const { context } = await renderClockOut({}, '2027-01-12T06:00:00Z');

    await seedTemplate(context, { name: 'Opening checks', createdAt: '2027-01-01T00:00:00.000Z' });

    expect(await screen.findByText(/Opening checks/)).toBeVisible();
  });

  it('refuses a time before the clock-in', async () => {
    await renderAndChooseTime('05:00');

    expect(await screen.findByText('Choose a time after you clocked in')).toBeVisible();
  });
});
