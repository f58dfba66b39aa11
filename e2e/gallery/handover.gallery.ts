import { createEntry, pushEntries } from '../../dev/api/account';
import { createItem, createTemplate } from '../../dev/api/templates';
import { DAY_MS } from '../../src/utils/durations';
import { clockIn, openClockIn, openClockOut, submitClockOut } from '../support/clockSteps';
import { expect, test } from '../support/fixtures';
import { addHandoverTask, fillIncident, logHandoverIncident } from '../support/handoverSteps';
import { getButton, getField, getText, openTab, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { pushTask } from '../support/taskSteps';
import { addMember } from '../support/tenant';

const NOTE = 'Bread delivery is late, expect it at 07:30. Till 2 printer jams, so use till 1.';

test('a handover from one shift to the next', async ({ tenant, openPhone }) => {
  test.slow();
  const jon = await addMember(tenant, { displayName: 'Jon Park', role: 'worker' });
  await pushTask(tenant, { title: 'Label the new shelf', priority: 'low' });
  await pushTask(tenant, { assigneeId: jon.userId });
  await createTemplate(tenant.admin, tenant.orgId, {
    name: 'Opening checks',
    dueTime: '00:01',
    siteIds: [tenant.siteId],
    items: [createItem()],
    createdAt: new Date(Date.now() - DAY_MS).toISOString(),
  });
  const jonPage = await openPhone({ account: jon, site: tenant });
  await openTab(jonPage, 'Handover');
  await expect(getText(jonPage, 'No handovers yet')).toBeVisible();
  await captureScreen(jonPage, 'handover-empty');
  await openTab(jonPage, 'Incidents');
  await captureScreen(jonPage, 'incidents-empty');

  await openTab(jonPage, 'Home');
  await clockIn(jonPage);
  await getButton(jonPage, 'Report incident').click();
  await getButton(jonPage, 'Send report').click();
  await captureScreen(jonPage, 'incident-form-invalid');
  await fillIncident(jonPage, 'Leak under the bakery sink\nA bucket is under it for now.', 2);
  await captureScreen(jonPage, 'incident-form');
  await getButton(jonPage, 'Send report').click();

  await openClockOut(jonPage);
  await getField(jonPage, 'Note for next shift').fill(NOTE);
  await jonPage.getByRole('checkbox', { name: 'Restock till rolls' }).click();
  await captureScreen(jonPage, 'handover-clock-out');
  await getButton(jonPage, 'Add a task for next shift').click();
  await captureScreen(jonPage, 'handover-task-form');
  await getButton(jonPage, 'Close').click();
  await addHandoverTask(jonPage, 'Call the plumber');
  await logHandoverIncident(
    jonPage,
    'A customer slipped near the entrance mat, was not hurt and did not want to leave a name',
  );
  await getButton(jonPage, 'Log an incident').scrollIntoViewIfNeeded();
  await captureScreen(jonPage, 'handover-clock-out-additions');
  await submitClockOut(jonPage, NOTE);

  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openClockIn(page);
  await expect(getText(page, 'Handover waiting')).toBeVisible();
  await captureScreen(page, 'handover-clock-in');
  await getButton(page, /^Clock in at /).click();
  await expect(getButton(page, 'Acknowledge')).toBeEnabled();
  await captureScreen(page, 'handover-waiting');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'handover-home');
  await page.getByRole('button', { name: 'Handover waiting' }).click();
  await getButton(page, 'Acknowledge').click();

  await openTab(page, 'Handover');
  await captureScreen(page, 'handover-history');
  await openTab(page, 'Incidents');
  await page.getByRole('button', { name: 'Leak under the bakery sink' }).click();
  await captureScreen(page, 'incident-detail');
  await getButton(page, 'Resolve').click();
  await getField(page, 'What was done?').fill('The plumber replaced the seal.');
  await captureScreen(page, 'incident-resolve');
  await getButton(page, 'Mark resolved').click();
  await captureScreen(page, 'incident-resolved');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'incidents-list');
});

test('records older than the history window', async ({ tenant, openPhone }) => {
  const createdAt = new Date(Date.now() - 40 * DAY_MS).toISOString();
  const evidence = { deviceTime: createdAt, locationFix: null, reason: 'No signal' };
  const clockInEntry = createEntry('timeEntries', { action: 'clockIn', ...evidence });
  const clockOutEntry = createEntry('timeEntries', {
    action: 'clockOut',
    clockInId: clockInEntry.docId,
    missed: false,
    ...evidence,
  });
  const incident = createEntry('incidents', {
    action: 'create',
    severity: 'high',
    description: 'Broken glass at the door',
    createdAt,
  });
  const resolution = createEntry('incidents', {
    action: 'resolve',
    note: 'Swept',
    resolvedAt: createdAt,
  });
  const handover = createEntry('handovers', {
    action: 'create',
    fromTimeEntryId: clockOutEntry.docId,
    note: NOTE,
    carriedTaskIds: [],
    incidentIds: [incident.docId],
    createdAt,
  });
  await pushEntries(tenant.admin, tenant, [
    clockInEntry,
    clockOutEntry,
    incident,
    { ...resolution, docId: incident.docId },
    handover,
  ]);
  // The list offers older records only at a site that is older than the history window.
  const page = await openPhone({
    account: tenant.admin,
    site: tenant,
    device: { clockOffsetMs: 31 * DAY_MS },
  });
  await openTab(page, 'Handover');
  await expect(getText(page, 'No recent handovers')).toBeVisible();
  await captureScreen(page, 'handover-no-recent');
  await getButton(page, 'Show older than 30 days').click();
  await getText(page, NOTE).click();
  await expect(getText(page, 'not stored on this phone')).toBeVisible();
  await captureScreen(page, 'handover-older');

  await updateDevice(page, { isOnline: false });
  await getText(page, 'Broken glass at the door').click();
  await expect(getText(page, 'This incident is not on this phone yet')).toBeVisible();
  await captureScreen(page, 'incident-offline');
  await updateDevice(page, { isOnline: true });
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'Swept')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Incidents');
  await getButton(page, 'Show older than 30 days').click();
  await expect(getText(page, 'Broken glass at the door')).toBeVisible();
  await captureScreen(page, 'incidents-older');
});
