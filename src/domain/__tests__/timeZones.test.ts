import { getDefaultTimeZone, listTimeZoneOptions } from '../timeZones';

it('lists a selected alias first, under its current city name', () => {
  expect(listTimeZoneOptions('Asia/Calcutta')[0]).toMatchObject({
    value: 'Asia/Calcutta',
    label: 'Kolkata (UTC+5:30)',
  });
});

it('has no default when the phone reports a bare offset', () => {
  expect(getDefaultTimeZone('GMT+01:00')).toBe('');
});
