import { expect, type Page } from '@playwright/test';
import { getButton, getField, openTab } from './phone';

/** Starts on any tab. */
export async function openManageScreen(page: Page, name: 'Review queue' | 'Timesheets') {
  await openTab(page, 'Manage');
  await getButton(page, new RegExp(`^${name}`)).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** `values` maps the label of each date or time field to `YYYY-MM-DD` or `HH:mm`. */
export async function fillPickers(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await getButton(page, new RegExp(`^${label}:`)).click();
    await getField(page, 'Picker value').fill(value);
    await getButton(page, 'Set').click();
    await expect(getField(page, 'Picker value')).toBeHidden();
  }
}

/** Starts on a work session, and ends on the list that opened it. */
export async function correctTimes(page: Page, values: Record<string, string>, reason: string) {
  await getButton(page, 'Correct times').click();
  await fillPickers(page, values);
  await getField(page, 'Reason').fill(reason);
  await getButton(page, 'Save correction').click();
  await expect(getButton(page, 'Save correction')).toBeHidden();
}

/** Starts on Timesheets or My hours. */
export async function chooseCustomPeriod(page: Page, fromDate: string, toDate: string) {
  await page.getByRole('tab', { name: 'Custom' }).click();
  await fillPickers(page, { 'First day': fromDate, 'Last day': toDate });
}
