import { test } from '../support/fixtures';
import { closeSheet } from '../support/formSteps';
import { fillIncident } from '../support/handoverSteps';
import { getButton, updateDevice } from '../support/phone';
import { captureScreen } from '../support/screenshots';

test('taking, viewing and removing photos', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await getButton(page, 'Report incident').click();
  await fillIncident(page, 'Leak under the bakery sink', 2);
  await getButton(page, /^View photo 1/).click();
  await captureScreen(page, 'photo-viewer');

  await getButton(page, 'Remove photo').click();
  await captureScreen(page, 'photo-remove');
  await closeSheet(page);

  await updateDevice(page, { permissions: { camera: 'blocked' } });
  await getButton(page, 'Add photo').click();
  await captureScreen(page, 'photo-denied');
  await closeSheet(page);

  await getButton(page, 'Close').click();
  await captureScreen(page, 'incident-discard');
});
