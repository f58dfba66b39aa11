import { desc, eq } from 'drizzle-orm';
import type { NotificationTarget } from '../../adapters/types';
import type { NotificationKind } from '../../domain/notifications';
import type { Connection } from '../client';
import { shifts } from '../schema/attendance';
import { handovers, incidents } from '../schema/handovers';
import { notifications, type StoredNotification } from '../schema/notifications';
import { runs } from '../schema/runs';
import { tasks } from '../schema/tasks';
import { findLocalValue } from './localValues';

/** The server's list. Its presence also shows that notifications have been fetched once. */
export const MUTED_KINDS_KEY = 'notifications:mutedKinds';
export const UNSENT_PREFERENCES_KEY = 'notifications:unsentPreferences';

const TARGET_TABLES = {
  task: tasks,
  handover: handovers,
  incident: incidents,
  shift: shifts,
  run: runs,
};

/** Whether each kind was switched on or off. */
export type PreferenceChanges = Partial<Record<NotificationKind, boolean>>;

/** Newest first. Null until the first fetch. */
export async function listNotifications(
  connection: Connection,
): Promise<StoredNotification[] | null> {
  if ((await findLocalValue(connection, MUTED_KINDS_KEY)) === null) {
    return null;
  }
  return connection.select().from(notifications).orderBy(desc(notifications.createdAt));
}

export function countUnreadNotifications(connection: Connection): Promise<number> {
  return connection.$count(notifications, eq(notifications.isRead, false));
}

export function listUnsentReceipts(connection: Connection): Promise<StoredNotification[]> {
  return connection.select().from(notifications).where(eq(notifications.hasUnsentReceipt, true));
}

export async function readUnsentPreferences(connection: Connection): Promise<PreferenceChanges> {
  return (await findLocalValue<PreferenceChanges>(connection, UNSENT_PREFERENCES_KEY)) ?? {};
}

export function listChangedKinds(changes: PreferenceChanges, isOn: boolean): NotificationKind[] {
  return (Object.keys(changes) as NotificationKind[]).filter(kind => changes[kind] === isOn);
}

/** Includes the changes that the server has not received yet. */
export async function listMutedKinds(connection: Connection): Promise<NotificationKind[]> {
  const storedKinds = (await findLocalValue<NotificationKind[]>(connection, MUTED_KINDS_KEY)) ?? [];
  const changes = await readUnsentPreferences(connection);
  return [...storedKinds.filter(kind => !(kind in changes)), ...listChangedKinds(changes, false)];
}

/** Returns whether `target` opens a record that has not been pulled. */
export async function isTargetMissing(
  connection: Connection,
  { destination, docId }: NotificationTarget,
): Promise<boolean> {
  if (!(destination in TARGET_TABLES)) {
    return false;
  }
  const table = TARGET_TABLES[destination as keyof typeof TARGET_TABLES];
  return (await connection.$count(table, eq(table.id, docId))) === 0;
}
