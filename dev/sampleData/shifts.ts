import { randomUUID } from 'node:crypto';
import {
  addDaysToDate,
  getIsoWeekday,
  getSiteDate,
  getSiteInstant,
} from '../../src/domain/siteTime';
import { type Account, createEntry } from '../api/account';
import { getSetupTime, type SampleSite } from './sites';
import { HISTORY_DAY_COUNT, TIME_ZONE } from './time';

export type ShiftName = 'early' | 'late';

export interface SampleShift {
  name: ShiftName;
  date: string;
  /** 0 for today, and negative for a planned shift. Random choices are seeded with it. */
  daysAgo: number;
  worker: Account;
  start: string;
  end: string;
}

const PLANNED_DAY_COUNT = 7;
const SHIFT_PATTERNS = [
  { name: 'early', startTime: '06:00', endTime: '14:00', reliefWeekdays: [2, 3] },
  { name: 'late', startTime: '14:00', endTime: '22:00', reliefWeekdays: [4, 5] },
] as const;

function planDay(site: SampleSite, daysAgo: number): SampleShift[] {
  const date = addDaysToDate(getSiteDate(new Date(site.now), TIME_ZONE), -daysAgo);
  return SHIFT_PATTERNS.map(({ name, startTime, endTime, reliefWeekdays }) => {
    const usualWorker = name === 'early' ? site.earlyWorker : site.lateWorker;
    const isReliefDay = reliefWeekdays.some(weekday => weekday === getIsoWeekday(date));
    return {
      name,
      date,
      daysAgo,
      worker: isReliefDay ? site.reliefWorker : usualWorker,
      start: getSiteInstant(date, startTime, TIME_ZONE).toISOString(),
      end: getSiteInstant(date, endTime, TIME_ZONE).toISOString(),
    };
  });
}

/** Plans two shifts a day for the history and the coming week, and resolves to them in order. */
export async function loadShifts(site: SampleSite): Promise<SampleShift[]> {
  const shifts: SampleShift[] = [];
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= -PLANNED_DAY_COUNT; daysAgo -= 1) {
    shifts.push(...planDay(site, daysAgo));
  }
  const plannedAt = getSetupTime(site.now);
  for (const { worker, start, end } of shifts) {
    const payload = {
      action: 'create' as const,
      userId: worker.userId,
      scheduledStart: start,
      scheduledEnd: end,
      cancelled: false,
      updatedAt: plannedAt,
    };
    site.outbox.add(site.supervisor, createEntry('shifts', payload, randomUUID(), plannedAt));
  }
  await site.outbox.flush();
  return shifts;
}

export function getShift(shifts: SampleShift[], daysAgo: number, name: ShiftName): SampleShift {
  const shift = shifts.find(other => other.daysAgo === daysAgo && other.name === name);
  if (!shift) {
    throw new Error(`no ${name} shift is planned for daysAgo ${daysAgo}`);
  }
  return shift;
}
