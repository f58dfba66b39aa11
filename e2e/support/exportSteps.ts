import type { Page } from '@playwright/test';
import { getButton } from './phone';

/** Presses a share button, and returns the download that stands in for the share sheet. */
export async function shareFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download', { timeout: 90_000 });
  await getButton(page, buttonName).first().click({ timeout: 90_000 });
  return download;
}
