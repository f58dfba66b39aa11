import type { Page } from '@playwright/test';
import { getButton, openTab } from './phone';

export async function openInspectionPacks(page: Page) {
  await openTab(page, 'Manage');
  await getButton(page, /Inspection packs/).click();
}

/** Presses a share button, and returns the download that stands in for the share sheet. */
export async function shareFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download', { timeout: 90_000 });
  await getButton(page, buttonName).first().click({ timeout: 90_000 });
  return download;
}
