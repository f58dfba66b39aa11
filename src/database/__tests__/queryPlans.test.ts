import { listTableScans } from '../../../dev/testing/queryPlans';
import { RECORD_QUERIES } from '../../../dev/testing/screenQueries';
import { tasks } from '../schema/tasks';

it.each(Object.entries(RECORD_QUERIES))('reads %s without a table scan', async (_, query) => {
  expect(await listTableScans(query)).toEqual([]);
});

it('reports the scan of a query without a condition', async () => {
  const scans = await listTableScans(connection => connection.select().from(tasks));

  expect(scans).toEqual(['SCAN tasks']);
});
