export const HISTORY_DAY_COUNT = 14;
export const TIME_ZONE = 'Europe/London';

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
}
