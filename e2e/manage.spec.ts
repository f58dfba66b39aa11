import { createOrg, pullDocuments } from '../dev/api/account';
import { createItem, createTemplate } from '../dev/api/templates';
import { expect, test } from './support/fixtures';
import {
  createSiteThroughScreens,
  createTemplateThroughScreens,
  type ItemInput,
  openManageScreen,
  submitSiteForm,
} from './support/manageSteps';
import { getButton, getText, restartApp, updateDevice } from './support/phone';
import { createAccount } from './support/tenant';

const ITEMS: ItemInput[] = [
  { label: 'Fire exit is clear', kind: 'passfail', section: 'Safety', safetyCritical: true },
  { label: 'Freezer', kind: 'number', section: 'Chillers', min: -25, max: -18, unit: '°C' },
  { label: 'Probe', kind: 'scan', section: 'Chillers', expectedCode: 'PROBE-7' },
  { label: 'Shelf', kind: 'photo', section: 'Sign-off' },
  { label: 'Notes', kind: 'text', section: 'Sign-off', required: false },
  { label: 'Opener', kind: 'signature', section: 'Sign-off' },
];

test('a template with every item kind reaches the server', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });

  await createTemplateThroughScreens(page, { name: 'Opening', dueTime: '07:00', items: ITEMS });

  await expect
    .poll(() => pullDocuments(tenant.admin, { orgId: tenant.orgId }, 'templateVersions'))
    .toMatchObject([{ number: 1, name: 'Opening', items: ITEMS }]);
});

test('a site and a region added offline sync after a restart', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(page.getByRole('tab', { name: 'Manage' })).toBeVisible();
  await updateDevice(page, { isOnline: false });
  await createSiteThroughScreens(page, {
    name: 'Mill Road',
    centre: '52.2, 0.14',
    newRegion: 'East',
  });

  await restartApp(page);
  await updateDevice(page, { isOnline: true });

  await expect
    .poll(() => pullDocuments(tenant.admin, { orgId: tenant.orgId }, 'sites'))
    .toContainEqual(
      expect.objectContaining({ name: 'Mill Road', lat: 52.2, regionId: expect.any(String) }),
    );
});

test('saving the first site makes it the active one', async ({ openPhone }) => {
  const admin = await createAccount('Priya Shah');
  await createOrg(admin, 'Harbour Foods');
  const page = await openPhone({ account: admin });
  await getButton(page, /^Add .*site/).click();

  await submitSiteForm(page, { name: 'Canal Street' });

  await expect(page.getByRole('tab', { name: 'Manage' })).toBeVisible();
  await expect(getText(page, 'Canal Street').first()).toBeVisible();
});

test('reordering publishes a version with the same item ids', async ({ tenant, openPhone }) => {
  const { admin, orgId, siteId } = tenant;
  const items = [createItem({ label: 'Doors' }), createItem({ label: 'Lights' })];
  await createTemplate(admin, orgId, { name: 'Closing', siteIds: [siteId], items });
  const page = await openPhone({ account: admin, site: tenant });
  await openManageScreen(page, 'Templates');
  await getButton(page, /^Closing/).click();

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Lights up').click();
  await getButton(page, 'Save template').click();

  await expect
    .poll(() => pullDocuments(admin, { orgId }, 'templateVersions'))
    .toContainEqual(expect.objectContaining({ number: 2, items: [items[1], items[0]] }));
});

test('a template of 300 items renders only the rows in view', async ({ tenant, openPhone }) => {
  const { admin, orgId, siteId } = tenant;
  const items = Array.from({ length: 300 }, (_, index) => createItem({ label: `Shelf ${index}` }));
  await createTemplate(admin, orgId, { name: 'Audit', siteIds: [siteId], items });
  const page = await openPhone({ account: admin, site: tenant });
  await openManageScreen(page, 'Templates');

  await getButton(page, /^Audit/).click();

  await expect(getButton(page, 'Actions for Shelf 0')).toBeVisible();
  expect(await getButton(page, /^Actions for/).count()).toBeLessThan(50);
});
