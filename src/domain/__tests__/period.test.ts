import { createRecentPeriod, findPeriodError, listPeriodDates } from '../period';

it('lists each date once across a daylight saving change', () => {
  const dates = listPeriodDates(createRecentPeriod('2026-03-30', 3));

  expect(dates).toEqual(['2026-03-28', '2026-03-29', '2026-03-30']);
});

it('accepts a period as long as the limit', () => {
  expect(findPeriodError(createRecentPeriod('2026-06-15', 92), 92)).toBeUndefined();
});

it('states the limit for a longer period', () => {
  expect(findPeriodError(createRecentPeriod('2026-06-15', 93), 92)).toMatch(/up to 92 days/);
});

it('refuses a last day before the first', () => {
  expect(findPeriodError({ fromDate: '2026-06-15', toDate: '2026-06-14' }, 92)).toMatch(
    /on or after/,
  );
});
