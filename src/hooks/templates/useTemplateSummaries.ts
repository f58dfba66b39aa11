import {
  listTemplateSummaries,
  type TemplateSummary,
} from '../../database/queries/templateEditing';
import { canViewTemplate } from '../../domain/permissions';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the templates that concern the user's sites, or undefined while they are being read. */
export function useTemplateSummaries(): TemplateSummary[] | undefined {
  const { org, member } = useWorkspace();
  const summaries = useLiveQuery(listTemplateSummaries, org.id);
  return summaries?.filter(({ template }) => canViewTemplate(member, template.siteIds));
}
