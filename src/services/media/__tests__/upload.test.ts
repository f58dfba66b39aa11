import { createRefusal } from '../../../../dev/standIns/server/routes';
import {
  createCaptivePortalPage,
  type StandInServer,
} from '../../../../dev/standIns/server/standInServer';
import {
  repeatSync,
  saveServerTask,
  setMembership,
  signInPhone,
  startServer,
  type SyncedPhone,
} from '../../../../dev/testing/syncedPhone';
import type { Media } from '../../../database/schema/media';
import { removeMedia } from '../records';

let taskId: string;
let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
  taskId = saveServerTask(server);
});

it('uploads the file once its media entry is applied', async () => {
  const photo = await phone.addPhoto(taskId);

  await phone.sync();

  expect(server.api.files.get(photo.id)).toBe(`bytes-of-${photo.id}`);
});

it('counts nothing as unsent after an upload', async () => {
  await phone.addPhoto(taskId);

  await phone.sync();

  expect(await phone.countUnsent()).toEqual({ waitingCount: 0, failedCount: 0 });
});

it('sends no file while its media entry is unsent', async () => {
  await phone.addPhoto(taskId);
  server.injectFault('/sync/push', () => createCaptivePortalPage(503));

  await phone.sync();

  expect(server.requests.map(({ path }) => path)).not.toContain('/media');
});

it('counts a photo once', async () => {
  await phone.addPhoto(taskId);

  expect(await phone.countUnsent()).toEqual({ waitingCount: 1, failedCount: 0 });
});

it('leaves only the second of two photos waiting when its upload times out', async () => {
  phone = await signInPhone(server, { timeoutMs: 1500 });
  const first = await phone.addPhoto(taskId);
  const second = await phone.addPhoto(taskId);
  server.injectFault('/media', ({ body }, handle) =>
    body.includes(second.id) ? 'hang' : handle(),
  );

  await phone.sync();

  expect(server.api.store.find(first.id)).toMatchObject({ uploadState: 'uploaded' });
  expect(server.api.store.find(second.id)).toMatchObject({ uploadState: 'pending' });
  expect(await phone.countUnsent()).toEqual({ waitingCount: 1, failedCount: 0 });
});

it('does not delay entries while a file is in flight', async () => {
  await phone.addPhoto(taskId);
  server.injectFault('/media', () => 'hang');
  phone.start();
  await phone.engine.syncNow();

  const commentId = await phone.addComment(taskId);
  await phone.engine.syncNow();

  expect(server.api.store.find(commentId)).toBeDefined();
});

it('fails a refused file at once', async () => {
  await phone.addPhoto(taskId);
  server.injectFault('/media', () => createRefusal(422, 'invalid_media_file'));

  await phone.sync();

  expect((await phone.readQueue()).groups).toMatchObject([{ failureCode: 'invalid_media_file' }]);
});

it('tells the server about a discarded upload', async () => {
  const photo = await phone.addPhoto(taskId);
  server.injectFault('/media', () => createRefusal(422, 'invalid_media_file'));
  await phone.sync();

  await phone.discardFailedGroup();
  await phone.sync();

  expect(server.api.store.find(photo.id)).toMatchObject({ uploadState: 'failed' });
});

it('fails a file that is missing from the phone', async () => {
  const photo = await phone.addPhoto(taskId);
  await phone.files.remove(photo.localPath);

  await phone.sync();

  expect(await phone.countUnsent()).toEqual({ waitingCount: 0, failedCount: 1 });
});

it('fails a file after 10 attempts during an outage', async () => {
  await phone.addPhoto(taskId);
  server.injectFault('/media', () => createCaptivePortalPage(503));

  await repeatSync(phone, 10);

  expect(await phone.countUnsent()).toEqual({ waitingCount: 0, failedCount: 1 });
});

it('uploads by itself a file that failed during an outage', async () => {
  const photo = await phone.addPhoto(taskId);
  server.injectFault('/media', () => createCaptivePortalPage(503));
  await repeatSync(phone, 10);
  server.clearFaults();

  await phone.sync();

  expect(server.api.files.has(photo.id)).toBe(true);
});

it('removes the file when the server deletes its row', async () => {
  const photo = await phone.addPhoto(taskId);
  await phone.sync();
  server.api.store.delete(photo.id);

  await phone.sync();

  expect(await phone.files.getUri(photo.localPath)).toBeNull();
});

describe('a photo that is removed before its upload', () => {
  async function addAndRemovePhoto() {
    const photo = await phone.addPhoto(taskId);
    const [row] = await phone.listRows('media');
    await phone.database.write(transaction =>
      removeMedia(transaction, phone.context, row as Media, 'Photo'),
    );
    return photo;
  }

  it('is not uploaded', async () => {
    await addAndRemovePhoto();

    await phone.sync();

    expect(server.requests.filter(request => request.path === '/media')).toEqual([]);
  });

  it('is uploaded once a refused removal is discarded', async () => {
    const photo = await addAndRemovePhoto();
    server.api.findRejection = entry => (entry.op === 'delete' ? 'evidence_locked' : null);
    await phone.sync();

    await phone.discardFailedGroup();
    await phone.sync();

    expect(server.api.store.find(photo.id)).toMatchObject({ uploadState: 'uploaded' });
  });

  it('leaves nothing to upload once its refused creation is discarded', async () => {
    await addAndRemovePhoto();
    server.api.findRejection = () => 'missing_reference';
    await phone.sync();

    await phone.discardFailedGroup();

    expect((await phone.readQueue()).groups).toEqual([]);
  });
});

it('keeps an unsent file when its site is lost', async () => {
  const photo = await phone.addPhoto(taskId);
  server.injectFault('/media', () => createCaptivePortalPage(503));
  await phone.sync();
  setMembership(server, []);

  await phone.sync();

  expect(await phone.files.getUri(photo.localPath)).not.toBeNull();
});
