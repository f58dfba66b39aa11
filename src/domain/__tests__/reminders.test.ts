import { deriveDailyRunId } from '../ids';
import { findOnShiftNotice, planReminders } from '../reminders';

const NOW = new Date('2027-01-11T08:00:00Z');
const SITE = {
  id: 'site',
  orgId: 'org',
  name: 'Canal Street',
  timezone: 'Europe/Paris',
  dayStart: '00:00',
  clockHistory: [],
  archived: false,
  createdAt: '2020-01-01T00:00:00Z',
};
const TEMPLATE = {
  id: 'template',
  name: 'Midday clean',
  siteIds: [SITE.id],
  schedule: 'daily',
  dueTime: '13:00',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  active: true,
  scheduleHistory: [],
};
const WORK_SESSION = { clockIn: { deviceTime: '2027-01-11T06:00:00Z' }, shift: null };

function createAgenda(overrides) {
  const dates = ['2027-01-11', '2027-01-12'];
  const lists = { shifts: [], tasks: [], templates: [], completedRunIds: [] };
  return { site: SITE, dates, workSession: null, ...lists, ...overrides };
}

function planWithOverrides(overrides, mutedKinds = []) {
  return planReminders([createAgenda(overrides)], { now: NOW, uses24HourClock: true, mutedKinds });
}

function createTask(minutesAhead) {
  const dueAt = new Date(NOW.getTime() + minutesAhead * 60_000).toISOString();
  return { id: `task-${minutesAhead}`, title: 'Restock', dueAt };
}

it("reminds 30 minutes before a shift, in the site's time", () => {
  const hours = { scheduledStart: '2027-01-11T13:00:00Z', scheduledEnd: '2027-01-11T21:00:00Z' };

  expect(planWithOverrides({ shifts: [{ id: 'shift', ...hours }] })).toMatchObject([
    { title: 'Your shift starts at 14:00', timestampMs: Date.parse('2027-01-11T12:30:00Z') },
  ]);
});

it('plans nothing in the past', () => {
  expect(planWithOverrides({ tasks: [createTask(-60), createTask(30)] })).toEqual([]);
});

it('keeps the earliest 50', () => {
  const tasks = Array.from({ length: 60 }, (_, index) => createTask(159 - index));

  const reminders = planWithOverrides({ tasks });

  expect([reminders.length, reminders[49].target.docId]).toEqual([50, 'task-149']);
});

it('omits a muted kind', () => {
  expect(planWithOverrides({ tasks: [createTask(60)] }, ['task_due'])).toEqual([]);
});

it('reminds of a checklist only for the day on which the user is at work', () => {
  expect(planWithOverrides({ templates: [TEMPLATE], workSession: WORK_SESSION })).toMatchObject([
    { title: 'Checklist due at 13:00', body: 'Midday clean · Canal Street' },
  ]);
});

it('omits a completed checklist', () => {
  const completedRunIds = [deriveDailyRunId(TEMPLATE.id, SITE.id, '2027-01-11')];

  expect(
    planWithOverrides({ templates: [TEMPLATE], workSession: WORK_SESSION, completedRunIds }),
  ).toEqual([]);
});

it('ends the shift status after 16 hours', () => {
  const agendas = [createAgenda({ workSession: WORK_SESSION })];

  expect(findOnShiftNotice(agendas, new Date('2027-01-11T22:01:00Z'))).toBeNull();
});
