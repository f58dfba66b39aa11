import {
  createCaptivePortalPage,
  type StandInServer,
} from '../../../../dev/standIns/server/standInServer';
import {
  saveServerTask,
  signInPhone,
  startServer,
  type SyncedPhone,
} from '../../../../dev/testing/syncedPhone';

let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
});

describe('a server restored from backup', () => {
  let taskId: string;
  let restoreBackup: () => void;

  beforeEach(async () => {
    taskId = saveServerTask(server, { title: 'In the backup' });
    restoreBackup = server.api.store.createBackup();
  });

  it('receives again the entries that it lost, in order', async () => {
    const newTaskId = await phone.addTask();
    await phone.renameTask(newTaskId, 'Renamed');
    await phone.sync();
    restoreBackup();

    await phone.sync();

    expect(server.api.store.find(newTaskId)).toMatchObject({ title: 'Renamed' });
  });

  it('receives them before an unsent entry although every pull fails', async () => {
    await phone.renameTask(taskId, 'Sent');
    await phone.sync();
    restoreBackup();
    await phone.renameTask(taskId, 'Unsent');
    server.injectFault('/sync/pull', () => createCaptivePortalPage(503));
    const apply = jest.spyOn(server.api.store, 'apply');

    await phone.sync();

    expect(apply.mock.calls.map(([entry]) => entry.payload)).toMatchObject([
      { changes: { title: 'Sent' } },
      { changes: { title: 'Unsent' } },
    ]);
  });

  it('receives again the files that it lost', async () => {
    const photo = await phone.addPhoto(taskId);
    await phone.sync();
    restoreBackup();
    server.api.files.clear();

    await phone.sync();

    expect(server.api.files.has(photo.id)).toBe(true);
  });

  it('does not receive entries older than 7 days', async () => {
    const newTaskId = await phone.addTask();
    await phone.sync();
    restoreBackup();
    server.api.getTime = () => new Date(Date.now() + 8 * 86_400_000);

    await phone.sync();

    expect(server.api.store.find(newTaskId)).toBeUndefined();
  });

  it('replaces rows although its versions are lower', async () => {
    server.api.store.save('tasks', { id: taskId, title: 'After the backup' });
    await phone.sync();
    restoreBackup();

    await phone.sync();

    expect(await phone.listRows('tasks')).toMatchObject([{ title: 'In the backup' }]);
  });
});
