import { pullDocuments } from '../dev/api/account';
import { createItem, createTemplate } from '../dev/api/templates';
import { expect, test } from './support/fixtures';
import {
  createTemplateThroughScreens,
  type ItemInput,
  openManageScreen,
} from './support/manageSteps';
import { getButton } from './support/phone';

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
