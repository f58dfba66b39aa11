import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { MAX_REMINDER_COUNT } from '../../../config/limits';
import type { Reminder } from '../../types';
import { createNotification } from './notification';

// A trigger in the past throws, and the clock moves while reminders are being scheduled.
const MIN_TRIGGER_DELAY_MS = 1000;
const MAX_ALARM_DELAY_MS = 30 * 60_000;

const REMINDERS_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
};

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

export async function replaceReminders(reminders: Reminder[]): Promise<void> {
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
