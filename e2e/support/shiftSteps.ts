import { expect, type Page } from '@playwright/test';
import { getButton, getField, openTab } from './phone';

export interface ShiftInput {
  person: string;
  /** `YYYY-MM-DD`. The default is today, or the Monday of another week that is shown. */
  date?: string;
  startTime?: string;
  endTime?: string;
}

/** Starts on any tab. */
export async function openShiftPlan(page: Page) {
  await openTab(page, 'Manage');
  await getButton(page, /^Shifts/).click();
  await expect(getButton(page, 'Add shift')).toBeVisible();
}

/** Starts on the shift form, and does not save it. */
export async function fillShiftForm(page: Page, { person, date, startTime, endTime }: ShiftInput) {
  await getButton(page, /^Person:/).click();
  await page.getByRole('radio', { name: person }).click();
  for (const [label, value] of Object.entries({ Date: date, Starts: startTime, Ends: endTime })) {
    if (value) {
      await getButton(page, new RegExp(`^${label}:`)).click();
      await getField(page, 'Picker value').fill(value);
      await getButton(page, 'Set').click();
      await expect(getField(page, 'Picker value')).toBeHidden();
    }
  }
}

/** Starts and ends on the shift plan. */
export async function addShift(page: Page, shift: ShiftInput) {
  await getButton(page, 'Add shift').click();
  await fillShiftForm(page, shift);
  await getButton(page, 'Save shift').click();
  await expect(getButton(page, 'Add shift')).toBeVisible();
}

/** Starts on the shift plan, moves to the next week and copies the shown one into it. */
export async function copyIntoNextWeek(page: Page) {
  await getButton(page, 'Next week').click();
  await getButton(page, 'Copy last week').click();
  await getButton(page, 'Copy shifts').click();
}
