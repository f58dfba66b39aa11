import { expect, type Page } from '@playwright/test';
import { createEntry, pushEntries } from '../../dev/api/account';
import { DEFAULT_SITE_CENTRE } from '../../dev/standIns/simulatedDevice';
import { getButton, updateDevice } from './phone';
import type { Tenant } from './tenant';

export async function waitForBadge(page: Page, label: string | RegExp) {
  const name = typeof label === 'string' ? `Sync queue: ${label}` : label;
  await expect(getButton(page, name)).toBeVisible();
}

export async function waitUntilSynced(page: Page) {
  await waitForBadge(page, 'Synced');
}

/** Starts on any tab. */
export async function openSyncQueue(page: Page) {
  await getButton(page, /^Sync queue: /).click();
  await expect(page.getByRole('heading', { name: 'Sync queue' })).toBeVisible();
}

/** Starts on any tab, and goes offline once the first sync has ended. */
export async function goOffline(page: Page) {
  await waitUntilSynced(page);
  await updateDevice(page, { isOnline: false });
}

/** Clocks the admin in through the API a minute ago, as another phone of theirs would. */
export function clockInElsewhere({ admin, orgId, siteId }: Tenant) {
  const entry = createEntry('timeEntries', {
    action: 'clockIn',
    deviceTime: new Date(Date.now() - 60_000).toISOString(),
    locationFix: { ...DEFAULT_SITE_CENTRE, accuracyM: 10, mocked: false },
    reason: null,
  });
  return pushEntries(admin, { orgId, siteId }, [entry]);
}
