import { getCalendars } from 'expo-localization';
import { timeProvider } from '../timeProvider';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it('follows a change of time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  timeProvider.getTimeZone();

  getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);

  expect(timeProvider.getTimeZone()).toBe('Asia/Kolkata');
});

it('uses UTC when the phone reports no time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);

  expect(timeProvider.getTimeZone()).toBe('UTC');
});

it('reports a 12-hour clock', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);

  expect(timeProvider.uses24HourClock()).toBe(false);
});
