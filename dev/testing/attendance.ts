import { randomUUID } from 'node:crypto';
import { shifts, timeEntries, type TimeEntry } from '../../src/database/schema/attendance';
import { type Site, sites, members } from '../../src/database/schema/organisation';
import type { WriteContext } from '../../src/services/writeContext';
import type { Schemas } from '../../src/types/api';
import { createPosition } from '../standIns/simulatedDevice';
import { ORG_ID, SITE_ID, TEST_SITE, USER_ID } from './workspace';

export const OTHER_SITE: Site = {
  ...TEST_SITE,
  id: '00000000-0000-4000-8000-000000000012',
  name: 'Mill Road',
};

/** Returns the `clockOffsetMs` at which the simulated device shows the ISO time `instant`. */
export function getClockOffsetMs(instant: string) {
  return Date.parse(instant) - Date.now();
}

/** Returns a synced clock-in inside the geofence. */
export function createClockIn(overrides: Partial<TimeEntry> = {}) {
  const now = new Date().toISOString();
  return {
    ...createPosition(40),
    id: randomUUID(),
    orgId: ORG_ID,
    siteId: SITE_ID,
    syncVersion: 1,
    userId: USER_ID,
    shiftId: null,
    type: 'in' as const,
    clockInId: null,
    deviceTime: now,
    serverTime: now,
    distanceM: 40,
    insideFence: true,
    reason: null,
    flagged: false,
    flags: [],
    ...overrides,
  } satisfies TimeEntry;
}

/** Returns an open work session that needs review, as the server describes it. */
export function createWorkSessionRecord(clockInOverrides: Partial<TimeEntry> = {}) {
  const clockIn = createClockIn({
    distanceM: 500,
    insideFence: false,
    reason: 'Delivery',
    flagged: true,
    flags: ['outside_zone'],
    ...clockInOverrides,
  }) as Schemas['TimeEntryDocument'];
  return {
    clockIn,
    clockOut: null,
    reviews: [],
    start: clockIn.deviceTime,
    end: null,
    needsReview: true,
  };
}

export function seedClockIn({ database }: WriteContext, overrides: Partial<TimeEntry> = {}) {
  return database.write(async transaction => {
    await transaction.insert(timeEntries).values(createClockIn(overrides));
  });
}

export async function seedShift(
  { database, userId, orgId }: WriteContext,
  scheduledStart: string,
  scheduledEnd: string,
) {
  const id = randomUUID();
  const hours = { scheduledStart, scheduledEnd, cancelled: false, updatedAt: scheduledStart };
  await database.write(async transaction => {
    await transaction.insert(shifts).values({ ...hours, id, orgId, siteId: SITE_ID, userId });
  });
  return id;
}

/** Stores `OTHER_SITE`, and gives every member access to it. */
export function seedOtherSite({ database }: WriteContext) {
  return database.write(async transaction => {
    await transaction.insert(sites).values(OTHER_SITE);
    await transaction.update(members).set({ siteIds: [SITE_ID, OTHER_SITE.id] });
  });
}

export function listTimeEntries({ database }: Pick<WriteContext, 'database'>) {
  return database.read(connection =>
    connection.select().from(timeEntries).orderBy(timeEntries.deviceTime),
  );
}
