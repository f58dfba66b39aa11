import { deriveDailyRunId } from '../../domain/ids';
import { findOccurrence, type OccurrenceState } from '../../domain/schedule';
import type { Schemas } from '../../types/api';
import type { Checklist } from '../queries/checklists';
import type { Site } from '../schema/organisation';
import type { RunOverview } from './runOverviews';

/** `inProgress` and `abandoned` describe a run that no schedule asks for. */
export type ChecklistState = OccurrenceState | 'inProgress' | 'abandoned';

/** A daily checklist on one date, a run, or both. */
export interface ChecklistRow {
  /** The id that the run has, or will have once it is started. */
  runId: string;
  name: string;
  date: string;
  state: ChecklistState;
  dueTime: string | null;
  /** Orders the rows of one day: when the checklist is due, or else when its run started. */
  sortTime: string;
  /** Null for a run that no schedule asks for. */
  checklist: Checklist | null;
  overview: RunOverview | null;
}

export interface HistoryDay {
  date: string;
  rows: ChecklistRow[];
}

const STATES_BY_RUN_STATUS: Record<Schemas['RunStatus'], ChecklistState> = {
  in_progress: 'inProgress',
  completed: 'done',
  abandoned: 'abandoned',
};

export function createRunRow(overview: RunOverview): ChecklistRow {
  const { run } = overview;
  return {
    runId: run.id,
    name: overview.name,
    date: run.forDate,
    state: STATES_BY_RUN_STATUS[run.status],
    dueTime: null,
    sortTime: run.startedAt,
    checklist: null,
    overview,
  };
}

/** Returns the checklists due at `site` on `date` and that date's other runs, earliest first. */
export function createDayRows(
  site: Site,
  date: string,
  checklists: Checklist[],
  overviews: RunOverview[],
  now: Date,
): ChecklistRow[] {
  const dayOverviews = overviews.filter(({ run }) => run.forDate === date);
  const rowsByRunId = new Map(dayOverviews.map(entry => [entry.run.id, createRunRow(entry)]));

  for (const checklist of checklists) {
    const { template } = checklist;
    const overview = dayOverviews.find(
      ({ run }) => run.schedule === 'daily' && run.templateId === template.id,
    );
    const isCompleted = overview?.run.status === 'completed';
    const occurrence = findOccurrence(template, site, date, isCompleted, now);
    if (occurrence) {
      const runId = overview?.run.id ?? deriveDailyRunId(template.id, site.id, date);
      rowsByRunId.set(runId, {
        runId,
        name: overview?.name ?? template.name,
        date,
        state: occurrence.state,
        dueTime: occurrence.dueTime,
        sortTime: occurrence.dueAt.toISOString(),
        checklist,
        overview: overview ?? null,
      });
    }
  }
  return [...rowsByRunId.values()].sort((a, b) => Date.parse(a.sortTime) - Date.parse(b.sortTime));
}

/** `dates` starts with today, which shows only the runs that have ended: the rest can still be done. */
export function createHistoryDays(
  site: Site,
  dates: string[],
  checklists: Checklist[],
  overviews: RunOverview[],
  now: Date,
): HistoryDay[] {
  const days = dates.map((date, index) => {
    if (index > 0) {
      return { date, rows: createDayRows(site, date, checklists, overviews, now).reverse() };
    }
    const endedOverviews = overviews.filter(
      ({ run }) => run.forDate === date && run.status !== 'in_progress',
    );
    return { date, rows: endedOverviews.map(createRunRow) };
  });
  return days.filter(day => day.rows.length > 0);
}
