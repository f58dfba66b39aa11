import { shareFile } from '../support/exportSteps';
import { test } from '../support/fixtures';
import { fillPickers } from '../support/formSteps';
import { getPastDate, openHistory } from '../support/historySteps';
import { openManageScreen } from '../support/manageSteps';
import { getButton, getText, updateDevice } from '../support/phone';
import { ensureSampleData, signInAsSampleSupervisor } from '../support/sampleData';
import { captureScreen } from '../support/screenshots';
import { createSite } from '../support/tenant';

const OUTPUT_DIRECTORY = 'screenshots/output';

test('the PDFs of the sample data', async ({ openPhone }) => {
  test.setTimeout(300_000);
  await ensureSampleData();
  const page = await openPhone();
  await signInAsSampleSupervisor(page, 'Canal Street');
  await openManageScreen(page, 'Inspection packs');
  await getText(page, 'Be ready for an inspector').waitFor();
  await captureScreen(page, 'exports-empty');
  await getButton(page, 'New pack').click();
  await captureScreen(page, 'exports-new');
  await getButton(page, 'Create pack').click();
  await (await shareFile(page, /Share PDF/)).saveAs(`${OUTPUT_DIRECTORY}/exports-pack.pdf`);
  await captureScreen(page, 'exports-ready');

  await getButton(page, 'Back').click();
  await openHistory(page);
  await getButton(page, /Opening checks/)
    .first()
    .click();
  await (await shareFile(page, 'Share as PDF')).saveAs(`${OUTPUT_DIRECTORY}/exports-run.pdf`);
  await updateDevice(page, { isOnline: false });
  await getButton(page, 'Share as PDF').click();
  await captureScreen(page, 'exports-run-offline');
});

test('every state of a pack', async ({ tenant, openPhone }) => {
  const name = 'Northern Quarter distribution centre and trade counter';
  const siteId = await createSite(tenant, { name });
  const page = await openPhone({ account: tenant.admin, site: { ...tenant, siteId } });
  const now = new Date().toISOString();
  const packs = ['running', 'failed', 'queued'].map(status => ({
    id: status,
    siteId: status === 'failed' ? siteId : tenant.siteId,
    fromDate: getPastDate(29),
    toDate: getPastDate(0),
    requestedBy: tenant.admin.userId,
    requestedAt: now,
    expiresAt: now,
    status,
    progressPercent: 62,
  }));
  await page.route('**/inspection-packs?*', route => route.fulfill({ json: packs }));
  await openManageScreen(page, 'Inspection packs');
  await page.getByRole('progressbar', { name: 'Building the pack' }).waitFor();
  await captureScreen(page, 'exports-states');
  await updateDevice(page, { isOnline: false });
  await getText(page, /You are offline/).waitFor();
  await captureScreen(page, 'exports-offline');

  await getButton(page, 'New pack').click();
  await getButton(page, 'Create pack').click();
  await fillPickers(page, { 'First day': getPastDate(200) });
  await captureScreen(page, 'exports-new-invalid');
});
