import { randomUUID } from 'node:crypto';
import { deriveAcknowledgementId } from '../../src/domain/ids';
import type { Schemas } from '../../src/types/api';
import { createEntry } from '../api/account';
import type { SampleClockOut } from './attendance';
import type { SampleIncident } from './incidents';
import { createRandom } from './random';
import type { SampleSite } from './sites';
import type { SampleOpenTask } from './tasks';
import { addMinutes } from './time';

const MAX_CARRIED_TASK_COUNT = 2;
const NOTES = [
  'Nothing to report',
  'Busy shift. Milk is running low, and more is on order.',
  'The card reader on till 2 froze twice. Restarting it helps.',
  'Two cages of dry goods are still to be put out.',
  'A customer will collect a cake order. It is in the walk-in chiller, under Patel.',
  'Reductions are done up to the bakery. Produce still needs a look.',
  'Quiet shift. Everything is faced up and the stock room is tidy.',
];

/** Writes a handover at every clock-out. The next worker has acknowledged all but the latest. */
export async function loadHandovers(
  { name, outbox }: SampleSite,
  clockOuts: SampleClockOut[],
  openTasks: SampleOpenTask[],
  incidents: SampleIncident[],
): Promise<void> {
  const handoverIds = clockOuts.map(({ shift, id, deviceTime }) => {
    const payload: Schemas['HandoverCreate'] = {
      action: 'create',
      fromTimeEntryId: id,
      note: createRandom('handover', name, shift.daysAgo, shift.name).nextElement(NOTES),
      carriedTaskIds: openTasks
        .filter(({ createdAt }) => createdAt < deviceTime)
        .slice(0, MAX_CARRIED_TASK_COUNT)
        .map(({ taskId }) => taskId),
      incidentIds: incidents
        .filter(incident => incident.shift === shift)
        .map(({ incidentId }) => incidentId),
      createdAt: deviceTime,
    };
    const entry = createEntry('handovers', payload, randomUUID(), deviceTime);
    outbox.add(shift.worker, entry);
    return entry.docId;
  });
  await outbox.flush();

  for (const [index, handoverId] of handoverIds.entries()) {
    const nextShift = clockOuts[index + 1]?.shift;
    if (nextShift) {
      const createdAt = addMinutes(nextShift.start, 15);
      const payload = { action: 'create' as const, handoverId, createdAt };
      const docId = deriveAcknowledgementId(handoverId, nextShift.worker.userId);
      outbox.add(nextShift.worker, createEntry('acknowledgements', payload, docId, createdAt));
    }
  }
  await outbox.flush();
}
