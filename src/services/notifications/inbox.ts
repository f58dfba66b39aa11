import { and, eq, inArray, notInArray, or, sql } from 'drizzle-orm';
import type { Connection, Database } from '../../database/client';
import { saveLocalValue } from '../../database/queries/localValues';
import {
  listChangedKinds,
  listMutedKinds,
  listUnsentReceipts,
  MUTED_KINDS_KEY,
  readUnsentPreferences,
  UNSENT_PREFERENCES_KEY,
} from '../../database/queries/notifications';
import { notifications } from '../../database/schema/notifications';
import type { NotificationKind } from '../../domain/notifications';
import type { Schemas } from '../../types/api';
import type { SyncContext } from '../sync/context';
import { requestValidated } from '../sync/requests';

export type InboxContext = Pick<SyncContext, 'database' | 'request'>;

/** Replaces the stored list with the server's, keeping what this device has seen and read. */
export async function pullInbox(context: InboxContext): Promise<void> {
  const list = await requestValidated<Schemas['NotificationList']>(
    context,
    { url: '/notifications' },
    body => Array.isArray(body.notifications),
  );
  await context.database.write(async transaction => {
    const ids = list.notifications.map(item => item.id);
    await transaction.delete(notifications).where(notInArray(notifications.id, ids));
    await saveLocalValue(transaction, MUTED_KINDS_KEY, list.mutedKinds);
    if (ids.length === 0) {
      return;
    }
    await transaction
      .insert(notifications)
      .values(list.notifications)
      .onConflictDoUpdate({
        target: notifications.id,
        set: {
          siteName: sql`excluded."siteName"`,
          timezone: sql`excluded."timezone"`,
          actorName: sql`excluded."actorName"`,
          subject: sql`excluded."subject"`,
          shiftStart: sql`excluded."shiftStart"`,
          shiftEnd: sql`excluded."shiftEnd"`,
          isSeen: sql`${notifications.isSeen} or excluded."isSeen"`,
          isRead: sql`${notifications.isRead} or excluded."isRead"`,
        },
      });
  });
}

/** A seen notification is not mailed. */
export async function markNotificationsSeen(database: Database, ids: string[]): Promise<void> {
  await database.write(transaction =>
    transaction
      .update(notifications)
      .set({ isSeen: true, hasUnsentReceipt: true })
      .where(and(inArray(notifications.id, ids), eq(notifications.isSeen, false))),
  );
}

export async function markNotificationsRead(database: Database, ids: string[]): Promise<void> {
  await database.write(transaction =>
    transaction
      .update(notifications)
      .set({ isSeen: true, isRead: true, hasUnsentReceipt: true })
      .where(and(inArray(notifications.id, ids), eq(notifications.isRead, false))),
  );
}

/**
 * Applies on this device at once, and on the server when there is a connection. It inverts the
 * stored state, because the screen still shows the earlier one while a toggle is being saved.
 */
export function toggleNotificationKinds(
  database: Database,
  kinds: NotificationKind[],
): Promise<void> {
  return database.write(async transaction => {
    const mutedKinds = await listMutedKinds(transaction);
    const isOn = kinds.some(kind => mutedKinds.includes(kind));
    await saveLocalValue(transaction, UNSENT_PREFERENCES_KEY, {
      ...(await readUnsentPreferences(transaction)),
      ...Object.fromEntries(kinds.map(kind => [kind, isOn])),
    });
  });
}

/** Returns `[id, isRead]` for each unsent receipt and `[kind, isOn]` for each unsent preference. */
export async function listUnsentChanges(connection: Connection): Promise<[string, boolean][]> {
  const receipts = await listUnsentReceipts(connection);
  const changes = await readUnsentPreferences(connection);
  return [
    ...receipts.map((row): [string, boolean] => [row.id, row.isRead]),
    ...Object.entries(changes),
  ];
}

export async function sendReceipts({ database, request }: InboxContext): Promise<void> {
  const rows = await database.read(listUnsentReceipts);
  if (rows.length === 0) {
    return;
  }
  const data: Schemas['NotificationReceipts'] = {
    seenIds: rows.filter(row => !row.isRead).map(row => row.id),
    readIds: rows.filter(row => row.isRead).map(row => row.id),
  };
  await request({ method: 'POST', url: '/notifications/receipts', data });
  await database.write(async transaction => {
    // One that was read during the request still has that receipt to send.
    const isStillUnread = and(
      inArray(notifications.id, data.seenIds),
      eq(notifications.isRead, false),
    );
    await transaction
      .update(notifications)
      .set({ hasUnsentReceipt: false })
      .where(or(inArray(notifications.id, data.readIds), isStillUnread));
  });
}

export async function sendPreferences(context: InboxContext): Promise<void> {
  const sentChanges = await context.database.read(readUnsentPreferences);
  if (Object.keys(sentChanges).length === 0) {
    return;
  }
  const data: Schemas['PreferenceChanges'] = {
    mute: listChangedKinds(sentChanges, false),
    unmute: listChangedKinds(sentChanges, true),
  };
  const { mutedKinds } = await requestValidated<Schemas['MutedNotifications']>(
    context,
    { method: 'POST', url: '/notifications/preferences', data },
    body => Array.isArray(body.mutedKinds),
  );
  await context.database.write(async transaction => {
    const laterChanges = Object.entries(await readUnsentPreferences(transaction)).filter(
      ([kind, isOn]) => sentChanges[kind as NotificationKind] !== isOn,
    );
    await saveLocalValue(transaction, UNSENT_PREFERENCES_KEY, Object.fromEntries(laterChanges));
    await saveLocalValue(transaction, MUTED_KINDS_KEY, mutedKinds);
  });
}
