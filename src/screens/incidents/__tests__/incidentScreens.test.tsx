import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { createNewIncident, seedIncident } from '../../../../dev/testing/handovers';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { SITE_ID } from '../../../../dev/testing/workspace';
import { findIncidentDraft, saveIncidentDraft } from '../../../services/incidentDrafts';
import { IncidentDetailScreen } from '../IncidentDetailScreen';
import { IncidentFormScreen } from '../IncidentFormScreen';

describe('the incident form', () => {
  const TARGET = { siteId: SITE_ID };

  it.each([
    [' ', 'Describe what happened'],
    ['a'.repeat(2001), 'Use 2,000 characters or fewer'],
  ])('refuses invalid description %#', async (description, expectedMessage) => {
    await renderScreen(IncidentFormScreen);
    fireEvent.changeText(await screen.findByLabelText('What happened?'), description);

    await pressButton('Send report');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('restores the photos of its draft', async () => {
    await renderScreen(IncidentFormScreen, {
      seed: context => saveIncidentDraft(context, TARGET, createNewIncident(2)),
    });

    expect(await screen.findAllByRole('button', { name: /^View photo/ })).toHaveLength(2);
  });

  it('deletes the draft when the user discards it', async () => {
    const { database } = await renderScreen(IncidentFormScreen);
    fireEvent.changeText(await screen.findByLabelText('What happened?'), 'Leak');

    await pressButton('Close');
    await pressButton('Discard changes');

    await screen.findByText('Route: Tabs');
    expect(await database.read(connection => findIncidentDraft(connection, TARGET))).toBeNull();
  });
});

it('offers a worker no way to resolve an incident', async () => {
  await renderScreen(IncidentDetailScreen, {
    params: { incidentId: 'incident' },
    seed: context => seedIncident(context, { id: 'incident' }),
  });

  await screen.findByText('Not resolved yet');
  expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();
});
