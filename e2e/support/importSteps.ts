import type { Page } from '@playwright/test';
import { openManageScreen } from './manageSteps';
import { getButton, getField } from './phone';

export const SEMICOLON_CSV = [
  '\ufeffOpening checks;;;;;',
  '',
  'SECTION;Item;Min;Max;Unit;Critical',
  'Chillers;Dairy fridge, top shelf;0;5,5;°C;Yes',
  ';Doors close fully;;;;',
  'Safety;Fire exit is clear;;;;x',
].join('\r\n');

/** Starts on any tab, and ends on the import screen of a new template. */
export async function openImport(page: Page) {
  await openManageScreen(page, 'Templates');
  await getButton(page, 'New template').click();
  await getField(page, 'Checklist name').fill('Opening checks');
  await getButton(page, 'Continue to items').click();
  await getButton(page, 'Import items').click();
}

export async function chooseFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({ name: 'items.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
