import { formatTimeRange } from '../timeFormat';

it('allows no line break in a range of 24-hour times', () => {
  expect(formatTimeRange('06:00', '14:00')).toBe('06:00\u00a0–\u2060\u00a014:00');
});

it('allows a line break only after the dash in a range of 12-hour times', () => {
  expect(formatTimeRange('6:00 am', '2:00 pm')).toBe('6:00\u00a0am\u00a0– 2:00\u00a0pm');
});
