import { eq, sql } from 'drizzle-orm';
import type { TemplateItem } from '../../types/api';
import type { Connection } from '../client';
import { type Template, templates, templateVersions } from '../schema/templates';

export interface ReportTemplate {
  template: Template;
  items: TemplateItem[];
}

/** Lists published templates with their current items: active ones first, then by name. */
export function listReportTemplates(
  connection: Connection,
  orgId: string,
): Promise<ReportTemplate[]> {
  return connection
    .select({ template: templates, items: templateVersions.items })
    .from(templates)
    .innerJoin(templateVersions, eq(templateVersions.id, templates.currentVersionId))
    .where(eq(templates.orgId, orgId))
    .orderBy(sql`${templates.active} desc`, sql`${templates.name} collate nocase`);
}
