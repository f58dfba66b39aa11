import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { SITE_ID } from '../../../../dev/testing/workspace';
import { countUnsentChanges } from '../../../database/queries/outbox';
import { EMPTY_TASK_FORM } from '../../../domain/taskForm';
import { useLiveQuery } from '../../../hooks/app/useLiveQuery';
import { createTask } from '../../../services/tasks';
import { Button } from '../../ui/Button';

function FaultyScreen() {
  const unsentCount = useLiveQuery(countUnsentChanges);
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) {
    throw new Error('FaultyScreen failed to render');
  }
  return <Button label={`${unsentCount} unsent`} onPress={() => setShouldThrow(true)} />;
}

async function causeRenderError() {
  const task = { ...EMPTY_TASK_FORM, id: randomUUID(), siteId: SITE_ID, title: 'Mop the aisle' };
  await renderScreen(FaultyScreen, {
    role: 'supervisor',
    seed: context => createTask(context, { ...task, source: 'manual' }),
  });
  await pressButton('1 unsent');
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

it('replaces the app after a render error', async () => {
  await causeRenderError();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

it('reopens the app with its unsent changes', async () => {
  await causeRenderError();

  await pressButton('Reopen Shiftproof');

  expect(await screen.findByRole('button', { name: '1 unsent' })).toBeOnTheScreen();
});
