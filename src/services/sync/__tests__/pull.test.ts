import { createRefusal } from '../../../../dev/standIns/server/routes';
import {
  createCaptivePortalPage,
  type StandInServer,
} from '../../../../dev/standIns/server/standInServer';
import {
  saveServerTask,
  setMembership,
  signInPhone,
  startServer,
  type SyncedPhone,
} from '../../../../dev/testing/syncedPhone';
import { ORG_ID, SITE_ID, TEST_SITE } from '../../../../dev/testing/workspace';
import { isStreamLoaded } from '../../../database/queries/streams';
import { media } from '../../../database/schema/media';
import { type StreamCursor, streamCursors } from '../../../database/schema/sync';
import { tasks } from '../../../database/schema/tasks';
import { removeMedia } from '../../media/records';
import { storeDocuments } from '../documents';

let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
});

const listCursors = () =>
  phone.database.read(connection => connection.select().from(streamCursors));

describe('a pull', () => {
  it('stores every page', async () => {
    server.api.store.pageSize = 600;
    Array.from({ length: 1300 }, () => saveServerTask(server));

    await phone.sync();

    expect(await phone.listRows('tasks')).toHaveLength(1300);
  });

  describe('that is interrupted after its first page', () => {
    beforeEach(async () => {
      server.api.store.pageSize = 1;
      saveServerTask(server);
      saveServerTask(server);
      server.injectFault('/sync/pull', ({ query }, handle) =>
        query.has('since') ? 'drop' : handle(),
      );
      await phone.sync();
    });

    it('keeps that page', async () => {
      expect(await phone.listRows('tasks')).toHaveLength(1);
    });

    it('leaves the stream unloaded', async () => {
      const isLoaded = await phone.database.read(connection => isStreamLoaded(connection, SITE_ID));

      expect(isLoaded).toBe(false);
    });
  });

  it('applies a deletion', async () => {
    const taskId = saveServerTask(server);
    await phone.sync();
    server.api.store.delete(taskId);

    await phone.sync();

    expect(await phone.listRows('tasks')).toEqual([]);
  });

  it('never replaces a row with an older version', async () => {
    const taskId = saveServerTask(server, { title: 'Old' });
    const olderDocuments = server.api.store.listDocuments([taskId]);
    server.api.store.save('tasks', { id: taskId, title: 'New' });
    await phone.sync();

    await phone.database.write(connection => storeDocuments(connection, olderDocuments));

    expect(await phone.listRows('tasks')).toMatchObject([{ title: 'New' }]);
  });

  describe('whose page fails to store halfway', () => {
    let cursors: StreamCursor[];

    beforeEach(async () => {
      await phone.sync();
      cursors = await listCursors();
      const taskId = saveServerTask(server);
      server.api.store.save('comments', { id: 'no-body', orgId: ORG_ID, siteId: SITE_ID, taskId });
      server.injectFault('/sync/push', () => createCaptivePortalPage(503));
      server.injectFault('/sync/pull', ({ query }, handle) => {
        if (query.has('siteId')) {
          void phone.addTask('Concurrent');
        }
        return handle();
      });
      const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
      await phone.sync();
      errorLog.mockRestore();
    });

    it('keeps the cursor', async () => {
      expect(await listCursors()).toEqual(cursors);
    });

    it('keeps only a concurrent write', async () => {
      expect(new Set((await phone.listRows('tasks')).map(task => task.title))).toEqual(
        new Set(['Concurrent']),
      );
    });
  });

  it.each([200, 403])('deletes nothing when a captive portal answers %i', async status => {
    saveServerTask(server);
    await phone.sync();
    server.injectFault('/sync/pull', () => createCaptivePortalPage(status));

    await phone.sync();

    expect(await phone.listRows('tasks')).toHaveLength(1);
  });

  it('starts again when the server refuses the cursor', async () => {
    await phone.sync();
    saveServerTask(server);
    server.injectFault('/sync/pull', ({ query }, handle) =>
      query.has('since') ? createRefusal(400, 'invalid_cursor') : handle(),
    );

    await phone.sync();

    expect(await phone.listRows('tasks')).toHaveLength(1);
  });
});

it('deletes the pushed rows of a site that is lost before its first pull', async () => {
  await phone.addTask();
  server.injectFault('/sync/pull', () => createCaptivePortalPage(503));
  await phone.sync();
  server.clearFaults();
  setMembership(server, []);

  await phone.sync();

  expect(await phone.listRows('tasks')).toEqual([]);
});

describe('a change of access', () => {
  let taskId: string;

  beforeEach(async () => {
    taskId = saveServerTask(server);
    await phone.sync();
  });

  it('brings the older rows of a gained site', async () => {
    server.api.store.save('sites', { ...TEST_SITE, id: 'gained' });
    saveServerTask(server, { siteId: 'gained' });
    setMembership(server, [SITE_ID, 'gained']);

    await phone.sync();

    expect(await phone.listRows('tasks')).toHaveLength(2);
  });

  it('removes the rows of a lost site', async () => {
    setMembership(server, []);

    await phone.sync();

    expect(await phone.listRows('tasks')).toEqual([]);
  });

  it('lists the unsent work of a lost site', async () => {
    await phone.addTask('Unsent');
    setMembership(server, []);

    await phone.sync();

    expect((await phone.readQueue()).groups).toMatchObject([
      { label: 'Unsent', failureCode: 'forbidden' },
    ]);
  });

  describe("when the refused removal of a lost site's unsent photo is discarded", () => {
    let localPath: string;

    beforeEach(async () => {
      server.injectFault('/media', () => createCaptivePortalPage(503));
      ({ localPath } = await phone.addPhoto(taskId));
      await phone.sync();
      await phone.database.write(async transaction => {
        const [photo] = await transaction.select().from(media);
        await removeMedia(transaction, phone.context, photo, 'Photo');
      });
      server.api.findRejection = () => 'evidence_locked';
      await phone.sync();
      setMembership(server, []);
      await phone.sync();
      await phone.discardFailedGroup();
    });

    it('does not restore its row', async () => {
      expect(await phone.listRows('media')).toEqual([]);
    });

    it('keeps the file that the server still expects', async () => {
      expect(await phone.files.getUri(localPath)).not.toBeNull();
    });
  });

  it('removes a stream for which the API answers 403', async () => {
    server.api.store.hide(SITE_ID);

    await phone.sync();

    expect(await phone.listRows('tasks')).toEqual([]);
  });

  it('removes an organisation that the user has left', async () => {
    setMembership(server, null);

    await phone.sync();

    expect(await phone.listRows('sites')).toEqual([]);
  });

  it('removes the cursors of an organisation that the user has left', async () => {
    setMembership(server, null);

    await phone.sync();

    expect(await listCursors()).toEqual([]);
  });

  it('removes the rows that a reset no longer sends', async () => {
    server.api.store.hide(taskId);
    server.api.store.accessVersion += 1;

    await phone.sync();

    expect(await phone.listRows('tasks')).toEqual([]);
  });

  it('never shows an empty table during a reset', async () => {
    const rowCounts: number[] = [];
    phone.database.watch(
      connection => connection.$count(tasks),
      rowCount => rowCounts.push(rowCount),
      console.error,
    );
    server.api.store.accessVersion += 1;

    await phone.sync();

    expect(new Set(rowCounts)).toEqual(new Set([1]));
  });

  it('keeps unsent rows through a reset', async () => {
    await phone.addTask();
    server.injectFault('/sync/push', () => createCaptivePortalPage(503));
    server.api.store.accessVersion += 1;

    await phone.sync();

    expect(await phone.listRows('tasks')).toHaveLength(2);
  });
});
