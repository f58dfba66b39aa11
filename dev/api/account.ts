import { randomUUID } from 'node:crypto';
import type { AxiosRequestConfig } from 'axios';
import { sendRequest } from '../../src/services/api/transport';
import type { PushEntry, Schemas } from '../../src/types/api';

/** A signed-in user of the public API, for sample data and for test set-up. */
export interface Account {
  serverUrl: string;
  userId: string;
  displayName: string;
  email: string;
  password: string;
  accessToken: string;
}

export interface StreamAddress {
  orgId: string;
  siteId?: string;
}

const MAX_BATCH_SIZE = 200;

export function requestAs<Body>(account: Account, config: AxiosRequestConfig): Promise<Body> {
  return sendRequest<Body>({
    ...config,
    baseURL: account.serverUrl,
    headers: { Authorization: `Bearer ${account.accessToken}` },
  });
}

export async function registerAccount(
  serverUrl: string,
  registration: Schemas['RegistrationRequest'],
): Promise<Account> {
  const { me, accessToken } = await sendRequest<Schemas['SignInResponse']>({
    baseURL: serverUrl,
    method: 'POST',
    url: '/auth/register',
    data: registration,
  });
  return { ...registration, serverUrl, userId: me.id, accessToken };
}

export async function createOrg(admin: Account, name: string): Promise<string> {
  const id = randomUUID();
  await requestAs(admin, { method: 'POST', url: '/orgs', data: { id, name } });
  return id;
}

export function createEntry<Name extends PushEntry['collection']>(
  collection: Name,
  payload: Extract<PushEntry, { collection: Name }>['payload'],
  docId: string = randomUUID(),
  createdAt: string = new Date().toISOString(),
): PushEntry {
  const op = payload === null ? 'delete' : 'upsert';
  const entry = { id: randomUUID(), collection, docId, op, payload, createdAt };
  return { ...entry, lastServerContactAt: null } as PushEntry;
}

/** Pushes `entries` in order, and rejects if the server rejects any of them. */
export async function pushEntries(
  account: Account,
  stream: StreamAddress,
  entries: PushEntry[],
): Promise<void> {
  for (let start = 0; start < entries.length; start += MAX_BATCH_SIZE) {
    const data: Schemas['PushRequest'] = {
      userId: account.userId,
      orgId: stream.orgId,
      siteId: stream.siteId,
      deviceTime: new Date().toISOString(),
      entries: entries.slice(start, start + MAX_BATCH_SIZE),
    };
    const { results } = await requestAs<Schemas['PushResponse']>(account, {
      method: 'POST',
      url: '/sync/push',
      data,
    });
    const error = results.find(result => result.error)?.error;
    if (error) {
      throw new Error(`entry was rejected with ${error.code}: ${error.message}`);
    }
  }
}

/** Resolves to the collection's documents from a first pull. */
export async function pullDocuments<Name extends keyof Schemas['DocumentSet']>(
  account: Account,
  stream: StreamAddress,
  collection: Name,
): Promise<NonNullable<Schemas['DocumentSet'][Name]>> {
  const documents: unknown[] = [];
  let page: Schemas['PullResponse'] | undefined;
  do {
    const params = { orgId: stream.orgId, siteId: stream.siteId, since: page?.cursor };
    page = await requestAs<Schemas['PullResponse']>(account, { url: '/sync/pull', params });
    documents.push(...(page.documents[collection] ?? []));
  } while (page.hasMore);
  return documents as NonNullable<Schemas['DocumentSet'][Name]>;
}
