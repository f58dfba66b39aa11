import { createNewIncident, seedIncident } from '../../../dev/testing/handovers';
import { listOutboxEntries } from '../../../dev/testing/outbox';
import { createWriteContext, SITE_ID } from '../../../dev/testing/workspace';
import { findFormDraft, storeFormDraft } from '../formDrafts';
import {
  findIncidentDraft,
  findInterruptedIncidentTarget,
  saveIncidentDraft,
  submitIncidentDraft,
} from '../incidentDrafts';
import { resolveIncident } from '../incidents';

const TARGET = { siteId: SITE_ID };

describe('submitIncidentDraft', () => {
  it('queues a photo behind its incident', async () => {
    const context = await createWriteContext();
    const incident = createNewIncident(1);

    await submitIncidentDraft(context, TARGET, incident);

    expect(await listOutboxEntries(context)).toMatchObject([
      { collection: 'incidents' },
      { collection: 'media', parentIds: [incident.id] },
    ]);
  });

  it('queues nothing more for a double tap', async () => {
    const context = await createWriteContext();
    const incident = createNewIncident(1);

    await Promise.all([1, 2].map(() => submitIncidentDraft(context, TARGET, incident)));

    expect(await listOutboxEntries(context)).toHaveLength(2);
  });

  it('refuses a sixth photo', async () => {
    const result = submitIncidentDraft(await createWriteContext(), TARGET, createNewIncident(6));

    await expect(result).rejects.toMatchObject({ code: 'media_limit_reached' });
  });
});

it('offers an incident that was never added to its handover in the next form', async () => {
  const context = await createWriteContext();
  const incident = createNewIncident();

  await saveIncidentDraft(context, { ...TARGET, clockInId: 'clock-in' }, incident);

  expect(await context.database.read(connection => findIncidentDraft(connection, TARGET))).toEqual(
    incident,
  );
});

describe('findInterruptedIncidentTarget', () => {
  async function createContextWithDraft() {
    const context = await createWriteContext();
    await saveIncidentDraft(context, TARGET, createNewIncident());
    return context;
  }

  it('finds a form that was just open', async () => {
    expect(await findInterruptedIncidentTarget(await createContextWithDraft())).toEqual(TARGET);
  });

  it('ignores a form that was open hours ago', async () => {
    const context = await createContextWithDraft();
    context.timeProvider.now = () => new Date(Date.now() + 2 * 3_600_000);

    expect(await findInterruptedIncidentTarget(context)).toBeNull();
  });

  it('ignores a submitted form', async () => {
    const context = await createContextWithDraft();
    await submitIncidentDraft(context, TARGET, createNewIncident());

    expect(await findInterruptedIncidentTarget(context)).toBeNull();
  });
});

describe('resolveIncident', () => {
  it('refuses a worker', async () => {
    const context = await createWriteContext('worker');

    const result = resolveIncident(context, await seedIncident(context), 'Fixed');

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('deletes the draft of the note', async () => {
    const context = await createWriteContext('supervisor');
    const incidentId = await seedIncident(context);
    await context.database.write(transaction =>
      storeFormDraft(transaction, 'incidentResolution', incidentId, {}),
    );

    await resolveIncident(context, incidentId, 'Seal replaced');

    const draft = await context.database.read(connection =>
      findFormDraft(connection, 'incidentResolution', incidentId),
    );
    expect(draft).toBeNull();
  });

  it('keeps the first resolution', async () => {
    const context = await createWriteContext('supervisor');
    const incidentId = await seedIncident(context);

    await resolveIncident(context, incidentId, 'Seal replaced');
    await resolveIncident(context, incidentId, 'Mopped');

    expect(await listOutboxEntries(context)).toMatchObject([
      { payload: { note: 'Seal replaced' } },
    ]);
  });
});
