import { useState } from 'react';
import { listTeams } from '../../database/queries/organisation';
import { countTaskComments, listFinishedTasks, listOpenTasks } from '../../database/queries/tasks';
import type { Team } from '../../database/schema/organisation';
import type { Task } from '../../database/schema/tasks';
import { isTaskOverdue, matchesTaskFilter, type TaskFilter } from '../../domain/tasks';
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

const NO_TASKS_FILTER: TaskFilter = { assigneeIds: [], searchText: '' };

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
  const { rows: finishedTasks, loadNextPage } = usePagedQuery(
    listFinishedTasks,
    site.id,
    showsFinished ? segmentFilter : NO_TASKS_FILTER,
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
