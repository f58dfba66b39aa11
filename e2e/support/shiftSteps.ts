import { expect, type Page } from '@playwright/test';
import { createEntry } from '../../dev/api/account';
import { HOUR_MS } from '../../src/utils/durations';
import { fillPickers } from './formSteps';
import { getButton } from './phone';

export interface ShiftInput {
  person: string;
  /** `YYYY-MM-DD`. The default is today, or the Monday of another week that is shown. */
  date?: string;
  startTime?: string;
  endTime?: string;
}

/** Starts on the shift form, and does not save it. */
export async function fillShiftForm(page: Page, { person, date, startTime, endTime }: ShiftInput) {
  await getButton(page, /^Person:/).click();
  await page.getByRole('radio', { name: person }).click();
  await fillPickers(page, { Date: date, Starts: startTime, Ends: endTime });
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

/** An 8-hour shift that starts `startOffsetMs` from now. */
export function createShiftEntry(userId: string, startOffsetMs: number) {
  const startMs = Date.now() + startOffsetMs;
  return createEntry('shifts', {
    action: 'create',
    userId,
    scheduledStart: new Date(startMs).toISOString(),
    scheduledEnd: new Date(startMs + 8 * HOUR_MS).toISOString(),
    cancelled: false,
    updatedAt: new Date().toISOString(),
  });
}
