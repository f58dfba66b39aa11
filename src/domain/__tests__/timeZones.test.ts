import { getDefaultTimeZone, listTimeZoneOptions } from '../timeZones';

it('lists a selected alias first', () => {
  expect(listTimeZoneOptions('Asia/Calcutta')[0].value).toBe('Asia/Calcutta');
});

it('labels an alias with its current city name', () => {
  expect(listTimeZoneOptions('Asia/Calcutta')[0].label).toBe('Kolkata (UTC+5:30)');
});

it('has no default when the phone reports a bare offset', () => {
  expect(getDefaultTimeZone('GMT+01:00')).toBe('');
});
