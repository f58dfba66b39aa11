import { eq, sql } from 'drizzle-orm';
import type { TemplateItem } from '../../types/api';
import type { Connection } from '../client';
import { type Template, templates, templateVersions } from '../schema/templates';

export interface TemplateSummary {
  template: Template;
  itemCount: number;
}

export interface TemplateWithItems {
  template: Template;
  /** The current version's items. It is null until that version has reached this phone. */
  items: TemplateItem[] | null;
}

/** Lists active templates first, then by name. */
export function listTemplateSummaries(
  connection: Connection,
  orgId: string,
): Promise<TemplateSummary[]> {
  return connection
    .select({
      template: templates,
      itemCount: sql<number>`coalesce(json_array_length(${templateVersions.items}), 0)`,
    })
    .from(templates)
    .leftJoin(templateVersions, eq(templateVersions.id, templates.currentVersionId))
    .where(eq(templates.orgId, orgId))
    .orderBy(sql`${templates.active} desc`, sql`${templates.name} collate nocase`);
}

export async function findTemplateWithItems(
  connection: Connection,
  templateId: string,
): Promise<TemplateWithItems | null> {
  const row = await connection
    .select({ template: templates, items: templateVersions.items })
    .from(templates)
    .leftJoin(templateVersions, eq(templateVersions.id, templates.currentVersionId))
    .where(eq(templates.id, templateId))
    .get();
  if (!row) {
    return null;
  }
  return row.template.currentVersionId ? row : { ...row, items: [] };
}
