import type { NotificationDestination, NotificationTarget } from '../adapters/types';
import type { Schemas } from '../types/api';
import { formatCount } from '../utils/text';
import { getSiteDate } from './siteTime';
import { formatTimeRange, type TimeFormat } from './timeFormat';

export type NotificationKind = Schemas['NotificationKind'];
type InboxEntry = Schemas['InboxEntry'];

export interface NotificationText {
  title: string;
  body: string;
}

export const DESTINATIONS: Record<NotificationKind, NotificationDestination> = {
  task_assigned: 'task',
  task_commented: 'task',
  task_due: 'task',
  corrective_task_created: 'task',
  completion_lost: 'task',
  late_failure: 'task',
  shift_added: 'shift',
  shift_changed: 'shift',
  shift_cancelled: 'shift',
  shift_starting: 'home',
  checklist_due: 'run',
  checklist_overdue: 'run',
  handover_waiting: 'handover',
  serious_incident: 'incident',
  entry_to_review: 'review',
};

/** A notification about several records opens their list. */
const LIST_DESTINATIONS: Partial<Record<NotificationDestination, NotificationDestination>> = {
  shift: 'shifts',
  review: 'reviews',
};

export function createTarget(item: InboxEntry): NotificationTarget {
  const { id, orgId, siteId, kind, docId, itemCount } = item;
  const listDestination = itemCount > 1 ? LIST_DESTINATIONS[DESTINATIONS[kind]] : undefined;
  const destination = listDestination ?? DESTINATIONS[kind];
  return { destination, orgId, siteId, docId, notificationId: id };
}

/** Names the date, because an alert that says "today" may be read tomorrow. */
function describeShifts(item: InboxEntry, verb: string, format: TimeFormat): NotificationText {
  const { itemCount, shiftStart, shiftEnd, timezone } = item;
  if (itemCount > 1 || !shiftStart || !shiftEnd) {
    return { title: `${formatCount(itemCount, 'shift')} ${verb}`, body: 'Check your shift plan' };
  }
  const date = format.formatDate(getSiteDate(new Date(shiftStart), timezone));
  const hours = formatTimeRange(format.formatTime(shiftStart), format.formatTime(shiftEnd));
  return { title: `Shift ${verb}`, body: `${date}, ${hours}` };
}

/** `format` is for the notification's time zone. */
export function describeNotification(item: InboxEntry, format: TimeFormat): NotificationText {
  const actor = item.actorName ?? 'A colleague';
  const body = item.subject ?? '';
  switch (item.kind) {
    case 'task_assigned':
      return { title: `${actor} assigned you a task`, body };
    case 'task_commented':
      return { title: `${actor} commented on your task`, body };
    case 'corrective_task_created':
      return { title: 'A critical check failed', body };
    case 'completion_lost':
      return {
        title: 'Completion not recorded',
        body: `${actor} marked “${body}” done, but it was already closed or someone else had it. Photos and comments were kept.`,
      };
    case 'late_failure':
      return { title: 'A check failed after its task was closed', body };
    case 'shift_added':
      return describeShifts(item, 'added', format);
    case 'shift_changed':
      return describeShifts(item, 'changed', format);
    case 'shift_cancelled':
      return describeShifts(item, 'cancelled', format);
    case 'checklist_overdue':
      return { title: 'Checklist overdue', body };
    case 'handover_waiting':
      return { title: 'Handover waiting', body: `From ${item.actorName ?? 'a colleague'}` };
    case 'serious_incident':
      return { title: `${actor} reported a serious incident`, body };
    case 'entry_to_review':
      return {
        title: `${formatCount(item.itemCount, 'time entry', 'time entries')} to review`,
        body: `From ${item.actorName ?? 'your team'}`,
      };
    case 'shift_starting':
    case 'checklist_due':
    case 'task_due':
      return { title: 'Reminder', body };
  }
}
