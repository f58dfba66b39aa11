import {
  calculateFigures,
  describeProblems,
  describeProgress,
  type Figures,
  groupByRegion,
  sortWorstFirst,
  sumFigures,
} from '../overview';
import { createTimeFormat } from '../timeFormat';

const timeFormat = createTimeFormat('Europe/London', true, '2026-06-15');

function createSite(name: string, figures: Partial<Figures>, regionId: string | null = null) {
  return {
    id: name,
    name,
    regionId,
    figures: calculateFigures(figure => figures[figure] ?? 0),
    nextDueTime: '13:00',
  };
}

it('sorts the site with the most severe problems first', () => {
  const sites = [
    createSite('Done', { done: 3 }),
    createSite('Due', { due: 1 }),
    createSite('Late', { late: 2 }),
    createSite('Overdue', { overdue: 1 }),
  ];

  expect(sortWorstFirst(sites).map(site => site.name)).toEqual(['Overdue', 'Late', 'Due', 'Done']);
});

it('lists the region of the worst site first', () => {
  const sites = [createSite('A', { late: 1 }, 'north'), createSite('B', { absent: 1 }, 'south')];

  expect(groupByRegion(sites).map(region => region.regionId)).toEqual(['south', 'north']);
});

it('sums each figure over the sites', () => {
  const sites = [createSite('A', { onShift: 2, late: 1 }), createSite('B', { onShift: 3 })];

  expect(sumFigures(sites)).toMatchObject({ onShift: 5, late: 1, absent: 0 });
});

it('describes only the problems that a site has', () => {
  const { figures } = createSite('A', { overdue: 2, incidents: 1, done: 4 });

  expect(describeProblems(figures)).toBe('2\u00a0overdue · 1\u00a0incident');
});

it.each([
  [{}, 'No checklists today'],
  [{ done: 2 }, 'All done for today'],
  [{ due: 1 }, '1 due at 13:00'],
  [{ due: 2 }, '2 due, next at 13:00'],
])('describes the progress of %j as "%s"', (figures, expected) => {
  expect(describeProgress(createSite('A', figures), timeFormat)).toBe(expected);
});
