import { asc, eq, inArray } from 'drizzle-orm';
import type { Adapters, PushAlert, TimeProvider } from '../../adapters/types';
import type { Database } from '../../database/client';
import { listMutedKinds } from '../../database/queries/notifications';
import { notifications, type StoredNotification } from '../../database/schema/notifications';
import { createTarget, describeNotification } from '../../domain/notifications';
import { createSiteTimeFormat } from '../../domain/timeFormat';
import { joinDetails } from '../../utils/text';
import { markNotificationsSeen } from './inbox';

export type AlertAdapters = Pick<Adapters, 'push' | 'timeProvider'>;

/** More new notifications than this become one alert. */
const MAX_SEPARATE_ALERT_COUNT = 4;

function createAlert(row: StoredNotification, timeProvider: TimeProvider): PushAlert {
  const format = createSiteTimeFormat(
    row.timezone,
    timeProvider.uses24HourClock(),
    timeProvider.now(),
  );
  const { title, body } = describeNotification(row, format);
  return { id: row.id, title, body: joinDetails(body, row.siteName), target: createTarget(row) };
}

function createSummaryAlert(newest: PushAlert, count: number): PushAlert {
  return {
    id: newest.id,
    title: `${count} new notifications`,
    body: `Latest: ${newest.title}`,
    target: { ...newest.target, destination: 'notifications', notificationId: undefined },
  };
}

/** `rows` is oldest first. Only separate alerts count as seen: a summary names no task. */
async function showAlerts(
  database: Database,
  { push, timeProvider }: AlertAdapters,
  rows: StoredNotification[],
): Promise<void> {
  const alerts = rows.map(row => createAlert(row, timeProvider));
  const newest = alerts[alerts.length - 1];
  if (newest && alerts.length > MAX_SEPARATE_ALERT_COUNT) {
    await push.showAlert(createSummaryAlert(newest, alerts.length));
    return;
  }
  for (const alert of alerts) {
    if (await push.showAlert(alert)) {
      await markNotificationsSeen(database, [alert.id]);
    }
  }
}

/** An alert that the system blocks is not marked seen, which leaves the bell and the email. */
export async function alertNewNotifications(
  database: Database,
  adapters: AlertAdapters,
): Promise<void> {
  const rows = await database.read(connection =>
    connection
      .select()
      .from(notifications)
      .where(eq(notifications.isAlertHandled, false))
      .orderBy(asc(notifications.createdAt)),
  );
  if (rows.length === 0) {
    return;
  }
  const mutedKinds = await database.read(listMutedKinds);
  const unseenRows = rows.filter(row => !row.isSeen && !mutedKinds.includes(row.kind));
  await showAlerts(database, adapters, unseenRows);
  const ids = rows.map(row => row.id);
  await database.write(transaction =>
    transaction
      .update(notifications)
      .set({ isAlertHandled: true })
      .where(inArray(notifications.id, ids)),
  );
}
