import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { findTemplateWithItems } from '../../src/database/queries/templateEditing';
import { templates } from '../../src/database/schema/templates';
import { SYNCED_TABLES } from '../../src/database/syncedTables';
import { normalizeSettings } from '../../src/domain/templateForm';
import { addComment } from '../../src/services/comments';
import type { CapturedMedia } from '../../src/services/media/capture';
import { requeueGroup } from '../../src/services/sync/queue';
import {
  addTaskPhoto,
  changeTaskStatus,
  createTask,
  editTask,
  takeTask,
} from '../../src/services/tasks';
import { editTemplate } from '../../src/services/templates';
import type { Collection, Role, Schemas } from '../../src/types/api';
import { requestAs } from '../api/account';
import { createItem } from '../api/templates';
import { createDevice, type Device, photoContent } from './device';
import { checkAgreement, checkInvariants, syncUntilSettled } from './invariants';
import { startTestServer, type TestServer } from './server';
import { pullEverything, type ServerDocuments } from './serverState';
import { planShiftNow } from './shiftSteps';
import { buildTask } from './taskSteps';
import { addMember, createTenant, setMemberAccess, type Tenant } from './tenant';

// A corrected time includes its push's latency, so edits closer than this may swap order.
const CLOCK_CORRECTION_MARGIN_MS = 100;

let server: TestServer;

async function addDevice(tenant: Tenant, name: string, role: Role): Promise<Device> {
  const account = await addMember(tenant, name, { role, siteIds: [tenant.siteIds[0]] });
  const device = await createDevice(tenant, account);
  await device.sync();
  return device;
}

async function addTask(device: Device, title: string): Promise<string> {
  const task = buildTask(device.activeSiteId, title, null);
  await createTask(device.context, task);
  return task.id;
}

async function addPhoto(device: Device, taskId: string): Promise<CapturedMedia> {
  const photo = await device.capturePhoto();
  await addTaskPhoto(device.context, taskId, photo);
  return photo;
}

async function addTemplateItem({ context }: Device): Promise<void> {
  const [template] = await context.database.read(connection => connection.select().from(templates));
  assert(template);
  const stored = await context.database.read(connection =>
    findTemplateWithItems(connection, template.id),
  );
  assert(stored?.items);
  const opened = {
    settings: normalizeSettings(template),
    items: stored.items,
    versionId: template.currentVersionId,
  };
  await editTemplate(context, template.id, opened, {
    ...opened,
    items: [...opened.items, createItem()],
  });
}

function countRows(device: Device, collection: Collection): Promise<number> {
  return device.context.database.read(connection => connection.$count(SYNCED_TABLES[collection]));
}

