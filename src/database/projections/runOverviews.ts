import { calculateScore, combineResults, type RunScore } from '../../domain/runResults';
import { groupBy } from '../../utils/arrays';
import type { ItemResponse, Run } from '../schema/runs';
import type { TemplateVersion } from '../schema/templates';
import { createItemFinder } from './runAnswers';

/** What a list shows about a run. */
export interface RunOverview {
  run: Run;
  name: string;
  itemCount: number;
  answeredCount: number;
  score: RunScore;
}

/** Runs with just enough of their answers to score them, from SQLite or from the server. */
export interface RunListing {
  runs: Run[];
  results: Pick<ItemResponse, 'runId' | 'itemId' | 'templateVersionId' | 'result'>[];
  templateVersions: TemplateVersion[];
}

/** Leaves out a run whose template version has not been pulled yet. */
export function createRunOverviews(listing: RunListing): RunOverview[] {
  const versionsById = new Map(listing.templateVersions.map(version => [version.id, version]));
  const findItem = createItemFinder(listing.templateVersions);
  const resultsByRunId = groupBy(listing.results, ({ runId }) => runId);

  return listing.runs.flatMap(run => {
    const version = versionsById.get(run.templateVersionId);
    if (!version) {
      return [];
    }
    const answers = (resultsByRunId.get(run.id) ?? []).flatMap(response => {
      const item = findItem(response);
      return item ? [{ item, result: response.result, note: null }] : [];
    });
    const answersByItemId = groupBy(answers, ({ item }) => item.id);
    const answeredItems = version.items.filter(
      ({ id }) => combineResults(answersByItemId.get(id) ?? []) !== null,
    );
    return {
      run,
      name: version.name,
      itemCount: version.items.length,
      answeredCount: answeredItems.length,
      score: calculateScore(answers),
    };
  });
}
