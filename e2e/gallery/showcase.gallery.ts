import { SAMPLE_PASSWORD } from '../../dev/sampleData/logins';
import { clockIn } from '../support/clockSteps';
import { expect, test } from '../support/fixtures';
import { openNotifications } from '../support/notificationSteps';
import { getButton, getText, openTab, signInDirectly } from '../support/phone';
import { chooseAnswer, openChecklist, takePhoto, typeAnswer } from '../support/runSteps';
import { ensureSampleData, signInAsSampleSupervisor } from '../support/sampleData';
import { captureScreen } from '../support/screenshots';
import { waitUntilSynced } from '../support/syncSteps';
import { openTask } from '../support/taskSteps';

const JON_LOGIN = { email: 'jon@example.com', password: SAMPLE_PASSWORD };

// docs/images/screens.png shows the light variant of each screen in this file.
test("a worker's shift on the sample data", async ({ openPhone }) => {
  await ensureSampleData();
  const page = await openPhone();
  await signInDirectly(page, JON_LOGIN);
  await waitUntilSynced(page);
  await getText(page, /^(On|Off) shift$/).waitFor();
  if (await getButton(page, 'Clock in').isVisible()) {
    await clockIn(page);
  }

  await openTask(page, 'Replace light in stock room');
  await captureScreen(page, 'tasks-detail-blocked');
  // The sample data assigns the task by weekday.
  if (await getButton(page, 'Take this task').isVisible()) {
    await getButton(page, 'Take this task').click();
  }
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(page.getByRole('status')).toBeHidden();
  await waitUntilSynced(page);
  await captureScreen(page, 'home-with-tasks');

  await openTab(page, 'Checklists');
  await openTab(page, 'Ad hoc');
  await openChecklist(page, 'Opening checks');
  await chooseAnswer(page, 'Hand wash stations are stocked', 'Pass');
  await typeAnswer(page, 'Dairy fridge temperature', '9.5');
  await takePhoto(page, 'Dairy fridge temperature');
  await page.mouse.wheel(0, -1000);
  await captureScreen(page, 'run-sample-reading');
});

test("a supervisor's Manage tab on the sample data", async ({ openPhone }) => {
  await ensureSampleData();
  const page = await openPhone();
  await signInAsSampleSupervisor(page, 'Canal Street');
  await waitUntilSynced(page);
  await openNotifications(page);
  await getButton(page, 'Mark all read').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Manage');
  await getButton(page, /^On shift now/).waitFor();
  await expect(page.getByRole('status')).toBeHidden();
  await waitUntilSynced(page);
  await captureScreen(page, 'manage-sample');
});
