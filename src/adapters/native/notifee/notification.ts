import type { AndroidChannel, Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightColors } from '../../../styles/colors';
import type { PushAlert } from '../../types';

export const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightColors.primary,
  pressAction: { id: 'default' },
};

/** Android renders a title and a body as HTML, and these hold text that users wrote. */
export function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function createNotification(alert: PushAlert, channel: AndroidChannel): Notification {
  return {
    id: alert.id,
    title: escapeText(alert.title),
    body: escapeText(alert.body),
    data: { target: JSON.stringify(alert.target) },
    android: { ...ANDROID_DEFAULTS, channelId: channel.id, onlyAlertOnce: true },
    ios: { sound: 'default' },
  };
}
