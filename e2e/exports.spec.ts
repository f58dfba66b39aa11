import { readFile } from 'node:fs/promises';
import { shareFile } from './support/exportSteps';
import { expect, test } from './support/fixtures';
import { completeDeliveryCheck, createOldSite, getPastDate } from './support/historySteps';
import { openManageScreen } from './support/manageSteps';
import { getButton } from './support/phone';
import { addMember } from './support/tenant';

test('a supervisor creates an inspection pack and shares it', async ({ tenant, openPhone }) => {
  const site = await createOldSite(tenant);
  const supervisor = await addMember(site, { displayName: 'Dana Lee', role: 'supervisor' });
  await completeDeliveryCheck(site, supervisor, 1);
  const page = await openPhone({ account: supervisor, site });

  await openManageScreen(page, 'Inspection packs');
  await getButton(page, 'New pack').click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await getButton(page, 'Create pack').click();
  const download = await shareFile(page, /Share PDF/);

  expect(download.suggestedFilename()).toBe(
    `Inspection ${getPastDate(6)} to ${getPastDate(0)} Mill Road.pdf`,
  );
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});
