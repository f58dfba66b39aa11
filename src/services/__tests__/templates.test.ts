import { listOutboxEntries } from '../../../dev/testing/outbox';
import { createItem, seedTemplate } from '../../../dev/testing/templates';
import { createWriteContext, SITE_ID } from '../../../dev/testing/workspace';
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

it('queues the first version behind a new template', async () => {
  await createTemplate(context, 'new-id', draft);

  expect(await listOutboxEntries(context)).toMatchObject([
    { collection: 'templates' },
    { collection: 'templateVersions', parentIds: ['new-id'] },
  ]);
});

it('queues nothing more when a template is created twice', async () => {
  await createTemplate(context, 'new-id', draft);

  await createTemplate(context, 'new-id', draft);

  expect(await listOutboxEntries(context)).toHaveLength(2);
});

it('queues nothing when nothing changed', async () => {
  await editTemplate(context, templateId, opened, { settings, items: [...draft.items] });

  expect(await listOutboxEntries(context)).toEqual([]);
});

it('sends only the changed setting', async () => {
  const after = { ...draft, settings: { ...settings, dueTime: '09:00' } };

  await editTemplate(context, templateId, opened, after);

  const [entry] = await listOutboxEntries(context);
  expect(entry.payload).toEqual({
    action: 'edit',
    changes: { dueTime: '09:00' },
    updatedAt: expect.any(String),
  });
});

it('publishes no version for a changed setting', async () => {
  const after = { ...draft, settings: { ...settings, dueTime: '09:00' } };

  await editTemplate(context, templateId, draft, after);

  expect(await listOutboxEntries(context)).toMatchObject([{ collection: 'templates' }]);
});

it('keeps items that changed since the editor opened when only the name is edited', async () => {
  const newerItems = [createItem({ label: 'Newer' })];
  await editTemplate(context, templateId, opened, { settings, items: newerItems });

  const renamedDraft = { ...draft, settings: { ...settings, name: 'Morning' } };
  await editTemplate(context, templateId, opened, renamedDraft);

  const lastEntry = (await listOutboxEntries(context)).at(-1);
  expect(lastEntry?.payload).toMatchObject({ name: 'Morning', items: newerItems });
});

it('bases edited items on the version that the editor opened', async () => {
  await editTemplate(context, templateId, opened, { settings, items: [createItem()] });

  await editTemplate(context, templateId, opened, { settings, items: [createItem()] });

  const lastEntry = (await listOutboxEntries(context)).at(-1);
  expect(lastEntry?.payload).toMatchObject({ baseVersionId: opened.versionId });
});
