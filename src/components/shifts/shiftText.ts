import type { Shift } from '../../database/schema/attendance';
import { formatShiftHours } from '../../domain/clockText';
import { convertToWallClock, getShiftDurationMs, isOvernight } from '../../domain/shiftPlan';
import { formatDuration, type TimeFormat } from '../../domain/timeFormat';
import { joinDetails, preventLineBreaks } from '../../utils/text';

/** Returns "22:00 – 06:00 · overnight · 8 h". */
export function describeShiftHours(shift: Shift, timeZone: string, timeFormat: TimeFormat): string {
  return joinDetails(
    formatShiftHours(shift, timeFormat),
    isOvernight(convertToWallClock(shift, timeZone)) && 'overnight',
    preventLineBreaks(formatDuration(getShiftDurationMs(shift))),
  );
}
