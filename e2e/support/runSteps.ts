import { expect, type Page } from '@playwright/test';
import type { Scan } from '../../src/adapters/types';
import { getButton, getText, updateDevice } from './phone';

/** Opens a checklist that the current screen lists. */
export async function openChecklist(page: Page, name: string) {
  await page.getByRole('button', { name }).first().click();
  await expect(getButton(page, 'Complete')).toBeVisible();
}

export function getItemCard(page: Page, label: string) {
  return page.getByRole('group', { name: label, exact: true });
}

/** Scrolls down until the list, which renders only the rows near the screen, has the item's card. */
export async function scrollToItem(page: Page, label: string) {
  const card = getItemCard(page, label);
  await expect(async () => {
    if ((await card.count()) === 0) {
      await page.mouse.move(8, 300);
      await page.mouse.wheel(0, 300);
    }
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  return card;
}

export async function chooseAnswer(page: Page, label: string, answer: 'Pass' | 'Fail' | 'N/A') {
  const option = (await scrollToItem(page, label)).getByRole('radio', { name: answer });
  await option.click();
  await expect(option).toBeChecked();
}

/** Answers a number item or a text item. */
export async function typeAnswer(page: Page, label: string, text: string) {
  const input = (await scrollToItem(page, label)).getByRole('textbox', { name: label });
  await input.fill(text);
  await input.blur();
}

/** Adds a photo to a photo item or a failed one. */
export async function takePhoto(page: Page, label: string) {
  const card = await scrollToItem(page, label);
  const thumbnails = card.getByRole('button', { name: 'View photo' });
  const photoCount = await thumbnails.count();
  await card.getByRole('button', { name: 'Add photo' }).click();
  await expect(thumbnails).toHaveCount(photoCount + 1);
}

export async function scanCode(page: Page, label: string, scan: Scan) {
  const card = await scrollToItem(page, label);
  await updateDevice(page, { nextScan: scan });
  await card.getByRole('button', { name: /Scan code|Rescan/ }).click();
  await expect(card.getByText(scan.value, { exact: true })).toBeVisible();
  await updateDevice(page, { nextScan: null });
}

/** Draws looping handwriting on the open signature pad. */
export async function drawSignature(page: Page) {
  const canvas = page.getByRole('img', { name: 'Signature area' });
  await canvas.hover();
  const { x, y, height } = (await canvas.boundingBox())!;
  await page.mouse.move(x + 70, y + height / 2);
  await page.mouse.down();
  for (let step = 1; step <= 32; step += 1) {
    const loopX = step * 6 + Math.cos(step) * 22;
    const loopY = Math.sin(step) * (48 - step);
    await page.mouse.move(x + 50 + loopX, y + height / 2 - loopY);
  }
  await page.mouse.up();
}

export async function signItem(page: Page, label: string) {
  const card = await scrollToItem(page, label);
  await card.getByRole('button', { name: 'Sign', exact: true }).click();
  await drawSignature(page);
  await getButton(page, 'Save').click();
  await expect(card.getByRole('button', { name: 'Sign again' })).toBeVisible();
}

/** Ends on the summary. */
export async function completeChecklist(page: Page) {
  await getButton(page, 'Complete').click();
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
}

/** Waits, on the summary, until the run and its files have reached the server. */
export async function waitForRunSync(page: Page) {
  await expect(getText(page, 'Synced. Your team can see it.')).toBeVisible();
}
