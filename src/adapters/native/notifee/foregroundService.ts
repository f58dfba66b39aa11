import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { createEmitter } from '../../../utils/emitter';
import type { OnShiftNotice, PushService } from '../../types';
import { ANDROID_DEFAULTS, escapeText } from './notification';

const SHIFT_CHANNEL = { id: 'shift', name: 'On shift', importance: AndroidImportance.LOW };

export function createShiftService(): Pick<
  PushService,
  'setOnShiftNotice' | 'onShiftServiceStart'
> {
  const started = createEmitter<Promise<void>>();
  let shownNotice: OnShiftNotice | null = null;
  let endService: (() => void) | null = null;

  notifee.registerForegroundService(() => {
    endService?.();
    const ended = new Promise<void>(resolve => {
      endService = resolve;
    });
    started.emit(ended);
    return ended;
  });

  async function startService(notice: OnShiftNotice): Promise<void> {
    await notifee.createChannel(SHIFT_CHANNEL);
    await notifee.displayNotification({
      id: SHIFT_CHANNEL.id,
      title: escapeText(notice.title),
      body: escapeText(notice.body),
      android: {
        ...ANDROID_DEFAULTS,
        channelId: SHIFT_CHANNEL.id,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
        ongoing: true,
        autoCancel: false,
        showChronometer: true,
        timestamp: notice.startedAtMs,
      },
    });
    shownNotice = notice;
  }

  async function stopService(): Promise<void> {
    await notifee.stopForegroundService();
    endService?.();
    endService = null;
    shownNotice = null;
  }

  async function setOnShiftNotice(notice: OnShiftNotice | null): Promise<void> {
    // Android 12 refuses to start a foreground service from the background.
    const canStart = Platform.OS === 'android' && AppState.currentState === 'active';
    if (notice && canStart && notice.startedAtMs !== shownNotice?.startedAtMs) {
      await startService(notice);
    } else if (!notice && (shownNotice || endService)) {
      await stopService();
    }
  }

  return { setOnShiftNotice, onShiftServiceStart: started.subscribe };
}
