import { getSiteButton } from '../support/accountSteps';
import { test } from '../support/fixtures';
import { confirmSheet } from '../support/formSteps';
import { openManageScreen } from '../support/manageSteps';
import { removeMember } from '../support/peopleSteps';
import { getButton, getField, getText, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { addMember, createSite } from '../support/tenant';

const LONG_NAME = 'Alexandria Featherstonehaugh-Cholmondeley';

test('people and teams', async ({ tenant, openPhone }) => {
  const siteIds = [tenant.siteId, await createSite(tenant, { name: 'Mill Road' })];
  await Promise.all([
    addMember(tenant, { displayName: 'Maya Osei', role: 'worker' }),
    addMember(tenant, { displayName: LONG_NAME, role: 'supervisor', siteIds }),
  ]);
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await getText(page, 'Get set up').scrollIntoViewIfNeeded();
  await captureScreen(page, 'people-setup-guide');

  await openManageScreen(page, 'Teams');
  await captureScreen(page, 'people-teams-empty');
  await getButton(page, 'New team').click();
  await page.getByRole('checkbox', { name: /^Maya/ }).click();
  await getButton(page, 'Save team').click();
  await captureScreen(page, 'people-team-invalid');
  await getField(page, 'Team name').fill('Bakery');
  await getButton(page, 'Save team').click();
  await getButton(page, /^Bakery/).waitFor();
  await captureScreen(page, 'people-teams');
  await getButton(page, 'Back').click();

  await openManageScreen(page, 'People');
  await captureScreen(page, 'people-list');
  await getButton(page, /Priya Shah/).click();
  await captureScreen(page, 'people-last-admin');
  await getButton(page, 'Back').click();
  await getButton(page, /Maya Osei/).click();
  await captureScreen(page, 'people-member');
  await getButton(page, 'Remove from organisation').click();
  await captureScreen(page, 'people-member-remove');
  await confirmSheet(page, 'Cancel');
  await updateDevice(page, { isOnline: false });
  await page.getByRole('radio', { name: /^Supervisor/ }).click();
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'people-member-offline');
});

test('profile', async ({ tenant, openPhone }) => {
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const page = await openPhone({ account: worker, site: tenant });
  await getSiteButton(page, 'Canal Street').waitFor();
  await getButton(page, 'Profile').click();
  await captureScreen(page, 'people-profile');
  await getButton(page, /^Name/).click();
  await captureScreen(page, 'people-edit-name');
  await getButton(page, 'Back').click();
  await getButton(page, 'Join with an invite').click();
  await captureScreen(page, 'people-join-organisation');
  await getButton(page, 'Back').click();
  await getButton(page, /^Delete my data/).click();
  await captureScreen(page, 'people-deletion');
  await getButton(page, 'Request deletion').click();
  await confirmSheet(page, 'Delete my data');
  await getButton(page, 'Cancel deletion').waitFor();
  await captureScreen(page, 'people-deletion-pending');
  await removeMember(tenant, worker);
  await getText(page, /^You are no longer in/).waitFor();
  await captureScreen(page, 'people-removed');
});
