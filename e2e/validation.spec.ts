import { expect, test } from './support/fixtures';
import { fillPickers } from './support/formSteps';
import { openManageScreen } from './support/manageSteps';
import { getButton, getField, getText, SMALL_VIEWPORT } from './support/phone';
import { addShift } from './support/shiftSteps';

test('saving a shift scrolls to its invalid end time', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await page.setViewportSize(SMALL_VIEWPORT);
  await openManageScreen(page, 'Shifts');
  // An earlier shift adds Usual times to the form, which moves the end time out of view.
  await addShift(page, { person: 'Priya Shah' });
  await getButton(page, 'Add shift').click();
  await fillPickers(page, { Starts: '17:00' });
  const error = getText(page, 'Choose an end time that differs from the start');
  await getText(page, /^Person$/).scrollIntoViewIfNeeded();
  await expect(error).not.toBeInViewport();

  await getButton(page, 'Save shift').click();

  await expect(error).toBeInViewport({ ratio: 1 });
});

test('saving a template scrolls to its empty weekdays', async ({ tenant, openPhone }) => {
  const page = await openPhone({ account: tenant.admin, site: tenant });
  await page.setViewportSize(SMALL_VIEWPORT);
  await openManageScreen(page, 'Templates');
  await getButton(page, 'New template').click();
  await page.getByRole('checkbox', { name: 'Monday' }).waitFor();
  for (const weekday of await page.getByRole('checkbox', { name: /day$/ }).all()) {
    await weekday.click();
  }
  await getField(page, 'Checklist name').fill('Opening');
  await expect(page.getByRole('checkbox', { name: 'Monday' })).not.toBeInViewport();

  await getButton(page, 'Continue to items').click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
