import type { TemplateItem } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import type { Media } from '../schema/media';
import type { ItemResponse, Run } from '../schema/runs';
import type { TemplateVersion } from '../schema/templates';

/** A response with its evidence, and its item as its author's template version defined it. */
export interface RunAnswer extends ItemResponse {
  item: TemplateItem;
  media: Media[];
}

export interface RunDetail {
  run: Run;
  /** The version that the run names. */
  version: TemplateVersion;
  answers: RunAnswer[];
}

/** Returns the function that finds a response's item in the template version that it names. */
export function createItemFinder(
  versions: readonly TemplateVersion[],
): (response: Pick<ItemResponse, 'templateVersionId' | 'itemId'>) => TemplateItem | undefined {
  const itemsByKey = new Map(
    versions.flatMap(version => version.items.map(item => [`${version.id}:${item.id}`, item])),
  );
  return ({ templateVersionId, itemId }) => itemsByKey.get(`${templateVersionId}:${itemId}`);
}

/** Leaves out a response whose template version has not been pulled yet. */
export function joinAnswers(
  runResponses: readonly ItemResponse[],
  versions: readonly TemplateVersion[],
  responseMedia: readonly Media[],
): RunAnswer[] {
  const findItem = createItemFinder(versions);
  const mediaByResponseId = groupBy(responseMedia, ({ parentId }) => parentId);
  return runResponses.flatMap(response => {
    const item = findItem(response);
    return item ? [{ ...response, item, media: mediaByResponseId.get(response.id) ?? [] }] : [];
  });
}
