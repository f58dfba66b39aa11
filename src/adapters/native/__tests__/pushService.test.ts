import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { createPushService } from '../pushService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const TARGET = { destination: 'task', orgId: 'org', siteId: 'site', docId: 'task' };
const ALERT = { id: 'alert', title: 'New task', body: 'Keep below <5 °C', target: TARGET };
const NOTIFICATION = { id: 'alert', data: { target: JSON.stringify(TARGET) } };
const NOTICE = { title: 'On shift', body: '', startedAtMs: 1 };

function pressInBackground(notification = NOTIFICATION) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type: EventType.PRESS, detail: { notification } });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  Platform.OS = 'android';
  AppState.currentState = 'active';
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotifications.mockResolvedValue([]);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

it('reports the same token after a restart', async () => {
  const onToken = jest.fn();
  for (const push of [createPushService(), createPushService()]) {
    push.onToken(onToken);
    await push.register();
  }

  expect(onToken.mock.calls).toEqual([[expect.any(String)], onToken.mock.calls[0]]);
});

it('shows an alert in the channel that it creates', async () => {
  await createPushService().showAlert(ALERT);

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe(channel.id);
});

it("shows an alert with the app's notification icon", async () => {
  await createPushService().showAlert(ALERT);

  expect(notifee.displayNotification.mock.lastCall[0].android.smallIcon).toBe('ic_notification');
});

it('makes a tap on an alert open the app', async () => {
  await createPushService().showAlert(ALERT);

  expect(notifee.displayNotification.mock.lastCall[0].android.pressAction).toEqual({
    id: 'default',
  });
});

it("keeps a user's text from being read as HTML on Android", async () => {
  await createPushService().showAlert(ALERT);

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe('Keep below &lt;5 °C');
});

it('reports an alert that permission blocks', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await createPushService().showAlert(ALERT)).toBe(false);
});

it('reports once a cold-start tap that arrives by both routes', async () => {
  const onOpen = jest.fn();
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

  createPushService().onOpen(onOpen);
  await pressInBackground();
  await pressInBackground();

  expect(onOpen.mock.calls).toEqual([[TARGET]]);
});

it('holds a tap until a listener subscribes', async () => {
  const push = createPushService();
  const onOpen = jest.fn();
  await pressInBackground();

  push.onOpen(onOpen);

  expect(onOpen.mock.calls).toEqual([[TARGET]]);
});

it('skips a reminder whose time has passed', async () => {
  const timestampMs = Date.now() + 3_600_000;

  await createPushService().replaceReminders([
    { ...ALERT, timestampMs: Date.now() },
    { ...ALERT, timestampMs },
  ]);

  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [{}, { timestamp: timestampMs }],
  ]);
});

it('keeps a reminder whose alarm is due and has not fired', async () => {
  notifee.getTriggerNotifications.mockResolvedValue([
    { notification: { id: 'due' }, trigger: { timestamp: Date.now() - 60_000 } },
    { notification: { id: 'future' }, trigger: { timestamp: Date.now() + 60_000 } },
  ]);

  await createPushService().replaceReminders([]);

  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['future']]]);
});

it('starts the service once for a repeated notice', async () => {
  const push = createPushService();

  await push.setOnShiftNotice(NOTICE);
  await push.setOnShiftNotice({ ...NOTICE });

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ android: { asForegroundService: true } }],
  ]);
});

it('does not start the service from the background', async () => {
  AppState.currentState = 'background';

  await createPushService().setOnShiftNotice(NOTICE);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it("ends the service's task on clear", async () => {
  const push = createPushService();
  const ended = notifee.registerForegroundService.mock.lastCall[0]();

  await push.clear();

  await expect(ended).resolves.toBeUndefined();
});

it('stops the service on clear', async () => {
  const push = createPushService();
  await push.setOnShiftNotice(NOTICE);

  await push.clear();

  expect(notifee.stopForegroundService).toHaveBeenCalled();
});
