import { COLLECTIONS, type StreamAddress } from '../../src/database/syncedTables';
import type { Collection, Schemas } from '../../src/types/api';
import { type Account, requestAs } from '../api/account';
import type { Tenant } from './tenant';

export type ServerDocuments = Required<{
  [Name in Collection]: NonNullable<Schemas['DocumentSet'][Name]>;
}>;

/** Resolves to all that a first pull gives `account`. It uses no code of the sync engine. */
export async function pullEverything(
  { orgId, siteIds, admin }: Tenant,
  account: Account,
): Promise<ServerDocuments> {
  const documents = Object.fromEntries(COLLECTIONS.map(name => [name, [] as unknown[]]));

  async function pullStream(stream: StreamAddress): Promise<Schemas['DocumentSet']> {
    const page = await requestAs<Schemas['PullResponse']>(account, {
      url: '/sync/pull',
      params: stream,
    });
    if (page.hasMore) {
      throw new Error(`stream ${stream.siteId ?? orgId} does not fit in one page`);
    }
    COLLECTIONS.forEach(name => documents[name]?.push(...(page.documents[name] ?? [])));
    return page.documents;
  }

  const { members = [] } = await pullStream({ orgId, siteId: null });
  const member = members.find(({ userId }) => userId === account.userId);
  for (const siteId of account === admin ? siteIds : (member?.siteIds ?? [])) {
    await pullStream({ orgId, siteId });
  }
  return documents as ServerDocuments;
}

export interface ProcessedEntry {
  outcome: 'applied' | 'superseded';
  /** The order of the push that processed the entry. */
  batchIndex: number;
}

/** Resolves to the entries that the server has processed, by id. */
export async function readProcessedEntries({
  server,
  orgId,
}: Tenant): Promise<Map<string, ProcessedEntry>> {
  const rows = await server.query<ProcessedEntry & { id: string }>(
    `select entry_id as id, outcome, rank() over (order by applied_at)::int as "batchIndex"
     from applied_entries where org_id = $1`,
    [orgId],
  );
  return new Map(rows.map(row => [row.id, row]));
}

/** Lists the failed answers to critical items of runs that have ended. */
export function listCriticalFailures(documents: ServerDocuments): ServerDocuments['responses'] {
  const endedRunIds = documents.runs.filter(run => run.status !== 'in_progress').map(run => run.id);
  return documents.responses.filter(({ runId, itemId, templateVersionId, result }) => {
    const version = documents.templateVersions.find(({ id }) => id === templateVersionId);
    const isCritical = version?.items.some(item => item.id === itemId && item.critical);
    return isCritical && result === 'fail' && endedRunIds.includes(runId);
  });
}
