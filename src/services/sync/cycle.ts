import { saveLocalValue } from '../../database/queries/localValues';
import { listEntrySummaries } from '../../database/queries/outbox';
import { LAST_SYNC_KEY } from '../../database/queries/syncStatus';
import type { OutboxEntry } from '../../database/schema/sync';
import { getStreamId, type StreamAddress } from '../../database/syncedTables';
import type { Schemas } from '../../types/api';
import { TransportError } from '../../utils/errors';
import type { SyncContext } from './context';
import { markSitesLoaded } from './cursors';
import { selectSendableEntries } from './dependencies';
import { requeueResentEntries } from './epoch';
import { recordAttempt, requeueAfterOutage } from './outboxState';
import { pruneHistory } from './prune';
import { pullStream } from './pull';
import { createOutboxDrain } from './push';
import { requestValidated, runIndependentSteps } from './requests';
import { listUnsentSites, updateSubscriptions } from './subscriptions';
import { writeAndRemoveFiles } from './transaction';

export interface CycleOptions {
  getActiveSite(): StreamAddress | null;
  onMeReceived(me: Schemas['Me']): void;
  onEntrySuperseded(entry: OutboxEntry): void;
  /** Called when files may have become ready to upload. */
  onOutboxDrained(): void;
}

/** One pass of push and pull. It has no timers, and its runs must not overlap. */
export interface SyncCycle {
  /** Makes the next run refresh `GET /me` and pull every stream. */
  invalidateAll(): void;
  /** Makes the next run pull this stream. */
  invalidateStream(streamId: string): void;
  /** Rejects with the first error, after doing all that does not depend on the failed step. */
  run(countsAsAttempt: boolean): Promise<void>;
}

export function createSyncCycle(context: SyncContext, options: CycleOptions): SyncCycle {
  const { database } = context;
  const staleStreamIds = new Set<string>();
  let streams: StreamAddress[] = [];
  let isAllStale = true;

  function markStreamsStale(): void {
    streams.forEach(stream => staleStreamIds.add(getStreamId(stream)));
  }

  const drainOutbox = createOutboxDrain(context, {
    onPushed(stream, supersededEntries) {
      staleStreamIds.add(getStreamId(stream));
      supersededEntries.forEach(entry => options.onEntrySuperseded(entry));
    },
    onNewEpoch: markStreamsStale,
  });

  async function requestMe(countsAsAttempt: boolean): Promise<Schemas['Me']> {
    try {
      return await requestValidated<Schemas['Me']>(
        context,
        { url: '/me' },
        me => me.id === context.userId,
      );
    } catch (error) {
      if (error instanceof TransportError && countsAsAttempt && context.isOnline()) {
        await database.write(async connection => {
          const entries = selectSendableEntries(await listEntrySummaries(connection));
          await recordAttempt(
            connection,
            entries.map(entry => entry.id),
            error.code,
          );
        });
      }
      throw error;
    }
  }

  async function refreshSubscriptions(countsAsAttempt: boolean): Promise<void> {
    const me = await requestMe(countsAsAttempt);
    options.onMeReceived(me);
    streams = await writeAndRemoveFiles(context, async transaction => {
      await requeueAfterOutage(transaction.connection);
      return updateSubscriptions(transaction, me.memberships, options.getActiveSite());
    });
    markStreamsStale();
  }

  async function pushEntries(countsAsAttempt: boolean): Promise<void> {
    await drainOutbox(countsAsAttempt).finally(options.onOutboxDrained);
  }

  async function pullIfStale(stream: StreamAddress): Promise<void> {
    if (!staleStreamIds.delete(getStreamId(stream))) {
      return;
    }
    const unsentSites = await database.read(listUnsentSites);
    if (unsentSites.some(site => site.siteId === stream.siteId)) {
      return;
    }
    if ((await pullStream(context, stream)) === 'newEpoch') {
      markStreamsStale();
      await pushEntries(false);
      await pullIfStale(stream);
    }
  }

  async function runOnce(countsAsAttempt: boolean): Promise<void> {
    const isFull = isAllStale;
    isAllStale = false;
    const unsentSites = await database.read(listUnsentSites);
    if (unsentSites.length > 0) {
      await database.write(connection => markSitesLoaded(connection, unsentSites));
    }
    if (isFull) {
      await refreshSubscriptions(countsAsAttempt);
    }
    await database.write(requeueResentEntries);
    // A push reveals a restore only if its stream has a cursor, so the organisations are pulled first.
    const orgStreams = isFull ? streams.filter(stream => !stream.siteId) : [];
    await runIndependentSteps([
      ...orgStreams.map(stream => () => pullIfStale(stream)),
      () => pushEntries(countsAsAttempt),
      ...streams.map(stream => () => pullIfStale(stream)),
    ]);
    await writeAndRemoveFiles(context, async transaction => {
      if (isFull) {
        await pruneHistory(transaction);
      }
      const now = context.timeProvider.now().toISOString();
      await saveLocalValue(transaction.connection, LAST_SYNC_KEY, now);
    });
  }

  return {
    invalidateAll() {
      isAllStale = true;
    },
    invalidateStream: streamId => void staleStreamIds.add(streamId),
    async run(countsAsAttempt) {
      try {
        await runOnce(countsAsAttempt);
      } catch (error) {
        isAllStale = true;
        throw error;
      }
    },
  };
}
