import { pullDocuments } from '../dev/api/account';
import { expect, test } from './support/fixtures';
import { chooseFile, openImport, SEMICOLON_CSV } from './support/importSteps';
import { getButton } from './support/phone';

test('a semicolon file with a title and decimal commas becomes a template', async ({
  tenant,
  openPhone,
}) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await openImport(page);

  await chooseFile(page, SEMICOLON_CSV);
  await getButton(page, 'Confirm columns').click();
  await getButton(page, 'Add 3 items').click();
  await getButton(page, 'Save template').click();

  const items = [
    { section: 'Chillers', label: 'Dairy fridge, top shelf', kind: 'number', max: 5.5 },
    { section: 'Chillers', label: 'Doors close fully', critical: false },
    { section: 'Safety', label: 'Fire exit is clear', critical: true },
  ];
  await expect
    .poll(() => pullDocuments(tenant.admin, { orgId: tenant.orgId }, 'templateVersions'))
    .toMatchObject([{ items }]);
});
