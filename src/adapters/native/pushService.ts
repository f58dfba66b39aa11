import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { v4 as uuidV4 } from 'uuid';
import { createEmitter } from '../../utils/emitter';
import type { PushService } from '../types';
import { showAlert } from './notifee/alerts';
import { createShiftService } from './notifee/foregroundService';
import { replaceReminders } from './notifee/reminders';
import { listenForTaps } from './notifee/taps';

const TOKEN_KEY = 'push.installationToken';

async function loadInstallationToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? uuidV4();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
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
    setOnShiftNotice: notice => mutex.runExclusive(() => shiftService.setOnShiftNotice(notice)),
    clear: () =>
      mutex.runExclusive(async () => {
        await shiftService.setOnShiftNotice(null);
        await notifee.cancelAllNotifications();
      }),
  };
}
