import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createClockIn,
  createWorkSessionRecord,
  OTHER_SITE,
  seedOtherSite,
} from '../../../../dev/testing/attendance';
import { pressButton, pressControl } from '../../../../dev/testing/formActions';
import { createNotification, seedNotifications } from '../../../../dev/testing/notifications';
import { renderScreen, waitForDatabase } from '../../../../dev/testing/renderScreen';
import { readRunTables, RUN_ID, startTestRun } from '../../../../dev/testing/runs';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { createItem } from '../../../../dev/testing/templates';
import { SITE_ID } from '../../../../dev/testing/workspace';
import { listMutedKinds, listNotifications } from '../../../database/queries/notifications';
import { runs } from '../../../database/schema/runs';
import { createTarget } from '../../../domain/notifications';
import { useLeaveGuard } from '../../../hooks/app/useLeaveGuard';
import { NotificationRouter } from '../../../navigation/NotificationRouter';
import { NotificationSettingsScreen } from '../NotificationSettingsScreen';
import { NotificationsScreen } from '../NotificationsScreen';

function RoutedList() {
  return (
    <>
      <NotificationsScreen />
      <NotificationRouter />
    </>
  );
}

function renderList(notifications, options = {}) {
  return renderScreen(RoutedList, {
    seed: async context => {
      await seedOtherSite(context);
      await seedNotifications(context, notifications);
    },
    routes: [
      'TaskDetail',
      'HandoverDetail',
      'IncidentDetail',
      'MyShifts',
      'ReviewQueue',
      'WorkSession',
      'ChecklistRun',
      'RunRecord',
    ],
    ...options,
  });
}

