import { expect, type Page } from '@playwright/test';
import { getButton, getField } from './phone';

/** `values` maps the label of each date or time field to `YYYY-MM-DD` or `HH:mm`. */
export async function fillPickers(page: Page, values: Record<string, string | undefined>) {
  for (const [label, value] of Object.entries(values)) {
    if (value) {
      await getButton(page, new RegExp(`^${label}:`)).click();
      await getField(page, 'Picker value').fill(value);
      await getButton(page, 'Set').click();
      await expect(getField(page, 'Picker value')).toBeHidden();
    }
  }
}

export async function confirmSheet(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function closeSheet(page: Page) {
  await confirmSheet(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}
