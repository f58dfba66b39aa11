import { and, eq, gte, inArray, lt } from 'drizzle-orm';
import type { Connection } from '../client';
import { type Shift, shifts } from '../schema/attendance';

export async function findShift(connection: Connection, id: string): Promise<Shift | null> {
  return (await connection.select().from(shifts).where(eq(shifts.id, id)).get()) ?? null;
}

/** Returns the sites' shifts that start in a range. The bounds are ISO dates or timestamps. */
export function listSiteShifts(
  connection: Connection,
  siteIds: string[],
  from: string,
  until: string,
): Promise<Shift[]> {
  return connection
    .select()
    .from(shifts)
    .where(
      and(
        inArray(shifts.siteId, siteIds),
        gte(shifts.scheduledStart, from),
        lt(shifts.scheduledStart, until),
      ),
    )
    .orderBy(shifts.scheduledStart, shifts.scheduledEnd, shifts.id);
}

/** Returns the user's shifts in the organisation that start at or after `from`. */
export function listUserShifts(
  connection: Connection,
  userId: string,
  orgId: string,
  from: string,
): Promise<Shift[]> {
  return connection
    .select()
    .from(shifts)
    .where(
      and(eq(shifts.userId, userId), eq(shifts.orgId, orgId), gte(shifts.scheduledStart, from)),
    )
    .orderBy(shifts.scheduledStart);
}
