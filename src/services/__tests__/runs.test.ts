import { FRIDGE_ITEM, readRunTables, startTestRun } from '../../../dev/testing/runs';
import {
  COLLEAGUE_ID,
  createWriteContext,
  SITE_ID,
  SUPERVISOR_ID,
  TEST_SITE,
} from '../../../dev/testing/workspace';
import { findFormDraft, storeFormDraft } from '../formDrafts';
import { findInterruptedRunId, saveOpenRun } from '../openRun';
import { saveAnswer } from '../responses';
import { abandonRun, completeRun, startRun } from '../runs';

async function startFailedRun(schedule: 'daily' | 'adhoc' = 'daily') {
  const context = await createWriteContext();
  const { input, runId, target } = await startTestRun(context, [FRIDGE_ITEM], schedule);
  await saveAnswer(context, target, { value: 9.5 });
  const ending = { site: TEST_SITE, runId, locationFix: null, reason: 'Fire alarm' };
  return { context, input, runId, ending };
}

describe('startRun', () => {
  it("joins a colleague's daily run", async () => {
    const { context, input, runId } = await startFailedRun();

    expect(await startRun({ ...context, userId: COLLEAGUE_ID }, input)).toBe(runId);
  });

  it('resumes an abandoned daily run', async () => {
    const { context, input, ending } = await startFailedRun();
    await abandonRun(context, ending);

    await startRun(context, input);

    expect((await readRunTables(context)).runs).toMatchObject([{ status: 'in_progress' }]);
  });

  it('leaves a completed daily run untouched', async () => {
    const { context, input, ending } = await startFailedRun();
    await completeRun(context, ending);
    const tablesBefore = await readRunTables(context);

    await startRun(context, input);

    expect(await readRunTables(context)).toEqual(tablesBefore);
  });

  it('starts one ad hoc run per id', async () => {
    const { context, input, runId } = await startFailedRun('adhoc');

    await startRun(context, { ...input, adhocRunId: runId });

    expect((await readRunTables(context)).runs).toHaveLength(1);
  });
});

describe.each([
  ['completeRun', completeRun],
  ['abandonRun', abandonRun],
])('%s', (_name, endRun) => {
  it("stores a corrective task for the site's supervisor", async () => {
    const { context, runId, ending } = await startFailedRun();

    await endRun(context, ending);

    expect((await readRunTables(context)).tasks).toMatchObject([
      { sourceRunId: runId, priority: 'high', assigneeId: SUPERVISOR_ID },
    ]);
  });

  it('does not push the corrective task', async () => {
    const { context, ending } = await startFailedRun();

    await endRun(context, ending);

    const { outbox } = await readRunTables(context);
    expect(outbox.map(entry => entry.collection)).toEqual(['runs', 'responses', 'runs']);
  });
});

it('keeps one corrective task when an abandoned run is resumed and completed', async () => {
  const { context, input, ending } = await startFailedRun();
  await abandonRun(context, ending);
  await startRun(context, input);

  await completeRun(context, ending);

  expect((await readRunTables(context)).tasks).toHaveLength(1);
});

it('deletes the draft of the reason when a run is abandoned', async () => {
  const { context, runId, ending } = await startFailedRun();
  await context.database.write(transaction =>
    storeFormDraft(transaction, 'abandonReason', runId, {}),
  );

  await abandonRun(context, ending);

  const draft = await context.database.read(connection =>
    findFormDraft(connection, 'abandonReason', runId),
  );
  expect(draft).toBeNull();
});

describe('findInterruptedRunId', () => {
  it('finds the run that was open', async () => {
    const { context, runId } = await startFailedRun();

    await saveOpenRun(context, runId);

    expect(await findInterruptedRunId(context, SITE_ID)).toBe(runId);
  });

  it('ignores a run that was last on screen two hours ago', async () => {
    const { context, runId } = await startFailedRun();
    await saveOpenRun(context, runId);

    jest.spyOn(context.timeProvider, 'now').mockReturnValue(new Date(Date.now() + 2 * 3_600_000));

    expect(await findInterruptedRunId(context, SITE_ID)).toBeNull();
  });
});
