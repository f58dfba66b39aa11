import { deriveCorrectiveTaskId } from '../../src/domain/ids';
import { getSiteInstant } from '../../src/domain/siteTime';
import {
  createAbandonmentEntry,
  createCompletionEntry,
  createRunAddress,
  createStartEntry,
} from '../api/runs';
import { addAnswer } from './answers';
import type { Failure, ItemDefinition } from './checklistDefinitions';
import { createRandom } from './random';
import type { SampleShift } from './shifts';
import { createLocationFix, type SampleSite } from './sites';
import type { SampleTemplate } from './templates';
import { addMinutes, TIME_ZONE } from './time';

/** A corrective task that the server created for a failed critical answer. */
export interface SampleCorrectiveTask {
  taskId: string;
  createdAt: string;
  failure: Failure;
}

const ABANDONMENT_PROBABILITY = 0.03;
const PARTIAL_ANSWER_COUNT = 3;
const ABANDONMENT_REASONS = ['Called to the tills, no time to finish', 'Power cut in the store'];

function addRun(
  site: SampleSite,
  shift: SampleShift,
  template: SampleTemplate,
): SampleCorrectiveTask[] {
  const { outbox } = site;
  const { worker, date, daysAgo } = shift;
  const { definition } = template;
  const random = createRandom('run', site.name, daysAgo, definition.name);
  const isDaily = definition.dueTime !== null;
  const isUnfinished = daysAgo === 0 && definition.isUnfinishedToday === true;
  if (!random.nextBoolean(definition.runProbability) && !isUnfinished) {
    return [];
  }

  const run = createRunAddress(template, site.siteId, date, isDaily ? 'daily' : 'adhoc');
  const isAbandoned = random.nextBoolean(ABANDONMENT_PROBABILITY);
  const isPartial = isAbandoned || isUnfinished;
  const plannedStart = getSiteInstant(date, definition.startTime, TIME_ZONE).toISOString();
  let instant = addMinutes(plannedStart, random.nextInteger(0, 12));
  outbox.add(worker, createStartEntry(run, instant));

  const failures = new Map<string, Failure>();
  const items = isPartial ? template.items.slice(0, PARTIAL_ANSWER_COUNT) : template.items;
  for (const [index, item] of items.entries()) {
    instant = addMinutes(instant, random.nextInteger(1, 2));
    const itemDefinition = definition.items[index] as ItemDefinition;
    const failure = addAnswer({ outbox, run, worker, random }, item, itemDefinition, instant);
    if (failure && item.critical) {
      failures.set(deriveCorrectiveTaskId(run.runId, item.id), failure);
    }
  }

  const endedAt = addMinutes(instant, 1);
  if (isUnfinished || !outbox.hasHappened(endedAt)) {
    return [];
  }
  const lastEntry = isAbandoned
    ? createAbandonmentEntry(run, endedAt, random.nextElement(ABANDONMENT_REASONS))
    : createCompletionEntry(run, endedAt, createLocationFix(site, random.nextInteger(4, 45)));
  outbox.add(worker, lastEntry);
  return [...failures].map(([taskId, failure]) => ({ taskId, createdAt: endedAt, failure }));
}

/** Runs each shift's checklists, and resolves to the corrective tasks that they caused. */
export async function loadRuns(
  site: SampleSite,
  shifts: SampleShift[],
  templates: SampleTemplate[],
): Promise<SampleCorrectiveTask[]> {
  const correctiveTasks = shifts.flatMap(shift =>
    templates
      .filter(({ definition }) => definition.shiftName === shift.name)
      .flatMap(template => addRun(site, shift, template)),
  );
  await site.outbox.flush();
  return correctiveTasks;
}
