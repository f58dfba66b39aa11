import { createItem, createTemplate, type PublishedTemplate } from '../api/templates';
import type { ChecklistDefinition } from './checklistDefinitions';
import type { SampleOrg } from './people';
import { getSetupTime } from './sites';

export interface SampleTemplate extends PublishedTemplate {
  definition: ChecklistDefinition;
}

export async function loadTemplates(
  { admin, orgId }: SampleOrg,
  definitions: ChecklistDefinition[],
  siteIds: string[],
  now: string,
): Promise<SampleTemplate[]> {
  const templates: SampleTemplate[] = [];
  for (const definition of definitions) {
    const template = await createTemplate(admin, orgId, {
      name: definition.name,
      siteIds,
      items: definition.items.map(({ fields }) => createItem(fields)),
      schedule: definition.dueTime === null ? 'adhoc' : 'daily',
      dueTime: definition.dueTime,
      createdAt: getSetupTime(now),
    });
    templates.push({ ...template, definition });
  }
  return templates;
}
