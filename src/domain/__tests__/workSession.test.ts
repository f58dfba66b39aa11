import elapsedTimeCases from '../../../test-vectors/elapsed-time.json';
import nearestShiftCases from '../../../test-vectors/nearest-shift.json';
import { getSiteInstant } from '../siteTime';
import { findNearestShift, getElapsedMs } from '../workSession';

describe('getElapsedMs', () => {
  it.each(elapsedTimeCases)('$name', ({ start, end, timeZone, expectedMinutes }) => {
    const deviceTime = getSiteInstant(start.date, start.time, timeZone).toISOString();

    const elapsedMs = getElapsedMs({ deviceTime }, getSiteInstant(end.date, end.time, timeZone));

    expect(elapsedMs).toBe(expectedMinutes * 60_000);
  });
});

describe('findNearestShift', () => {
  it.each(nearestShiftCases)('$name', ({ shifts, clockInTime, expectedIndex }) => {
    const expectedShift = expectedIndex === null ? null : shifts[expectedIndex];

    expect(findNearestShift(shifts, new Date(clockInTime))).toBe(expectedShift);
  });
});
