import type { Page } from '@playwright/test';
import { pullDocuments, requestAs } from '../dev/api/account';
import { getSiteButton, openSignOutSheet, signIn, signOut } from './support/accountSteps';
import { clockIn } from './support/clockSteps';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, restartApp, updateDevice } from './support/phone';
import { addMember } from './support/tenant';

function readStoredAccessToken(page: Page): Promise<string> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('preview.tokens')!).accessToken);
}

test('a phone with no server asks for one before Sign in', async ({ openPhone }) => {
  const page = await openPhone();
  await page.evaluate(() => window.preview.setServerUrl(''));

  await getField(page, 'Server address').fill(`${SERVER_URL}/`);
  await getButton(page, 'Connect').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('signing out revokes the auth session', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
  const phoneAccount = { ...tenant.admin, accessToken: await readStoredAccessToken(page) };

  await signOut(page);

  await expect(() =>
    expect(requestAs(phoneAccount, { url: '/me' })).rejects.toMatchObject({ status: 401 }),
  ).toPass({ timeout: 20_000 });
});

test('a revoked auth session returns to Sign in, which says why', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getSiteButton(page, 'Canal Street')).toBeVisible();
  const phoneAccount = { ...tenant.admin, accessToken: await readStoredAccessToken(page) };

  await requestAs(phoneAccount, { method: 'POST', url: '/auth/logout' });
  await restartApp(page);

  await expect(getText(page, 'You have been signed out')).toBeVisible();
});

test('tokens that outlive a reinstall lead to Sign in', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await expect(getButton(page, 'Sync queue: Synced')).toBeVisible();

  await page.context().addInitScript(() => localStorage.removeItem('persist:shiftproof'));
  await restartApp(page);
  await page.evaluate(serverUrl => window.preview.setServerUrl(serverUrl), SERVER_URL);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('unsent work waits for its author while someone else uses the phone', async ({
  tenant,
  openPhone,
}) => {
  const worker = await addMember(tenant, { displayName: 'Maya Osei', role: 'worker' });
  const pullTimeEntries = () => pullDocuments(tenant.admin, tenant, 'timeEntries');
  const page = await openPhone({ account: worker, site: tenant });
  await expect(getText(page, 'No checklists today')).toBeVisible();

  await test.step('the worker is warned, and signs out offline', async () => {
    await updateDevice(page, { isOnline: false });
    await clockIn(page);
    const sheet = await openSignOutSheet(page);
    await expect(sheet).toContainText('Sign out with 1 unsent change?');
    await getButton(page, 'Sign out anyway').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
  });

  await test.step('the next user sends none of it', async () => {
    await updateDevice(page, { isOnline: true });
    await signIn(page, tenant.admin);
    await expect(getText(page, 'No checklists today')).toBeVisible();
    await expect(getButton(page, 'Sync queue: Synced')).toBeVisible();
    expect(await pullTimeEntries()).toEqual([]);
  });

  await test.step('it syncs as the worker when they return', async () => {
    await signOut(page);
    await signIn(page, worker);
    await expect.poll(pullTimeEntries).toMatchObject([{ userId: worker.userId }]);
  });
});
