import { createPhoto } from './images';
import { createRandom } from './random';
import type { SampleCorrectiveTask } from './runs';
import type { SampleSite } from './sites';
import { createCommentEntry, createStatusEntry } from './taskEntries';
import { addMinutes } from './time';

/** The supervisor fixes each failure with a photo as proof, except the latest, which stays open. */
export async function loadCorrectiveFixes(
  { name, outbox, supervisor }: SampleSite,
  correctiveTasks: SampleCorrectiveTask[],
): Promise<void> {
  for (const [index, { taskId, createdAt, failure }] of correctiveTasks.slice(0, -1).entries()) {
    const random = createRandom('fix', name, index);
    const startedAt = addMinutes(createdAt, random.nextInteger(10, 90));
    const fixedAt = addMinutes(startedAt, random.nextInteger(15, 120));
    outbox.add(supervisor, createStatusEntry(taskId, 'open', 'in_progress', startedAt));
    if (failure.fix) {
      const parent = { parentCollection: 'tasks' as const, parentId: taskId };
      outbox.addImage(supervisor, parent, createPhoto(failure.fix.scene, random), fixedAt);
      outbox.add(supervisor, createCommentEntry(taskId, failure.fix.comment, fixedAt));
      outbox.add(supervisor, createStatusEntry(taskId, 'in_progress', 'done', fixedAt));
    }
  }
  await outbox.flush();
}
