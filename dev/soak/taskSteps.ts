import { randomUUID } from 'node:crypto';
import { and, eq, notInArray } from 'drizzle-orm';
import { media } from '../../src/database/schema/media';
import { members } from '../../src/database/schema/organisation';
import { type Task, tasks } from '../../src/database/schema/tasks';
import { addComment } from '../../src/services/comments';
import {
  addTaskPhoto,
  changeTaskStatus,
  createTask,
  editTask,
  type NewTask,
  removeTaskPhoto,
  type StatusRequest,
  takeTask,
} from '../../src/services/tasks';
import { selectRandomRow, type WorkContext, type WorkStep } from './stepContext';

export function buildTask(siteId: string, title: string, assigneeId: string | null): NewTask {
  const fields = { description: '', priority: 'medium', dueAt: null, source: 'handover' } as const;
  return { ...fields, id: randomUUID(), siteId, title, assigneeId };
}

function selectOpenTask(step: WorkContext): Promise<Task> {
  return selectRandomRow(step, connection =>
    connection
      .select()
      .from(tasks)
      .where(and(eq(tasks.siteId, step.site.id), notInArray(tasks.status, ['done', 'cancelled'])))
      .orderBy(tasks.title, tasks.createdAt),
  );
}

export const TASK_STEPS = {
  createTask: {
    weight: 3,
    run: ({ device: { context }, random, site, text }) =>
      createTask(context, buildTask(site.id, text, random.nextElement([context.userId, null]))),
  },
  editTask: {
    weight: 2,
    run: async step =>
      editTask(step.device.context, (await selectOpenTask(step)).id, { title: step.text }),
  },
  reassignTask: {
    weight: 2,
    async run(step) {
      const { userId } = await selectRandomRow(step, connection =>
        connection.select().from(members).orderBy(members.displayName),
      );
      await editTask(step.device.context, (await selectOpenTask(step)).id, { assigneeId: userId });
    },
  },
  takeTask: {
    weight: 2,
    run: async step => takeTask(step.device.context, (await selectOpenTask(step)).id),
  },
  moveTask: {
    weight: 5,
    async run(step) {
      const request = step.random.nextElement<StatusRequest>([
        { status: 'in_progress' },
        { status: 'blocked', comment: { id: randomUUID(), body: step.text } },
        { status: 'cancelled' },
      ]);
      await changeTaskStatus(step.device.context, (await selectOpenTask(step)).id, request);
    },
  },
  finishTask: {
    weight: 4,
    async run(step) {
      const { device } = step;
      const task = await selectOpenTask(step);
      if (task.assigneeId === null) {
        await takeTask(device.context, task.id);
      }
      if (task.source === 'corrective') {
        await addTaskPhoto(device.context, task.id, await device.capturePhoto());
      }
      await changeTaskStatus(device.context, task.id, { status: 'done', locationFix: null });
    },
  },
  addTaskPhoto: {
    weight: 2,
    async run(step) {
      const { id } = await selectOpenTask(step);
      await addTaskPhoto(step.device.context, id, await step.device.capturePhoto());
    },
  },
  removeTaskPhoto: {
    weight: 2,
    async run(step) {
      const { context } = step.device;
      const photo = await selectRandomRow(step, connection =>
        connection
          .select()
          .from(media)
          .where(and(eq(media.parentCollection, 'tasks'), eq(media.authorId, context.userId)))
          .orderBy(media.capturedAt),
      );
      await removeTaskPhoto(context, photo);
    },
  },
  addComment: {
    weight: 2,
    async run(step) {
      const { id } = await selectOpenTask(step);
      await addComment(step.device.context, id, { id: randomUUID(), body: step.text });
    },
  },
} satisfies Record<string, WorkStep>;
