import { useState } from 'react';
import { listTeams } from '../../database/queries/organisation';
import {
  ALL_OPEN_TASKS,
  countOpenTasks,
  countTaskComments,
  listTasks,
  type TaskListFilter,
} from '../../database/queries/tasks';
import type { Team } from '../../database/schema/organisation';
import type { Task } from '../../database/schema/tasks';
import { useLastResult } from '../app/useLastResult';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
import { usePagedQuery } from '../app/usePagedQuery';
import { useWorkspace } from '../sites/useWorkspace';
import { useIsStreamLoaded } from '../sync/useIsStreamLoaded';

export type TaskSegment = 'mine' | 'site' | 'overdue';

interface TaskView {
  searchText: string;
  teamId: string | null;
  showsFinished: boolean;
}

export interface TaskListState {
  segment: TaskSegment;
  view: TaskView;
  changeView: (changes: Partial<TaskView>) => void;
  teams: Team[];
  team: Team | undefined;
  /** Undefined while loading, as are the counts. */
  tasks: Task[] | undefined;
  /** The open tasks of each segment that match the search and the team. */
  counts: Record<TaskSegment, number> | undefined;
  commentCounts: Record<string, number> | undefined;
  loadNextPage: () => void;
}

function useOpenTaskCount(siteId: string, filter: TaskListFilter): number | undefined {
  return useLastResult(useLiveQuery(countOpenTasks, siteId, filter));
}

export function useTaskList(segment: TaskSegment): TaskListState {
  const { org, site, member } = useWorkspace();
  const now = useNow();
  const [view, setView] = useState<TaskView>({
    searchText: '',
    teamId: null,
    showsFinished: false,
  });
  const isLoaded = useIsStreamLoaded(site.id);
  const teams = useLiveQuery(listTeams, org.id) ?? [];
  const team = teams.find(({ id }) => id === view.teamId);

  const { searchText } = view;
  const showsFinished = view.showsFinished && segment !== 'overdue';
  const commonFilter = { searchText, isFinished: false, overdueAt: null };
  const siteFilter = { ...commonFilter, assigneeIds: team?.memberIds ?? null };
  const filters = {
    mine: { ...commonFilter, assigneeIds: [member.userId] },
    site: siteFilter,
    overdue: { ...siteFilter, overdueAt: now.toISOString() },
  };
  const { rows: tasks, loadNextPage } = usePagedQuery(listTasks, site.id, {
    ...filters[segment],
    isFinished: showsFinished,
  });
  const taskIds = (tasks ?? []).map(({ id }) => id);
  const commentCounts = useLastResult(useLiveQuery(countTaskComments, taskIds));
  const ownCount = useOpenTaskCount(site.id, filters.mine);
  const siteCount = useOpenTaskCount(site.id, filters.site);
  const overdueCount = useOpenTaskCount(site.id, filters.overdue);
  // A task created before the site's first pull is shown at once.
  const hasOpenTasks = Boolean(useOpenTaskCount(site.id, ALL_OPEN_TASKS));
  const isReady = overdueCount !== undefined && (isLoaded || hasOpenTasks);

  return {
    segment,
    view: { ...view, showsFinished },
    changeView: changes => setView({ ...view, ...changes }),
    teams,
    team,
    tasks: isReady ? tasks : undefined,
    counts: isReady
      ? { mine: ownCount ?? 0, site: siteCount ?? 0, overdue: overdueCount }
      : undefined,
    commentCounts,
    loadNextPage,
  };
}
