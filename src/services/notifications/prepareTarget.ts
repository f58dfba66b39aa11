import type { NotificationTarget } from '../../adapters/types';
import { isTargetMissing } from '../../database/queries/notifications';
import type { UserServices } from '../userServices';
import { markNotificationsRead } from './inbox';

/** After this the screen opens anyway, and fills in when the record arrives. */
const PULL_TIMEOUT_MS = 4000;

/** Marks a tapped notification read, and pulls its record if that is not on the device. */
export async function prepareTarget(
  { database, syncEngine }: Pick<UserServices, 'database' | 'syncEngine'>,
  target: NotificationTarget,
): Promise<void> {
  if (target.notificationId) {
    await markNotificationsRead(database, [target.notificationId]);
  }
  if (await database.read(connection => isTargetMissing(connection, target))) {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, PULL_TIMEOUT_MS);
      void syncEngine.syncNow().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }
}
