import type { NotificationKind } from '../../domain/notifications';
import { REMINDER_LEAD_MINUTES } from '../../domain/reminders';

export interface PreferenceSection {
  title: string;
  isForManagers?: boolean;
  switches: { title: string; subtitle: string; kinds: NotificationKind[] }[];
}

const LEAD_TIME_TEXT = `${REMINDER_LEAD_MINUTES} minutes before`;

/** `completion_lost` has no switch: people must learn that their work was not recorded. */
export const PREFERENCE_SECTIONS: PreferenceSection[] = [
  {
    title: 'My work',
    switches: [
      {
        title: 'Task assigned',
        subtitle: 'Urgent ones also come by email if you miss them',
        kinds: ['task_assigned'],
      },
      { title: 'Comments', subtitle: 'On tasks you have or created', kinds: ['task_commented'] },
      {
        title: 'Shift changes',
        subtitle: 'Added, changed or cancelled',
        kinds: ['shift_added', 'shift_changed', 'shift_cancelled'],
      },
      { title: 'Handover waiting', subtitle: 'Left for your shift', kinds: ['handover_waiting'] },
    ],
  },
  {
    title: 'Reminders',
    switches: [
      { title: 'Shift starting', subtitle: LEAD_TIME_TEXT, kinds: ['shift_starting'] },
      { title: 'Task due', subtitle: LEAD_TIME_TEXT, kinds: ['task_due'] },
      {
        title: 'Checklist due',
        subtitle: `${LEAD_TIME_TEXT}, on your shifts`,
        kinds: ['checklist_due'],
      },
    ],
  },
  {
    title: 'Sites I supervise',
    isForManagers: true,
    switches: [
      { title: 'Serious incidents', subtitle: 'High severity only', kinds: ['serious_incident'] },
      {
        title: 'Corrective tasks',
        subtitle: 'When a critical check fails',
        kinds: ['corrective_task_created', 'late_failure'],
      },
      {
        title: 'Checklist overdue',
        subtitle: 'Not completed by its due time',
        kinds: ['checklist_overdue'],
      },
      {
        title: 'Time entries to review',
        subtitle: 'Flagged clock-ins and clock-outs',
        kinds: ['entry_to_review'],
      },
    ],
  },
];
