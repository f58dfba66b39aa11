import { useState } from 'react';
import { listReportTemplates, type ReportTemplate } from '../../database/queries/reports';
import { createRecentPeriod, type Period } from '../../domain/period';
import { canViewTemplate } from '../../domain/permissions';
import type { ReportQuery } from '../../store/api/reportsApi';
import { useLiveQuery } from '../app/useLiveQuery';
import { useSiteDate } from '../checklists/useSiteDate';
import { useWorkspace } from '../sites/useWorkspace';

export interface ReportFilter {
  request: ReportQuery;
  /** The templates to choose from. Undefined while they are being read. */
  templates: ReportTemplate[] | undefined;
  setSiteIds: (siteIds: string[]) => void;
  setTemplateId: (templateId: string | null) => void;
  setPeriod: (period: Period) => void;
}

const DEFAULT_DAY_COUNT = 14;

export function useReportFilter(initialSiteId: string | undefined): ReportFilter {
  const { org, member } = useWorkspace();
  const today = useSiteDate();
  const [siteIds, setSiteIds] = useState(initialSiteId ? [initialSiteId] : []);
  const [templateId, setTemplateId] = useState<string | null>(null);
  const [period, setPeriod] = useState(() => createRecentPeriod(today, DEFAULT_DAY_COUNT));
  const templates = useLiveQuery(listReportTemplates, org.id)?.filter(({ template }) =>
    canViewTemplate(member, template.siteIds),
  );
  const request = { orgId: org.id, siteIds, templateId, ...period };
  return { request, templates, setSiteIds, setTemplateId, setPeriod };
}
