import { randomUUID } from 'node:crypto';
import { pullInbox } from '../../src/services/notifications/inbox';
import type { WriteContext } from '../../src/services/writeContext';
import type { Schemas } from '../../src/types/api';
import { ORG_ID, SITE_ID } from './workspace';

type InboxEntry = Schemas['InboxEntry'];

export function createNotification(overrides: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: randomUUID(),
    orgId: ORG_ID,
    siteId: SITE_ID,
    siteName: 'Canal Street',
    timezone: 'Europe/London',
    kind: 'task_assigned',
    docId: randomUUID(),
    itemCount: 1,
    actorName: 'Dana Lee',
    subject: 'Restock till rolls',
    shiftStart: null,
    shiftEnd: null,
    createdAt: new Date().toISOString(),
    isSeen: false,
    isRead: false,
    ...overrides,
  };
}

/** Stores `notifications` as a fetch would. */
export function seedNotifications({ database }: WriteContext, notifications: InboxEntry[]) {
  const request = async <Body>() => ({ notifications, mutedKinds: [] }) as Body;
  return pullInbox({ database, request });
}
