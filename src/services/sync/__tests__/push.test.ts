import { createRefusal } from '../../../../dev/standIns/server/routes';
import {
  createCaptivePortalPage,
  type StandInServer,
} from '../../../../dev/standIns/server/standInServer';
import {
  listPushedBatchSizes,
  repeatSync,
  saveServerTask,
  setMembership,
  signInPhone,
  startServer,
  type SyncedPhone,
} from '../../../../dev/testing/syncedPhone';
import { ORG_ID, SITE_ID, TEST_SITE } from '../../../../dev/testing/workspace';
import { sites } from '../../../database/schema/organisation';
import { enqueueChange } from '../enqueue';

let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
});

const NOTHING_UNSENT = { waitingCount: 0, failedCount: 0 };

describe('an accepted entry', () => {
  it('reaches the server', async () => {
    const taskId = await phone.addTask('Check the boiler');

    await phone.sync();

    expect(server.api.store.find(taskId)).toMatchObject({ title: 'Check the boiler' });
  });

  it('leaves the outbox', async () => {
    await phone.addTask('Check the boiler');

    await phone.sync();

    expect(await phone.countUnsent()).toEqual(NOTHING_UNSENT);
  });

  it('is sent in batches of at most 200', async () => {
    for (let index = 0; index < 201; index += 1) {
      await phone.addTask();
    }

    await phone.sync();

    expect(listPushedBatchSizes(server)).toEqual([200, 1]);
  });

  it('is applied once when its answer is lost', async () => {
    const taskId = await phone.addTask();
    server.injectFault('/sync/push', (_, handle) => (handle(), 'drop'));
    await phone.sync();
    const statusUpdatedAt = new Date().toISOString();
    server.api.store.save('tasks', { id: taskId, status: 'done', statusUpdatedAt });
    server.clearFaults();

    await phone.sync();

    expect(await phone.listRows('tasks')).toMatchObject([{ id: taskId, status: 'done' }]);
  });

  describe('whose document changes while it is in flight', () => {
    let taskId: string;

    beforeEach(async () => {
      taskId = saveServerTask(server);
      await phone.sync();
      await phone.renameTask(taskId, '4');
      server.injectFault('/sync/push', async (_, handle) => {
        server.injectFault('/sync/push', () => 'drop');
        await phone.renameTask(taskId, '7');
        return handle();
      });
      await phone.sync();
    });

    it('reaches the server', () => {
      expect(server.api.store.find(taskId)).toMatchObject({ title: '4' });
    });

    it('does not replace the newer value', async () => {
      expect(await phone.listRows('tasks')).toMatchObject([{ title: '7' }]);
    });

    it('leaves the newer entry queued', async () => {
      expect(await phone.listEntries()).toMatchObject([{ label: '7', state: 'queued' }]);
    });
  });

  it('carries the server time of the last contact', async () => {
    server.api.getTime = () => new Date('2030-05-01T08:00:00Z');
    await phone.sync();

    await phone.addTask();

    expect(await phone.listEntries()).toMatchObject([
      { lastServerContactAt: '2030-05-01T08:00:00.000Z' },
    ]);
  });
});

describe('a superseded entry', () => {
  let taskId: string;

  beforeEach(async () => {
    taskId = saveServerTask(server);
    await phone.sync();
    await phone.renameTask(taskId, 'Mine');
    server.api.store.save('tasks', { id: taskId, title: 'Theirs', updatedAt: '2199-01-01' });
  });

  it("gives way to the server's document", async () => {
    await phone.sync();

    expect(await phone.listRows('tasks')).toMatchObject([{ title: 'Theirs' }]);
  });

  it('leaves a notice', async () => {
    await phone.sync();

    expect((await phone.readQueue()).notices).toMatchObject([{ label: 'Mine' }]);
  });

  it('shares its notice with a later entry of its document', async () => {
    await phone.renameTask(taskId, 'Mine again');

    await phone.sync();

    expect((await phone.readQueue()).notices).toMatchObject([{ label: 'Mine again' }]);
  });

  it('is reported to subscribers', async () => {
    const listener = jest.fn();
    phone.engine.events.entrySuperseded.subscribe(listener);

    await phone.sync();

    expect(listener.mock.calls).toMatchObject([[{ label: 'Mine' }]]);
  });
});

