import { type ChecklistRow, createRunRow } from '../../database/projections/checklistRows';
import { listUnfinishedRunOverviews } from '../../database/queries/checklists';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns the active site's runs that are still in progress, newest first. */
export function useUnfinishedRuns(): ChecklistRow[] {
  const { site } = useWorkspace();
  return useLiveQuery(listUnfinishedRunOverviews, site.id)?.map(createRunRow) ?? [];
}
