import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Connection } from '../client';
import { joinAnswers, type RunDetail } from '../projections/runAnswers';
import { type ItemResponse, responses, runs } from '../schema/runs';
import { type TemplateVersion, templateVersions } from '../schema/templates';
import { listMedia } from './media';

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
