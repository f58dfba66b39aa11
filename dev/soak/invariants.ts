import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { getTableColumns } from 'drizzle-orm';
import { listUnsentDocIds } from '../../src/database/queries/outbox';
import { heldDocuments, type OutboxEntry } from '../../src/database/schema/sync';
import { tasks } from '../../src/database/schema/tasks';
import { COLLECTIONS, SYNCED_TABLES } from '../../src/database/syncedTables';
import { readSyncQueue } from '../../src/services/sync/queue';
import { type Device, photoContent } from './device';
import { checkValues } from './expectedValues';
import {
  listCriticalFailures,
  type ProcessedEntry,
  pullEverything,
  readProcessedEntries,
  type ServerDocuments,
} from './serverState';
import type { Tenant } from './tenant';

type Row = { id: string } & Record<string, unknown>;

const MAX_SYNC_ROUND_COUNT = 8;

function describeEntry(device: Device, { collection, docId, payload }: OutboxEntry): string {
  return `${device.name}: the entry for ${collection} ${docId}, ${JSON.stringify(payload)},`;
}

/** Returns a check that a task, once done on the server, stays done there and on `device`. */
export function createDoneTaskCheck({ server, orgId }: Tenant): (device: Device) => Promise<void> {
  let doneIds: string[] = [];
  const confirmedKeys = new Set<string>();
  return async device => {
    const rows = await server.query<{ id: string }>(
      "select id from tasks where org_id = $1 and status = 'done'",
      [orgId],
    );
    const earlierDoneIds = doneIds;
    doneIds = rows.map(row => row.id);
    earlierDoneIds.forEach(id => assert(doneIds.includes(id), `task ${id} reopened on the server`));

    const { database } = device.context;
    const unsentDocIds = await database.read(listUnsentDocIds);
    for (const { id, status } of await database.read(connection =>
      connection.select().from(tasks),
    )) {
      const key = `${device.name}:${id}`;
      assert(status === 'done' || !confirmedKeys.has(key), `${device.name}: task ${id} reopened`);
      if (status === 'done' && doneIds.includes(id) && !unsentDocIds.has(id)) {
        confirmedKeys.add(key);
      }
    }
  };
}

/** Syncs the devices in turn, without faults, until each has synced since the last change. */
export async function syncUntilSettled(
  { server, orgId }: Tenant,
  devices: Device[],
): Promise<void> {
  const readVersions = async (): Promise<string> =>
    JSON.stringify(
      await server.query('select version from streams where org_id = $1 order by id', [orgId]),
    );
  const lastSeenVersions = new Map<Device, string>();
  for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round += 1) {
    let isSettled = true;
    for (const device of devices) {
      const versions = await readVersions();
      if (lastSeenVersions.get(device) !== versions) {
        lastSeenVersions.set(device, versions);
        isSettled = false;
        await device.sync();
      }
    }
    if (isSettled) {
      return;
    }
  }
  assert.fail(`the server still changes after ${MAX_SYNC_ROUND_COUNT} rounds of syncing`);
}

async function checkEntries(
  device: Device,
  processedEntries: Map<string, ProcessedEntry>,
  documents: ServerDocuments,
  deletedIds: Set<string>,
): Promise<void> {
  const { groups, notices } = await device.context.database.read(readSyncQueue);
  const waitingGroups = groups.filter(group => group.failureCode === null);
  assert.deepEqual(waitingGroups, [], `${device.name}: work is still waiting`);
  const failedIds = new Set((await device.listEntries()).map(entry => entry.id));

  for (const entry of device.writtenEntries.values()) {
    const outcome = processedEntries.get(entry.id)?.outcome;
    const description = describeEntry(device, entry);
    if (failedIds.has(entry.id)) {
      continue;
    }
    assert(outcome, `${description} is neither stored nor listed as failed`);
    if (outcome === 'superseded') {
      const hasNotice = notices.some(
        ({ entryId }) => device.writtenEntries.get(entryId)?.docId === entry.docId,
      );
      assert(hasNotice, `${description} was superseded without a notice`);
    }
    if (documents.templateVersions.some(({ id, overridden }) => id === entry.docId && overridden)) {
      const hasNotice = notices.some(({ entryId }) => entryId === entry.docId);
      assert(hasNotice, `${description} was overridden without a notice`);
    }
    const isStored = documents[entry.collection].some(({ id }) => id === entry.docId);
    assert(isStored || deletedIds.has(entry.docId), `${description} left no document`);
  }
}

