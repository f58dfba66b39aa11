import { tzOffset } from '@date-fns/tz';
import '../intlPolyfills';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Pacific/Auckland' }] }));

it("uses the phone's zone by default", () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Pacific/Auckland');
});

it.each([
  ['UTC', '2027-01-10T12:00:00Z', 0],
  ['Europe/London', '2027-03-28T00:59:00Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 60],
  ['America/New_York', '2027-11-07T05:59:00Z', -240],
  ['America/New_York', '2027-11-07T06:00:00Z', -300],
  ['America/St_Johns', '2027-01-10T12:00:00Z', -210],
  ['Asia/Kolkata', '2027-01-10T12:00:00Z', 330],
  ['Asia/Calcutta', '2027-01-10T12:00:00Z', 330],
  ['Asia/Kathmandu', '2027-01-10T12:00:00Z', 345],
  ['Australia/Lord_Howe', '2027-07-10T12:00:00Z', 630],
])('gives tzOffset for %s at %s as %i minutes', (timeZone, instant, expectedOffset) => {
  expect(tzOffset(timeZone, new Date(instant))).toBeCloseTo(expectedOffset);
});
