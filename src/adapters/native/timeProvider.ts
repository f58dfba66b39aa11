import { getCalendars } from 'expo-localization';
import type { TimeProvider } from '../types';

// The settings are read on each call, because the user can change them while the app runs.
export const timeProvider: TimeProvider = {
  now: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
