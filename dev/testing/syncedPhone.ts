import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { countUnsentByState } from '../../src/database/queries/outbox';
import { outbox } from '../../src/database/schema/sync';
import { comments, type Task, tasks } from '../../src/database/schema/tasks';
import { SYNCED_TABLES } from '../../src/database/syncedTables';
import { getMediaPath } from '../../src/services/media/paths';
import { attachMedia } from '../../src/services/media/records';
import { discardGroup } from '../../src/services/sync/discard';
import { createSyncEngine } from '../../src/services/sync/engine';
import { enqueueChange } from '../../src/services/sync/enqueue';
import type { StartOptions } from '../../src/services/sync/loops';
import { readSyncQueue } from '../../src/services/sync/queue';
import { createUserServicesRegistry } from '../../src/services/userServices';
import type { Collection, Role } from '../../src/types/api';
import { type StandInServer, startStandInServer } from '../standIns/server/standInServer';
import { createSimulatedDevice } from '../standIns/simulatedDevice';
import { createStoredTask } from './storedTasks';
import { createTestAdapters } from './testAdapters';
import { COLLEAGUE_ID, ORG_ID, SITE_ID, TEST_SITE, USER_ID } from './workspace';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) {
    await cleanUp();
  }
});

export function setMembership(
  server: StandInServer,
  siteIds: string[] | null,
  { userId = USER_ID, role = 'worker' as Role } = {},
) {
  const membership = siteIds && { orgId: ORG_ID, orgName: 'Harbour', role, siteIds, teamIds: [] };
  server.api.users.set(userId, {
    id: userId,
    displayName: 'Maya Osei',
    email: null,
    hasPassword: true,
    deletionRequestedAt: null,
    memberships: membership ? [membership] : [],
  });
}

/** Starts a stand-in with one site and two workers. It closes when the test ends. */
export async function startServer() {
  const server = await startStandInServer();
  cleanups.push(server.close);
  server.api.store.save('sites', TEST_SITE);
  setMembership(server, [SITE_ID]);
  setMembership(server, [SITE_ID], { userId: COLLEAGUE_ID });
  return server;
}

export function saveServerTask(server: StandInServer, overrides: Partial<Task> = {}) {
  const task = createStoredTask(overrides);
  server.api.store.save('tasks', task);
  return task.id;
}

export function listPushedBatchSizes(server: StandInServer) {
  return server.requests
    .filter(request => request.path === '/sync/push')
    .map(request => JSON.parse(request.body).entries.length);
}

export function createHandset() {
  const device = createSimulatedDevice();
  return { device, adapters: createTestAdapters(device) };
}

/** Signs a user in, with a stopped engine: nothing is sent until `sync` or `start` is called. */
export async function signInPhone(
  server: StandInServer,
  { userId = USER_ID, handset = createHandset(), timeoutMs = 20_000 } = {},
) {
  const { device, adapters } = handset;
  const { files, timeProvider, network } = adapters;
  const onAuthSessionEnded = jest.fn();
  const tokens = server.api.issueTokens(userId);
  await adapters.tokenStore.save({ ...tokens, serverUrl: server.url, userId });
  const registry = createUserServicesRegistry(adapters, onAuthSessionEnded);
  const services = await registry.open(server.url, userId);
  const { database, storageName, apiClient } = services;
  const engine = createSyncEngine({
    ...services,
    files,
    timeProvider,
    network,
    apiClient: {
      ...apiClient,
      request: config => apiClient.request({ ...config, timeout: timeoutMs }),
    },
  });
  const context = { database, timeProvider, userId, orgId: ORG_ID };

  function start(options: Partial<StartOptions> = {}) {
    const stop = engine.start({ getActiveSite: () => null, onMeReceived: () => {}, ...options });
    cleanups.push(stop);
    return stop;
  }

  function waitForCycle() {
    return new Promise(resolve => engine.events.cycleEnded.subscribe(resolve));
  }

  /** Starts the engine, waits for a cycle and its uploads, and stops it. */
  async function sync(options: Partial<StartOptions> = {}) {
    const stop = start(options);
    await engine.syncNow();
    await engine.uploadNow();
    stop();
  }

  async function addTask(title = 'Restock till rolls', siteId = SITE_ID) {
    const task = createStoredTask({
      title,
      siteId,
      syncVersion: 0,
      assigneeId: null,
      createdBy: userId,
    });
    await database.write(async transaction => {
      await transaction.insert(tasks).values(task);
      await enqueueChange(transaction, context, {
        collection: 'tasks',
        docId: task.id,
        siteId,
        payload: { ...task, action: 'create', source: 'manual' },
        label: title,
      });
    });
    return task.id;
  }

  function renameTask(id: string, title: string) {
    return database.write(async transaction => {
      await transaction.update(tasks).set({ title }).where(eq(tasks.id, id));
      await enqueueChange(transaction, context, {
        collection: 'tasks',
        docId: id,
        siteId: SITE_ID,
        payload: { action: 'edit', changes: { title }, updatedAt: new Date().toISOString() },
        label: title,
      });
    });
  }

  async function addComment(taskId: string) {
    const id = randomUUID();
    const fields = { taskId, body: 'On order', createdAt: new Date().toISOString() };
    await database.write(async transaction => {
      await transaction
        .insert(comments)
        .values({ ...fields, id, orgId: ORG_ID, siteId: SITE_ID, authorId: userId });
      await enqueueChange(transaction, context, {
        collection: 'comments',
        docId: id,
        siteId: SITE_ID,
        payload: { action: 'create', ...fields },
        parentIds: [taskId],
        label: 'Comment',
      });
    });
    return id;
  }

  async function addPhoto(taskId: string) {
    const image = { id: randomUUID(), kind: 'photo' as const, width: 800, height: 600 };
    const localPath = getMediaPath(storageName, image);
    const photo = { ...image, localPath, capturedAt: timeProvider.now().toISOString() };
    await files.writeBase64(localPath, `bytes-of-${photo.id}`);
    await database.write(transaction =>
      attachMedia(transaction, context, photo, {
        siteId: SITE_ID,
        parentCollection: 'tasks',
        parentId: taskId,
        label: 'Photo',
      }),
    );
    return photo;
  }

  function listRows(collection: Collection): Promise<Record<string, unknown>[]> {
    return database.read(connection => connection.select().from(SYNCED_TABLES[collection]));
  }

  const readQueue = () => database.read(readSyncQueue);

  async function discardFailedGroup() {
    const group = (await readQueue()).groups.find(({ failureCode }) => failureCode);
    await discardGroup({ ...context, files, storageName }, group!);
  }

  return {
    device,
    adapters,
    files,
    database,
    apiClient,
    services,
    context,
    engine,
    onAuthSessionEnded,
    start,
    sync,
    waitForCycle,
    addTask,
    renameTask,
    addComment,
    addPhoto,
    listRows,
    readQueue,
    discardFailedGroup,
    listEntries: () => database.read(connection => connection.select().from(outbox)),
    countUnsent: () => database.read(countUnsentByState),
  };
}

export type SyncedPhone = Awaited<ReturnType<typeof signInPhone>>;

export async function repeatSync(phone: SyncedPhone, cycleCount: number) {
  for (let index = 0; index < cycleCount; index += 1) {
    await phone.sync();
  }
}
