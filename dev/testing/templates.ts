import { randomUUID } from 'node:crypto';
import { templates, templateVersions } from '../../src/database/schema/templates';
import type { WriteContext } from '../../src/services/writeContext';
import {
  createItem,
  getScheduleFields,
  type PublishedTemplate,
  type TemplateOptions,
} from '../api/templates';
import { SITE_ID, SUPERVISOR_ID } from './workspace';

export { createItem };

/** Stores a synced template with one version, and no outbox entry. */
export async function seedTemplate(
  context: WriteContext,
  options: Partial<TemplateOptions> = {},
): Promise<PublishedTemplate> {
  const {
    name = 'Opening checks',
    siteIds = [SITE_ID],
    items = [createItem()],
    createdAt = context.timeProvider.now().toISOString(),
  } = options;
  const schedule = getScheduleFields({ ...options, name, siteIds, items });
  const sharedColumns = { orgId: context.orgId, syncVersion: 1, name, createdAt };
  const templateId = randomUUID();
  const versionId = randomUUID();
  await context.database.write(async transaction => {
    await transaction.insert(templates).values({
      ...sharedColumns,
      ...schedule,
      id: templateId,
      scheduleHistory: [{ ...schedule, effectiveFrom: createdAt }],
      currentVersionId: versionId,
      version: 1,
      updatedAt: createdAt,
    });
    await transaction.insert(templateVersions).values({
      ...sharedColumns,
      id: versionId,
      templateId,
      number: 1,
      items,
      createdBy: SUPERVISOR_ID,
    });
  });
  return { templateId, versionId, items };
}
