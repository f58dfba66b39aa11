import { createCorrectionValues, getCorrectedTimes, getEndError } from '../correctionForm';

const TIME_ZONE = 'Europe/London';
const START = '2026-10-24T21:00:00.000Z';

it('reads a chosen end in the time zone of the site', () => {
  const current = { start: START, end: null };
  const values = {
    ...createCorrectionValues(current, TIME_ZONE),
    endDate: '2026-10-25',
    endTime: '06:00',
  };

  expect(getCorrectedTimes(values, current, TIME_ZONE)).toEqual({
    start: START,
    end: '2026-10-25T06:00:00.000Z',
  });
});

it('keeps an untouched end in the hour that daylight saving repeats', () => {
  const current = { start: START, end: '2026-10-25T01:30:00.000Z' };
  const values = { ...createCorrectionValues(current, TIME_ZONE), startTime: '21:00' };

  expect(getCorrectedTimes(values, current, TIME_ZONE).end).toBe(current.end);
});

it.each([
  [null, 'Choose the time this shift ended'],
  ['2026-10-24T20:59:00.000Z', 'Choose an end after the start'],
  ['2026-10-25T21:01:00.000Z', 'Choose an end within 24 hours of the start'],
  ['2026-10-25T12:01:00.000Z', 'Choose a time that has already passed'],
  [START, undefined],
])('checks an end of %s', (end, expectedError) => {
  expect(getEndError({ start: START, end }, new Date('2026-10-25T12:00:00Z'))).toBe(expectedError);
});
