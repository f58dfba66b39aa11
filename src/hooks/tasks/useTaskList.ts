import { useState } from 'react';
import { listTeams } from '../../database/queries/organisation';
import { countTaskComments, listFinishedTasks, listOpenTasks } from '../../database/queries/tasks';
import type { Team } from '../../database/schema/organisation';
import type { Task } from '../../database/schema/tasks';
import { isTaskOverdue, matchesTaskFilter, type TaskFilter } from '../../domain/tasks';
import { useLiveQuery } from '../app/useLiveQuery';
import { useNow } from '../app/useNow';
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

const PAGE_SIZE = 30;

/** Reads finished tasks a page at a time. The earlier pages stay while the next one loads. */
function useFinishedTasks(
  siteId: string,
  filter: TaskFilter | null,
): [tasks: Task[] | undefined, loadNextPage: () => void] {
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState<{ filterKey: string; loadedTasks: Task[] }>();
  const loadedTasks = paging?.filterKey === filterKey ? paging.loadedTasks : undefined;
  const limit = (loadedTasks?.length ?? 0) + PAGE_SIZE;
  const tasks = useLiveQuery(
    listFinishedTasks,
    siteId,
    filter ?? { assigneeIds: [], searchText: '' },
    limit,
  );

  function loadNextPage(): void {
    if (tasks?.length === limit) {
      setPaging({ filterKey, loadedTasks: tasks });
    }
  }

  return [tasks ?? loadedTasks, loadNextPage];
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
  const openTasks = useLiveQuery(listOpenTasks, site.id);
  const teams = useLiveQuery(listTeams, org.id) ?? [];
  const team = teams.find(({ id }) => id === view.teamId);

  const { searchText } = view;
  const showsFinished = view.showsFinished && segment !== 'overdue';
  const ownFilter = { assigneeIds: [member.userId], searchText };
  const siteFilter = { assigneeIds: team?.memberIds ?? null, searchText };
  const segmentFilter = segment === 'mine' ? ownFilter : siteFilter;
  const [finishedTasks, loadNextPage] = useFinishedTasks(
    site.id,
    showsFinished ? segmentFilter : null,
  );
  const finishedTaskIds = (finishedTasks ?? []).map(({ id }) => id);
  const commentCounts = useLiveQuery(countTaskComments, site.id, finishedTaskIds);

  const siteTasks = (openTasks ?? []).filter(task => matchesTaskFilter(task, siteFilter));
  const segments = {
    mine: (openTasks ?? []).filter(task => matchesTaskFilter(task, ownFilter)),
    site: siteTasks,
    overdue: siteTasks.filter(task => isTaskOverdue(task, now)),
  };
  const isReady = openTasks !== undefined && (isLoaded || openTasks.length > 0);
  const tasks = showsFinished ? finishedTasks : segments[segment];

  return {
    segment,
    view: { ...view, showsFinished },
    changeView: changes => setView({ ...view, ...changes }),
    teams,
    team,
    tasks: isReady ? tasks : undefined,
    counts: isReady
      ? { mine: segments.mine.length, site: siteTasks.length, overdue: segments.overdue.length }
      : undefined,
    commentCounts,
    loadNextPage,
  };
}
