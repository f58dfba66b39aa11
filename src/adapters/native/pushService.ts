import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { AppState, Platform } from 'react-native';
import { v4 as uuidV4 } from 'uuid';
import { MAX_REMINDER_COUNT } from '../../config/limits';
import { lightColors } from '../../styles/colors';
import { createEmitter } from '../../utils/emitter';
import type { NotificationTarget, PushAlert, PushService, Reminder, OnShiftNotice } from '../types';

const TOKEN_KEY = 'push.installationToken';
const OPENED_IDS_KEY = 'push.openedIds';
const MAX_OPENED_ID_COUNT = 50;
// A trigger in the past throws, and the clock moves while reminders are being scheduled.
const MIN_TRIGGER_DELAY_MS = 1000;
const MAX_ALARM_DELAY_MS = 30 * 60_000;

const UPDATES_CHANNEL = { id: 'updates', name: 'Updates', importance: AndroidImportance.HIGH };
const REMINDERS_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
};
const SHIFT_CHANNEL = { id: 'shift', name: 'On shift', importance: AndroidImportance.LOW };

const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightColors.primary,
  pressAction: { id: 'default' },
};

/** Android renders a title and a body as HTML, and these hold text that users wrote. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function createNotification(alert: PushAlert, channel: AndroidChannel): Notification {
  return {
    id: alert.id,
    title: escapeText(alert.title),
    body: escapeText(alert.body),
    data: { target: JSON.stringify(alert.target) },
    android: { ...ANDROID_DEFAULTS, channelId: channel.id, onlyAlertOnce: true },
    ios: { sound: 'default' },
  };
}

async function loadInstallationToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? uuidV4();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

async function showAlert(alert: PushAlert): Promise<boolean> {
  await notifee.createChannel(UPDATES_CHANNEL);
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isPermitted = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  if (!isPermitted || (await notifee.isChannelBlocked(UPDATES_CHANNEL.id))) {
    return false;
  }
  await notifee.displayNotification(createNotification(alert, UPDATES_CHANNEL));
  return true;
}

/** An inexact alarm fires late, so triggers that have just fallen due stay. Returns their count. */
async function cancelReminders(): Promise<number> {
  const triggers = await notifee.getTriggerNotifications();
  const ids = triggers.flatMap(({ notification, trigger }) => {
    const delayMs = 'timestamp' in trigger ? Date.now() - trigger.timestamp : Infinity;
    const isAboutToFire = delayMs >= -MIN_TRIGGER_DELAY_MS && delayMs <= MAX_ALARM_DELAY_MS;
    return notification.id && !isAboutToFire ? [notification.id] : [];
  });
  if (ids.length > 0) {
    await notifee.cancelTriggerNotifications(ids);
  }
  return triggers.length - ids.length;
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await notifee.createChannel(REMINDERS_CHANNEL);
  const keptCount = await cancelReminders();
  for (const reminder of reminders.slice(0, MAX_REMINDER_COUNT - keptCount)) {
    if (reminder.timestampMs > Date.now() + MIN_TRIGGER_DELAY_MS) {
      await notifee.createTriggerNotification(createNotification(reminder, REMINDERS_CHANNEL), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.timestampMs,
        // An inexact alarm fires in Doze, and needs no special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  }
}

/** A tap that starts the app can arrive as the initial notification, as an event, or as both. */
function listenForTaps(): PushService['onOpen'] {
  const mutex = new Mutex();
  let listener: ((target: NotificationTarget) => void) | null = null;
  let pendingTarget: NotificationTarget | null = null;

  function deliverPendingTarget(): void {
    if (listener && pendingTarget) {
      const target = pendingTarget;
      pendingTarget = null;
      listener(target);
    }
  }

  function handleTap(notification: Notification | undefined): Promise<void> {
    return mutex.runExclusive(async () => {
      const target = notification?.data?.target;
      // Ids are stored because Android repeats the launch intent when it restores the app.
      const openedIds = JSON.parse(
        (await AsyncStorage.getItem(OPENED_IDS_KEY)) ?? '[]',
      ) as string[];
      if (notification?.id && !openedIds.includes(notification.id) && typeof target === 'string') {
        const recentIds = [notification.id, ...openedIds].slice(0, MAX_OPENED_ID_COUNT);
        await AsyncStorage.setItem(OPENED_IDS_KEY, JSON.stringify(recentIds));
        pendingTarget = JSON.parse(target) as NotificationTarget;
        deliverPendingTarget();
      }
    });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await handleTap(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event).catch(console.error));

  return onOpen => {
    listener = onOpen;
    deliverPendingTarget();
    notifee
      .getInitialNotification()
      .then(initial => handleTap(initial?.notification))
      .catch(console.error);
    return () => {
      listener = null;
    };
  };
}

function createShiftService(): Pick<PushService, 'setOnShiftNotice' | 'onShiftServiceStart'> {
  const started = createEmitter<Promise<void>>();
  let shownStatus: OnShiftNotice | null = null;
  let endService: (() => void) | null = null;

  notifee.registerForegroundService(() => {
    endService?.();
    const ended = new Promise<void>(resolve => {
      endService = resolve;
    });
    started.emit(ended);
    return ended;
  });

  async function startService(status: OnShiftNotice): Promise<void> {
    await notifee.createChannel(SHIFT_CHANNEL);
    await notifee.displayNotification({
      id: SHIFT_CHANNEL.id,
      title: escapeText(status.title),
      body: status.body,
      android: {
        ...ANDROID_DEFAULTS,
        channelId: SHIFT_CHANNEL.id,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
        ongoing: true,
        autoCancel: false,
        showChronometer: true,
        timestamp: status.startedAtMs,
      },
    });
    shownStatus = status;
  }

  async function stopService(): Promise<void> {
    await notifee.stopForegroundService();
    endService?.();
    endService = null;
    shownStatus = null;
  }

  async function setOnShiftNotice(status: OnShiftNotice | null): Promise<void> {
    // Android 12 refuses to start a foreground service from the background.
    const canStart = Platform.OS === 'android' && AppState.currentState === 'active';
    if (status && canStart && status.startedAtMs !== shownStatus?.startedAtMs) {
      await startService(status);
    } else if (!status && (shownStatus || endService)) {
      await stopService();
    }
  }

  return { setOnShiftNotice, onShiftServiceStart: started.subscribe };
}

/** Call it while the bundle loads: notifee can run its handlers with no screen mounted. */
export function createPushService(): PushService {
  const tokens = createEmitter<string>();
  const shiftService = createShiftService();
  // Calls run in order, so that nothing requested before `clear` is shown after it.
  const mutex = new Mutex();
  return {
    register: async () => tokens.emit(await loadInstallationToken()),
    onToken: tokens.subscribe,
    onOpen: listenForTaps(),
    onShiftServiceStart: shiftService.onShiftServiceStart,
    showAlert: alert => mutex.runExclusive(() => showAlert(alert)),
    replaceReminders: reminders => mutex.runExclusive(() => replaceReminders(reminders)),
    setOnShiftNotice: status => mutex.runExclusive(() => shiftService.setOnShiftNotice(status)),
    clear: () =>
      mutex.runExclusive(async () => {
        await shiftService.setOnShiftNotice(null);
        await notifee.cancelAllNotifications();
      }),
  };
}
