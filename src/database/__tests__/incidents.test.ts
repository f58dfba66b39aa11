import { createNewIncident, seedIncident } from '../../../dev/testing/handovers';
import { createWriteContext, SITE_ID } from '../../../dev/testing/workspace';
import { insertIncident } from '../../services/incidents';
import { listIncidents } from '../queries/incidents';

it.each([
  [1, ['unresolved']],
  [2, ['unresolved', 'newer']],
  [5, ['unresolved', 'newer', 'older']],
])('lists unresolved incidents first, within a limit of %i', async (limit, expectedIds) => {
  const context = await createWriteContext();
  await seedIncident(context, { id: 'unresolved', createdAt: '2026-06-01' });
  await seedIncident(context, { id: 'older', createdAt: '2026-06-02', resolved: true });
  await seedIncident(context, { id: 'newer', createdAt: '2026-06-03', resolved: true });

  const rows = await context.database.read(connection => listIncidents(connection, SITE_ID, limit));

  expect(rows.map(({ id }) => id)).toEqual(expectedIds);
});

it('counts the photos of each incident', async () => {
  const context = await createWriteContext();
  await seedIncident(context, { createdAt: '2020-01-01' });
  await context.database.write(transaction =>
    insertIncident(transaction, context, createNewIncident(2)),
  );

  const rows = await context.database.read(connection => listIncidents(connection, SITE_ID, 5));

  expect(rows.map(({ photoCount }) => photoCount)).toEqual([2, 0]);
});
