import type { Page } from '@playwright/test';
import { pullDocuments, requestAs } from '../dev/api/account';
import { createItem, createTemplate } from '../dev/api/templates';
import type { Schemas, TemplateItem } from '../src/types/api';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getText,
  type PhoneOptions,
  restartApp,
  updateDevice,
} from './support/phone';
import {
  chooseAnswer,
  completeChecklist,
  getItemCard,
  openChecklist,
  scanCode,
  signItem,
  takePhoto,
  waitForRunSync,
} from './support/runSteps';
import { waitForBadge } from './support/syncSteps';
import { addMember, type Tenant } from './support/tenant';

const CHECKLIST_NAME = 'Opening checks';
const EXIT_ITEM = createItem({ label: 'Fire exit is clear', critical: true });
const PHOTO_ITEM = createItem({ label: 'Shop front', kind: 'photo' });

async function openRun(
  tenant: Tenant,
  openPhone: (options: PhoneOptions) => Promise<Page>,
  items: TemplateItem[],
) {
  const { admin, orgId, siteId } = tenant;
  await createTemplate(admin, orgId, { name: CHECKLIST_NAME, siteIds: [siteId], items });
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const page = await openPhone({ account: worker, site: tenant });
  await openChecklist(page, CHECKLIST_NAME);
  return { page, worker };
}

test('acceptance 4: a failed critical item creates one high-priority task', async ({
  tenant,
  openPhone,
}) => {
  const { page } = await openRun(tenant, openPhone, [EXIT_ITEM]);

  await chooseAnswer(page, EXIT_ITEM.label, 'Fail');
  await completeChecklist(page);
  await waitForRunSync(page);

  await expect(getText(page, 'Fix: Fire exit is clear')).toHaveCount(1);
  const [run] = await pullDocuments(tenant.admin, tenant, 'runs');
  expect(await pullDocuments(tenant.admin, tenant, 'tasks')).toMatchObject([
    { source: 'corrective', priority: 'high', sourceRunId: run!.id },
  ]);
});

test('acceptance 5: a replayed run creates no second task', async ({ tenant, openPhone }) => {
  const { page, worker } = await openRun(tenant, openPhone, [EXIT_ITEM]);
  const pushes: Schemas['PushRequest'][] = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith('/sync/push')) {
      pushes.push(request.postDataJSON());
    }
  });
  await chooseAnswer(page, EXIT_ITEM.label, 'Fail');
  await completeChecklist(page);
  await waitForRunSync(page);

  for (const data of [...pushes, ...pushes]) {
    await requestAs(worker, { method: 'POST', url: '/sync/push', data });
  }

  const replayedActions = pushes.flatMap(push => push.entries.map(entry => entry.payload?.action));
  expect(replayedActions).toContain('complete');
  expect(await pullDocuments(tenant.admin, tenant, 'tasks')).toHaveLength(1);
});

test('acceptance 6: scanning a different code fails the item', async ({ tenant, openPhone }) => {
  const item = createItem({ label: 'Extinguisher tag', kind: 'scan', expectedCode: 'FE-12' });
  const { page } = await openRun(tenant, openPhone, [item]);

  await scanCode(page, item.label, { value: 'FE-99', format: 'qr' });

  await expect(getItemCard(page, item.label)).toContainText('Fail: this is not the expected code');
  await expect
    .poll(() => pullDocuments(tenant.admin, tenant, 'responses'))
    .toMatchObject([{ value: 'FE-99', result: 'fail' }]);
});

test('acceptance 7: offline work with two photos reaches the supervisor', async ({
  tenant,
  openPhone,
}) => {
  const supervisor = await addMember(tenant, { displayName: 'Dana Lee', role: 'supervisor' });
  const { page } = await openRun(tenant, openPhone, [PHOTO_ITEM]);
  await updateDevice(page, { isOnline: false });
  await takePhoto(page, PHOTO_ITEM.label);
  await takePhoto(page, PHOTO_ITEM.label);
  await completeChecklist(page);
  await expect(getText(page, 'It will sync when you are back online')).toBeVisible();
  await getButton(page, 'Done').click();
  expect(await pullDocuments(supervisor, tenant, 'media')).toEqual([]);

  await updateDevice(page, { isOnline: true });

  await waitForBadge(page, 'Synced');
  expect(await pullDocuments(supervisor, tenant, 'media')).toMatchObject([
    { uploadState: 'uploaded' },
    { uploadState: 'uploaded' },
  ]);
  const supervisorPage = await openPhone({ account: supervisor, site: tenant });
  await supervisorPage.getByRole('button', { name: /Opening checks.*by Maya Osei/ }).click();
  await expect(supervisorPage.getByRole('button', { name: 'View photo' })).toHaveCount(2);
});

test('a signature uploads as an image that the server accepts', async ({ tenant, openPhone }) => {
  const item = createItem({ label: 'Manager sign-off', kind: 'signature' });
  const { page } = await openRun(tenant, openPhone, [item]);

  await signItem(page, item.label);

  await expect
    .poll(() => pullDocuments(tenant.admin, tenant, 'media'))
    .toMatchObject([{ kind: 'signature', uploadState: 'uploaded' }]);
});

test('the run reopens with every answer after the process ends', async ({ tenant, openPhone }) => {
  const textItem = createItem({ label: 'Delivery notes', kind: 'text' });
  const { page } = await openRun(tenant, openPhone, [EXIT_ITEM, textItem, PHOTO_ITEM]);
  await chooseAnswer(page, EXIT_ITEM.label, 'Pass');
  await getField(page, textItem.label).fill('Two cages');
  await takePhoto(page, PHOTO_ITEM.label);

  await restartApp(page);

  await expect(getText(page, '3 of 3 answered')).toBeVisible();
  await expect(getField(page, textItem.label)).toHaveValue('Two cages');
});

test('Complete scrolls to the first unanswered item of 300', async ({ tenant, openPhone }) => {
  const items = Array.from({ length: 300 }, (_, index) =>
    createItem({ label: `Item ${index}`, required: index >= 250 }),
  );
  const { page } = await openRun(tenant, openPhone, items);

  await getButton(page, 'Complete').click();

  await expect(getItemCard(page, 'Item 250').getByText('Choose an answer')).toBeInViewport();
});
