import { randomUUID } from 'node:crypto';
import { canAccessSite } from '../../../src/domain/permissions';
import type { PushEntry, Schemas } from '../../../src/types/api';
import { DocumentStore } from './documentStore';

export interface StandInRequest {
  path: string;
  query: URLSearchParams;
  accessToken: string;
  body: string;
}

export interface StandInResponse {
  status: number;
  /** A string is sent as HTML, and anything else as JSON. */
  body: object | string;
}

export function createRefusal(status: number, code: Schemas['ErrorCode']): StandInResponse {
  return { status, body: { code, message: `the stand-in refused with ${code}` } };
}

function readFormField(body: string, name: string): string {
  return new RegExp(`name="${name}".*?\r\n\r\n(.*?)\r\n`, 's').exec(body)?.[1] ?? '';
}

/** The auth, sync and media routes, over memory. */
export class StandInApi {
  readonly store = new DocumentStore();
  readonly users = new Map<string, Schemas['Me']>();
  readonly files = new Map<string, string>();
  /** Returns the code with which to reject an entry, or null to apply it. */
  findRejection: (entry: PushEntry) => Schemas['ErrorCode'] | null = () => null;
  getTime: () => Date = () => new Date();
  private readonly userIdsByAccessToken = new Map<string, string>();
  private readonly userIdsByRefreshToken = new Map<string, string>();

  issueTokens(userId: string): Schemas['TokenPair'] {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.userIdsByAccessToken.set(tokens.accessToken, userId);
    this.userIdsByRefreshToken.set(tokens.refreshToken, userId);
    return tokens;
  }

  expireAccessTokens(): void {
    this.userIdsByAccessToken.clear();
  }

  revokeRefreshTokens(): void {
    this.userIdsByRefreshToken.clear();
  }

  handle({ path, query, accessToken, body }: StandInRequest): StandInResponse {
    if (path === '/auth/refresh') {
      return this.refreshTokens(JSON.parse(body).refreshToken);
    }
    const me = this.users.get(this.userIdsByAccessToken.get(accessToken) ?? '');
    if (!me) {
      return createRefusal(401, 'invalid_token');
    }
    switch (path) {
      case '/me':
        return { status: 200, body: me };
      case '/sync/push':
        return this.push(me, JSON.parse(body));
      case '/sync/pull':
        return this.pull(me, query);
      case '/media':
        return this.storeFile(body);
      default:
        return createRefusal(404, 'not_found');
    }
  }

  private refreshTokens(refreshToken: string): StandInResponse {
    const userId = this.userIdsByRefreshToken.get(refreshToken);
    return userId
      ? { status: 200, body: this.issueTokens(userId) }
      : createRefusal(401, 'invalid_token');
  }

  private canAccess(me: Schemas['Me'], orgId: string | null, siteId?: string | null): boolean {
    const membership = me.memberships.find(other => other.orgId === orgId);
    if (!membership || !siteId) {
      return membership !== undefined;
    }
    return this.store.find(siteId) !== undefined && canAccessSite(membership, siteId);
  }

  private push(me: Schemas['Me'], request: Schemas['PushRequest']): StandInResponse {
    if (request.userId !== me.id) {
      return createRefusal(409, 'user_mismatch');
    }
    if (!this.canAccess(me, request.orgId, request.siteId)) {
      return createRefusal(403, 'forbidden');
    }
    if (request.cursor && this.store.predatesRestore(request.cursor)) {
      const body = { results: [], documents: {}, reset: 'epoch', serverTime: this.getTime() };
      return { status: 200, body };
    }
    const results = request.entries.map((entry): Schemas['EntryResult'] => {
      const code = this.findRejection(entry);
      return code
        ? { entryId: entry.id, outcome: 'rejected', error: { status: 422, code, message: code } }
        : { entryId: entry.id, outcome: this.store.apply(entry, request), error: null };
    });
    const documents = this.store.listDocuments(request.entries.map(entry => entry.docId));
    return { status: 200, body: { results, documents, serverTime: this.getTime() } };
  }

  private pull(me: Schemas['Me'], query: URLSearchParams): StandInResponse {
    const orgId = query.get('orgId');
    const siteId = query.get('siteId');
    if (!this.canAccess(me, orgId, siteId)) {
      return createRefusal(403, 'forbidden');
    }
    const page = this.store.pull(siteId ?? orgId ?? '', query.get('since'));
    return { status: 200, body: { ...page, serverTime: this.getTime() } };
  }

  private storeFile(body: string): StandInResponse {
    const id = readFormField(body, 'id');
    if (!this.store.find(id)) {
      return createRefusal(404, 'not_found');
    }
    const remoteUrl = `/media/${id}`;
    this.files.set(id, readFormField(body, 'file'));
    this.store.save('media', { id, uploadState: 'uploaded', remoteUrl });
    return { status: 200, body: { id, remoteUrl } };
  }
}
