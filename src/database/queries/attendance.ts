import {
  and,
  asc,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  lte,
  notExists,
  type SQL,
} from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { canAccessSite } from '../../domain/permissions';
import { findNearestShift, MAX_SHIFT_OFFSET_MS } from '../../domain/workSession';
import type { Connection } from '../client';
import {
  type Shift,
  shifts,
  timeEntries,
  type TimeEntry,
  type TimeReview,
  timeReviews,
} from '../schema/attendance';
import { members, type Site, sites } from '../schema/organisation';
import { outbox } from '../schema/sync';
import { findLocalValue } from './localValues';
import { findShift } from './shifts';

export interface OpenWorkSession {
  clockIn: TimeEntry;
  /** Where the user clocked in, which may not be the active site. */
  site: Site;
  shift: Shift | null;
}

export interface UserInOrg {
  userId: string;
  orgId: string;
}

/** The key of the id of the last clock-in that this device clocked out of. */
export function getClosedClockInKey(orgId: string): string {
  return `closedClockInId:${orgId}`;
}

export async function findTimeEntry(connection: Connection, id: string): Promise<TimeEntry | null> {
  return (await connection.select().from(timeEntries).where(eq(timeEntries.id, id)).get()) ?? null;
}

export async function findClockOut(
  connection: Connection,
  clockInId: string,
): Promise<TimeEntry | null> {
  const condition = eq(timeEntries.clockInId, clockInId);
  return (await connection.select().from(timeEntries).where(condition).get()) ?? null;
}

function matchCorrections(clockInId: string | SQLiteColumn): SQL | undefined {
  return and(eq(timeReviews.clockInId, clockInId), isNotNull(timeReviews.correctedEnd));
}

function listOpenClockIns(
  connection: Connection,
  { userId, orgId }: UserInOrg,
): Promise<TimeEntry[]> {
  const clockOuts = alias(timeEntries, 'clock_outs');
  return connection
    .select()
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.userId, userId),
        eq(timeEntries.orgId, orgId),
        eq(timeEntries.type, 'in'),
        notExists(
          connection.select().from(clockOuts).where(eq(clockOuts.clockInId, timeEntries.id)),
        ),
        notExists(connection.select().from(timeReviews).where(matchCorrections(timeEntries.id))),
      ),
    )
    .orderBy(desc(timeEntries.deviceTime));
}

/** The stored id covers a clock-out whose row has left the device with its site's stream. */
async function isClosed(connection: Connection, clockIn: TimeEntry): Promise<boolean> {
  const closedId = await findLocalValue<string>(connection, getClosedClockInKey(clockIn.orgId));
  const correction = await connection
    .select()
    .from(timeReviews)
    .where(matchCorrections(clockIn.id))
    .get();
  const clockOut = await findClockOut(connection, clockIn.id);
  return closedId === clockIn.id || Boolean(clockOut ?? correction);
}

/**
 * Returns the user's open work session at any of their sites in the organisation.
 * `reportedClockIn` is the one from the last `GET /me`, which may not be on this device.
 */
export async function findOpenWorkSession(
  connection: Connection,
  user: UserInOrg,
  reportedClockIn: TimeEntry | null,
): Promise<OpenWorkSession | null> {
  const clockIns = await listOpenClockIns(connection, user);
  if (reportedClockIn && !(await isClosed(connection, reportedClockIn))) {
    clockIns.push(reportedClockIn);
  }
  const member = await connection
    .select()
    .from(members)
    .where(and(eq(members.orgId, user.orgId), eq(members.userId, user.userId)))
    .get();
  // A session at a site that the user has lost cannot be closed, so it must not block them.
  const clockIn = clockIns.find(({ siteId }) => member && canAccessSite(member, siteId));
  if (!clockIn) {
    return null;
  }
  const site = await connection.select().from(sites).where(eq(sites.id, clockIn.siteId)).get();
  const shift = clockIn.shiftId ? await findShift(connection, clockIn.shiftId) : null;
  return site ? { clockIn, site, shift } : null;
}

function createOwnShiftFilter(userId: string, siteId: string): SQL | undefined {
  return and(eq(shifts.userId, userId), eq(shifts.siteId, siteId), eq(shifts.cancelled, false));
}

/** Returns the shift that a clock-in at the ISO time `clockInTime` belongs to. */
export async function findShiftForClockIn(
  connection: Connection,
  userId: string,
  siteId: string,
  clockInTime: string,
): Promise<Shift | null> {
  const clockInMs = Date.parse(clockInTime);
  const candidates = await connection
    .select()
    .from(shifts)
    .where(
      and(
        createOwnShiftFilter(userId, siteId),
        lte(shifts.scheduledStart, new Date(clockInMs + MAX_SHIFT_OFFSET_MS).toISOString()),
        gte(shifts.scheduledEnd, new Date(clockInMs - MAX_SHIFT_OFFSET_MS).toISOString()),
      ),
    );
  return findNearestShift(candidates, new Date(clockInMs));
}

/** Returns the user's shifts at the site that end after `since` and have no clock-in, in order. */
export function listUpcomingShifts(
  connection: Connection,
  userId: string,
  siteId: string,
  since: string,
): Promise<Shift[]> {
  const ownEntries = connection
    .select()
    .from(timeEntries)
    .where(and(eq(timeEntries.userId, userId), eq(timeEntries.shiftId, shifts.id)));
  return connection
    .select()
    .from(shifts)
    .where(
      and(
        createOwnShiftFilter(userId, siteId),
        gt(shifts.scheduledEnd, since),
        notExists(ownEntries),
      ),
    )
    .orderBy(asc(shifts.scheduledStart));
}

/** Omits a review that failed to sync, which stays on the device until it is discarded. */
export function listTimeReviews(
  connection: Connection,
  clockInIds: string[],
): Promise<TimeReview[]> {
  const failedEntries = connection
    .select()
    .from(outbox)
    .where(and(eq(outbox.docId, timeReviews.id), eq(outbox.state, 'failed')));
  return connection
    .select()
    .from(timeReviews)
    .where(and(inArray(timeReviews.clockInId, clockInIds), notExists(failedEntries)));
}

/** Counts the reviews on this device that the server has confirmed. */
export function countConfirmedReviews(connection: Connection): Promise<number> {
  return connection.$count(timeReviews, gt(timeReviews.syncVersion, 0));
}