describe('the list', () => {
  it('shows a skeleton before the first fetch', async () => {
    await renderScreen(NotificationsScreen);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('marks what it shows as seen', async () => {
    const { database } = await renderList([createNotification()]);

    await waitFor(async () =>
      expect(await database.read(listNotifications)).toMatchObject([{ isSeen: true }]),
    );
  });

  it('leaves what it shows unread', async () => {
    const { database } = await renderList([createNotification()]);
    await screen.findByText(/Restock till rolls/);

    await waitForDatabase(database);

    expect(await database.read(listNotifications)).toMatchObject([{ isRead: false }]);
  });

  it('empties the Unread filter on Mark all read', async () => {
    await renderList([createNotification(), createNotification()]);
    await pressControl('tab', 'Unread 2');

    fireEvent.press(screen.getByRole('button', { name: 'Mark all read' }));

    expect(await screen.findByText('You are all caught up')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  it.each([
    ['task_assigned', 'TaskDetail'],
    ['handover_waiting', 'HandoverDetail'],
    ['serious_incident', 'IncidentDetail'],
    ['shift_added', 'MyShifts'],
  ])('on %s opens %s', async (kind, route) => {
    await renderList([createNotification({ kind })], { role: 'supervisor' });

    await pressButton(/^Unread:/);

    expect(await screen.findByText(`Route: ${route}`)).toBeOnTheScreen();
  });

  it("that started the app opens the record at the record's site", async () => {
    const tappedTarget = createTarget(createNotification({ siteId: OTHER_SITE.id }));

    const { store } = await renderList([], { device: { tappedTarget } });

    expect(await screen.findByText('Route: TaskDetail')).toBeOnTheScreen();
    expect(store.getState().workspace.siteId).toBe(OTHER_SITE.id);
  });

  it('for a site that the user has lost says so', async () => {
    const { device } = await renderList([]);

    act(() =>
      device.update({ tappedTarget: createTarget(createNotification({ siteId: 'lost' })) }),
    );

    expect(await screen.findByText('This is no longer available to you.')).toBeOnTheScreen();
  });
});

describe('a tap on a time entry to review', () => {
  const server = setUpScriptedServer();
  const workSession = { ...createWorkSessionRecord(), clockOut: createClockIn({ type: 'out' }) };

  beforeEach(() => server.respond('/review-queue', { body: { workSessions: [workSession] } }));

  async function tapNotification(overrides) {
    const notification = createNotification({ kind: 'entry_to_review', ...overrides });
    await renderList([notification], { role: 'supervisor', serverUrl: server.url });
    await pressButton(/^Unread:/);
  }

  it.each(['clockIn', 'clockOut'])('opens the work session of its %s', async entryName => {
    await tapNotification({ docId: workSession[entryName].id });

    expect(await screen.findByText('Route: WorkSession')).toBeOnTheScreen();
  });

  it('opens the queue when it stands for several entries', async () => {
    await tapNotification({ docId: workSession.clockIn.id, itemCount: 2 });

    expect(await screen.findByText('Route: ReviewQueue')).toBeOnTheScreen();
  });

  it('opens the queue when the entry has been reviewed', async () => {
    await tapNotification({ docId: 'reviewed' });

    expect(await screen.findByText('Route: ReviewQueue')).toBeOnTheScreen();
  });

  it('opens the queue when the request fails', async () => {
    server.respond('/review-queue', { status: 502, body: 'Bad gateway' });

    await tapNotification({ docId: workSession.clockIn.id });

    expect(await screen.findByText('Route: ReviewQueue')).toBeOnTheScreen();
  });
});

describe('a tap on an overdue checklist', () => {
  const notification = createNotification({ kind: 'checklist_overdue', docId: RUN_ID });

  it.each([
    ['in_progress', 'ChecklistRun'],
    ['completed', 'RunRecord'],
  ])('whose run is %s opens %s', async (status, route) => {
    const { context, database } = await renderList([notification]);
    await act(async () => {
      await startTestRun(context, [createItem()]);
      await database.write(transaction => transaction.update(runs).set({ status }));
    });

    await pressButton(/^Unread:/);

    expect(await screen.findByText(`Route: ${route}`)).toBeOnTheScreen();
  });

  it('starts no run', async () => {
    const { context } = await renderList([notification]);

    await pressButton(/^Unread:/);

    await screen.findByText('Route: Tabs');
    expect((await readRunTables(context)).runs).toEqual([]);
  });
});

describe('a tap for another site while a form is unsaved', () => {
  function UnsavedForm() {
    useLeaveGuard(true);
    return <NotificationRouter />;
  }

  async function renderAndTap() {
    const result = await renderScreen(UnsavedForm, { seed: seedOtherSite, routes: ['TaskDetail'] });
    const tappedTarget = createTarget(createNotification({ siteId: OTHER_SITE.id }));
    act(() => result.device.update({ tappedTarget }));
    return result;
  }

  it('stays at the site on Keep editing', async () => {
    const { store } = await renderAndTap();

    await pressButton('Keep editing');

    expect(store.getState()).toMatchObject({
      workspace: { siteId: SITE_ID },
      notificationTap: { target: null },
    });
  });

  it('opens the record on Switch site', async () => {
    await renderAndTap();

    await pressButton('Switch site');

    expect(await screen.findByText('Route: TaskDetail')).toBeOnTheScreen();
  });
});

describe('the settings', () => {
  it('mute every kind of a switch', async () => {
    const { database } = await renderScreen(NotificationSettingsScreen);

    await pressControl('switch', /Shift changes/);

    await screen.findByRole('switch', { name: /Shift changes/, checked: false });
    expect(await database.read(listMutedKinds)).toEqual([
      'shift_added',
      'shift_changed',
      'shift_cancelled',
    ]);
  });

  it('apply a second switch that is pressed while the first is saving', async () => {
    await renderScreen(NotificationSettingsScreen);
    const [firstSwitch, secondSwitch] = await screen.findAllByRole('switch');

    fireEvent.press(firstSwitch);
    fireEvent.press(secondSwitch);

    await waitFor(() => expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2));
  });

  it('undo a toggle when its switch is pressed again while it is saving', async () => {
    const { database } = await renderScreen(NotificationSettingsScreen);
    const shiftSwitch = await screen.findByRole('switch', { name: /Shift changes/ });

    fireEvent.press(shiftSwitch);
    fireEvent.press(shiftSwitch);

    expect(await act(() => database.read(listMutedKinds))).toEqual([]);
  });

  it("hide a supervisor's switches from a worker", async () => {
    await renderScreen(NotificationSettingsScreen);
    await screen.findByText('My work');

    expect(screen.queryByText('Sites I supervise')).toBeNull();
  });

  it("lead to the phone's settings when permission is denied", async () => {
    const { device } = await renderScreen(NotificationSettingsScreen, {
      device: { permissions: { notifications: 'blocked' } },
    });

    await pressButton('Open settings');

    expect(device.getState().settingsOpenCount).toBe(1);
  });
});
