import { seedHistory, TODAY } from '../../../dev/testing/deviceHistory';
import { createWriteContext, SITE_ID } from '../../../dev/testing/workspace';
import { readRecentRuns } from '../queries/checklists';

/** Reads from 6 days of 12 runs each. */
async function readPage(loadedDayCount: number, maxDayCount: number) {
  const context = await createWriteContext();
  await seedHistory(context, 6, 4);
  const { dayCount, overviews } = await context.database.read(connection =>
    readRecentRuns(connection, SITE_ID, TODAY, loadedDayCount, maxDayCount),
  );
  return { dayCount, runCount: overviews.length };
}

it('ends a page of history with the whole day of its last run', async () => {
  expect(await readPage(0, 10)).toEqual({ dayCount: 3, runCount: 36 });
});

it('adds a page to the loaded days', async () => {
  expect(await readPage(1, 10)).toEqual({ dayCount: 4, runCount: 48 });
});

it('ends a page that is not full at maxDayCount', async () => {
  expect(await readPage(5, 10)).toEqual({ dayCount: 10, runCount: 72 });
});

it('adds nothing when maxDayCount days are loaded', async () => {
  expect(await readPage(2, 2)).toEqual({ dayCount: 2, runCount: 24 });
});
