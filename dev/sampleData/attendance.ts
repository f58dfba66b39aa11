import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/types/api';
import { createEntry } from '../api/account';
import { createRandom, type Random } from './random';
import type { SampleShift } from './shifts';
import { createLocationFix, type SampleSite } from './sites';
import { addMinutes } from './time';

export interface SampleClockOut {
  shift: SampleShift;
  id: string;
  clockInId: string;
  isFlagged: boolean;
  deviceTime: string;
}

type Position = Pick<Schemas['ClockIn'], 'locationFix' | 'reason'>;

const OUTSIDE_ZONE_PROBABILITY = 0.04;
const NO_FIX_PROBABILITY = 0.02;
const CORRECTION_PROBABILITY = 0.3;
const REVIEW_DELAY_MINUTES = 4 * 24 * 60;
const LATE_ARRIVAL_PROBABILITY = 0.1;
const OUTSIDE_ZONE_REASONS = ['Meeting the delivery at the depot gate', 'Taking cash to the bank'];

function choosePosition(site: SampleSite, random: Random): Position {
  if (random.nextBoolean(OUTSIDE_ZONE_PROBABILITY)) {
    return {
      locationFix: createLocationFix(site, random.nextInteger(220, 650)),
      reason: random.nextElement(OUTSIDE_ZONE_REASONS),
    };
  }
  if (random.nextBoolean(NO_FIX_PROBABILITY)) {
    return { locationFix: null, reason: 'No GPS in the basement stock room' };
  }
  return { locationFix: createLocationFix(site, random.nextInteger(5, 60)), reason: null };
}

/** Flagged sessions of the last few days stay in the review queue. */
function addReview(site: SampleSite, { shift, clockInId, id: clockOutId }: SampleClockOut): void {
  const createdAt = addMinutes(shift.end, REVIEW_DELAY_MINUTES);
  const fields = {
    clockInId,
    clockInFlags: ['outside_zone', 'no_fix'] satisfies Schemas['TimeEntryFlag'][],
    clockOutId,
    createdAt,
  };
  const isCorrected = createRandom('review', site.name, shift.daysAgo, shift.name).nextBoolean(
    CORRECTION_PROBABILITY,
  );
  const payload: Schemas['TimeApproval'] | Schemas['TimeCorrection'] = isCorrected
    ? {
        action: 'correct',
        ...fields,
        correctedStart: shift.start,
        correctedEnd: shift.end,
        reason: 'Set to the planned hours, as agreed',
      }
    : { action: 'approve', ...fields, reason: null };
  site.outbox.add(site.supervisor, createEntry('timeReviews', payload, randomUUID(), createdAt));
}

function addWorkSession(site: SampleSite, shift: SampleShift): SampleClockOut {
  const random = createRandom('attendance', site.name, shift.daysAgo, shift.name);
  const isLate = random.nextBoolean(LATE_ARRIVAL_PROBABILITY);
  const inTime = addMinutes(
    shift.start,
    isLate ? random.nextInteger(6, 12) : random.nextInteger(-9, 0),
  );
  const outTime = addMinutes(shift.end, random.nextInteger(0, 14));
  const inPosition = choosePosition(site, random);
  const outPosition = choosePosition(site, random);
  const clockIn = createEntry(
    'timeEntries',
    { action: 'clockIn', deviceTime: inTime, ...inPosition },
    randomUUID(),
    inTime,
  );
  const clockOut = createEntry(
    'timeEntries',
    {
      action: 'clockOut',
      clockInId: clockIn.docId,
      missed: false,
      deviceTime: outTime,
      ...outPosition,
    },
    randomUUID(),
    outTime,
  );
  site.outbox.add(shift.worker, clockIn);
  site.outbox.add(shift.worker, clockOut);
  const isFlagged = Boolean(inPosition.reason ?? outPosition.reason);
  return { shift, id: clockOut.docId, clockInId: clockIn.docId, isFlagged, deviceTime: outTime };
}

/** Clocks each shift's worker in and out, and resolves to the clock-outs that have happened. */
export async function loadAttendance(
  site: SampleSite,
  shifts: SampleShift[],
): Promise<SampleClockOut[]> {
  const clockOuts = shifts.map(shift => addWorkSession(site, shift));
  await site.outbox.flush();
  for (const clockOut of clockOuts.filter(({ isFlagged }) => isFlagged)) {
    addReview(site, clockOut);
  }
  await site.outbox.flush();
  return clockOuts.filter(({ deviceTime }) => site.outbox.hasHappened(deviceTime));
}
