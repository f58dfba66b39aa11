import { fireEvent, screen } from '@testing-library/react-native';
import { createWorkSessionRecord } from '../../../../dev/testing/attendance';
import { pressButton } from '../../../../dev/testing/formActions';
import { listOutboxEntries } from '../../../../dev/testing/outbox';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { COLLEAGUE_ID, USER_ID } from '../../../../dev/testing/workspace';
import { sites } from '../../../database/schema/organisation';
import { outbox } from '../../../database/schema/sync';
import { saveTimeReview } from '../../../services/timeReviews';
import { CorrectTimeScreen } from '../CorrectTimeScreen';
import { ReviewQueueScreen } from '../ReviewQueueScreen';
import { TimesheetsScreen } from '../TimesheetsScreen';
import { WorkSessionScreen } from '../WorkSessionScreen';

const workSession = createWorkSessionRecord({ userId: COLLEAGUE_ID });

describe('with a server', () => {
  const server = setUpScriptedServer();

  beforeEach(() => {
    const otherLists = { failedChecks: [], failedCheckCount: 0, incidents: [], incidentCount: 0 };
    server.respond('/review-queue', {
      body: { workSessions: [workSession], workSessionCount: 1, ...otherLists },
    });
  });

  it('says why an entry is flagged', async () => {
    await renderScreen(ReviewQueueScreen, { role: 'supervisor', serverUrl: server.url });

    expect(await screen.findByText('Outside the zone, 500 m away')).toBeOnTheScreen();
  });

  it("quotes the worker's reason for a flagged entry", async () => {
    await renderScreen(ReviewQueueScreen, { role: 'supervisor', serverUrl: server.url });

    expect(await screen.findByText('“Delivery”')).toBeOnTheScreen();
  });

  it('opens on the first list that has something to review', async () => {
    const emptyLists = { workSessions: [], workSessionCount: 0, failedChecks: [], incidents: [] };
    server.respond('/review-queue', {
      body: { ...emptyLists, failedCheckCount: 0, incidentCount: 1 },
    });

    await renderScreen(ReviewQueueScreen, { role: 'supervisor', serverUrl: server.url });

    expect(await screen.findByRole('tab', { name: /^Incidents/, selected: true })).toBeVisible();
  });

  it('leaves out an entry whose review has not synced yet', async () => {
    await renderScreen(ReviewQueueScreen, {
      role: 'supervisor',
      serverUrl: server.url,
      seed: context =>
        saveTimeReview(context, { id: 'review', workSession, personName: 'Jon', correction: null }),
    });

    expect(await screen.findByText('No flagged time')).toBeVisible();
  });

  it('lists an entry again when the server has rejected its review', async () => {
    const review = { id: 'review', workSession, personName: 'Jon', correction: null };
    const { database } = await renderScreen(ReviewQueueScreen, {
      role: 'supervisor',
      serverUrl: server.url,
      seed: context => saveTimeReview(context, review),
    });
    await screen.findByText('No flagged time');

    await database.write(transaction => transaction.update(outbox).set({ state: 'failed' }));

    expect(await screen.findByText('Outside the zone, 500 m away')).toBeVisible();
  });

  it('narrows the timesheet to the people that To review counts', async () => {
    const counts = { workedMinutes: 485, dayCount: 1, openCount: 0, correctedCount: 0 };
    const people = [
      { userId: USER_ID, needsReviewCount: 0, ...counts },
      { userId: COLLEAGUE_ID, needsReviewCount: 2, ...counts },
    ];
    server.respond('/timesheets', { body: { people } });
    await renderScreen(TimesheetsScreen, { role: 'supervisor', serverUrl: server.url });
    await screen.findByText('Maya Osei');

    fireEvent.press(screen.getByRole('button', { name: 'To review: 2' }));

    expect(await screen.findByText('Jon Park')).toBeVisible();
    expect(screen.queryByText('Maya Osei')).toBeNull();
  });

  it('says that an open session is not counted', async () => {
    const counts = { dayCount: 2, openCount: 1, correctedCount: 0, needsReviewCount: 0 };
    server.respond('/timesheets', {
      body: { people: [{ userId: COLLEAGUE_ID, workedMinutes: 485, ...counts }] },
    });

    await renderScreen(TimesheetsScreen, { role: 'supervisor', serverUrl: server.url });

    expect(await screen.findByText('Not counted yet: 1 shift with no clock-out.')).toBeVisible();
  });
});

async function approveWorkSession() {
  const { database } = await renderScreen(WorkSessionScreen, {
    role: 'supervisor',
    params: { workSession },
  });

  await pressButton('Approve');

  return database;
}

it('queues an approval', async () => {
  const database = await approveWorkSession();

  await screen.findByText('Route: Tabs');
  expect(await listOutboxEntries({ database })).toMatchObject([{ payload: { action: 'approve' } }]);
});

it('offers only a correction for a missed clock-out', async () => {
  const params = {
    workSession: createWorkSessionRecord({ userId: COLLEAGUE_ID, flags: ['missed_clock_out'] }),
  };

  await renderScreen(WorkSessionScreen, { role: 'supervisor', params });

  expect(await screen.findByRole('button', { name: 'Correct times' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it.each([
  ['worker', 0],
  ['supervisor', 0],
  ['admin', 1],
] as const)('offers the role %s %i ways to correct their own time', async (role, expectedCount) => {
  const params = { workSession: createWorkSessionRecord({ userId: USER_ID }) };

  await renderScreen(WorkSessionScreen, { role, params });

  await screen.findByText('Recorded');
  expect(screen.queryAllByRole('button', { name: 'Correct times' })).toHaveLength(expectedCount);
});

it('asks for the end of a correction', async () => {
  await renderScreen(CorrectTimeScreen, {
    role: 'supervisor',
    params: { workSession },
  });

  await pressButton('Save correction');

  expect(await screen.findByText('Choose the time this shift ended')).toBeOnTheScreen();
});

it('asks for the reason for a correction', async () => {
  await renderScreen(CorrectTimeScreen, {
    role: 'supervisor',
    params: { workSession },
  });

  await pressButton('Save correction');

  expect(await screen.findByText('Say why the times are changing')).toBeOnTheScreen();
});

it('saves no incomplete correction', async () => {
  const { database } = await renderScreen(CorrectTimeScreen, {
    role: 'supervisor',
    params: { workSession },
  });

  await pressButton('Save correction');

  await screen.findByText('Say why the times are changing');
  expect(await listOutboxEntries({ database })).toEqual([]);
});

it('dates a work session in the time zone that its site had then', async () => {
  const deviceTime = '2026-06-01T00:30:00.000Z';
  const clockHistory = [
    { timezone: 'Europe/London', dayStart: '00:00', replacedAt: '2026-06-10T00:00:00.000Z' },
  ];

  await renderScreen(WorkSessionScreen, {
    role: 'supervisor',
    params: { workSession: createWorkSessionRecord({ userId: COLLEAGUE_ID, deviceTime }) },
    seed: ({ database }) =>
      database.write(transaction =>
        transaction.update(sites).set({ timezone: 'America/New_York', clockHistory }),
      ),
  });

  expect(await screen.findByText(/1 Jun.*Canal Street/)).toBeVisible();
});
