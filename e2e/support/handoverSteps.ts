import { expect, type Page } from '@playwright/test';
import { getButton, getField, getText } from './phone';

/** Starts on an empty incident form, and leaves it open. */
export async function fillIncident(page: Page, description: string, photoCount = 0) {
  await getField(page, 'What happened?').fill(description);
  for (let count = 1; count <= photoCount; count += 1) {
    await getButton(page, 'Add photo').click();
    await expect(page.getByRole('button', { name: 'View photo' })).toHaveCount(count);
  }
}

/** Starts and ends on Clock out. */
export async function addHandoverTask(page: Page, title: string) {
  await getButton(page, 'Add a task for next shift').click();
  await getField(page, 'Title').fill(title);
  await getButton(page, 'Add to handover').click();
  await expect(getButton(page, `Remove ${title}`)).toBeVisible();
}

/** Starts and ends on Clock out. */
export async function logHandoverIncident(page: Page, description: string, photoCount = 0) {
  await getButton(page, 'Log an incident').click();
  await fillIncident(page, description, photoCount);
  await getButton(page, 'Add to handover').click();
  await expect(getText(page, 'sent when you clock out')).toBeVisible();
}
