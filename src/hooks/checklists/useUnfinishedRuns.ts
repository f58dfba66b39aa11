import { listUnfinishedRunOverviews } from '../../database/queries/checklists';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';
import { type ChecklistRow, createRunRow } from './checklistRows';

/** Returns the active site's runs that are still in progress, newest first. */
export function useUnfinishedRuns(): ChecklistRow[] {
  const { site } = useWorkspace();
  return useLiveQuery(listUnfinishedRunOverviews, site.id)?.map(createRunRow) ?? [];
}
