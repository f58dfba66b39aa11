import { SIMULATED_PUSH_TOKEN } from '../../../../dev/standIns/pushService';
import { createSimulatedDevice } from '../../../../dev/standIns/simulatedDevice';
import { seedClockIn, seedShift } from '../../../../dev/testing/attendance';
import { createNotification } from '../../../../dev/testing/notifications';
import { createTestAdapters } from '../../../../dev/testing/testAdapters';
import { createWriteContext } from '../../../../dev/testing/workspace';
import { countUnreadNotifications, listMutedKinds } from '../../../database/queries/notifications';
import { shifts } from '../../../database/schema/attendance';
import { createEmitter } from '../../../utils/emitter';
import { TransportError } from '../../../utils/errors';
import { markNotificationsRead, toggleNotificationKinds } from '../inbox';
import { createNotifier } from '../notifier';

let stopNotifier;

afterEach(() => stopNotifier());

async function startNotifier(notifications = [], deviceChanges = {}) {
  const context = await createWriteContext();
  const device = createSimulatedDevice(deviceChanges);
  const server = { notifications, mutedKinds: [], isReachable: true, received: {} };
  async function request({ url, data }) {
    if (!server.isReachable) {
      throw new TransportError('network_unavailable', 'server is unreachable');
    }
    server.received[url] = data;
    server.mutedKinds = data?.mute ?? server.mutedKinds;
    return { notifications: server.notifications, mutedKinds: server.mutedKinds };
  }
  const cycleEnded = createEmitter();
  const notifier = createNotifier({
    ...context,
    ...createTestAdapters(device),
    apiClient: { request },
    syncEngine: { events: { cycleEnded } },
  });
  stopNotifier = notifier.start();

  async function endCycle() {
    cycleEnded.emit();
    await notifier.flush();
  }
  const countUnread = () => context.database.read(countUnreadNotifications);
  return { context, database: context.database, device, server, notifier, endCycle, countUnread };
}

function seedTomorrowsShift(context) {
  const getTime = hours => new Date(Date.now() + hours * 3_600_000).toISOString();
  return seedShift(context, getTime(24), getTime(32));
}

describe('alerts', () => {
  it('names the actor, the task and the site', async () => {
    const { device, endCycle } = await startNotifier([createNotification()]);

    await endCycle();

    expect(device.getState().alerts).toMatchObject([
      { title: 'Dana Lee assigned you a task', body: 'Restock till rolls · Canal Street' },
    ]);
  });

  it('does not repeat a dismissed alert', async () => {
    const { device, endCycle } = await startNotifier([createNotification()]);
    await endCycle();
    device.update({ alerts: [] });

    await endCycle();

    expect(device.getState().alerts).toEqual([]);
  });

  it('reports a shown alert as seen', async () => {
    const notification = createNotification();
    const { server, endCycle } = await startNotifier([notification]);

    await endCycle();

    expect(server.received['/notifications/receipts'].seenIds).toEqual([notification.id]);
  });

  it('skips one that another phone has shown', async () => {
    const { device, endCycle } = await startNotifier([createNotification({ isSeen: true })]);

    await endCycle();

    expect(device.getState().alerts).toEqual([]);
  });

  it('shows many as one summary', async () => {
    const { device, endCycle } = await startNotifier(
      Array.from({ length: 6 }, () => createNotification()),
    );

    await endCycle();

    expect(device.getState().alerts).toMatchObject([{ title: '6 new notifications' }]);
  });

  it('still alerts when registration fails', async () => {
    const { device, endCycle } = await startNotifier([createNotification()], {
      pushRegistration: 'failing',
    });

    await endCycle();

    expect(device.getState().alerts).toHaveLength(1);
  });

  it('lists a notification when permission is denied', async () => {
    const { endCycle, countUnread } = await startNotifier([createNotification()], {
      permissions: { notifications: 'blocked' },
    });

    await endCycle();

    expect(await countUnread()).toBe(1);
  });

  it('leaves a notification unseen when permission is denied', async () => {
    const { server, endCycle } = await startNotifier([createNotification()], {
      permissions: { notifications: 'blocked' },
    });

    await endCycle();

    expect(server.received['/notifications/receipts']).toBeUndefined();
  });

  it('lists a notification of a muted kind', async () => {
    const { server, endCycle, countUnread } = await startNotifier([createNotification()]);
    server.mutedKinds = ['task_assigned'];

    await endCycle();

    expect(await countUnread()).toBe(1);
  });

  it('shows no alert for a muted kind', async () => {
    const { device, server, endCycle } = await startNotifier([createNotification()]);
    server.mutedKinds = ['task_assigned'];

    await endCycle();

    expect(device.getState().alerts).toEqual([]);
  });
});

describe('the exchange with the server', () => {
  it('registers the token', async () => {
    const { server, endCycle } = await startNotifier();

    await endCycle();

    expect(server.received['/notifications/push-token']).toEqual({ token: SIMULATED_PUSH_TOKEN });
  });

  it('keeps a receipt that was made offline', async () => {
    const { id } = createNotification();
    const phone = await startNotifier([createNotification({ id })]);
    await phone.endCycle();
    phone.server.isReachable = false;
    await markNotificationsRead(phone.database, [id]);
    await phone.endCycle();

    phone.server.isReachable = true;
    await phone.endCycle();

    expect(await phone.countUnread()).toBe(0);
  });

  it('sends a receipt that was made offline', async () => {
    const { id } = createNotification();
    const phone = await startNotifier([createNotification({ id })]);
    await phone.endCycle();
    phone.server.isReachable = false;
    await markNotificationsRead(phone.database, [id]);
    await phone.endCycle();

    phone.server.isReachable = true;
    await phone.endCycle();

    expect(phone.server.received['/notifications/receipts'].readIds).toEqual([id]);
  });

  it('keeps a preference that was changed offline', async () => {
    const { database, server, endCycle } = await startNotifier();
    server.isReachable = false;
    await toggleNotificationKinds(database, ['task_due']);
    await endCycle();

    server.isReachable = true;
    await endCycle();

    expect(await database.read(listMutedKinds)).toEqual(['task_due']);
  });

  it('sends a preference that was changed offline', async () => {
    const { database, server, endCycle } = await startNotifier();
    server.isReachable = false;
    await toggleNotificationKinds(database, ['task_due']);
    await endCycle();

    server.isReachable = true;
    await endCycle();

    expect(server.mutedKinds).toEqual(['task_due']);
  });

  it('drops a notification that the server no longer lists', async () => {
    const { server, endCycle, countUnread } = await startNotifier([createNotification()]);
    await endCycle();

    server.notifications = [];
    await endCycle();

    expect(await countUnread()).toBe(0);
  });
});

describe('reminders', () => {
  it('schedules a shift with no connection', async () => {
    const { context, device, server, notifier } = await startNotifier();
    server.isReachable = false;

    await seedTomorrowsShift(context);
    await notifier.flush();

    expect(device.getState().reminders).toHaveLength(1);
  });

  it('cancels the reminder of a cancelled shift', async () => {
    const { context, database, device, notifier } = await startNotifier();
    await seedTomorrowsShift(context);
    await notifier.flush();

    await database.write(transaction => transaction.update(shifts).set({ cancelled: true }));
    await notifier.flush();

    expect(device.getState().reminders).toEqual([]);
  });

  it('starts the shift service at clock-in', async () => {
    const { context, device, notifier } = await startNotifier();

    await seedClockIn(context);
    await notifier.flush();

    expect(device.getState().onShiftNotice.title).toBe('On shift at Canal Street');
  });
});
