import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import initSqlJs from 'sql.js';
import type { FileStore, SqlDriver, StoredTokens, TimeProvider } from '../../src/adapters/types';
import { openDatabase } from '../../src/database/client';
import { outbox, type OutboxEntry } from '../../src/database/schema/sync';
import { createApiClient } from '../../src/services/api/client';
import { sendRequest } from '../../src/services/api/transport';
import type { CapturedMedia } from '../../src/services/media/capture';
import { getMediaPath } from '../../src/services/media/paths';
import { uploadPendingFiles } from '../../src/services/media/upload';
import type { SyncContext } from '../../src/services/sync/context';
import { createSyncCycle, type SyncCycle } from '../../src/services/sync/cycle';
import { discardGroup } from '../../src/services/sync/discard';
import { type QueueGroup, readSyncQueue } from '../../src/services/sync/queue';
import type { WriteContext } from '../../src/services/writeContext';
import type { Schemas } from '../../src/types/api';
import type { Account } from '../api/account';
import { createMemoryFileStore, createMemoryTokenStore } from '../standIns/memoryStores';
import { createSqlJsDriver } from '../standIns/sqlJsDriver';
import { createExpiredToken } from './expiredToken';
import {
  createFaultyNetwork,
  type FaultyNetwork,
  type NetworkConditions,
  RELIABLE_CONDITIONS,
} from './network';
import type { Tenant } from './tenant';

export interface SyncOptions {
  conditions?: NetworkConditions;
  /** False runs the short cycle that follows a socket event for the active site. */
  isFull?: boolean;
}

/** The app's database and sync cycle, without screens or timers. */
export interface Device {
  name: string;
  account: Account;
  network: FaultyNetwork;
  context: SyncContext & WriteContext;
  activeSiteId: string;
  clockOffsetMs: number;
  /** Every SQL statement after this many fails, as if the process had been killed. */
  remainingStatementCount: number;
  /** Each entry that was ever in the outbox and that the user did not discard. */
  writtenEntries: Map<string, OutboxEntry>;
  discardedEntries: OutboxEntry[];
  /** The documents whose creation or upload the user discarded. */
  discardedIds: Set<string>;
  sync(options?: SyncOptions): Promise<void>;
  /** Keeps only what is committed to SQLite, and the files. */
  restart(): Promise<void>;
  expireAccessToken(): Promise<void>;
  capturePhoto(): Promise<CapturedMedia>;
  /** Call it after each write, before the next sync. */
  recordEntries(): Promise<void>;
  listEntries(): Promise<OutboxEntry[]>;
  listFailedGroups(): Promise<QueueGroup[]>;
  discard(group: QueueGroup): Promise<void>;
  close(): void;
}

const PHOTO_SIZE = { width: 8, height: 6 };

export const photoContent = sharp({ create: { ...PHOTO_SIZE, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

function createPhotoStore(): FileStore {
  return {
    ...createMemoryFileStore(),
    appendToForm: async (formData, fieldName) =>
      formData.append(fieldName, new Blob([(await photoContent) as BlobPart])),
  };
}

async function signIn({ serverUrl, userId, email, password }: Account): Promise<StoredTokens> {
  const { accessToken, refreshToken } = await sendRequest<Schemas['SignInResponse']>({
    baseURL: serverUrl,
    method: 'POST',
    url: '/auth/login',
    data: { email, password },
  });
  return { serverUrl, userId, accessToken, refreshToken };
}

export async function createDevice(
  { orgId, siteIds }: Tenant,
  account: Account,
  name: string = account.displayName,
): Promise<Device> {
  const { serverUrl, userId } = account;
  const tokenStore = createMemoryTokenStore(await signIn(account));
  const sqlite = new (await initSqlJs()).Database();
  const driver = createSqlJsDriver(sqlite);
  const network = createFaultyNetwork();
  const apiClient = createApiClient({
    serverUrl,
    userId,
    tokenStore,
    onAuthSessionEnded(error) {
      throw error;
    },
    transport: config => sendRequest({ ...config, adapter }),
  });
  const timeProvider: TimeProvider = {
    now: () => new Date(Date.now() + device.clockOffsetMs),
    getTimeZone: () => 'Europe/London',
    uses24HourClock: () => true,
  };
  const killableDriver: SqlDriver = {
    async execute(sql, parameters) {
      device.remainingStatementCount -= 1;
      // SQLite rolls back the open transaction of a killed process.
      if (device.remainingStatementCount < 0 && sql !== 'rollback') {
        throw new Error('the process was killed');
      }
      return driver.execute(sql, parameters);
    },
  };
  let adapter = network.createAdapter(RELIABLE_CONDITIONS);
  let cycle: SyncCycle;

  const device: Device = {
    name,
    account,
    network,
    context: {
      database: await openDatabase(driver),
      files: createPhotoStore(),
      storageName: name,
      userId,
      orgId,
      timeProvider,
      request: apiClient.request,
      isOnline: () => true,
    },
    activeSiteId: siteIds[0],
    clockOffsetMs: 0,
    remainingStatementCount: Infinity,
    writtenEntries: new Map(),
    discardedEntries: [],
    discardedIds: new Set(),

    async sync({ conditions = RELIABLE_CONDITIONS, isFull = true } = {}) {
      adapter = network.createAdapter(conditions);
      if (isFull) {
        cycle.invalidateAll();
      }
      cycle.invalidateStream(device.activeSiteId);
      await cycle.run(true);
      await uploadPendingFiles(device.context, true, ({ siteId }) =>
        cycle.invalidateStream(siteId),
      );
    },

    async restart() {
      device.remainingStatementCount = Infinity;
      device.context = { ...device.context, database: await openDatabase(killableDriver) };
      cycle = createSyncCycle(device.context, {
        getActiveSite: () => ({ orgId, siteId: device.activeSiteId }),
        onMeReceived: () => undefined,
        onEntrySuperseded: () => undefined,
        onOutboxDrained: () => undefined,
      });
    },

    async expireAccessToken() {
      const tokens = await tokenStore.load();
      assert(tokens, `${name} has no tokens`);
      await tokenStore.save({ ...tokens, accessToken: createExpiredToken(tokens.accessToken) });
    },

    async capturePhoto() {
      const image = { id: randomUUID(), kind: 'photo' as const, ...PHOTO_SIZE };
      const localPath = getMediaPath(name, image);
      await device.context.files.writeBase64(localPath, (await photoContent).toString('base64'));
      return { ...image, localPath, capturedAt: timeProvider.now().toISOString() };
    },

    async recordEntries() {
      for (const entry of await device.listEntries()) {
        device.writtenEntries.set(entry.id, entry);
      }
    },

    listEntries: () => device.context.database.read(connection => connection.select().from(outbox)),

    async listFailedGroups() {
      const { groups } = await device.context.database.read(readSyncQueue);
      return groups.filter(group => group.failureCode !== null);
    },

    async discard(group) {
      const earlierEntries = await device.listEntries();
      await discardGroup(device.context, group);
      earlierEntries.forEach(entry => device.writtenEntries.delete(entry.id));
      await device.recordEntries();
      const discardedEntries = earlierEntries.filter(({ id }) => !device.writtenEntries.has(id));
      device.discardedEntries.push(...discardedEntries);
      discardedEntries
        .filter(({ payload }) => payload?.action === 'create')
        .forEach(({ docId }) => device.discardedIds.add(docId));
      group.mediaIds.forEach(id => device.discardedIds.add(id));
    },

    close: () => sqlite.close(),
  };
  await device.restart();
  return device;
}
