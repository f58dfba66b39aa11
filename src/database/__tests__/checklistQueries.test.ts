import { createMemorySqlDriver } from '../../../dev/testing/testAdapters';
import { ORG_ID, SITE_ID } from '../../../dev/testing/workspace';
import { openDatabase } from '../client';
import {
  listChecklists,
  listRunOverviews,
  listUnfinishedRunOverviews,
} from '../queries/checklists';

async function listPlanSteps(query) {
  const driver = await createMemorySqlDriver();
  const database = await openDatabase(driver);
  const execute = jest.spyOn(driver, 'execute');
  await database.read(query);

  // Drizzle writes an empty id list as `where false`, which reads no row.
  const statements = execute.mock.calls.filter(([sql]) => !sql.endsWith('where false'));
  const plans = await Promise.all(
    statements.map(([sql, parameters]) => driver.execute(`explain query plan ${sql}`, parameters)),
  );
  return plans.flat().map(step => String(step[3]));
}

it.each([
  ['checklists', connection => listChecklists(connection, ORG_ID)],
  ['history', connection => listRunOverviews(connection, SITE_ID, '2027-03-01', '2027-03-10')],
  ['unfinished runs', connection => listUnfinishedRunOverviews(connection, SITE_ID)],
])('reads %s through an index', async (_name, query) => {
  const steps = await listPlanSteps(query);

  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN/));
});
