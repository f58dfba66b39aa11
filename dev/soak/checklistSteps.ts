import { and, eq } from 'drizzle-orm';
import {
  type AnswerTarget,
  buildRunFormRows,
  type RunFormRow,
} from '../../src/database/projections/runForm';
import { findRunDetail } from '../../src/database/queries/runs';
import { findTemplateWithItems } from '../../src/database/queries/templateEditing';
import { type Run, runs } from '../../src/database/schema/runs';
import { type Template, templates } from '../../src/database/schema/templates';
import { normalizeSettings } from '../../src/domain/templateForm';
import { addAnswerMedia, removeAnswerMedia, saveAnswer } from '../../src/services/responses';
import { abandonRun, completeRun, startRun } from '../../src/services/runs';
import { editTemplate } from '../../src/services/templates';
import { createItem } from '../api/templates';
import { selectRandomRow, StepSkippedError, type WorkContext, type WorkStep } from './stepContext';

function selectTemplate(step: WorkContext): Promise<Template> {
  return selectRandomRow(step, connection => connection.select().from(templates));
}

async function startChecklist(step: WorkContext): Promise<string> {
  const { device, random, site } = step;
  const schedule = random.nextBoolean(0.8) ? 'daily' : 'adhoc';
  const template = await selectTemplate(step);
  return startRun(device.context, { site, template, schedule, locationFix: null });
}

async function selectOpenRun(step: WorkContext): Promise<Run> {
  const { device, site } = step;
  const isOpen = and(eq(runs.siteId, site.id), eq(runs.status, 'in_progress'));
  if ((await device.context.database.read(connection => connection.$count(runs, isOpen))) === 0) {
    await startChecklist(step);
  }
  return selectRandomRow(step, connection =>
    connection.select().from(runs).where(isOpen).orderBy(runs.startedAt),
  );
}

async function listFormRows(step: WorkContext, run: Run): Promise<RunFormRow[]> {
  const { database, userId } = step.device.context;
  const detail = await database.read(connection => findRunDetail(connection, run.id));
  if (!detail) {
    throw new StepSkippedError();
  }
  return buildRunFormRows(detail, userId);
}

async function selectFormRow(step: WorkContext): Promise<RunFormRow> {
  return step.random.nextElement(await listFormRows(step, await selectOpenRun(step)));
}

function answerItem({ device, random }: WorkContext, target: AnswerTarget): Promise<void> {
  return saveAnswer(device.context, target, { value: random.nextBoolean(0.4) });
}

export const CHECKLIST_STEPS = {
  startRun: { weight: 2, run: startChecklist },
  answerItem: {
    weight: 6,
    run: async step => answerItem(step, (await selectFormRow(step)).target),
  },
  addAnswerPhoto: {
    weight: 2,
    async run(step) {
      const { target } = await selectFormRow(step);
      await addAnswerMedia(step.device.context, target, await step.device.capturePhoto());
    },
  },
  removeAnswerPhoto: {
    weight: 1,
    async run(step) {
      const rows = await listFormRows(step, await selectOpenRun(step));
      const row = rows.find(({ ownAnswer }) => ownAnswer?.media.length);
      const photo = row?.ownAnswer?.media[0];
      if (!photo) {
        throw new StepSkippedError();
      }
      await removeAnswerMedia(step.device.context, row.target, photo);
    },
  },
  completeRun: {
    weight: 3,
    async run(step) {
      const run = await selectOpenRun(step);
      for (const row of (await listFormRows(step, run)).filter(({ problem }) => problem)) {
        await answerItem(step, row.target);
      }
      await completeRun(step.device.context, { site: step.site, runId: run.id, locationFix: null });
    },
  },
  abandonRun: {
    weight: 2,
    async run(step) {
      const runId = (await selectOpenRun(step)).id;
      await abandonRun(step.device.context, { site: step.site, runId, reason: step.text });
    },
  },
  // A worker sends this too, as one would who was demoted while offline.
  editTemplate: {
    weight: 1,
    async run(step) {
      const { device, random, text } = step;
      const { id } = await selectTemplate(step);
      const stored = await device.context.database.read(connection =>
        findTemplateWithItems(connection, id),
      );
      if (!stored?.items) {
        throw new StepSkippedError();
      }
      const before = {
        settings: normalizeSettings(stored.template),
        items: stored.items,
        versionId: stored.template.currentVersionId,
      };
      const after = random.nextBoolean(0.5)
        ? { ...before, settings: { ...before.settings, name: text } }
        : { ...before, items: [...before.items, createItem({ label: text, critical: true })] };
      await editTemplate(device.context, id, before, after);
    },
  },
} satisfies Record<string, WorkStep>;
