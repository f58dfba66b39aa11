import { randomUUID } from 'node:crypto';
import { seedHandover } from '../../../dev/testing/handovers';
import { listPayloads } from '../../../dev/testing/outbox';
import { createPhoto } from '../../../dev/testing/photos';
import { seedStoredTask } from '../../../dev/testing/storedTasks';
import { COLLEAGUE_ID, createWriteContext, SITE_ID, USER_ID } from '../../../dev/testing/workspace';
import { findTaskRecord } from '../../database/queries/taskRecord';
import { ALL_OPEN_TASKS, listTasks } from '../../database/queries/tasks';
import { EMPTY_TASK_FORM } from '../../domain/taskForm';
import { addComment, getCommentDraft, saveCommentDraft } from '../comments';
import { findFormDraft, storeFormDraft } from '../formDrafts';
import {
  addTaskPhoto,
  changeTaskStatus,
  createTask,
  editTask,
  removeTaskPhoto,
  takeTask,
} from '../tasks';

const DONE = { status: 'done', locationFix: null } as const;
const NEW_TASK = { ...EMPTY_TASK_FORM, id: randomUUID(), siteId: SITE_ID, title: 'Mop the aisle' };

async function setUpTask(overrides = {}, role?) {
  const context = await createWriteContext(role);
  return { context, taskId: await seedStoredTask(context, overrides) };
}

function readRecord(context, taskId) {
  return context.database.read(connection => findTaskRecord(connection, taskId));
}

