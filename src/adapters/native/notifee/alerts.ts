import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import type { PushAlert } from '../../types';
import { createNotification } from './notification';

const UPDATES_CHANNEL = { id: 'updates', name: 'Updates', importance: AndroidImportance.HIGH };

export async function showAlert(alert: PushAlert): Promise<boolean> {
  await notifee.createChannel(UPDATES_CHANNEL);
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isPermitted = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  if (!isPermitted || (await notifee.isChannelBlocked(UPDATES_CHANNEL.id))) {
    return false;
  }
  await notifee.displayNotification(createNotification(alert, UPDATES_CHANNEL));
  return true;
}
