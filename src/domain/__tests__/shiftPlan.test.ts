import {
  convertToShiftHours,
  findOverlap,
  getShiftDurationMs,
  getWeekStart,
  planWeekCopy,
} from '../shiftPlan';

const LONDON = 'Europe/London';
const HOUR_MS = 3_600_000;

function createPlannedShift(date: string, startTime: string, endTime: string, overrides = {}) {
  const hours = convertToShiftHours({ date, startTime, endTime }, LONDON);
  return { id: `${date} ${startTime}`, userId: 'maya', cancelled: false, ...hours, ...overrides };
}

it('starts the week of a Sunday on the Monday before', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

it.each([
  ['2027-01-08', 8],
  ['2027-10-30', 9],
  ['2027-03-27', 7],
])('measures a night from 22:00 on %s as %d elapsed hours', (date, hourCount) => {
  expect(getShiftDurationMs(createPlannedShift(date, '22:00', '06:00'))).toBe(hourCount * HOUR_MS);
});

describe('findOverlap', () => {
  const night = createPlannedShift('2027-01-08', '22:00', '06:00');

  it('finds an overnight shift that runs into the next morning', () => {
    expect(findOverlap(createPlannedShift('2027-01-09', '05:00', '13:00'), [night])).toBe(night);
  });

  it.each([
    ['starts as the other ends', createPlannedShift('2027-01-09', '06:00', '14:00')],
    [
      'belongs to someone else',
      createPlannedShift('2027-01-09', '05:00', '13:00', { userId: 'jon' }),
    ],
    ['is cancelled', createPlannedShift('2027-01-09', '05:00', '13:00', { cancelled: true })],
    ['is the same record', night],
  ])('ignores a shift that %s', (_, other) => {
    expect(findOverlap(night, [other])).toBeUndefined();
  });
});

describe('planWeekCopy', () => {
  const shift = createPlannedShift('2027-03-24', '06:00', '14:00');

  it('keeps wall-clock times across a daylight saving change', () => {
    expect(planWeekCopy([shift], [], ['maya'], LONDON)).toEqual([
      {
        userId: 'maya',
        scheduledStart: '2027-03-31T05:00:00.000Z',
        scheduledEnd: '2027-03-31T13:00:00.000Z',
      },
    ]);
  });

  it('skips a shift that the week already has', () => {
    const existingShift = createPlannedShift('2027-03-31', '06:00', '14:00');

    expect(planWeekCopy([shift], [existingShift], ['maya'], LONDON)).toEqual([]);
  });

  it('skips a cancelled shift', () => {
    expect(planWeekCopy([{ ...shift, cancelled: true }], [], ['maya'], LONDON)).toEqual([]);
  });

  it('unassigns the shift of someone who has left the site', () => {
    expect(planWeekCopy([shift], [], ['jon'], LONDON)).toMatchObject([{ userId: null }]);
  });
});