describe('createTask', () => {
  it('queues one entry for a repeated submit', async () => {
    const context = await createWriteContext('supervisor');

    await createTask(context, { ...NEW_TASK, source: 'manual' });
    await createTask(context, { ...NEW_TASK, source: 'manual' });

    expect(await listPayloads(context)).toMatchObject([{ action: 'create' }]);
  });

  it('lets a worker create a handover task', async () => {
    const context = await createWriteContext();

    await createTask(context, { ...NEW_TASK, source: 'handover' });

    expect((await readRecord(context, NEW_TASK.id)).task.source).toBe('handover');
  });

  it.each([
    { source: 'manual', assigneeId: null },
    { source: 'handover', assigneeId: COLLEAGUE_ID },
  ] as const)('refuses a worker with %j', async fields => {
    const creation = createTask(await createWriteContext(), { ...NEW_TASK, ...fields });

    await expect(creation).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('changeTaskStatus', () => {
  it('records both moves from open to done', async () => {
    const { context, taskId } = await setUpTask();

    await changeTaskStatus(context, taskId, DONE);

    expect(await listPayloads(context)).toMatchObject([
      { fromStatus: 'open', status: 'in_progress' },
      { fromStatus: 'in_progress', status: 'done' },
    ]);
  });

  it('records who completed the task', async () => {
    const { context, taskId } = await setUpTask();

    await changeTaskStatus(context, taskId, DONE);

    expect((await readRecord(context, taskId)).task.completedBy).toBe(USER_ID);
  });

  it('records where the task was completed', async () => {
    const { context, taskId } = await setUpTask();
    const locationFix = { lat: 51.5, lng: -0.1, accuracyM: 10, mocked: false };

    await changeTaskStatus(context, taskId, { status: 'done', locationFix });

    expect((await readRecord(context, taskId)).task).toMatchObject({ lat: 51.5, lng: -0.1 });
  });

  it('records no move when a corrective task has no photo', async () => {
    const { context, taskId } = await setUpTask({ source: 'corrective' });

    const change = changeTaskStatus(context, taskId, DONE);

    await expect(change).rejects.toMatchObject({ code: 'task_photo_required' });
    expect(await listPayloads(context)).toEqual([]);
  });

  it('accepts a photo that is not uploaded yet as evidence', async () => {
    const { context, taskId } = await setUpTask({ source: 'corrective' });
    await addTaskPhoto(context, taskId, createPhoto());

    await changeTaskStatus(context, taskId, DONE);

    expect((await readRecord(context, taskId)).task.status).toBe('done');
  });

  it('queues the comment with the move to blocked', async () => {
    const { context, taskId } = await setUpTask({ status: 'in_progress' });
    const comment = { id: randomUUID(), body: 'No bulbs' };

    await changeTaskStatus(context, taskId, { status: 'blocked', comment });

    expect(await listPayloads(context)).toMatchObject([
      { body: 'No bulbs' },
      { status: 'blocked' },
    ]);
  });

  it('deletes the draft of the comment with the move to blocked', async () => {
    const { context, taskId } = await setUpTask({ status: 'in_progress' });
    const comment = { id: randomUUID(), body: 'No bulbs' };
    await context.database.write(transaction =>
      storeFormDraft(transaction, 'blockReason', taskId, {}),
    );

    await changeTaskStatus(context, taskId, { status: 'blocked', comment });

    const draft = await context.database.read(connection =>
      findFormDraft(connection, 'blockReason', taskId),
    );
    expect(draft).toBeNull();
  });

  it.each([
    ['a colleague’s task', { assigneeId: COLLEAGUE_ID }, DONE],
    ['a cancellation by a worker', {}, { status: 'cancelled' }],
    ['done from blocked', { status: 'blocked' }, DONE],
    ['a move from done', { status: 'done' }, { status: 'in_progress' }],
  ] as const)('refuses %s', async (_name, overrides, request) => {
    const { context, taskId } = await setUpTask(overrides);

    const change = changeTaskStatus(context, taskId, request);

    await expect(change).rejects.toMatchObject({ code: 'invalid_status_transition' });
  });
});

describe('assignment', () => {
  it('lets a worker take a colleague’s carried task', async () => {
    const { context, taskId } = await setUpTask({ assigneeId: COLLEAGUE_ID });
    await seedHandover(context, { carriedTaskIds: [taskId] });

    await takeTask(context, taskId);

    expect((await readRecord(context, taskId)).task.assigneeId).toBe(USER_ID);
  });

  it('refuses to take a colleague’s task that was not carried', async () => {
    const { context, taskId } = await setUpTask({ assigneeId: COLLEAGUE_ID });

    await expect(takeTask(context, taskId)).rejects.toMatchObject({
      code: 'task_already_assigned',
    });
  });

  it('refuses an assignee who is not a member', async () => {
    const { context, taskId } = await setUpTask({}, 'supervisor');

    const edit = editTask(context, taskId, { assigneeId: randomUUID() });

    await expect(edit).rejects.toMatchObject({ code: 'assignee_unavailable' });
  });
});

describe('photos', () => {
  it('refuses a sixth photo', async () => {
    const { context, taskId } = await setUpTask();
    for (let index = 0; index < 5; index += 1) {
      await addTaskPhoto(context, taskId, createPhoto());
    }

    const addition = addTaskPhoto(context, taskId, createPhoto());

    await expect(addition).rejects.toMatchObject({ code: 'media_limit_reached' });
  });

  it('keeps the photos of a done task', async () => {
    const { context, taskId } = await setUpTask();
    await addTaskPhoto(context, taskId, createPhoto());
    await changeTaskStatus(context, taskId, DONE);

    const removal = removeTaskPhoto(context, (await readRecord(context, taskId)).photos[0]);

    await expect(removal).rejects.toMatchObject({ code: 'evidence_locked' });
  });
});

describe('addComment', () => {
  it.each([' ', 'a'.repeat(2001)])('stores nothing for invalid body %#', async body => {
    const { context, taskId } = await setUpTask();

    await expect(addComment(context, taskId, { id: randomUUID(), body })).rejects.toThrow();

    expect(await listPayloads(context)).toEqual([]);
  });

  it('deletes the draft', async () => {
    const { context, taskId } = await setUpTask();
    await saveCommentDraft(context, taskId, 'On it');

    await addComment(context, taskId, { id: randomUUID(), body: 'On it' });

    expect(await context.database.read(connection => getCommentDraft(connection, taskId))).toBe('');
  });
});

it('searches finished tasks beyond the first page', async () => {
  const { context } = await setUpTask({ status: 'done', title: 'Clean the café' });
  await seedStoredTask(context, { status: 'done', statusUpdatedAt: '2021-03-10T06:00:00.000Z' });

  const matches = await context.database.read(connection =>
    listTasks(connection, SITE_ID, { ...ALL_OPEN_TASKS, isFinished: true, searchText: 'CAFE' }, 1),
  );

  expect(matches).toMatchObject([{ title: 'Clean the café' }]);
});
