import { eq } from 'drizzle-orm';
import { deleteLocalValue, findLocalValue, saveLocalValue } from '../database/queries/localValues';
import { runs } from '../database/schema/runs';
import { HOUR_MS } from '../utils/durations';
import type { WriteContext } from './writeContext';

interface OpenRun {
  runId: string;
  lastSeenAt: string;
}

const OPEN_RUN_KEY = 'openRun';
export const MAX_INTERRUPTION_MS = HOUR_MS;

export function saveOpenRun(context: WriteContext, runId: string): Promise<void> {
  const openRun: OpenRun = { runId, lastSeenAt: context.timeProvider.now().toISOString() };
  return context.database.write(transaction => saveLocalValue(transaction, OPEN_RUN_KEY, openRun));
}

export function clearOpenRun(context: WriteContext): Promise<void> {
  return context.database.write(transaction => deleteLocalValue(transaction, OPEN_RUN_KEY));
}

/** Finds the unfinished run that was on screen when the app's process ended, if that was recent. */
export function findInterruptedRunId(
  context: WriteContext,
  siteId: string,
): Promise<string | null> {
  return context.database.read(async connection => {
    const openRun = await findLocalValue<OpenRun>(connection, OPEN_RUN_KEY);
    const nowMs = context.timeProvider.now().getTime();
    if (!openRun || nowMs - Date.parse(openRun.lastSeenAt) > MAX_INTERRUPTION_MS) {
      return null;
    }
    const run = await connection.select().from(runs).where(eq(runs.id, openRun.runId)).get();
    return run?.status === 'in_progress' && run.siteId === siteId ? run.id : null;
  });
}
