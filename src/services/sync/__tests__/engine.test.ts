import type { StandInServer } from '../../../../dev/standIns/server/standInServer';
import {
  createHandset,
  listPushedBatchSizes,
  saveServerTask,
  signInPhone,
  startServer,
  type SyncedPhone,
} from '../../../../dev/testing/syncedPhone';
import { COLLEAGUE_ID, ORG_ID, SITE_ID, USER_ID } from '../../../../dev/testing/workspace';

let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
});

describe('a running engine', () => {
  it('pushes a write by itself', async () => {
    phone.start();
    await phone.engine.syncNow();

    const taskId = await phone.addTask();
    await phone.waitForCycle();

    expect(server.api.store.find(taskId)).toBeDefined();
  });

  it('syncs on reconnect', async () => {
    phone.device.update({ isOnline: false });
    phone.start();
    await phone.engine.syncNow();
    saveServerTask(server);

    phone.device.update({ isOnline: true });
    await phone.waitForCycle();

    expect(await phone.listRows('tasks')).toHaveLength(1);
  });

  it('pulls the stream that a socket event names', async () => {
    const socket = { close: jest.fn() } as unknown as WebSocket;
    phone.start({ openSocket: () => socket });
    await phone.engine.syncNow();
    saveServerTask(server);

    const data = JSON.stringify({ type: 'sync.changed', orgId: ORG_ID, siteId: SITE_ID });
    socket.onmessage?.({ data } as MessageEvent);
    await phone.waitForCycle();

    expect(await phone.listRows('tasks')).toHaveLength(1);
  });

  it('does not count a write during backoff as an attempt', async () => {
    server.injectFault('*', () => 'drop');
    phone.start();
    await phone.engine.syncNow();

    await phone.addTask();
    await phone.waitForCycle();

    expect(await phone.listEntries()).toMatchObject([{ attempts: 0 }]);
  });

  it('aborts the request in flight when it is stopped', async () => {
    await phone.addTask();
    const stop = phone.start();
    server.injectFault('/sync/push', () => (stop(), 'hang'));

    await phone.engine.syncNow();

    expect(await phone.listEntries()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });
});

describe('two users of one phone', () => {
  let handset: ReturnType<typeof createHandset>;
  let taskIds: string[];

  beforeEach(async () => {
    handset = createHandset();
    phone = await signInPhone(server, { handset });
    taskIds = [await phone.addTask(), await phone.addTask(), await phone.addTask()];
  });

  it("does not show the first user's changes for the second", async () => {
    const colleague = await signInPhone(server, { handset, userId: COLLEAGUE_ID });

    await colleague.sync();

    expect(await colleague.listRows('tasks')).toEqual([]);
  });

  it("does not send the first user's changes for the second", async () => {
    const colleague = await signInPhone(server, { handset, userId: COLLEAGUE_ID });

    await colleague.sync();

    expect(listPushedBatchSizes(server)).toEqual([]);
  });

  it("never sends the first user's changes with the second user's tokens", async () => {
    await signInPhone(server, { handset, userId: COLLEAGUE_ID });

    await phone.sync();

    expect(server.requests).toEqual([]);
  });

  it('sends the changes as the first user on their return', async () => {
    await (await signInPhone(server, { handset, userId: COLLEAGUE_ID })).sync();

    await (await signInPhone(server, { handset })).sync();

    const pushes = server.requests.filter(({ path }) => path === '/sync/push');
    expect(pushes.map(({ body }) => JSON.parse(body))).toMatchObject([
      { userId: USER_ID, entries: taskIds.map(docId => ({ docId })) },
    ]);
  });
});
