import { fireEvent, screen } from '@testing-library/react-native';
import { seedClockIn } from '../../../../dev/testing/attendance';
import { pressButton } from '../../../../dev/testing/formActions';
import { createNewIncident, seedHandover } from '../../../../dev/testing/handovers';
import { listOutboxEntries } from '../../../../dev/testing/outbox';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { SITE_ID } from '../../../../dev/testing/workspace';
import { EMPTY_TASK_FORM } from '../../../domain/taskForm';
import { readHandoverDraft, updateHandoverDraft } from '../../../services/handoverDrafts';
import type { WriteContext } from '../../../services/writeContext';
import { HomeScreen } from '../../home/HomeScreen';
import { IncidentFormScreen } from '../../incidents/IncidentFormScreen';
import { HandoverTaskScreen } from '../HandoverTaskScreen';
import { WaitingHandoversScreen } from '../WaitingHandoversScreen';

describe('a handover draft', () => {
  const ADDRESS = { clockInId: 'clock-in', siteId: SITE_ID };
  const task = {
    ...EMPTY_TASK_FORM,
    id: 'task',
    siteId: SITE_ID,
    title: 'Call',
    source: 'handover' as const,
  };
  const incident = createNewIncident(1);

  function seed(context: WriteContext) {
    return updateHandoverDraft(context, ADDRESS, () => ({
      newTasks: [task],
      newIncidents: [incident],
    }));
  }

  it('is offered on Home when its work session is no longer open', async () => {
    await renderScreen(HomeScreen, { seed });

    expect(await screen.findByText('Your handover was not sent')).toBeVisible();
  });

  it('takes an edit of its task', async () => {
    const { database } = await renderScreen(HandoverTaskScreen, {
      seed,
      params: { ...ADDRESS, taskId: task.id },
    });

    fireEvent.changeText(await screen.findByDisplayValue('Call'), 'Call the engineer');
    await pressButton('Save changes');

    await screen.findByText('Route: Tabs');
    const draft = await database.read(connection => readHandoverDraft(connection, 'clock-in'));
    expect(draft.newTasks).toEqual([{ ...task, title: 'Call the engineer' }]);
  });

  async function renderIncidentEdit() {
    const result = await renderScreen(IncidentFormScreen, {
      seed,
      params: { ...ADDRESS, incidentId: incident.id },
    });
    fireEvent.changeText(await screen.findByDisplayValue(incident.description), 'Glass, swept up');
    return result;
  }

  it('takes an edit of its incident', async () => {
    const { database } = await renderIncidentEdit();

    await pressButton('Save changes');

    await screen.findByText('Route: Tabs');
    const draft = await database.read(connection => readHandoverDraft(connection, 'clock-in'));
    expect(draft.newIncidents).toEqual([{ ...incident, description: 'Glass, swept up' }]);
  });

  it('keeps the photo files of an incident whose edit is discarded', async () => {
    const { adapters } = await renderIncidentEdit();
    const remove = jest.spyOn(adapters.files, 'remove');

    await pressButton('Close');
    await pressButton('Discard changes');

    await screen.findByText('Route: Tabs');
    expect(remove).not.toHaveBeenCalled();
  });
});

describe('waiting handovers', () => {
  function renderWaitingHandovers() {
    return renderScreen(WaitingHandoversScreen, {
      params: { handoverIds: ['latest', 'earlier'] },
      seed: async context => {
        await seedHandover(context, { id: 'latest', note: 'Nothing to report' });
        await seedHandover(context, { id: 'earlier', note: 'The freezer door sticks' });
      },
    });
  }

  it('shows the next one after an acknowledgement', async () => {
    await renderWaitingHandovers();

    await pressButton('Acknowledge');

    expect(await screen.findByText('The freezer door sticks')).toBeVisible();
  });

  it('can be closed without an acknowledgement', async () => {
    const { context } = await renderWaitingHandovers();
    await screen.findByText('Nothing to report');

    await pressButton('Close');

    await screen.findByText('Route: Tabs');
    expect(await listOutboxEntries(context)).toEqual([]);
  });

  it('appear on Home when one arrives after the clock-in', async () => {
    const { context } = await renderScreen(HomeScreen, { seed: seedClockIn });
    await screen.findByText('On shift');

    await seedHandover(context);

    expect(await screen.findByText('Handover waiting')).toBeVisible();
  });
});
