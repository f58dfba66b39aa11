import { MAX_SITE_STREAM_COUNT } from '../../config/sync';
import type { Connection } from '../../database/client';
import { listEntrySummaries } from '../../database/queries/outbox';
import { getStreamId, type StreamAddress } from '../../database/syncedTables';
import { canAccessSite } from '../../domain/permissions';
import type { Schemas } from '../../types/api';
import { listStoredStreams } from './cursors';
import { isSiteCreation } from './dependencies';
import { deleteStream } from './streamRows';
import type { SyncTransaction } from './transaction';

type Membership = Schemas['OwnMembership'];

/**
 * Returns the streams to pull, most urgent first: every organisation, the active site, the user's
 * own sites, and then other sites that are already on the device.
 */
export function selectStreams(
  memberships: Membership[],
  activeSite: StreamAddress | null,
  storedStreams: StreamAddress[],
): StreamAddress[] {
  const ownSites = memberships.flatMap(({ orgId, siteIds }) =>
    siteIds.map(siteId => ({ orgId, siteId })),
  );
  const candidates = [
    ...(activeSite ? [activeSite] : []),
    ...ownSites.filter(site => site.orgId === activeSite?.orgId),
    ...ownSites,
    ...storedStreams,
  ].filter(({ orgId, siteId }) =>
    memberships.some(
      membership => membership.orgId === orgId && siteId && canAccessSite(membership, siteId),
    ),
  );
  const siteStreams = [...new Map(candidates.map(site => [site.siteId, site])).values()];
  return [
    ...memberships.map(({ orgId }) => ({ orgId, siteId: null })),
    ...siteStreams.slice(0, MAX_SITE_STREAM_COUNT),
  ];
}

/** Deletes the stored streams that are no longer subscribed, and resolves to those that are. */
export async function updateSubscriptions(
  transaction: SyncTransaction,
  memberships: Membership[],
  activeSite: StreamAddress | null,
): Promise<StreamAddress[]> {
  const storedStreams = await listStoredStreams(transaction.connection);
  const streams = selectStreams(memberships, activeSite, storedStreams);
  const streamIds = new Set(streams.map(getStreamId));
  for (const stream of storedStreams.filter(stored => !streamIds.has(getStreamId(stored)))) {
    await deleteStream(transaction, stream);
  }
  return streams;
}

/** The server would answer 403 for these sites, because it does not know them yet. */
export async function listUnsentSites(connection: Connection): Promise<StreamAddress[]> {
  const entries = await listEntrySummaries(connection);
  return entries.filter(isSiteCreation).map(({ orgId, docId }) => ({ orgId, siteId: docId }));
}
