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
  let adminPage: Page;
  let supervisorPage: Page;

  test.beforeAll(async ({ browser }) => {
    adminPage = await launchPhone(browser);
    supervisorPage = await launchPhone(browser);
  });

  test.afterAll(async () => {
    await adminPage.context().close();
    await supervisorPage.context().close();
  });

  test('a new user registers and has no organisation', async () => {
    await getButton(adminPage, 'Create an account').click();
    await getField(adminPage, 'Your name').fill('Priya Shah');
    await getField(adminPage, 'Email').fill(createEmailAddress());
    await getField(adminPage, 'Password').fill(TEST_PASSWORD);
    await getButton(adminPage, 'Create account').click();

    await expect(getText(adminPage, 'Ask your admin for an invite')).toBeVisible();
  });

  test('she creates an organisation and is asked for a site', async () => {
    await getButton(adminPage, 'Create organisation').click();
    await getField(adminPage, 'Organisation name').fill('Harbour Foods');
    await getButton(adminPage, 'Create organisation').click();

    await expect(getButton(adminPage, 'Add a site')).toBeVisible();
  });

  test('her first site becomes the active one', async () => {
    await getButton(adminPage, 'Add a site').click();
    await submitSiteForm(adminPage, { name: 'Canal Street' });

    await expect(getSiteButton(adminPage, 'Canal Street')).toBeVisible();
  });

  test('her 12-item checklist is due on Home', async () => {
    await createTemplateThroughScreens(adminPage, { name: CHECKLIST_NAME, items: ITEMS });
    await openTab(adminPage, 'Home');

    await expect(getButton(adminPage, /Opening checks.*12 items/)).toBeVisible();
  });

  test('she clocks in', async () => {
    await clockIn(adminPage);

    await expect(getText(adminPage, /^Clocked in at .*inside zone/)).toBeVisible();
  });

  test('offline, she completes the checklist and sees its corrective task', async () => {
    await goOffline(adminPage);
    await openChecklist(adminPage, CHECKLIST_NAME);
    for (const label of PASSING_LABELS) {
      await chooseAnswer(adminPage, label, 'Pass');
    }
    await typeAnswer(adminPage, 'Dairy fridge temperature', '9,5');
    await takePhoto(adminPage, 'Dairy fridge temperature');
    await typeAnswer(adminPage, 'Freezer temperature', '-20');
    await takePhoto(adminPage, 'Shop floor');
    await scanCode(adminPage, 'Fire extinguisher tag', { value: 'FE-12', format: 'qr' });
    await typeAnswer(adminPage, 'Delivery notes', 'Two cages of bread');
    await signItem(adminPage, 'Opener sign-off');
    await completeChecklist(adminPage);

    await expect(getText(adminPage, 'Fix: Dairy fridge temperature')).toBeVisible();
  });

  test('her work is still waiting after a restart', async () => {
    await restartApp(adminPage);

    await waitForBadge(adminPage, /^Sync queue: .*\d+ waiting/);
    await expect(getButton(adminPage, /Opening checks.*by you/)).toBeVisible();
  });

  test('it syncs when she reconnects', async () => {
    await updateDevice(adminPage, { isOnline: true });

    await expect(getButton(adminPage, 'Sync queue: Synced')).toBeVisible();
  });

  test('an invited supervisor joins with the mailed code', async () => {
    const email = createEmailAddress();
    await openNewInvite(adminPage);
    await getField(adminPage, 'Emails').fill(email);
    await adminPage.getByRole('radio', { name: /^Supervisor/ }).click();
    await getButton(adminPage, 'Send invite').click();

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
