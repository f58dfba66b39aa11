import { fireEvent, screen } from '@testing-library/react-native';
import {
  createWorkSessionRecord,
  OTHER_SITE,
  seedOtherSite,
} from '../../../dev/testing/attendance';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { seedIncident } from '../../../dev/testing/handovers';
import { renderScreen, waitForDatabase } from '../../../dev/testing/renderScreen';
import { seedStoredTask } from '../../../dev/testing/storedTasks';
import { COLLEAGUE_ID, SITE_ID } from '../../../dev/testing/workspace';
import { editTask } from '../../services/tasks';
import { HandoverTaskScreen } from '../handover/HandoverTaskScreen';
import { IncidentDetailScreen } from '../incidents/IncidentDetailScreen';
import { NewInviteScreen } from '../members/NewInviteScreen';
import { TaskDetailScreen } from '../tasks/TaskDetailScreen';
import { TaskFormScreen } from '../tasks/TaskFormScreen';
import { CorrectTimeScreen } from '../timesheets/CorrectTimeScreen';

const TEXT = 'Half a thought';

async function typeText(label: string) {
  fireEvent.changeText(await screen.findByLabelText(label), TEXT);
}

it.each([
  ['a task', TaskFormScreen, 'Title', {}],
  ['a handover task', HandoverTaskScreen, 'Title', { clockInId: 'clock-in', siteId: SITE_ID }],
  ['an invite', NewInviteScreen, 'Emails', {}],
  [
    'a time correction',
    CorrectTimeScreen,
    'Reason',
    { workSession: createWorkSessionRecord({ userId: COLLEAGUE_ID }) },
  ],
])('restores the text of %s after a restart', async (_, Screen, label, params) => {
  const { restartApp } = await renderScreen(Screen, { role: 'supervisor', params });
  await typeText(label);

  await restartApp();

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

it.each([
  ['Blocked', TaskDetailScreen, 'What is stopping the work?'],
  ['Resolve', IncidentDetailScreen, 'What was done?'],
])(
  'restores the text of the sheet behind %s after a restart',
  async (buttonName, Screen, label) => {
    const { restartApp } = await renderScreen(Screen, {
      role: 'supervisor',
      params: { taskId: 'task', incidentId: 'incident' },
      seed: async context => {
        await seedStoredTask(context, { id: 'task', status: 'in_progress' });
        await seedIncident(context, { id: 'incident' });
      },
    });
    await pressButton(buttonName);
    await typeText(label);

    await restartApp();

    await pressButton(buttonName);
    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  },
);

describe('the draft of a new task', () => {
  async function renderWithDraft() {
    const options = { role: 'supervisor', params: {}, seed: seedOtherSite } as const;
    const rendered = await renderScreen(TaskFormScreen, options);
    await typeText('Title');
    return rendered;
  }

  it('holds the chosen site', async () => {
    const { restartApp } = await renderWithDraft();
    await pressButton(/^Site:/);
    await pressControl('radio', OTHER_SITE.name);

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Site: Mill Road' })).toBeOnTheScreen();
  });

  it('is announced when it is restored', async () => {
    const { restartApp } = await renderWithDraft();

    await restartApp();

    expect(await screen.findByText('Your unsaved changes are back')).toBeOnTheScreen();
  });

  it('is guarded against leaving once it is restored', async () => {
    const { restartApp } = await renderWithDraft();
    await restartApp();
    await screen.findByDisplayValue(TEXT);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([[['Create task']], [['Close', 'Discard changes']]])('is deleted by %j', async names => {
    const { restartApp, database } = await renderWithDraft();
    for (const name of names) {
      await pressButton(name);
    }
    await screen.findByText('Route: Tabs');

    await restartApp();

    await screen.findByLabelText('Title');
    await waitForDatabase(database);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});

it('keeps a later edit of a field that the draft did not change', async () => {
  const { restartApp, context } = await renderScreen(TaskFormScreen, {
    role: 'supervisor',
    params: { taskId: 'task' },
    seed: seedContext => seedStoredTask(seedContext, { id: 'task' }),
  });
  await typeText('Description (optional)');
  await editTask(context, 'task', { title: 'Order till rolls' });

  await restartApp();

  await screen.findByDisplayValue(TEXT);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Order till rolls');
});

it('keeps a later edit of a field that the draft also changed', async () => {
  const { restartApp, context } = await renderScreen(TaskFormScreen, {
    role: 'supervisor',
    params: { taskId: 'task' },
    seed: seedContext => seedStoredTask(seedContext, { id: 'task' }),
  });
  await typeText('Description (optional)');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Count till rolls');
  await editTask(context, 'task', { title: 'Order till rolls' });

  await restartApp();

  await screen.findByDisplayValue(TEXT);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Order till rolls');
});

it("does not offer an earlier shift's handover task", async () => {
  const params = { clockInId: 'earlier', siteId: SITE_ID };
  const { restartApp, database } = await renderScreen(HandoverTaskScreen, { params });
  await typeText('Title');
  params.clockInId = 'later';

  await restartApp();

  await screen.findByLabelText('Title');
  await waitForDatabase(database);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});