describe('a rejected entry', () => {
  let taskId: string;

  beforeEach(async () => {
    taskId = await phone.addTask();
    server.api.findRejection = entry => (entry.docId === taskId ? 'invalid_entry' : null);
    await phone.sync();
  });

  it('fails at once', async () => {
    expect(await phone.listEntries()).toMatchObject([
      { state: 'failed', lastError: 'invalid_entry', attempts: 1 },
    ]);
  });

  it('holds back its document and its children', async () => {
    await phone.renameTask(taskId, 'Renamed');
    await phone.addComment(taskId);

    await phone.sync();

    expect(listPushedBatchSizes(server)).toEqual([1]);
  });

  it('does not hold back other documents', async () => {
    const otherTaskId = await phone.addTask('Other');

    await phone.sync();

    expect(server.api.store.find(otherTaskId)).toBeDefined();
  });
});

describe('a request without an answer from our API', () => {
  it.each([
    ['a captive portal with status 200', createCaptivePortalPage(200)],
    ['a captive portal with status 403', createCaptivePortalPage(403)],
    ['a proxy with JSON of its own', { status: 200, body: { isLoggedIn: false } }],
    ['a 503', createCaptivePortalPage(503)],
    ['user_mismatch', createRefusal(409, 'user_mismatch')],
  ])('leaves the entry queued after %s', async (_, response) => {
    await phone.addTask();
    server.injectFault('/sync/push', () => response);

    await phone.sync();

    expect(await phone.listEntries()).toMatchObject([{ state: 'queued' }]);
  });

  it('fails the entry after 10 attempts', async () => {
    await phone.addTask();
    server.injectFault('*', () => 'drop');

    await repeatSync(phone, 10);

    expect(await phone.countUnsent()).toEqual({ waitingCount: 0, failedCount: 1 });
  });

  it('is not an attempt while the device is offline', async () => {
    await phone.addTask();
    server.injectFault('*', () => 'drop');
    phone.device.update({ isOnline: false });

    await repeatSync(phone, 10);

    expect(await phone.listEntries()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('drains the outbox by itself once a long outage ends', async () => {
    await phone.addTask();
    server.injectFault('*', () => createCaptivePortalPage(502));
    await repeatSync(phone, 50);
    server.clearFaults();

    await phone.sync();

    expect(await phone.countUnsent()).toEqual(NOTHING_UNSENT);
  });

  it('halves the batch after a 413', async () => {
    for (let index = 0; index < 8; index += 1) {
      await phone.addTask();
    }
    server.injectFault('/sync/push', ({ body }, handle) =>
      JSON.parse(body).entries.length > 2 ? createCaptivePortalPage(413) : handle(),
    );

    await phone.sync();

    expect(listPushedBatchSizes(server)).toEqual([8, 4, 2, 2, 2, 2]);
  });

  it.each([500, 403])('isolates the one entry that gets a %i page', async status => {
    for (const title of ['First', 'Unprocessable', 'Third', 'Fourth']) {
      await phone.addTask(title);
    }
    server.injectFault('/sync/push', ({ body }, handle) =>
      body.includes('Unprocessable') ? createCaptivePortalPage(status) : handle(),
    );

    await repeatSync(phone, 12);

    expect(await phone.listEntries()).toMatchObject([{ label: 'Unprocessable', state: 'failed' }]);
  });

  it('does not stop the pull', async () => {
    await phone.addTask();
    saveServerTask(server);
    server.injectFault('/sync/push', () => ({ status: 500, body: {} }));

    await phone.sync();

    expect(await phone.listRows('tasks')).toHaveLength(2);
  });
});

describe('a site created offline', () => {
  const siteId = '00000000-0000-4000-8000-0000000000aa';
  const options = { getActiveSite: () => ({ orgId: ORG_ID, siteId }) };
  let taskId: string;

  beforeEach(async () => {
    setMembership(server, [SITE_ID], { role: 'admin' });
    await phone.database.write(async transaction => {
      const site = { ...TEST_SITE, id: siteId, syncVersion: 0 };
      await transaction.insert(sites).values(site);
      await enqueueChange(transaction, phone.context, {
        collection: 'sites',
        docId: siteId,
        siteId: null,
        payload: { ...site, action: 'create' },
        label: site.name,
      });
    });
    taskId = await phone.addTask('At the new site', siteId);
  });

  it('is pushed before the work done there', async () => {
    await phone.sync(options);

    expect(server.api.store.find(taskId)).toBeDefined();
  });

  it('is not pulled while the server does not know it', async () => {
    server.injectFault('/sync/push', () => createCaptivePortalPage(503));

    await phone.sync(options);

    expect(server.requests.map(({ query }) => query.get('siteId'))).not.toContain(siteId);
  });

  it('holds back the work done there when it is rejected', async () => {
    server.api.findRejection = () => 'invalid_entry';

    await phone.sync(options);

    expect((await phone.readQueue()).groups).toMatchObject([{ heldBackCount: 1 }]);
  });
});
