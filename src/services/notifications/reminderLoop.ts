import type { Connection, Database } from '../../database/client';
import { listMutedKinds } from '../../database/queries/notifications';
import { listSiteAgendas, probeAgendaTables } from '../../database/queries/reminders';
import type { NotificationKind } from '../../domain/notifications';
import { findOnShiftNotice, planReminders, type SiteAgenda } from '../../domain/reminders';
import { HOUR_MS } from '../../utils/durations';
import { captureErrorCode } from '../../utils/errors';
import { createScheduler, type Scheduler } from '../sync/scheduler';
import type { AlertAdapters } from './alerts';

interface ReminderLoopOptions extends AlertAdapters {
  database: Database;
  userId: string;
}

interface ReminderInput {
  agendas: SiteAgenda[];
  mutedKinds: NotificationKind[];
}

/** Keeps the device's reminders and shift status in step with SQLite, until `signal` aborts. */
export function startReminderLoop(
  { database, userId, push, timeProvider }: ReminderLoopOptions,
  signal: AbortSignal,
): Scheduler {
  let appliedInputKey: string | null = null;

  async function readInput(connection: Connection): Promise<ReminderInput> {
    return {
      agendas: await listSiteAgendas(connection, userId, timeProvider.now()),
      mutedKinds: await listMutedKinds(connection),
    };
  }

  async function updateReminders({ agendas, mutedKinds }: ReminderInput, now: Date): Promise<void> {
    // Planning converts many times between zones, and most sync cycles change none of its input.
    const inputKey = JSON.stringify([agendas, mutedKinds, Math.floor(now.getTime() / HOUR_MS)]);
    if (inputKey !== appliedInputKey && !signal.aborted) {
      const uses24HourClock = timeProvider.uses24HourClock();
      await push.replaceReminders(planReminders(agendas, { now, uses24HourClock, mutedKinds }));
      appliedInputKey = inputKey;
    }
  }

  async function updateDevice(): Promise<void> {
    const input = await database.read(readInput);
    const now = timeProvider.now();
    await updateReminders(input, now);
    if (!signal.aborted) {
      await push.setOnShiftNotice(findOnShiftNotice(input.agendas, now));
    }
  }

  const scheduler = createScheduler(
    async () => (await captureErrorCode(updateDevice)) === null,
    signal,
  );
  const stopWatching = database.watch(probeAgendaTables, scheduler.requestRun, console.error);
  signal.addEventListener('abort', stopWatching);
  return scheduler;
}
