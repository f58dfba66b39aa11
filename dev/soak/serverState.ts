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

/** Maps the id of each entry that the server has processed to `applied` or `superseded`. */
export async function readOutcomes({ server, orgId }: Tenant): Promise<Map<string, string>> {
  const rows = await server.query<{ entry_id: string; outcome: string }>(
    'select entry_id, outcome from applied_entries where org_id = $1',
    [orgId],
  );
  return new Map(rows.map(row => [row.entry_id, row.outcome]));
}
