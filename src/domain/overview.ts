import type { Schemas } from '../types/api';
import { groupBy } from '../utils/arrays';
import { formatCount, joinDetails } from '../utils/text';
import type { TimeFormat } from './timeFormat';

export type Figures = Schemas['OverviewFigures'];
export type Figure = keyof Figures;
export type SiteOverview = Schemas['SiteOverview'];
export type OverviewRecord = Schemas['OverviewRecordsResponse']['records'][number];

export interface RegionOverview {
  regionId: string | null;
  sites: SiteOverview[];
}

/** How much one record of each kind adds to a site's severity. */
const SEVERITY_WEIGHTS: [Figure, number][] = [
  ['overdue', 3],
  ['absent', 3],
  ['incidents', 3],
  ['correctiveTasks', 2],
  ['missed', 2],
  ['late', 1],
];

export function calculateFigures(getValue: (figure: Figure) => number): Figures {
  return {
    onShift: getValue('onShift'),
    late: getValue('late'),
    absent: getValue('absent'),
    done: getValue('done'),
    due: getValue('due'),
    overdue: getValue('overdue'),
    missed: getValue('missed'),
    correctiveTasks: getValue('correctiveTasks'),
    incidents: getValue('incidents'),
  };
}

export function sumFigures(sites: readonly SiteOverview[]): Figures {
  return calculateFigures(figure => sites.reduce((sum, site) => sum + site.figures[figure], 0));
}

export function countScheduled({ done, due, overdue }: Figures): number {
  return done + due + overdue;
}

function calculateSeverity(figures: Figures): number {
  return SEVERITY_WEIGHTS.reduce((sum, [figure, weight]) => sum + figures[figure] * weight, 0);
}

/** Equally severe sites are ordered by the checklists still due, then as given. */
export function sortWorstFirst(sites: readonly SiteOverview[]): SiteOverview[] {
  return [...sites].sort(
    (first, second) =>
      calculateSeverity(second.figures) - calculateSeverity(first.figures) ||
      second.figures.due - first.figures.due,
  );
}

/** The region of the worst site comes first. */
export function groupByRegion(sites: readonly SiteOverview[]): RegionOverview[] {
  const groups = groupBy(sortWorstFirst(sites), site => site.regionId);
  return [...groups].map(([regionId, regionSites]) => ({ regionId, sites: regionSites }));
}

/** Returns "2 overdue · 1 absent", or an empty string for a site with no problem. */
export function describeProblems(figures: Figures): string {
  const { overdue, absent, incidents, correctiveTasks, missed, late } = figures;
  const problems = [
    overdue > 0 && `${overdue} overdue`,
    absent > 0 && `${absent} absent`,
    incidents > 0 && formatCount(incidents, 'incident'),
    correctiveTasks > 0 && `${correctiveTasks} to fix`,
    missed > 0 && `${missed} missed`,
    late > 0 && `${late} late`,
  ];
  // No-break spaces keep each count on the same line as its word.
  return joinDetails(...problems.map(problem => problem && problem.replace(/ /g, '\u00a0')));
}

export function describeProgress(
  { figures, nextDueTime }: SiteOverview,
  timeFormat: TimeFormat,
): string {
  if (figures.due === 0) {
    return figures.done > 0 ? 'All done for today' : 'No checklists today';
  }
  if (!nextDueTime) {
    return `${figures.due} due today`;
  }
  const time = timeFormat.formatTimeOfDay(nextDueTime);
  return figures.due === 1 ? `1 due at ${time}` : `${figures.due} due, next at ${time}`;
}
