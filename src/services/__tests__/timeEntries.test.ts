import { randomUUID } from 'node:crypto';
import { createPosition } from '../../../dev/standIns/simulatedDevice';
import {
  createClockIn,
  listTimeEntries,
  OTHER_SITE,
  seedClockIn,
  seedOtherSite,
  seedShift,
} from '../../../dev/testing/attendance';
import { listOutboxEntries } from '../../../dev/testing/outbox';
import { createWriteContext, TEST_SITE } from '../../../dev/testing/workspace';
import { findOpenWorkSession } from '../../database/queries/attendance';
import { timeEntries, type TimeEntry } from '../../database/schema/attendance';
import { clockIn, clockOut, type ClockOutInput } from '../timeEntries';
import type { WriteContext } from '../writeContext';

const INSIDE = { locationFix: { ...createPosition(40), mocked: false }, reason: '' };

let context: WriteContext;

beforeEach(async () => {
  context = await createWriteContext();
});

function setNow(instant: string) {
  context.timeProvider.now = () => new Date(instant);
}

function createClockInInput() {
  return { ...INSIDE, id: randomUUID(), site: TEST_SITE, reportedClockIn: null };
}

function readOpenWorkSession(reportedClockIn: TimeEntry | null = null) {
  return context.database.read(connection =>
    findOpenWorkSession(connection, context, reportedClockIn),
  );
}

async function createClockOutInput(reportedClockIn: TimeEntry | null = null) {
  const workSession = await readOpenWorkSession(reportedClockIn);
  return { id: randomUUID(), workSession, departure: INSIDE, note: 'All fine' } as ClockOutInput;
}

describe('clockIn', () => {
  it('stores one entry for a repeated call', async () => {
    const input = createClockInInput();

    await Promise.all([clockIn(context, input), clockIn(context, input)]);

    expect(await listTimeEntries(context)).toHaveLength(1);
  });

  it('refuses while a work session is open at another site', async () => {
    await seedOtherSite(context);
    await seedClockIn(context, { siteId: OTHER_SITE.id });

    const result = clockIn(context, createClockInInput());

    await expect(result).rejects.toMatchObject({ code: 'already_clocked_in' });
  });

  it('refuses while the server reports an open work session', async () => {
    const result = clockIn(context, { ...createClockInInput(), reportedClockIn: createClockIn() });

    await expect(result).rejects.toMatchObject({ code: 'already_clocked_in' });
  });

  it('stores a flagged entry without coordinates when there is no fix', async () => {
    await clockIn(context, { ...createClockInInput(), locationFix: null, reason: 'No signal' });

    expect(await listTimeEntries(context)).toMatchObject([{ lat: null, flags: ['no_fix'] }]);
  });

  it('refuses without a fix or a reason', async () => {
    const result = clockIn(context, { ...createClockInInput(), locationFix: null, reason: ' ' });

    await expect(result).rejects.toMatchObject({ code: 'clock_reason_required' });
  });
});

describe('clockOut', () => {
  it('queues the time entry and then its handover', async () => {
    await seedClockIn(context);
    const input = await createClockOutInput();

    await clockOut(context, input);

    expect(await listOutboxEntries(context)).toMatchObject([
      { collection: 'timeEntries', docId: input.id },
      { collection: 'handovers', parentIds: [input.id], payload: { note: 'All fine' } },
    ]);
  });

  it('stores no time entry when the handover cannot be stored', async () => {
    await seedClockIn(context);
    await context.database.write(async transaction => transaction.run('drop table handovers'));

    await expect(clockOut(context, await createClockOutInput())).rejects.toThrow();

    expect(await listTimeEntries(context)).toMatchObject([{ type: 'in' }]);
  });

  it('keeps an overnight work session on its first shift', async () => {
    const shiftId = await seedShift(
      context,
      '2027-01-10T18:30:00.000Z',
      '2027-01-11T07:00:00.000Z',
    );
    await seedShift(context, '2027-01-11T09:00:00.000Z', '2027-01-11T17:00:00.000Z');
    setNow('2027-01-10T18:30:00Z');
    await clockIn(context, createClockInInput());
    setNow('2027-01-11T07:10:00Z');

    await clockOut(context, await createClockOutInput());

    expect(await listTimeEntries(context)).toMatchObject([{ shiftId }, { shiftId }]);
  });

  it('is not blocked by a device clock that was set back', async () => {
    const deviceTime = '2027-01-10T09:00:00.000Z';
    await seedClockIn(context, { deviceTime });
    setNow('2027-01-10T08:00:00Z');

    await clockOut(context, await createClockOutInput());

    expect(await listTimeEntries(context)).toMatchObject([{ deviceTime }, { deviceTime }]);
  });

  it('closes a reported work session even after its rows leave the device', async () => {
    const reportedClockIn = createClockIn();
    await clockOut(context, await createClockOutInput(reportedClockIn));

    await context.database.write(async transaction => transaction.delete(timeEntries));

    expect(await readOpenWorkSession(reportedClockIn)).toBeNull();
  });
});
