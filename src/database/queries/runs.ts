import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { TemplateItem } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import type { Connection } from '../client';
import type { Media } from '../schema/media';
import { type ItemResponse, responses, type Run, runs } from '../schema/runs';
import { type TemplateVersion, templateVersions } from '../schema/templates';
import { listMedia } from './media';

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

const RESPONSE_JSON_ARGUMENTS = Object.entries(getTableColumns(responses))
  .map(([key, { name, dataType }]) => `'${key}', ${dataType === 'json' ? 'json' : ''}("${name}")`)
  .join(', ');

/** Every answer reruns this. One JSON value is far cheaper to read than hundreds of mapped rows. */
async function listResponses(connection: Connection, runId: string): Promise<ItemResponse[]> {
  const row = await connection
    .select({
      json: sql<string>`json_group_array(json_object(${sql.raw(RESPONSE_JSON_ARGUMENTS)}))`,
    })
    .from(responses)
    .where(eq(responses.runId, runId))
    .get();
  return JSON.parse(row?.json ?? '[]') as ItemResponse[];
}

/** Leaves out a response whose template version has not been pulled yet. */
export function joinAnswers(
  runResponses: readonly ItemResponse[],
  versions: readonly TemplateVersion[],
  responseMedia: readonly Media[],
): RunAnswer[] {
  const itemsByKey = new Map(
    versions.flatMap(version => version.items.map(item => [`${version.id}:${item.id}`, item])),
  );
  const mediaByResponseId = groupBy(responseMedia, ({ parentId }) => parentId);
  return runResponses.flatMap(response => {
    const item = itemsByKey.get(`${response.templateVersionId}:${response.itemId}`);
    return item ? [{ ...response, item, media: mediaByResponseId.get(response.id) ?? [] }] : [];
  });
}

export async function findRunDetail(
  connection: Connection,
  runId: string,
): Promise<RunDetail | null> {
  const run = await connection.select().from(runs).where(eq(runs.id, runId)).get();
  if (!run) {
    return null;
  }
  const runResponses = await listResponses(connection, runId);
  const versions = await listTemplateVersions(connection, [run, ...runResponses]);
  const version = versions.find(({ id }) => id === run.templateVersionId);
  if (!version) {
    return null;
  }
  const responseMedia = await listMedia(
    connection,
    connection.select({ id: responses.id }).from(responses).where(eq(responses.runId, runId)),
  );
  return { run, version, answers: joinAnswers(runResponses, versions, responseMedia) };
}

/** Lists the template versions that `rows` name. */
export function listTemplateVersions(
  connection: Connection,
  rows: readonly { templateVersionId: string }[],
): Promise<TemplateVersion[]> {
  const versionIds = new Set(rows.map(row => row.templateVersionId));
  return connection
    .select()
    .from(templateVersions)
    .where(inArray(templateVersions.id, [...versionIds]));
}
