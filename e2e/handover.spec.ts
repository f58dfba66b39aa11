import { pullDocuments } from '../dev/api/account';
import {
  clockIn,
  clockOut,
  openClockOut,
  submitClockIn,
  submitClockOut,
} from './support/clockSteps';
import { expect, test } from './support/fixtures';
import { addHandoverTask, fillIncident, logHandoverIncident } from './support/handoverSteps';
import { getButton, getField, getText, openTab, restartApp, updateDevice } from './support/phone';
import { goOffline, waitForBadge } from './support/syncSteps';
import { pushTask } from './support/taskSteps';
import { addMember, type Tenant } from './support/tenant';

function addWorker(tenant: Tenant, displayName: string) {
  return addMember(tenant, { displayName, role: 'worker' });
}

test('acceptance 9: the next worker sees the note and the carried task, and acknowledges', async ({
  tenant,
  openPhone,
}) => {
  const jon = await addWorker(tenant, 'Jon Park');
  const maya = await addWorker(tenant, 'Maya Osei');
  await pushTask(tenant, { title: 'Restock till rolls', assigneeId: jon.userId });
  await pushTask(tenant, { title: 'Label the new shelf', assigneeId: jon.userId });
  const jonPage = await openPhone({ account: jon, site: tenant });
  await clockIn(jonPage);
  await openClockOut(jonPage);
  await jonPage.getByRole('checkbox', { name: 'Restock till rolls' }).click();
  await submitClockOut(jonPage, 'Bread delivery is late.');
  await expect.poll(() => pullDocuments(tenant.admin, tenant, 'handovers')).toHaveLength(1);
  const mayaPage = await openPhone({ account: maya, site: tenant });
  await waitForBadge(mayaPage, 'Synced');

  await submitClockIn(mayaPage);

  await expect(getText(mayaPage, 'Bread delivery is late.')).toBeVisible();
  await expect(getText(mayaPage, 'Restock till rolls')).toBeVisible();
  await expect(getText(mayaPage, 'Label the new shelf')).toBeHidden();
  await getButton(mayaPage, 'Acknowledge').click();
  await expect(getText(mayaPage, /^On shift$/)).toBeVisible();
  await openTab(jonPage, 'Handover');
  await expect(getText(jonPage, 'Acknowledged by Maya Osei')).toBeVisible();
});

test('an offline handover draft survives a restart and syncs whole', async ({
  tenant,
  openPhone,
}) => {
  const carriedTaskId = await pushTask(tenant);
  const page = await openPhone({ account: await addWorker(tenant, 'Jon Park'), site: tenant });
  await clockIn(page);
  await goOffline(page);
  await openClockOut(page);
  await page.getByRole('checkbox', { name: 'Restock till rolls' }).click();
  await addHandoverTask(page, 'Call the engineer');
  await logHandoverIncident(page, 'Leak under the bakery sink', 1);

  await restartApp(page);
  await clockOut(page);
  await updateDevice(page, { isOnline: true });

  await expect
    .poll(() => pullDocuments(tenant.admin, tenant, 'handovers'))
    .toMatchObject([
      { carriedTaskIds: [carriedTaskId, expect.any(String)], incidentIds: [expect.any(String)] },
    ]);
  await expect
    .poll(() => pullDocuments(tenant.admin, tenant, 'media'))
    .toMatchObject([{ parentCollection: 'incidents', uploadState: 'uploaded' }]);
});

test('an incident form reopens after the app is ended, and a manager resolves it', async ({
  tenant,
  openPhone,
}) => {
  const page = await openPhone({ account: await addWorker(tenant, 'Jon Park'), site: tenant });
  await getButton(page, 'Report incident').click();
  await fillIncident(page, 'Leak under the bakery sink', 2);
  await restartApp(page);
  await getButton(page, 'Send report').click();
  const adminPage = await openPhone({ account: tenant.admin, site: tenant });
  await openTab(adminPage, 'Handover');
  await openTab(adminPage, 'Incidents');

  await adminPage.getByRole('button', { name: /Leak under the bakery sink.*2 photos/ }).click();
  await getButton(adminPage, 'Resolve').click();
  await getField(adminPage, 'What was done?').fill('Seal replaced');
  await getButton(adminPage, 'Mark resolved').click();

  await expect
    .poll(() => pullDocuments(tenant.admin, tenant, 'incidents'))
    .toMatchObject([{ resolved: true, resolutionNote: 'Seal replaced' }]);
});

test('an incident in the draft is still sent after a clock-out on another phone', async ({
  tenant,
  openPhone,
}) => {
  const jon = await addWorker(tenant, 'Jon Park');
  const page = await openPhone({ account: jon, site: tenant });
  await clockIn(page);
  await openClockOut(page);
  await getField(page, 'Note for next shift').fill('Bread delivery is late');
  await logHandoverIncident(page, 'Broken glass at the door');
  await getButton(page, 'Back').click();
  const otherPage = await openPhone({ account: jon, site: tenant });
  await clockOut(otherPage);

  await getButton(page, 'Send now').click();

  await openTab(otherPage, 'Handover');
  await openTab(otherPage, 'Incidents');
  await expect(getText(otherPage, 'Broken glass at the door')).toBeVisible();
});