async function checkFiles(devices: Device[], documents: ServerDocuments): Promise<void> {
  const digest = createHash('sha256')
    .update(await photoContent)
    .digest('hex');
  const failedIds = new Set<string>();
  for (const device of devices) {
    device.discardedIds.forEach(id => failedIds.add(id));
    (await device.listFailedGroups())
      .flatMap(group => group.mediaIds)
      .forEach(id => failedIds.add(id));
    (await device.listEntries()).forEach(entry => failedIds.add(entry.docId));
  }
  for (const { id, sha256 } of documents.media.filter(file => !failedIds.has(file.id))) {
    assert.equal(sha256, digest, `the file of media ${id} is neither stored nor listed as failed`);
  }
}

function checkCorrectiveTasks(documents: ServerDocuments): void {
  for (const { runId, itemId } of listCriticalFailures(documents)) {
    const itemTasks = documents.tasks.filter(
      task => task.sourceRunId === runId && task.sourceItemId === itemId,
    );
    assert.equal(itemTasks.length, 1, `failed item ${itemId} of run ${runId} needs one task`);
  }
}

/** Checks that every write is stored or listed, and that every critical failure has its task. */
export async function checkNothingLost(tenant: Tenant, devices: Device[]): Promise<void> {
  const processedEntries = await readProcessedEntries(tenant);
  const documents = await pullEverything(tenant, tenant.admin);
  const deletions = await tenant.server.query<{ doc_id: string }>(
    'select doc_id from tombstones where org_id = $1',
    [tenant.orgId],
  );
  const deletedIds = new Set(deletions.map(row => row.doc_id));
  for (const device of devices) {
    assert.deepEqual(device.network.serverFailures, [], `${device.name}: the server failed`);
    await checkEntries(device, processedEntries, documents, deletedIds);
  }
  checkValues(devices, processedEntries, documents);
  await checkFiles(devices, documents);
  checkCorrectiveTasks(documents);
}

function indexRows(rows: Row[], columnNames: string[]): Record<string, unknown> {
  const selectColumns = (row: Row): object =>
    Object.fromEntries(columnNames.map(name => [name, row[name]]));
  return Object.fromEntries(rows.map(row => [row.id, selectColumns(row)]));
}

/** Checks that the device's rows are exactly what a first pull gives its user. */
export async function checkAgreement(tenant: Tenant, device: Device): Promise<void> {
  const { database } = device.context;
  const documents = await pullEverything(tenant, device.account);
  for (const collection of COLLECTIONS) {
    const table = SYNCED_TABLES[collection];
    const columnNames = Object.keys(getTableColumns(table));
    const rows = await database.read(connection => connection.select().from(table));
    const actual = { [device.name]: { [collection]: indexRows(rows, columnNames) } };
    const expected = {
      [device.name]: { [collection]: indexRows(documents[collection], columnNames) },
    };
    assert.deepEqual(actual, expected);
  }
  const heldCount = await database.read(connection => connection.$count(heldDocuments));
  assert.equal(heldCount, 0, `${device.name}: documents are held without an entry`);
}

async function discardFailedGroups(devices: Device[]): Promise<boolean> {
  let hasDiscarded = false;
  for (const device of devices) {
    for (const group of await device.listFailedGroups()) {
      await device.discard(group);
      hasDiscarded = true;
    }
  }
  return hasDiscarded;
}

/** Ends the faults and checks every invariant. A failed write differs until it is discarded. */
export async function checkInvariants(tenant: Tenant, devices: Device[]): Promise<void> {
  for (const device of devices) {
    await device.network.deliverDelayedRequests();
  }
  do {
    await syncUntilSettled(tenant, devices);
    await checkNothingLost(tenant, devices);
  } while (await discardFailedGroups(devices));
  for (const device of devices) {
    await checkAgreement(tenant, device);
  }
}
