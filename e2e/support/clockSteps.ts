import { expect, type Page } from '@playwright/test';
import { getButton, getField, getText } from './phone';

export const CLOCK_IN_SUBMIT_NAME = /^Clock in at /;

export async function openClockIn(page: Page) {
  await getButton(page, 'Clock in').click();
  await expect(page.getByRole('heading', { name: 'Clock in', exact: true })).toBeVisible();
}

/** Starts on Home, inside the zone unless `reason` is given. */
export async function submitClockIn(page: Page, reason?: string) {
  await openClockIn(page);
  if (reason) {
    await getField(page, 'Reason').fill(reason);
  }
  await getButton(page, CLOCK_IN_SUBMIT_NAME).click();
}

/** Like `submitClockIn`, then leaves any handover unread and ends on Home. */
export async function clockIn(page: Page, reason?: string) {
  await submitClockIn(page, reason);
  const onShift = getText(page, /^On shift$/);
  const acknowledgeButton = getButton(page, 'Acknowledge');
  await expect(onShift.or(acknowledgeButton)).toBeVisible();
  if (await acknowledgeButton.isVisible()) {
    await getButton(page, 'Close').click();
  }
  await expect(onShift).toBeVisible();
}

export async function openClockOut(page: Page) {
  await getButton(page, 'Clock out').click();
  await expect(getField(page, 'Note for next shift')).toBeVisible();
}

/** Starts on Clock out, inside the zone, and ends on Home. */
export async function submitClockOut(page: Page, note = 'Nothing to report') {
  await getField(page, 'Note for next shift').fill(note);
  await expect(getText(page, /from site, inside zone$/)).toBeVisible();
  await getButton(page, 'Hand over and clock out').click();
  await expect(getText(page, /^Off shift$/)).toBeVisible();
}

/** Starts on Home, inside the zone, and ends on Home. */
export async function clockOut(page: Page, note?: string) {
  await openClockOut(page);
  await submitClockOut(page, note);
}
