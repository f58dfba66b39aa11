import type { Connection } from '../database/client';
import {
  findClockOut,
  findOpenWorkSession,
  findShiftForClockIn,
  findTimeEntry,
  getClosedClockInKey,
  type OpenWorkSession,
} from '../database/queries/attendance';
import { saveLocalValue } from '../database/queries/localValues';
import { timeEntries, type TimeEntry } from '../database/schema/attendance';
import type { Site } from '../database/schema/organisation';
import {
  ABSENT_LOCATION,
  type ClockLocation,
  evaluateClockLocation,
  getElapsedMs,
  isClockOutMissed,
} from '../domain/workSession';
import type { LocationFix } from '../types/api';
import { CodedError } from '../utils/errors';
import { insertHandover } from './handovers';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

export interface ClockEvidence {
  locationFix: LocationFix | null;
  /** Required without a fix or outside the geofence, and discarded otherwise. */
  reason: string;
}

export interface ClockInInput extends ClockEvidence {
  id: string;
  site: Site;
  /** The open clock-in that `GET /me` last reported. */
  reportedClockIn: TimeEntry | null;
}

/** Leaving now, from a location, or at a time that the user states after a missed clock-out. */
export type Departure = ClockEvidence | { statedTime: Date };

export interface ClockOutInput {
  id: string;
  workSession: OpenWorkSession;
  departure: Departure;
  note: string;
}

type EvidenceColumns = ClockLocation & { reason: string | null };

function evaluateEvidence(site: Site, { locationFix, reason }: ClockEvidence): EvidenceColumns {
  const location = evaluateClockLocation(site, locationFix);
  if (location.insideFence) {
    return { ...location, reason: null };
  }
  if (!reason.trim()) {
    throw new CodedError('clock_reason_required', `reason is required for flags ${location.flags}`);
  }
  return { ...location, reason: reason.trim() };
}

/** A second call with the same `id` changes nothing. */
export function clockIn(context: WriteContext, input: ClockInInput): Promise<void> {
  const { id, site, locationFix } = input;
  const { userId, orgId } = context;
  return context.database.write(async transaction => {
    if (await findTimeEntry(transaction, id)) {
      return;
    }
    const openSession = await findOpenWorkSession(transaction, context, input.reportedClockIn);
    if (openSession) {
      throw new CodedError('already_clocked_in', `clock-in ${openSession.clockIn.id} is open`);
    }
    const evidence = evaluateEvidence(site, input);
    const deviceTime = context.timeProvider.now().toISOString();
    const shift = await findShiftForClockIn(transaction, userId, site.id, deviceTime);
    await transaction.insert(timeEntries).values({
      ...evidence,
      id,
      orgId,
      siteId: site.id,
      userId,
      shiftId: shift?.id,
      type: 'in',
      deviceTime,
      flagged: evidence.flags.length > 0,
    });
    await enqueueChange(transaction, context, {
      collection: 'timeEntries',
      docId: id,
      siteId: site.id,
      payload: { action: 'clockIn', deviceTime, locationFix, reason: evidence.reason },
      label: `Clock-in at ${site.name}`,
    });
  });
}

function getClockOutTime({ workSession, departure }: ClockOutInput, now: Date): Date {
  const clockInMs = Date.parse(workSession.clockIn.deviceTime);
  if (!('statedTime' in departure)) {
    // A device clock that was set back must not block the clock-out.
    return new Date(clockInMs + getElapsedMs(workSession.clockIn, now));
  }
  if (departure.statedTime.getTime() < clockInMs) {
    throw new CodedError(
      'clock_out_before_clock_in',
      `statedTime must be at or after ${workSession.clockIn.deviceTime}`,
    );
  }
  return departure.statedTime;
}

function getClockOutLabel(site: Site): string {
  return `Clock-out at ${site.name}`;
}

async function insertClockOut(
  transaction: Connection,
  context: WriteContext,
  input: ClockOutInput,
): Promise<void> {
  const { id, departure } = input;
  const { clockIn: clockInEntry, site } = input.workSession;
  const clockOutTime = getClockOutTime(input, context.timeProvider.now());
  const deviceTime = clockOutTime.toISOString();
  const missed = 'statedTime' in departure;
  const evidence: EvidenceColumns = missed
    ? { ...ABSENT_LOCATION, reason: null, flags: [] }
    : evaluateEvidence(site, departure);
  if (missed || isClockOutMissed(clockInEntry, clockOutTime)) {
    evidence.flags.push('missed_clock_out');
  }

  await transaction.insert(timeEntries).values({
    ...evidence,
    id,
    orgId: context.orgId,
    siteId: site.id,
    userId: context.userId,
    shiftId: clockInEntry.shiftId,
    type: 'out',
    clockInId: clockInEntry.id,
    deviceTime,
    flagged: evidence.flags.length > 0,
  });
  await enqueueChange(transaction, context, {
    collection: 'timeEntries',
    docId: id,
    siteId: site.id,
    payload: {
      action: 'clockOut',
      clockInId: clockInEntry.id,
      deviceTime,
      locationFix: missed ? null : departure.locationFix,
      reason: evidence.reason,
      missed,
    },
    parentIds: [clockInEntry.id],
    label: getClockOutLabel(site),
  });
}

/**
 * Saves the time entry, its handover and the draft's tasks and incidents together. A second call
 * with the same `id` changes nothing.
 */
export function clockOut(context: WriteContext, input: ClockOutInput): Promise<void> {
  const clockInId = input.workSession.clockIn.id;
  return context.database.write(async transaction => {
    const existingClockOut = await findClockOut(transaction, clockInId);
    if (existingClockOut?.id === input.id) {
      return;
    }
    if (existingClockOut) {
      throw new CodedError('already_clocked_out', `clock-in ${clockInId} has a clock-out`);
    }
    await insertClockOut(transaction, context, input);
    await insertHandover(transaction, context, {
      clockIn: input.workSession.clockIn,
      clockOutId: input.id,
      note: input.note,
      label: getClockOutLabel(input.workSession.site),
    });
    await saveLocalValue(transaction, getClosedClockInKey(context.orgId), clockInId);
  });
}
