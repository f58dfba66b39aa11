import dueInstantCases from '../../../test-vectors/due-instant.json';
import siteDateCases from '../../../test-vectors/site-date.json';
import { getDueInstant, getSiteDate } from '../siteTime';
import { createTimeFormat } from '../timeFormat';

describe('getSiteDate', () => {
  it.each(siteDateCases)('$name', ({ instant, timeZone, dayStart, expected }) => {
    expect(getSiteDate(new Date(instant), timeZone, dayStart)).toBe(expected);
  });
});

describe('getDueInstant', () => {
  it.each(dueInstantCases)('$name', ({ date, dueTime, timeZone, dayStart, expected }) => {
    expect(getDueInstant(date, dueTime, timeZone, dayStart)).toEqual(new Date(expected));
  });
});

it("shows an instant on the site's date", () => {
  const timeFormat = createTimeFormat('America/New_York', true, '2027-11-10');

  expect(timeFormat.formatDayAndTime('2027-11-02T02:00:00Z')).toBe('Mon 1 Nov 22:00');
});
