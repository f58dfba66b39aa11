import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createItem } from '../../../../dev/testing/templates';
import { ORG_ID, SITE_ID } from '../../../../dev/testing/workspace';
import { createDefaultSettings } from '../../../domain/templateForm';
import { createTemplate } from '../../../services/templates';
import { findUnsavedTemplate, storeUnsavedTemplate } from '../../../services/unsavedTemplates';
import { TemplateEditorScreen } from '../TemplateEditorScreen';

function renderStoredTemplate(siteIds = [SITE_ID]) {
  const settings = { ...createDefaultSettings(SITE_ID), name: 'Opening checks', siteIds };
  return renderScreen(TemplateEditorScreen, {
    role: 'supervisor',
    params: { templateId: 'template-id' },
    device: { nextScan: { value: 'PROBE-7', format: 'qr' } },
    seed: context => createTemplate(context, 'template-id', { settings, items: [createItem()] }),
  });
}

it('keeps the section for the next item', async () => {
  await renderStoredTemplate();
  await pressButton('Add item');
  fireEvent.changeText(screen.getByLabelText('What to check'), 'Dairy fridge');
  fireEvent.changeText(screen.getByLabelText('Section'), 'Chillers');

  await pressButton('Save and add another');

  await screen.findByText('Item 3');
  expect(screen.getByLabelText('Section')).toHaveDisplayValue('Chillers');
});

it('fills the expected code from a scan', async () => {
  await renderStoredTemplate();
  await pressButton('Add item');
  fireEvent.press(screen.getByRole('radio', { name: 'Scan' }));

  await pressButton('Scan the code');

  expect(await screen.findByDisplayValue('PROBE-7')).toBeOnTheScreen();
});

it('returns to the details when a save finds them invalid', async () => {
  await renderStoredTemplate();
  fireEvent.press(await screen.findByRole('tab', { name: 'Details' }));
  fireEvent.changeText(screen.getByLabelText('Checklist name'), '');
  fireEvent.press(screen.getByRole('tab', { name: 'Items 1' }));

  await pressButton('Save template');

  expect(await screen.findByText('Enter a name for the checklist')).toBeOnTheScreen();
});

it('asks before leaving with changed items', async () => {
  await renderStoredTemplate();
  await pressButton('Actions for Fire exit is clear');
  await pressButton('Duplicate');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('unsaved changes', () => {
  async function duplicateItem() {
    const { database } = await renderStoredTemplate();
    await pressButton('Actions for Fire exit is clear');
    await pressButton('Duplicate');
    const readChanges = () => database.read(db => findUnsavedTemplate(db, ORG_ID, 'template-id'));
    await waitFor(async () => expect(await readChanges()).not.toBeNull());
    return readChanges;
  }

  it('are stored as they are made', async () => {
    const readChanges = await duplicateItem();

    expect((await readChanges()).items).toHaveLength(2);
  });

  it('are restored when the editor opens after a restart', async () => {
    const changes = { settings: { name: 'Closing checks' }, items: [createItem()] };

    await renderScreen(TemplateEditorScreen, {
      role: 'admin',
      params: {},
      seed: context => storeUnsavedTemplate(context, undefined, changes),
    });

    expect(await screen.findByDisplayValue('Closing checks')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Items 1' })).toBeOnTheScreen();
  });

  it('are deleted by a save', async () => {
    const readChanges = await duplicateItem();

    await pressButton('Save template');

    await screen.findByText('Route: Tabs');
    expect(await readChanges()).toBeNull();
  });

  it('are deleted by Discard changes', async () => {
    const readChanges = await duplicateItem();
    await pressButton('Back');

    await pressButton('Discard changes');

    await waitFor(async () => expect(await readChanges()).toBeNull());
  });
});

it('is read-only for a supervisor when another site shares the template', async () => {
  await renderStoredTemplate([SITE_ID, 'other-site-id']);

  await screen.findByText('Fire exit is clear');

  expect(screen.queryByRole('button', { name: 'Save template' })).toBeNull();
});
