import { createItem, createTemplate } from '../../dev/api/templates';
import { test } from '../support/fixtures';
import { confirmSheet } from '../support/formSteps';
import { fillItemForm, openManageScreen, submitSiteForm } from '../support/manageSteps';
import { getButton, getField, getText, openTab, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { createSite } from '../support/tenant';

const ITEMS = [
  createItem({ section: 'Safety', safetyCritical: true }),
  createItem({ section: 'Safety', label: 'First aid kit seal', kind: 'scan', expectedCode: 'FA1' }),
  createItem({ section: 'Chillers', label: 'Dairy fridge', kind: 'number', max: 5, unit: '°C' }),
  createItem({
    section: 'Chillers',
    label: 'Photograph the whole display, with every price label and date code in view',
    kind: 'photo',
    required: false,
  }),
  createItem({ section: 'Sign-off', label: 'Opened by', kind: 'signature' }),
];

test('sites and regions', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openManageScreen(page, 'Regions');
  await captureScreen(page, 'manage-regions-empty');
  await getButton(page, 'Back').click();

  await openManageScreen(page, 'Sites');
  await getButton(page, 'Add site').click();
  await captureScreen(page, 'manage-site-new');
  await captureScreen(page, 'manage-site-routine', getButton(page, /^Supervisor:/));
  await getField(page, 'Centre').fill('Mill Road, Cambridge');
  await getField(page, 'Radius').fill('12');
  await getButton(page, 'Save site').click();
  await captureScreen(page, 'manage-site-invalid');
  await updateDevice(page, { permissions: { location: 'blocked' } });
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'manage-site-denied');
  await getButton(page, /^Time zone:/).click();
  await captureScreen(page, 'manage-site-time-zone');
  await page.getByRole('radio', { name: /^London/ }).click();
  await updateDevice(page, { isOnline: false });
  await submitSiteForm(page, {
    name: 'Cambridge Mill Road Superstore and Distribution Centre',
    centre: '52.2, 0.14',
    radiusM: 250,
    newRegion: 'East Anglia',
  });
  await captureScreen(page, 'manage-sites');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'manage-tab-offline');

  await openManageScreen(page, 'Regions');
  await getButton(page, 'Actions for East Anglia').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'manage-region-in-use');
});

test('archived site and organisation name', async ({ tenant, openPhone }) => {
  await createSite(tenant, { name: 'Mill Road' });
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openManageScreen(page, 'Sites');
  await getButton(page, /^Mill Road/).click();
  await getButton(page, 'Archive site').click();
  await confirmSheet(page, 'Archive');
  await getButton(page, 'Restore site').scrollIntoViewIfNeeded();
  await captureScreen(page, 'manage-site-archived');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Organisation/).click();
  await captureScreen(page, 'manage-organisation');
});

test('an archived site in the pickers of records', async ({ tenant, openPhone }) => {
  await createSite(tenant, { name: 'Mill Road', archived: true });
  const page = await openPhone({ account: tenant.admin, site: tenant });

  async function capturePicker(buttonName: RegExp, name: string) {
    await getButton(page, buttonName).click();
    await getText(page, 'Archived').waitFor();
    await captureScreen(page, name);
    await page.reload();
  }

  await openManageScreen(page, 'Timesheets');
  await capturePicker(/^Site:/, 'timesheets-archived-site');
  await openManageScreen(page, 'Inspection packs');
  await getButton(page, 'New pack').click();
  await capturePicker(/^Site:/, 'exports-archived-site');
  await openManageScreen(page, 'Reports');
  await capturePicker(/^(All sites|Canal Street)$/, 'reports-archived-site');
});

test('new template', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openManageScreen(page, 'Templates');
  await captureScreen(page, 'manage-templates-empty');
  await getButton(page, 'New template').click();
  await getField(page, 'Checklist name').fill('Fridge temperatures');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await captureScreen(page, 'manage-template-details');
  await captureScreen(
    page,
    'manage-template-schedule',
    page.getByRole('checkbox', { name: 'Thursday' }),
  );
  await getButton(page, 'Continue to items').click();
  await captureScreen(page, 'manage-template-no-items');
  await getButton(page, 'Add item').click();
  await captureScreen(page, 'manage-item-new');
  await fillItemForm(page, {
    label: 'Freezer',
    kind: 'number',
    min: -18,
    max: -25,
    critical: true,
  });
  await getButton(page, 'Save item').click();
  await captureScreen(page, 'manage-item-invalid');
});

test('existing templates', async ({ tenant, openPhone }) => {
  const { admin, orgId } = tenant;
  const options = { siteIds: [tenant.siteId], items: ITEMS };
  await createTemplate(admin, orgId, { ...options, name: 'Opening checks', dueTime: '07:00' });
  await createTemplate(admin, orgId, { ...options, name: 'Deep clean', weekdays: [1, 4] });
  await createTemplate(admin, orgId, { ...options, name: 'Delivery', schedule: 'adhoc' });
  await createTemplate(admin, orgId, { ...options, name: 'Christmas close', active: false });
  const page = await openPhone({ account: admin, site: tenant });
  await openTab(page, 'Manage');
  await captureScreen(page, 'manage-tab');
  await openManageScreen(page, 'Templates');
  await captureScreen(page, 'manage-templates');
  await getButton(page, /^Opening checks/).click();
  await captureScreen(page, 'manage-template-items');
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'manage-template-reorder');
  await getButton(page, /^First aid kit seal/).click();
  await captureScreen(page, 'manage-item-scan');
  await getButton(page, 'Close').click();

  await openTab(page, 'Details');
  await getButton(page, 'Duplicate template').click();
  await confirmSheet(page, 'Duplicate');
  await getText(page, /\(copy\)$/).waitFor();
  await captureScreen(page, 'manage-template-copy');
});
