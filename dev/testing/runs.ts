import { findRunForm } from '../../src/database/queries/runForm';
import { responses, runs } from '../../src/database/schema/runs';
import { outbox } from '../../src/database/schema/sync';
import { tasks } from '../../src/database/schema/tasks';
import { templates } from '../../src/database/schema/templates';
import { startRun } from '../../src/services/runs';
import type { WriteContext } from '../../src/services/writeContext';
import type { TemplateItem } from '../../src/types/api';
import { createItem, seedTemplate } from './templates';
import { TEST_SITE } from './workspace';

export const RUN_ID = '00000000-0000-4000-8000-0000000000a1';

export const FRIDGE_ITEM = createItem({
  label: 'Dairy fridge temperature',
  kind: 'number',
  min: 0,
  max: 5,
  unit: '°C',
  critical: true,
});

/** Publishes a template of `items` and starts a run of it. An ad hoc run has the id `RUN_ID`. */
export async function startTestRun(
  context: WriteContext,
  items: TemplateItem[],
  schedule: 'daily' | 'adhoc' = 'adhoc',
) {
  await seedTemplate(context, { items });
  const template = await context.database.read(db => db.select().from(templates).get());
  const input = { site: TEST_SITE, template: template!, schedule, locationFix: null };
  const runId = await startRun(context, { ...input, adhocRunId: RUN_ID });
  const form = await context.database.read(db => findRunForm(db, runId, context.userId));
  return { input, runId, target: form!.rows[0]!.target };
}

export type TestRun = Awaited<ReturnType<typeof startTestRun>>;

export function readRunTables({ database }: WriteContext) {
  return database.read(async connection => ({
    runs: await connection.select().from(runs),
    responses: await connection.select().from(responses),
    tasks: await connection.select().from(tasks),
    outbox: await connection.select().from(outbox).orderBy(outbox.sequence),
  }));
}
