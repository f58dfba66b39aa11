import { createWorkSessionRecord, seedClockIn } from '../../../dev/testing/attendance';
import { listOutboxEntries } from '../../../dev/testing/outbox';
import { createWriteContext } from '../../../dev/testing/workspace';
import { findOpenWorkSession } from '../../database/queries/attendance';
import { saveTimeReview } from '../timeReviews';

const workSession = createWorkSessionRecord();
const APPROVAL = { id: 'review', workSession, personName: 'Maya Osei', correction: null };
const CORRECTION = {
  ...APPROVAL,
  correction: {
    correctedStart: workSession.start,
    correctedEnd: workSession.start,
    reason: 'Clocked in by mistake',
  },
};

function findOpenSession(context, reportedClockIn) {
  return context.database.read(connection =>
    findOpenWorkSession(connection, context, reportedClockIn),
  );
}

it('queues one entry for a repeated save', async () => {
  const context = await createWriteContext();

  await saveTimeReview(context, APPROVAL);
  await saveTimeReview(context, APPROVAL);

  expect(await listOutboxEntries(context)).toHaveLength(1);
});

it('names the state of the work session that the reviewer saw', async () => {
  const context = await createWriteContext();

  await saveTimeReview(context, APPROVAL);

  expect(await listOutboxEntries(context)).toMatchObject([
    { payload: { action: 'approve', clockInFlags: ['outside_zone'], clockOutId: null } },
  ]);
});

it('leaves an approved work session open', async () => {
  const context = await createWriteContext();
  await seedClockIn(context, workSession.clockIn);

  await saveTimeReview(context, APPROVAL);

  expect(await findOpenSession(context, null)).not.toBeNull();
});

it('closes a corrected work session that GET /me last reported open', async () => {
  const context = await createWriteContext();
  await seedClockIn(context, workSession.clockIn);

  await saveTimeReview(context, CORRECTION);

  expect(await findOpenSession(context, workSession.clockIn)).toBeNull();
});
