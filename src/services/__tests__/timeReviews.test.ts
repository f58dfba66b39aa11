import { createWorkSessionRecord, seedClockIn } from '../../../dev/testing/attendance';
import { createWriteContext } from '../../../dev/testing/workspace';
import { findOpenWorkSession } from '../../database/queries/attendance';
import { outbox } from '../../database/schema/sync';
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

it('queues one entry for a repeated save, naming the flags that the reviewer saw', async () => {
  const context = await createWriteContext();

  await saveTimeReview(context, APPROVAL);
  await saveTimeReview(context, APPROVAL);

  expect(await context.database.read(connection => connection.select().from(outbox))).toMatchObject(
    [{ payload: { action: 'approve', clockInFlags: ['outside_zone'], clockOutId: null } }],
  );
});

it('leaves an approved work session open', async () => {
  const context = await createWriteContext();
  await seedClockIn(context, workSession.clockIn);

  await saveTimeReview(context, APPROVAL);

  expect(await findOpenSession(context, null)).not.toBeNull();
});

it('closes a corrected work session, also when GET /me last reported it open', async () => {
  const context = await createWriteContext();
  await seedClockIn(context, workSession.clockIn);

  await saveTimeReview(context, CORRECTION);

  expect(await findOpenSession(context, workSession.clockIn)).toBeNull();
});
