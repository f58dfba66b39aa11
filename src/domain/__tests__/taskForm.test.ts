import { listDueChoices } from '../taskForm';

function getDueAt(label, now) {
  return listDueChoices(new Date(now), 'Europe/London').find(choice => choice.label === label)
    ?.dueAt;
}

it('makes Today the end of the day once 17:00 has passed', () => {
  expect(getDueAt('Today', '2026-01-10T18:00:00Z')).toBe('2026-01-10T23:59:00.000Z');
});

it('keeps Tomorrow at 17:00 site time across a daylight saving change', () => {
  expect(getDueAt('Tomorrow', '2026-03-28T12:00:00Z')).toBe('2026-03-29T16:00:00.000Z');
});
