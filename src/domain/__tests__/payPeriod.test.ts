import { getMonthPeriod, getWeekPeriod, stepPeriod } from '../payPeriod';

it('runs a week from Monday to Sunday', () => {
  expect(getWeekPeriod('2027-01-03')).toEqual({ fromDate: '2026-12-28', toDate: '2027-01-03' });
});

it('steps back from March to the whole of a leap February', () => {
  expect(stepPeriod(getMonthPeriod('2028-03-31'), 'month', -1)).toEqual({
    fromDate: '2028-02-01',
    toDate: '2028-02-29',
  });
});
