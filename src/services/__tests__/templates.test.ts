import { createItem, seedTemplate } from '../../../dev/testing/templates';
import { createWriteContext, SITE_ID } from '../../../dev/testing/workspace';
import { outbox } from '../../database/schema/sync';
import { createDefaultSettings } from '../../domain/templateForm';
import { createTemplate, editTemplate, type OpenedTemplate } from '../templates';
import type { WriteContext } from '../writeContext';

const settings = { ...createDefaultSettings(SITE_ID), name: 'Opening checks' };
const draft = { settings, items: [createItem()] };

let context: WriteContext;
let templateId: string;
let opened: OpenedTemplate;

beforeEach(async () => {
  context = await createWriteContext('admin');
  const seeded = await seedTemplate(context, { items: draft.items });
  templateId = seeded.templateId;
  opened = { ...draft, versionId: seeded.versionId };
});

function listOutboxEntries() {
  return context.database.read(async connection => connection.select().from(outbox));
}

it('queues one template and one version when created twice', async () => {
  await createTemplate(context, 'new-id', draft);
  await createTemplate(context, 'new-id', draft);

  expect(await listOutboxEntries()).toMatchObject([
    { collection: 'templates' },
    { collection: 'templateVersions', parentIds: ['new-id'] },
  ]);
});

it('queues nothing when nothing changed', async () => {
  await editTemplate(context, templateId, opened, { settings, items: [...draft.items] });

  expect(await listOutboxEntries()).toEqual([]);
});

it('sends only the changed setting, and publishes no version', async () => {
  const after = { ...draft, settings: { ...settings, dueTime: '09:00' } };

  await editTemplate(context, templateId, opened, after);

  expect((await listOutboxEntries()).map(entry => entry.payload)).toEqual([
    { action: 'edit', changes: { dueTime: '09:00' }, updatedAt: expect.any(String) },
  ]);
});

it('keeps items that changed since the editor opened when only the name is edited', async () => {
  const newerItems = [createItem({ label: 'Newer' })];
  await editTemplate(context, templateId, opened, { settings, items: newerItems });

  const renamedDraft = { ...draft, settings: { ...settings, name: 'Morning' } };
  await editTemplate(context, templateId, opened, renamedDraft);

  const lastEntry = (await listOutboxEntries()).at(-1);
  expect(lastEntry?.payload).toMatchObject({ name: 'Morning', items: newerItems });
});

it('bases edited items on the version that the editor opened', async () => {
  await editTemplate(context, templateId, opened, { settings, items: [createItem()] });

  await editTemplate(context, templateId, opened, { settings, items: [createItem()] });

  const lastEntry = (await listOutboxEntries()).at(-1);
  expect(lastEntry?.payload).toMatchObject({ baseVersionId: opened.versionId });
});
