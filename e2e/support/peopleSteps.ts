import type { Page } from '@playwright/test';
import { type Account, requestAs } from '../../dev/api/account';
import { getButton, openTab } from './phone';
import type { Tenant } from './tenant';

export async function openPeople(page: Page) {
  await openTab(page, 'Manage');
  await getButton(page, /^People/).click();
}

export function removeMember({ admin, orgId }: Tenant, { userId }: Account) {
  return requestAs(admin, { method: 'DELETE', url: `/members/${userId}`, params: { orgId } });
}

export async function confirmSheet(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
