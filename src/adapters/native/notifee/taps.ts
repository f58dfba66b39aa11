import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { NotificationTarget, PushService } from '../../types';

const OPENED_IDS_KEY = 'push.openedIds';
const MAX_OPENED_ID_COUNT = 50;

/** A tap that starts the app can arrive as the initial notification, as an event, or as both. */
export function listenForTaps(): PushService['onOpen'] {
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
