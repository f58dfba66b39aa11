import type { Reminder, OnShiftNotice } from '../adapters/types';
import { MAX_REMINDER_COUNT } from '../config/limits';
import { MINUTE_MS } from '../utils/durations';
import { joinDetails } from '../utils/text';
import { deriveDailyRunId } from './ids';
import { DESTINATIONS, type NotificationKind } from './notifications';
import { findOccurrence, type ScheduledSite, type ScheduledTemplate } from './schedule';
import { createSiteTimeFormat } from './timeFormat';
import { isClockOutMissed, type ShiftHours } from './workSession';

/** What is ahead of one user at one site. */
export interface SiteAgenda {
  site: ScheduledSite & { orgId: string; name: string };
  /** The site's dates whose checklists are considered. */
  dates: string[];
  /** The user's shifts that have no clock-in. */
  shifts: (ShiftHours & { id: string })[];
  /** The user's open tasks. */
  tasks: { id: string; title: string; dueAt: string | null }[];
  templates: (ScheduledTemplate & { id: string; name: string })[];
  completedRunIds: string[];
  workSession: { clockIn: { deviceTime: string }; shift: ShiftHours | null } | null;
}

export interface ReminderOptions {
  now: Date;
  uses24HourClock: boolean;
  mutedKinds: NotificationKind[];
}

interface Deadline {
  kind: NotificationKind;
  site: SiteAgenda['site'];
  docId: string;
  dueAt: Date;
  /** The time follows it, as in "Task due at 14:00". */
  titlePrefix: string;
  subject?: string;
}

export const REMINDER_LEAD_MINUTES = 30;

function getReminderTimeMs({ dueAt }: Deadline): number {
  return dueAt.getTime() - REMINDER_LEAD_MINUTES * MINUTE_MS;
}

function isExpectedAtSite({ shifts, workSession }: SiteAgenda, instant: Date): boolean {
  if (workSession && !isClockOutMissed(workSession.clockIn, instant)) {
    return true;
  }
  return shifts.some(
    shift => new Date(shift.scheduledStart) < instant && instant <= new Date(shift.scheduledEnd),
  );
}

/** A checklist concerns only those who will be at work when it is due. */
function listChecklistDeadlines(agenda: SiteAgenda, now: Date): Deadline[] {
  const { site, dates, templates, completedRunIds, shifts, workSession } = agenda;
  // Time zone conversions are slow, so they are skipped where no reminder can result.
  if (!workSession && shifts.length === 0) {
    return [];
  }
  return templates.flatMap(template =>
    dates.flatMap((date): Deadline[] => {
      const docId = deriveDailyRunId(template.id, site.id, date);
      const occurrence = findOccurrence(template, site, date, completedRunIds.includes(docId), now);
      if (occurrence?.state !== 'due' || !isExpectedAtSite(agenda, occurrence.dueAt)) {
        return [];
      }
      const wording = { titlePrefix: 'Checklist due at', subject: template.name };
      return [{ kind: 'checklist_due', site, docId, dueAt: occurrence.dueAt, ...wording }];
    }),
  );
}

function listDeadlines(agenda: SiteAgenda, now: Date): Deadline[] {
  const { site } = agenda;
  const shiftDeadlines = agenda.shifts.map((shift): Deadline => ({
    kind: 'shift_starting',
    site,
    docId: shift.id,
    dueAt: new Date(shift.scheduledStart),
    titlePrefix: 'Your shift starts at',
  }));
  const taskDeadlines = agenda.tasks.flatMap(({ id, title, dueAt }): Deadline[] => {
    const wording = { titlePrefix: 'Task due at', subject: title };
    return dueAt ? [{ kind: 'task_due', site, docId: id, dueAt: new Date(dueAt), ...wording }] : [];
  });
  return [...shiftDeadlines, ...taskDeadlines, ...listChecklistDeadlines(agenda, now)];
}

function createReminder(deadline: Deadline, { now, uses24HourClock }: ReminderOptions): Reminder {
  const { kind, site, docId, dueAt } = deadline;
  const { formatTime } = createSiteTimeFormat(site.timezone, uses24HourClock, now);
  return {
    id: `${kind}:${docId}:${dueAt.getTime()}`,
    title: `${deadline.titlePrefix} ${formatTime(dueAt)}`,
    body: joinDetails(deadline.subject, site.name),
    timestampMs: getReminderTimeMs(deadline),
    target: { destination: DESTINATIONS[kind], orgId: site.orgId, siteId: site.id, docId },
  };
}

/** Returns the earliest reminders that are still ahead. */
export function planReminders(agendas: SiteAgenda[], options: ReminderOptions): Reminder[] {
  const { now, mutedKinds } = options;
  return agendas
    .flatMap(agenda => listDeadlines(agenda, now))
    .filter(deadline => !mutedKinds.includes(deadline.kind))
    .filter(deadline => getReminderTimeMs(deadline) > now.getTime())
    .sort((first, second) => getReminderTimeMs(first) - getReminderTimeMs(second))
    .slice(0, MAX_REMINDER_COUNT)
    .map(deadline => createReminder(deadline, options));
}

/** Returns null off shift, and after a missed clock-out, so that the service does not run on. */
export function findOnShiftNotice(agendas: SiteAgenda[], now: Date): OnShiftNotice | null {
  for (const { site, workSession } of agendas) {
    if (workSession && !isClockOutMissed(workSession.clockIn, now)) {
      return {
        title: `On shift at ${site.name}`,
        body: 'New tasks reach you while the app is closed.',
        startedAtMs: Date.parse(workSession.clockIn.deviceTime),
      };
    }
  }
  return null;
}
