import { getMonthPeriod, getPeriodError, getWeekPeriod, stepPeriod } from '../payPeriod';

it('runs a week from Monday to Sunday', () => {
  expect(getWeekPeriod('2027-01-03')).toEqual({ fromDate: '2026-12-28', toDate: '2027-01-03' });
});

it('steps back from March to the whole of a leap February', () => {
  expect(stepPeriod(getMonthPeriod('2028-03-31'), 'month', -1)).toEqual({
    fromDate: '2028-02-01',
    toDate: '2028-02-29',
  });
});

it.each([
  ['2027-02-28', 'Choose a last day on or after the first'],
  ['2027-04-04', undefined],
  ['2027-04-05', 'Choose up to 35 days'],
])('checks a period from 1 March to %s', (toDate, expectedError) => {
  expect(getPeriodError({ fromDate: '2027-03-01', toDate })).toBe(expectedError);
});
