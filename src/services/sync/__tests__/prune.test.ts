import type { StandInServer } from '../../../../dev/standIns/server/standInServer';
import {
  saveServerTask,
  signInPhone,
  startServer,
  type SyncedPhone,
} from '../../../../dev/testing/syncedPhone';
import { ORG_ID, SITE_ID, USER_ID } from '../../../../dev/testing/workspace';

let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
});

const OLD_TIME = '2020-01-01T08:00:00.000Z';
const SITE_FIELDS = { orgId: ORG_ID, siteId: SITE_ID, userId: USER_ID };

function saveOldRun() {
  server.api.store.save('runs', {
    ...SITE_FIELDS,
    id: 'run',
    templateId: 'template',
    templateVersionId: 'version',
    templateVersion: 1,
    schedule: 'daily',
    forDate: '2020-01-01',
    status: 'completed',
    startedAt: OLD_TIME,
    completedAt: OLD_TIME,
  });
  server.api.store.save('responses', {
    ...SITE_FIELDS,
    id: 'response',
    runId: 'run',
    itemId: 'item',
    templateVersionId: 'version',
    answeredAt: OLD_TIME,
  });
}

function saveOldTimeEntry(id: string, clockInId: string | null) {
  server.api.store.save('timeEntries', {
    ...SITE_FIELDS,
    id,
    clockInId,
    type: clockInId ? 'out' : 'in',
    deviceTime: OLD_TIME,
    insideFence: true,
    flagged: false,
    flags: [],
  });
}

async function syncAfterDays(dayCount: number) {
  server.api.getTime = () => new Date(Date.now() + dayCount * 86_400_000);
  await phone.sync();
}

it('removes an old run with its responses', async () => {
  saveOldRun();

  await phone.sync();

  expect(await phone.listRows('runs')).toEqual([]);
  expect(await phone.listRows('responses')).toEqual([]);
});

it('keeps the old source run of an open corrective task', async () => {
  saveOldRun();
  saveServerTask(server, { sourceRunId: 'run' });

  await phone.sync();

  expect(await phone.listRows('runs')).toHaveLength(1);
  expect(await phone.listRows('responses')).toHaveLength(1);
});

it('keeps only the open one of two old work sessions', async () => {
  saveOldTimeEntry('closed', null);
  saveOldTimeEntry('clock-out', 'closed');
  saveOldTimeEntry('open', null);

  await phone.sync();

  expect(await phone.listRows('timeEntries')).toMatchObject([{ id: 'open' }]);
});

describe('a task done today, with a photo', () => {
  let taskId: string;
  let localPath: string;

  beforeEach(async () => {
    taskId = saveServerTask(server, { status: 'done', statusUpdatedAt: new Date().toISOString() });
    ({ localPath } = await phone.addPhoto(taskId));
    await phone.sync();
  });

  it('stays for 30 days', async () => {
    await syncAfterDays(29);

    expect(await phone.listRows('tasks')).toHaveLength(1);
  });

  it('is removed after 30 days', async () => {
    await syncAfterDays(31);

    expect(await phone.listRows('tasks')).toEqual([]);
  });

  it('loses its photo file after 30 days', async () => {
    await syncAfterDays(31);

    expect(await phone.files.getUri(localPath)).toBeNull();
  });

  it("stays when the device's clock is a year fast", async () => {
    phone.device.update({ clockOffsetMs: 365 * 86_400_000 });

    await syncAfterDays(2);

    expect(await phone.listRows('tasks')).toHaveLength(1);
  });

  it('stays while it has unsent work', async () => {
    await phone.addComment(taskId);
    server.api.findRejection = () => 'invalid_entry';

    await syncAfterDays(31);

    expect(await phone.listRows('tasks')).toHaveLength(1);
  });
});

function saveCorrection(clockInId: string, correctedEnd: string) {
  server.api.store.save('timeReviews', {
    ...SITE_FIELDS,
    id: 'correction',
    reviewerId: USER_ID,
    clockInId,
    clockInFlags: [],
    correctedStart: OLD_TIME,
    correctedEnd,
    createdAt: OLD_TIME,
  });
}

it('removes an old work session that a correction closed, with its review', async () => {
  saveOldTimeEntry('in', null);
  saveCorrection('in', OLD_TIME);

  await phone.sync();

  expect(await phone.listRows('timeEntries')).toEqual([]);
  expect(await phone.listRows('timeReviews')).toEqual([]);
});

it('keeps the whole of a work session whose corrected end is recent', async () => {
  saveOldTimeEntry('in', null);
  saveOldTimeEntry('out', 'in');
  saveCorrection('in', new Date().toISOString());

  await phone.sync();

  expect(await phone.listRows('timeEntries')).toHaveLength(2);
  expect(await phone.listRows('timeReviews')).toHaveLength(1);
});
