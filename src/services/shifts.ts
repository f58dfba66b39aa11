import { eq } from 'drizzle-orm';
import { v4 as uuidV4 } from 'uuid';
import type { Connection } from '../database/client';
import { findShift, listSiteShifts } from '../database/queries/shifts';
import { type Shift, shifts } from '../database/schema/attendance';
import type { Site } from '../database/schema/organisation';
import { DAYS_PER_WEEK, planWeekCopy, type ShiftAssignment } from '../domain/shiftPlan';
import { addDaysToDate, getSiteInstant, MIDNIGHT } from '../domain/siteTime';
import type { Schemas } from '../types/api';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

const QUEUE_LABEL = 'Shift plan';

async function insertShift(
  transaction: Connection,
  context: WriteContext,
  { id, siteId }: Pick<Shift, 'id' | 'siteId'>,
  assignment: ShiftAssignment,
): Promise<void> {
  const fields = {
    ...assignment,
    cancelled: false,
    updatedAt: context.timeProvider.now().toISOString(),
  };
  await transaction.insert(shifts).values({ ...fields, id, siteId, orgId: context.orgId });
  await enqueueChange(transaction, context, {
    collection: 'shifts',
    docId: id,
    siteId,
    payload: { action: 'create', ...fields },
    label: QUEUE_LABEL,
  });
}

/** A second call with the same id changes nothing. */
export function planShift(
  context: WriteContext,
  address: Pick<Shift, 'id' | 'siteId'>,
  assignment: ShiftAssignment,
): Promise<void> {
  return context.database.write(async transaction => {
    if (!(await findShift(transaction, address.id))) {
      await insertShift(transaction, context, address, assignment);
    }
  });
}

function updateShift(
  context: WriteContext,
  shift: Shift,
  changes: Schemas['ShiftChanges'],
): Promise<void> {
  const updatedAt = context.timeProvider.now().toISOString();
  return context.database.write(async transaction => {
    await transaction
      .update(shifts)
      .set({ ...changes, updatedAt })
      .where(eq(shifts.id, shift.id));
    await enqueueChange(transaction, context, {
      collection: 'shifts',
      docId: shift.id,
      siteId: shift.siteId,
      payload: { action: 'edit', changes, updatedAt },
      label: QUEUE_LABEL,
    });
  });
}

/** The start and the end travel together, so that concurrent edits never mix two periods. */
export async function editShift(
  context: WriteContext,
  before: Shift,
  after: ShiftAssignment,
): Promise<void> {
  const { userId, scheduledStart, scheduledEnd } = after;
  const hasMoved = scheduledStart !== before.scheduledStart || scheduledEnd !== before.scheduledEnd;
  const isReassigned = userId !== before.userId;
  if (hasMoved || isReassigned) {
    await updateShift(context, before, {
      ...(hasMoved && { scheduledStart, scheduledEnd }),
      ...(isReassigned && { userId }),
    });
  }
}

export function setShiftCancelled(
  context: WriteContext,
  shift: Shift,
  cancelled: boolean,
): Promise<void> {
  return updateShift(context, shift, { cancelled });
}

function listWeekShifts(connection: Connection, site: Site, weekStart: string): Promise<Shift[]> {
  const from = getSiteInstant(weekStart, MIDNIGHT, site.timezone);
  const until = getSiteInstant(addDaysToDate(weekStart, DAYS_PER_WEEK), MIDNIGHT, site.timezone);
  return listSiteShifts(connection, [site.id], from.toISOString(), until.toISOString());
}

/** Resolves to the number of shifts added. A second call adds none. */
export function copyLastWeek(
  context: WriteContext,
  site: Site,
  weekStart: string,
  siteUserIds: string[],
): Promise<number> {
  return context.database.write(async transaction => {
    const copies = planWeekCopy(
      await listWeekShifts(transaction, site, addDaysToDate(weekStart, -DAYS_PER_WEEK)),
      await listWeekShifts(transaction, site, weekStart),
      siteUserIds,
      site.timezone,
    );
    for (const copy of copies) {
      await insertShift(transaction, context, { id: uuidV4(), siteId: site.id }, copy);
    }
    return copies.length;
  });
}
