import { test } from '../support/fixtures';
import { chooseFile, openImport, SEMICOLON_CSV } from '../support/importSteps';
import { getButton, getText } from '../support/phone';
import { captureScreen } from '../support/screenshots';

test('item import', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openImport(page);
  await captureScreen(page, 'import-source');

  await chooseFile(page, Buffer.from('Température', 'latin1'));
  await getText(page, 'CSV UTF-8').waitFor();
  await captureScreen(page, 'import-error');

  await chooseFile(page, SEMICOLON_CSV);
  await getButton(page, 'Confirm columns').waitFor();
  await captureScreen(page, 'import-columns');
  await getButton(page, 'Confirm columns').click();
  await captureScreen(page, 'import-items');

  await getButton(page, 'Back').click();
  await chooseFile(page, `${SEMICOLON_CSV}\r\n;Flour sack weight;1,000;;g;maybe`);
  await getButton(page, 'Confirm columns').click();
  await captureScreen(page, 'import-problems');
});
