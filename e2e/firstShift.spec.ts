import type { Page } from '@playwright/test';
import { parseInviteCode, waitForMail } from '../dev/api/invites';
import { enterInviteCode, getSiteButton, openNewInvite } from './support/accountSteps';
import { clockIn } from './support/clockSteps';
import { INBOX_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  createTemplateThroughScreens,
  type ItemInput,
  submitSiteForm,
} from './support/manageSteps';
import {
  getButton,
  getField,
  getText,
  launchPhone,
  openTab,
  restartApp,
  updateDevice,
} from './support/phone';
import {
  chooseAnswer,
  completeChecklist,
  openChecklist,
  scanCode,
  signItem,
  takePhoto,
  typeAnswer,
} from './support/runSteps';
import { goOffline, waitForBadge } from './support/syncSteps';
import { createEmailAddress, TEST_PASSWORD } from './support/tenant';

const CHECKLIST_NAME = 'Opening checks';
const PASSING_LABELS = [
  'Fire exits are clear',
  'Floors are dry',
  'Hand wash stations are stocked',
  'No sign of pests',
  'Date labels are checked',
  'Tills are counted',
];
const ITEMS: ItemInput[] = [
  ...PASSING_LABELS.map(label => ({ label })),
  { label: 'Dairy fridge temperature', kind: 'number', min: 0, max: 5, unit: '°C', critical: true },
  { label: 'Freezer temperature', kind: 'number', max: -18, unit: '°C', critical: true },
  { label: 'Shop floor', kind: 'photo' },
  { label: 'Fire extinguisher tag', kind: 'scan', expectedCode: 'FE-12' },
  { label: 'Delivery notes', kind: 'text' },
  { label: 'Opener sign-off', kind: 'signature' },
];

test.describe.serial('first shift', () => {
  let ownerPage: Page;
  let supervisorPage: Page;

  test.beforeAll(async ({ browser }) => {
    ownerPage = await launchPhone(browser);
    supervisorPage = await launchPhone(browser);
  });

  test.afterAll(async () => {
    await ownerPage.context().close();
    await supervisorPage.context().close();
  });

  test('a new user registers and has no organisation', async () => {
    await getButton(ownerPage, 'Create an account').click();
    await getField(ownerPage, 'Your name').fill('Priya Shah');
    await getField(ownerPage, 'Email').fill(createEmailAddress());
    await getField(ownerPage, 'Password').fill(TEST_PASSWORD);
    await getButton(ownerPage, 'Create account').click();

    await expect(getText(ownerPage, 'Ask your admin for an invite')).toBeVisible();
  });

  test('she creates an organisation and is asked for a site', async () => {
    await getButton(ownerPage, 'Create organisation').click();
    await getField(ownerPage, 'Organisation name').fill('Harbour Foods');
    await getButton(ownerPage, 'Create organisation').click();

    await expect(getButton(ownerPage, 'Add a site')).toBeVisible();
  });

  test('her first site becomes the active one', async () => {
    await getButton(ownerPage, 'Add a site').click();
    await submitSiteForm(ownerPage, { name: 'Canal Street' });

    await expect(getSiteButton(ownerPage, 'Canal Street')).toBeVisible();
  });

  test('her 12-item checklist is due on Home', async () => {
    await createTemplateThroughScreens(ownerPage, { name: CHECKLIST_NAME, items: ITEMS });
    await openTab(ownerPage, 'Home');

    await expect(getButton(ownerPage, /Opening checks.*12 items/)).toBeVisible();
  });

  test('she clocks in', async () => {
    await clockIn(ownerPage);

    await expect(getText(ownerPage, /^Clocked in at .*inside zone/)).toBeVisible();
  });

  test('offline, she completes the checklist and sees its corrective task', async () => {
    await goOffline(ownerPage);
    await openChecklist(ownerPage, CHECKLIST_NAME);
    for (const label of PASSING_LABELS) {
      await chooseAnswer(ownerPage, label, 'Pass');
    }
    await typeAnswer(ownerPage, 'Dairy fridge temperature', '9,5');
    await takePhoto(ownerPage, 'Dairy fridge temperature');
    await typeAnswer(ownerPage, 'Freezer temperature', '-20');
    await takePhoto(ownerPage, 'Shop floor');
    await scanCode(ownerPage, 'Fire extinguisher tag', { value: 'FE-12', format: 'qr' });
    await typeAnswer(ownerPage, 'Delivery notes', 'Two cages of bread');
    await signItem(ownerPage, 'Opener sign-off');
    await completeChecklist(ownerPage);

    await expect(getText(ownerPage, 'Fix: Dairy fridge temperature')).toBeVisible();
  });

  test('her work is still waiting after a restart', async () => {
    await restartApp(ownerPage);

    await waitForBadge(ownerPage, /^Sync queue: .*\d+ waiting/);
    await expect(getButton(ownerPage, /Opening checks.*by you/)).toBeVisible();
  });

  test('it syncs when she reconnects', async () => {
    await updateDevice(ownerPage, { isOnline: true });

    await expect(getButton(ownerPage, 'Sync queue: Synced')).toBeVisible();
  });

  test('an invited supervisor joins with the mailed code', async () => {
    const email = createEmailAddress();
    await openNewInvite(ownerPage);
    await getField(ownerPage, 'Emails').fill(email);
    await ownerPage.getByRole('radio', { name: /^Supervisor/ }).click();
    await getButton(ownerPage, 'Send invite').click();

    await enterInviteCode(
      supervisorPage,
      email,
      parseInviteCode(await waitForMail(INBOX_URL, email)),
    );
    await getField(supervisorPage, 'Your name').fill('Dana Lee');
    await getField(supervisorPage, 'Password').fill(TEST_PASSWORD);
    await getButton(supervisorPage, 'Join').click();

    await expect(getSiteButton(supervisorPage, 'Canal Street')).toBeVisible();
  });

  test('the supervisor sees the run with exactly one corrective task', async () => {
    await getButton(supervisorPage, /Opening checks.*by Priya Shah/).click();

    await expect(getText(supervisorPage, /^Fix: /)).toHaveText(['Fix: Dairy fridge temperature']);
  });

  test('the supervisor sees both photos', async () => {
    await supervisorPage.setViewportSize({ width: 390, height: 3000 });

    const photos = supervisorPage.getByRole('button', { name: 'View photo' }).locator('img');
    await expect(photos).toHaveCount(2);
    for (const photo of await photos.all()) {
      await expect(photo).toHaveJSProperty('naturalWidth', 1600);
    }
  });
});
