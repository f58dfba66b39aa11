import { createRefusal } from '../../../../dev/standIns/server/routes';
import type { StandInServer } from '../../../../dev/standIns/server/standInServer';
import { createStoredTask } from '../../../../dev/testing/storedTasks';
import {
  saveServerTask,
  signInPhone,
  startServer,
  type SyncedPhone,
} from '../../../../dev/testing/syncedPhone';
import { ORG_ID, SITE_ID } from '../../../../dev/testing/workspace';
import { tasks } from '../../../database/schema/tasks';
import { templates, templateVersions } from '../../../database/schema/templates';
import { enqueueChange } from '../enqueue';
import { requeueGroup } from '../queue';

let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
});

async function syncWithRejection() {
  server.api.findRejection = () => 'invalid_entry';
  await phone.sync();
  server.api.findRejection = () => null;
}

describe('Retry', () => {
  it('sends the failed entry and what it held back', async () => {
    const taskId = await phone.addTask();
    await syncWithRejection();
    const commentId = await phone.addComment(taskId);

    await requeueGroup(phone.database, (await phone.readQueue()).groups[0]);
    await phone.sync();

    expect(server.api.store.find(commentId)).toBeDefined();
  });
});

describe('Discard', () => {
  it("restores the server's copy without a connection", async () => {
    const taskId = saveServerTask(server, { title: 'Original' });
    await phone.sync();
    await phone.renameTask(taskId, 'Refused');
    await syncWithRejection();

    await phone.discardFailedGroup();

    expect(await phone.listRows('tasks')).toMatchObject([{ title: 'Original' }]);
  });

  it("restores the server's copy after the refusal of a whole batch", async () => {
    const taskId = saveServerTask(server, { title: 'Original' });
    await phone.sync();
    await phone.renameTask(taskId, 'Refused');
    server.injectFault('/sync/push', () => createRefusal(422, 'invalid_request'));
    await phone.sync();

    await phone.discardFailedGroup();
    await phone.sync();

    expect(await phone.listRows('tasks')).toMatchObject([{ title: 'Original' }]);
  });

  it('releases the later work on a document that the server has', async () => {
    const taskId = saveServerTask(server);
    await phone.sync();
    await phone.renameTask(taskId, 'Refused');
    await syncWithRejection();
    const commentId = await phone.addComment(taskId);

    await phone.discardFailedGroup();
    await phone.sync();

    expect(server.api.store.find(commentId)).toBeDefined();
  });

  it('returns a template to its previous version', async () => {
    const fields = { templateId: 'template', name: 'Opening', items: [], createdAt: '' };
    const version = { ...fields, orgId: ORG_ID, createdBy: '' };
    await phone.database.write(async transaction => {
      await transaction.insert(templateVersions).values([
        { ...version, id: 'synced', number: 1, syncVersion: 1 },
        { ...version, id: 'refused', number: 2 },
      ]);
      await transaction.insert(templates).values({
        id: 'template',
        orgId: ORG_ID,
        name: 'Opening',
        siteIds: [],
        schedule: 'adhoc',
        weekdays: [],
        active: true,
        scheduleHistory: [],
        currentVersionId: 'refused',
        version: 2,
        createdAt: '',
        updatedAt: '',
      });
      await enqueueChange(transaction, phone.context, {
        collection: 'templateVersions',
        docId: 'refused',
        siteId: null,
        payload: { action: 'create', ...fields },
        label: 'Opening',
      });
    });
    await syncWithRejection();

    await phone.discardFailedGroup();

    expect(await phone.listRows('templates')).toMatchObject([{ currentVersionId: 'synced' }]);
  });
});

describe('Discard of a never-synced row', () => {
  let localPath: string;

  beforeEach(async () => {
    const taskId = await phone.addTask();
    await syncWithRejection();
    await phone.addComment(taskId);
    ({ localPath } = await phone.addPhoto(taskId));
    await phone.discardFailedGroup();
  });

  it('removes the row', async () => {
    expect(await phone.listRows('tasks')).toEqual([]);
  });

  it('removes its dependants', async () => {
    expect(await phone.listRows('comments')).toEqual([]);
  });

  it('removes their files', async () => {
    expect(await phone.files.getUri(localPath)).toBeNull();
  });

  it('leaves nothing unsent', async () => {
    expect(await phone.countUnsent()).toEqual({ waitingCount: 0, failedCount: 0 });
  });
});

describe.each([
  { action: 'complete', templateVersionId: '', completedAt: '', locationFix: null },
  { action: 'abandon', abandonedAt: '', reason: 'Power cut' },
] as const)('a corrective task that the device derived from $action', payload => {
  beforeEach(async () => {
    await phone.database.write(async transaction => {
      await transaction
        .insert(tasks)
        .values(createStoredTask({ syncVersion: 0, sourceRunId: 'run' }));
      await enqueueChange(transaction, phone.context, {
        collection: 'runs',
        docId: 'run',
        siteId: SITE_ID,
        payload,
        label: 'Opening checks',
      });
    });
  });

  it('stays through a reset while its entry is unsent', async () => {
    await syncWithRejection();
    server.api.store.accessVersion += 1;

    await phone.sync();

    expect(await phone.listRows('tasks')).toHaveLength(1);
  });

  it('is removed when its entry is discarded', async () => {
    await syncWithRejection();

    await phone.discardFailedGroup();

    expect(await phone.listRows('tasks')).toEqual([]);
  });

  it('is removed when its entry loses', async () => {
    jest.spyOn(server.api.store, 'apply').mockReturnValue('superseded');

    await phone.sync();

    expect(await phone.listRows('tasks')).toEqual([]);
  });
});
