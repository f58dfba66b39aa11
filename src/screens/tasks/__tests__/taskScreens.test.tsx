import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OTHER_SITE, seedOtherSite } from '../../../../dev/testing/attendance';
import { pressButton, pressControl } from '../../../../dev/testing/formActions';
import { listOutboxEntries } from '../../../../dev/testing/outbox';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { createStoredTask, seedStoredTask } from '../../../../dev/testing/storedTasks';
import { COLLEAGUE_ID, ORG_ID, SITE_ID } from '../../../../dev/testing/workspace';
import { listOpenTasks } from '../../../database/queries/tasks';
import { teams } from '../../../database/schema/organisation';
import { saveCommentDraft } from '../../../services/comments';
import { editTask } from '../../../services/tasks';
import { TaskDetailScreen } from '../TaskDetailScreen';
import { TaskFormScreen } from '../TaskFormScreen';
import { TasksScreen } from '../TasksScreen';

const TASK_ID = '00000000-0000-4000-8000-0000000000aa';

function renderTask(Component, overrides = {}, role?) {
  return renderScreen(Component, {
    role,
    params: { taskId: TASK_ID },
    seed: context => seedStoredTask(context, { id: TASK_ID, ...overrides }),
  });
}

describe('TasksScreen', () => {
  function renderList(role) {
    return renderScreen(TasksScreen, {
      role,
      seed: async context => {
        await seedStoredTask(context, { title: 'Task undated' });
        await seedStoredTask(context, { title: 'Task late', dueAt: '2021-03-10T06:00:00.000Z' });
        await seedStoredTask(context, {
          title: 'Task urgent',
          priority: 'critical',
          assigneeId: COLLEAGUE_ID,
        });
        await seedStoredTask(context, { title: 'Task finished', status: 'done' });
        const team = { id: 'team', orgId: ORG_ID, name: 'Bakery', updatedAt: '' };
        await context.database.write(transaction =>
          transaction.insert(teams).values({ ...team, memberIds: [COLLEAGUE_ID] }),
        );
      },
    });
  }

  function expectTitles(expectedTitles) {
    return waitFor(() =>
      expect(screen.getAllByText(/^Task /).map(text => text.props.children)).toEqual(
        expectedTitles,
      ),
    );
  }

  it.each(['Mine 2', 'Site 3', 'Overdue 1'])('counts %s', async name => {
    await renderList('worker');

    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  });

  it('sorts by priority and then by due date', async () => {
    await renderList('supervisor');

    await expectTitles(['Task urgent', 'Task late', 'Task undated']);
  });

  it('shows finished tasks on request', async () => {
    await renderList('worker');

    await pressButton('Filter tasks');
    await pressControl('switch', /Finished tasks/);

    await expectTitles(['Task finished']);
  });

  it('filters by team', async () => {
    await renderList('supervisor');

    await pressButton('Filter tasks');
    await pressControl('radio', 'Bakery');

    await expectTitles(['Task urgent']);
  });
});

describe('TaskDetailScreen', () => {
  it('shows an unsent move in the thread', async () => {
    await renderTask(TaskDetailScreen);

    await pressButton('Start');

    expect(await screen.findByText(/Maya Osei started this task.*not sent yet/)).toBeOnTheScreen();
  });

  it('asks for a comment before blocking', async () => {
    await renderTask(TaskDetailScreen, { status: 'in_progress' });

    await pressButton('Blocked');
    await pressButton('Mark blocked');

    expect(await screen.findByText('Write a comment first')).toBeOnTheScreen();
  });

  it('offers no move on a colleague’s task', async () => {
    await renderTask(TaskDetailScreen, { assigneeId: COLLEAGUE_ID });

    await screen.findByText(/Only the assignee or a supervisor/);

    expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
  });

  it('lets a worker take an unassigned task', async () => {
    await renderTask(TaskDetailScreen, { assigneeId: null });

    await pressButton('Take this task');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    await renderTask(TaskDetailScreen, {}, 'supervisor');

    await pressButton('More actions');
    await pressButton('Cancel task');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('restores the comment draft', async () => {
    const { context } = await renderTask(TaskDetailScreen);

    await saveCommentDraft(context, TASK_ID, 'Half a thought');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('refuses a comment of 2,001 characters', async () => {
    await renderTask(TaskDetailScreen);

    fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'a'.repeat(2001));
    await pressButton('Send comment');

    expect(await screen.findByText('Use 2,000 characters or fewer')).toBeOnTheScreen();
  });

  describe('of a task that is not on the device', () => {
    const server = setUpScriptedServer();

    function renderRefusedTask(status, code) {
      server.refuse(`/tasks/${TASK_ID}/record`, status, code);
      return renderScreen(TaskDetailScreen, { params: { taskId: TASK_ID }, serverUrl: server.url });
    }

    it.each([
      [403, 'forbidden', 'You cannot open this task'],
      [404, 'not_found', 'This task was not found'],
    ])('explains status %i', async (status, code, expectedTitle) => {
      await renderRefusedTask(status, code);

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    });

    it('shows the server’s copy read-only', async () => {
      const documents = { tasks: [createStoredTask({ id: TASK_ID, status: 'cancelled' })] };
      server.respond(`/tasks/${TASK_ID}/record`, { body: { documents } });

      await renderScreen(TaskDetailScreen, { params: { taskId: TASK_ID }, serverUrl: server.url });

      expect(await screen.findByText(/so it is read-only/)).toBeOnTheScreen();
      expect(screen.queryByLabelText('Write a comment')).toBeNull();
    });

    it('prefers the server’s copy for a site that the device does not sync', async () => {
      const task = { id: TASK_ID, siteId: OTHER_SITE.id };
      const documents = { tasks: [createStoredTask({ ...task, title: 'Current title' })] };
      server.respond(`/tasks/${TASK_ID}/record`, { body: { documents } });

      await renderScreen(TaskDetailScreen, {
        params: { taskId: TASK_ID },
        serverUrl: server.url,
        seed: async context => {
          await seedOtherSite(context);
          await seedStoredTask(context, { ...task, title: 'Stale title' });
        },
      });

      expect(await screen.findByText('Current title')).toBeOnTheScreen();
    });

    it('shows the task when a pull stores it', async () => {
      const { context } = await renderRefusedTask(404, 'not_found');
      await screen.findByText('This task was not found');

      await seedStoredTask(context, { id: TASK_ID });

      expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
    });
  });
});

describe('TaskFormScreen', () => {
  it('creates nothing without a title', async () => {
    const { database } = await renderScreen(TaskFormScreen, { role: 'supervisor', params: {} });

    await pressButton('Create task');

    expect(await screen.findByText('Say what needs doing')).toBeOnTheScreen();
    expect(await database.read(connection => listOpenTasks(connection, SITE_ID))).toEqual([]);
  });

  it('sends only the fields that the user changed', async () => {
    const { context, database } = await renderTask(TaskFormScreen, {}, 'supervisor');
    await pressControl('radio', 'High');
    await editTask(context, TASK_ID, { assigneeId: COLLEAGUE_ID });

    await pressButton('Save changes');
    await screen.findByText('Route: Tabs');

    const entries = await listOutboxEntries({ database });
    expect(entries[1].payload.changes).toEqual({ priority: 'high' });
  });
});
