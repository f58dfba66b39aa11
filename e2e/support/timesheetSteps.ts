import { expect, type Page } from '@playwright/test';
import { fillPickers } from './formSteps';
import { getButton, getField } from './phone';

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
