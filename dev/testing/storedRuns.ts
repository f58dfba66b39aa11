import { type ItemResponse, responses, type Run, runs } from '../../src/database/schema/runs';
import { deriveResponseId } from '../../src/domain/ids';
import type { WriteContext } from '../../src/services/writeContext';
import { createRunAddress } from '../api/runs';
import type { PublishedTemplate } from '../api/templates';
import { SITE_ID, USER_ID } from './workspace';

/** Stores a synced daily run that the user completed from 06:10 to 06:24 UTC on `forDate`. */
export async function seedStoredRun(
  context: WriteContext,
  template: PublishedTemplate,
  forDate: string,
  overrides: Partial<Run> = {},
) {
  const { runId, ...address } = createRunAddress(template, SITE_ID, forDate, overrides.schedule);
  const status = overrides.status ?? 'completed';
  const endedAt = `${forDate}T06:24:00.000Z`;
  const run = {
    ...address,
    id: runId,
    orgId: context.orgId,
    siteId: SITE_ID,
    syncVersion: 1,
    templateId: template.templateId,
    templateVersion: 1,
    userId: USER_ID,
    status,
    startedAt: `${forDate}T06:10:00.000Z`,
    completedAt: status === 'completed' ? endedAt : null,
    abandonedAt: status === 'abandoned' ? endedAt : null,
    endedBy: status === 'in_progress' ? null : USER_ID,
    serverTime: endedAt,
    ...overrides,
  };
  await context.database.write(transaction => transaction.insert(runs).values(run));
  return run;
}

/** Stores the user's passing answer to one item, and resolves to its id. */
export async function seedStoredAnswer(
  context: WriteContext,
  run: Pick<Run, 'id' | 'templateVersionId' | 'startedAt'>,
  item: { id: string },
  overrides: Partial<ItemResponse> = {},
) {
  const userId = overrides.userId ?? USER_ID;
  const id = deriveResponseId(run.id, item.id, userId);
  await context.database.write(transaction =>
    transaction.insert(responses).values({
      id,
      orgId: context.orgId,
      siteId: SITE_ID,
      runId: run.id,
      itemId: item.id,
      templateVersionId: run.templateVersionId,
      userId,
      value: true,
      result: 'pass',
      answeredAt: run.startedAt,
      ...overrides,
    }),
  );
  return id;
}