describe('against the real server', () => {
  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());

  describe('after a restore from an earlier backup', () => {
    let tenant: Tenant;
    let author: Device;
    let colleague: Device;
    let earlyTaskId: string;
    let lateTaskId: string;
    let photo: CapturedMedia;
    let documents: ServerDocuments;

    before(async () => {
      tenant = await createTenant(server);
      author = await addDevice(tenant, 'author', 'supervisor');
      colleague = await addDevice(tenant, 'colleague', 'worker');
      earlyTaskId = await addTask(author, 'In the backup');
      await author.sync();
      await server.createBackup();

      lateTaskId = await addTask(author, 'Missed by the backup');
      photo = await addPhoto(author, lateTaskId);
      await editTask(author.context, earlyTaskId, { title: 'Renamed before the restore' });
      await changeTaskStatus(author.context, earlyTaskId, { status: 'in_progress' });
      await syncUntilSettled(tenant, [author, colleague]);
      await addComment(colleague.context, lateTaskId, { id: randomUUID(), body: 'On order' });
      await colleague.sync();
      await editTask(author.context, earlyTaskId, { title: 'Renamed during the restore' });
      await changeTaskStatus(author.context, earlyTaskId, { status: 'done', locationFix: null });
      await server.restoreBackup();

      await colleague.sync();
      // The short cycle pushes before it pulls, so only the push can reveal the restore.
      await author.sync({ isFull: false });
      await syncUntilSettled(tenant, [colleague, author]);
      documents = await pullEverything(tenant, tenant.admin);
    });

    it('stores each task once', () => {
      assert.deepEqual(
        documents.tasks.map(({ id }) => id).sort(),
        [earlyTaskId, lateTaskId].sort(),
      );
    });

    it('serves a photo that the backup missed', async () => {
      const content = await requestAs(tenant.admin, {
        url: `/media/${photo.id}`,
        params: { orgId: tenant.orgId },
        responseType: 'arraybuffer',
      });

      assert.deepEqual(content, await photoContent);
    });

    it('stores a comment that was resent before its task', () => {
      assert.deepEqual(
        documents.comments.map(({ body }) => body),
        ['On order'],
      );
    });

    it('keeps an unsent edit over an earlier one that is resent', () => {
      const task = documents.tasks.find(({ id }) => id === earlyTaskId);

      assert.equal(task?.title, 'Renamed during the restore');
    });

    it('applies an unsent completion of a task whose start the backup missed', () => {
      assert.equal(documents.tasks.find(({ id }) => id === earlyTaskId)?.status, 'done');
    });

    it('leaves every device in agreement with the server', async () => {
      await checkAgreement(tenant, author);
      await checkAgreement(tenant, colleague);
    });
  });

  it('tells the supervisor of a task that was done after a lost take', async () => {
    const tenant = await createTenant(server);
    const supervisor = await addDevice(tenant, 'supervisor', 'supervisor');
    const taskId = await addTask(supervisor, 'Unassigned');
    await supervisor.sync();
    const worker = await addDevice(tenant, 'worker', 'worker');
    await takeTask(worker.context, taskId);
    await takeTask(supervisor.context, taskId);
    await supervisor.sync();

    await changeTaskStatus(worker.context, taskId, { status: 'done', locationFix: null });
    await worker.sync();

    const { notifications } = await requestAs<Schemas['NotificationList']>(supervisor.account, {
      url: '/notifications',
    });
    assert.deepEqual(
      notifications.map(({ kind }) => kind),
      ['completion_lost'],
    );
  });

  // Two managers rarely edit the same thing in a random seed.
  describe('two supervisors lose nothing unnoticed', () => {
    let tenant: Tenant;
    let first: Device;
    let second: Device;

    beforeEach(async () => {
      tenant = await createTenant(server);
      first = await addDevice(tenant, 'first', 'supervisor');
      second = await addDevice(tenant, 'second', 'supervisor');
    });

    it('when the earlier of two task edits arrives last', async () => {
      const taskId = await addTask(first, 'Original');
      await syncUntilSettled(tenant, [first, second]);
      for (const device of [first, second]) {
        await editTask(device.context, taskId, { title: device.name });
        await device.recordEntries();
        await sleep(CLOCK_CORRECTION_MARGIN_MS);
      }

      await checkInvariants(tenant, [second, first]);
    });

    it("when both edit a template's items", async () => {
      for (const device of [first, second]) {
        await setMemberAccess(tenant, device.account, {
          role: 'supervisor',
          siteIds: tenant.siteIds,
        });
        await addTemplateItem(device);
        await device.recordEntries();
      }

      await checkInvariants(tenant, [first, second]);
    });
  });

  describe('after a change of role', () => {
    async function setUp(role: Role): Promise<[Tenant, Device]> {
      const tenant = await createTenant(server);
      const planner = await addDevice(tenant, 'planner', 'supervisor');
      await planShiftNow(planner, planner.account.userId);
      await planner.sync();
      return [tenant, await addDevice(tenant, 'member', role)];
    }

    it("gives a promoted worker a colleague's earlier shift", async () => {
      const [tenant, device] = await setUp('worker');

      await setMemberAccess(tenant, device.account, {
        role: 'supervisor',
        siteIds: tenant.siteIds,
      });
      await device.sync({ isFull: false });

      assert.equal(await countRows(device, 'shifts'), 1);
    });

    it("removes a colleague's shift from a demoted supervisor", async () => {
      const [tenant, device] = await setUp('supervisor');

      await setMemberAccess(tenant, device.account, { role: 'worker', siteIds: tenant.siteIds });
      await device.sync({ isFull: false });

      assert.equal(await countRows(device, 'shifts'), 0);
    });
  });

  describe('after the loss of a site', () => {
    let tenant: Tenant;
    let device: Device;
    let sentPhoto: CapturedMedia;

    before(async () => {
      tenant = await createTenant(server);
      device = await addDevice(tenant, 'worker', 'worker');
      sentPhoto = await addPhoto(device, await addTask(device, 'Sent'));
      await device.sync();
      await addTask(device, 'Unsent');
      const siteIds = [tenant.siteIds[1]];
      await setMemberAccess(tenant, device.account, { role: 'worker', siteIds });
      await device.sync();
    });

    it("deletes the site's rows", async () => {
      assert.equal(await countRows(device, 'media'), 0);
    });

    it("deletes the site's files", async () => {
      assert.equal(await device.context.files.getUri(sentPhoto.localPath), null);
    });

    it('lists the unsent work as failed', async () => {
      const groups = await device.listFailedGroups();

      assert.deepEqual(
        groups.map(({ label, failureCode }) => ({ label, failureCode })),
        [{ label: 'Task: Unsent', failureCode: 'forbidden' }],
      );
    });

    it('sends that work on Retry once the site is given back', async () => {
      await setMemberAccess(tenant, device.account, { role: 'worker', siteIds: tenant.siteIds });

      for (const group of await device.listFailedGroups()) {
        await requeueGroup(device.context.database, group);
      }
      await device.sync();

      const { tasks } = await pullEverything(tenant, tenant.admin);
      assert.deepEqual(tasks.map(({ title }) => title).sort(), ['Sent', 'Unsent']);
    });
  });
});
