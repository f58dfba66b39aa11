import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressButton, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen, waitForDatabase } from '../../../../dev/testing/renderScreen';
import { createItem } from '../../../../dev/testing/templates';
import { SITE_ID } from '../../../../dev/testing/workspace';
import { createDefaultSettings } from '../../../domain/templateForm';
import { createTemplate } from '../../../services/templates';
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

it('opens an inactive template on its details', async () => {
  const settings = { ...createDefaultSettings(SITE_ID), name: 'Opening checks', active: false };

  await renderScreen(TemplateEditorScreen, {
    role: 'supervisor',
    params: { templateId: 'template-id' },
    seed: context => createTemplate(context, 'template-id', { settings, items: [createItem()] }),
  });

  expect(await screen.findByRole('switch', { name: /^Active/ })).not.toBeChecked();
});

it('returns from an import with problems to the pasted text', async () => {
  const text = 'Item\tCritical\nFloors are dry\tmaybe';
  await renderStoredTemplate();
  await pressButton('Import items');
  fireEvent.changeText(await screen.findByLabelText('Or paste your items'), text);
  await pressButton('Preview');
  await pressButton('Confirm columns');

  await pressButton('Import again');

  expect(await screen.findByLabelText('Or paste your items')).toHaveProp('value', text);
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
  await pressControl('tab', 'Details');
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

describe('after a restart', () => {
  async function renderWithDuplicatedItem() {
    const rendered = await renderStoredTemplate();
    await pressButton('Actions for Fire exit is clear');
    await pressButton('Duplicate');
    await screen.findByRole('tab', { name: 'Items 2', includeHiddenElements: true });
    return rendered;
  }

  async function renderWithTypedItem() {
    const rendered = await renderStoredTemplate();
    await pressButton('Add item');
    fillFields({ 'What to check': 'Dairy fridge' });
    return rendered;
  }

  it('restores the changed items', async () => {
    const { restartApp } = await renderWithDuplicatedItem();

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Items 2' })).toBeOnTheScreen();
  });

  it('restores the name of a new template', async () => {
    const { restartApp } = await renderScreen(TemplateEditorScreen, { role: 'admin', params: {} });
    fillFields({ 'Checklist name': 'Closing checks' });

    await restartApp();

    expect(await screen.findByDisplayValue('Closing checks')).toBeOnTheScreen();
  });

  it('reopens the item form with its text', async () => {
    const { restartApp } = await renderWithTypedItem();

    await restartApp();

    expect(await screen.findByDisplayValue('Dairy fridge')).toBeOnTheScreen();
  });

  it("does not put a saved item's text into the next item's form", async () => {
    const { restartApp, database } = await renderWithTypedItem();
    await pressButton('Save and add another');

    await restartApp();

    await screen.findByText('Item 3');
    await waitForDatabase(database);
    expect(screen.getByLabelText('What to check')).toHaveDisplayValue('');
  });

  it('reopens the import with its text', async () => {
    const { restartApp } = await renderStoredTemplate();
    await pressButton('Import items');
    fireEvent.changeText(screen.getByLabelText(/paste/i), 'Sweep the floor');

    await restartApp();

    expect(await screen.findByDisplayValue('Sweep the floor')).toBeOnTheScreen();
  });
});

it('is read-only for a supervisor when another site shares the template', async () => {
  await renderStoredTemplate([SITE_ID, 'other-site-id']);

  await screen.findByText('Fire exit is clear');

  expect(screen.queryByRole('button', { name: 'Save template' })).toBeNull();
});
