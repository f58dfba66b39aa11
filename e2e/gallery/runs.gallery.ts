import type { Page } from '@playwright/test';
import { createItem, createTemplate } from '../../dev/api/templates';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, updateDevice } from '../support/phone';
import {
  chooseAnswer,
  completeChecklist,
  drawSignature,
  openChecklist,
  scanCode,
  scrollToItem,
  takePhoto,
  typeAnswer,
} from '../support/runSteps';
import { captureScreen } from '../support/screenshots';
import { addMember, type Tenant } from '../support/tenant';

const NAME = 'Opening checks';
const SINKS = 'Hand wash stations are stocked';
const FRIDGE = 'Dairy fridge temperature';
const TAG = 'Scan the fire extinguisher tag';
const EXIT = 'Rear fire exit and the whole escape route to the assembly point are clear';
const FRONT = 'Photo of the shop front';
const NOTES = 'Anything the next shift should know';
const SIGN_OFF = 'Duty manager sign-off';

function publishChecklist({ admin, orgId, siteId }: Tenant) {
  const limits = { min: 0, max: 5, unit: '°C' };
  const items = [
    createItem({ section: 'Food safety', label: SINKS }),
    createItem({
      section: 'Food safety',
      label: FRIDGE,
      kind: 'number',
      critical: true,
      ...limits,
    }),
    createItem({ section: 'Fire safety', label: TAG, kind: 'scan', expectedCode: 'FE-0412' }),
    createItem({
      section: 'Fire safety',
      label: EXIT,
      guidance: 'Push the bar and check that the door opens fully.',
      safetyCritical: true,
    }),
    createItem({ section: 'Sign-off', label: FRONT, kind: 'photo' }),
    createItem({ section: 'Sign-off', label: NOTES, kind: 'text', required: false }),
    createItem({ section: 'Sign-off', label: SIGN_OFF, kind: 'signature' }),
  ];
  return createTemplate(admin, orgId, { name: NAME, siteIds: [siteId], items });
}

async function pressItemButton(page: Page, label: string, name: string) {
  await (await scrollToItem(page, label)).getByRole('button', { name, exact: true }).click();
}

test('checklist run', async ({ tenant, openPhone }) => {
  await publishChecklist(tenant);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openChecklist(page, NAME);
  await updateDevice(page, { isOnline: false });
  await captureScreen(page, 'run-empty');

  await chooseAnswer(page, SINKS, 'Pass');
  await typeAnswer(page, FRIDGE, '4..5');
  await getButton(page, 'Complete').click();
  await captureScreen(page, 'run-invalid');

  await typeAnswer(page, FRIDGE, '9.5');
  await takePhoto(page, FRIDGE);
  await scanCode(page, TAG, { value: 'FE-0412', format: 'qr' });
  await page.mouse.wheel(0, -2000);
  await captureScreen(page, 'run-failed-reading');

  await chooseAnswer(page, EXIT, 'N/A');
  await getField(page, 'Note').fill('The rear yard is closed for resurfacing.');
  await takePhoto(page, FRONT);
  await captureScreen(page, 'run-not-applicable');

  await pressItemButton(page, SIGN_OFF, 'Sign');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'signature-invalid');
  await drawSignature(page);
  await captureScreen(page, 'signature-drawn');
  await getButton(page, 'Save').click();
  await getButton(page, 'Sign again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'run-signed');

  await completeChecklist(page);
  await captureScreen(page, 'summary-offline');
});

test('scanner', async ({ tenant, openPhone }) => {
  await publishChecklist(tenant);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openChecklist(page, NAME);

  await pressItemButton(page, TAG, 'Scan code');
  await captureScreen(page, 'scanner-camera');
  await updateDevice(page, { camera: 'broken', permissions: { camera: 'blocked' } });
  await captureScreen(page, 'scanner-error');
  await getButton(page, 'Close').click();
  await pressItemButton(page, TAG, 'Scan code');
  await captureScreen(page, 'scanner-denied');
});

test('shared run', async ({ tenant, openPhone }) => {
  await publishChecklist(tenant);
  const colleague = await addMember(tenant, { displayName: 'Jon Park', role: 'worker' });
  const colleaguePage = await openPhone({ account: colleague, site: tenant });
  await openChecklist(colleaguePage, NAME);
  await chooseAnswer(colleaguePage, SINKS, 'Pass');
  await typeAnswer(colleaguePage, FRIDGE, '7');
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openChecklist(page, NAME);
  await expect(getText(page, 'Failed by Jon Park').first()).toBeVisible();
  await captureScreen(page, 'run-colleague');

  await getButton(page, `More for ${FRIDGE}`).click();
  await captureScreen(page, 'run-item-menu');
  await getButton(page, 'Close').click();

  await getButton(colleaguePage, 'More actions').click();
  await getText(colleaguePage, 'Abandon checklist').click();
  await getField(colleaguePage, 'Reason').fill('Called to the tills');
  await captureScreen(colleaguePage, 'run-abandon');
  await getButton(colleaguePage, 'Abandon').click();
  await expect(getText(page, 'Jon Park abandoned this checklist')).toBeVisible();
  await captureScreen(page, 'run-ended-by-colleague');
  await captureScreen(colleaguePage, 'summary-abandoned');
});
