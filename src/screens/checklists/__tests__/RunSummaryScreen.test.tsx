import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { FRIDGE_ITEM, RUN_ID, startTestRun } from '../../../../dev/testing/runs';
import { TEST_SITE } from '../../../../dev/testing/workspace';
import { outbox } from '../../../database/schema/sync';
import { saveAnswer } from '../../../services/responses';
import { completeRun } from '../../../services/runs';
import { RunSummaryScreen } from '../RunSummaryScreen';

function renderSummary(reading: number) {
  return renderScreen(RunSummaryScreen, {
    params: { runId: RUN_ID },
    seed: async context => {
      const { target } = await startTestRun(context, [FRIDGE_ITEM]);
      await saveAnswer(context, target, { value: reading });
      await completeRun(context, { site: TEST_SITE, runId: RUN_ID, locationFix: null });
    },
  });
}

it('shows the score', async () => {
  await renderSummary(4);

  expect(await screen.findByLabelText('Score: 100%')).toBeOnTheScreen();
});

it('lists a corrective task with the reading that failed', async () => {
  await renderSummary(9.5);

  expect(await screen.findByText('Fix: Dairy fridge temperature')).toBeOnTheScreen();
  expect(screen.getByText(/reading 9.5 °C/)).toBeOnTheScreen();
});

it('says that the run is synced once its entries have left the outbox', async () => {
  const { database } = await renderSummary(4);
  await screen.findByText(/Saved on this phone/);

  await act(() => database.write(transaction => transaction.delete(outbox)));

  expect(await screen.findByText(/^Synced/)).toBeOnTheScreen();
});

it('offers the Sync queue when an entry of the run has failed', async () => {
  const { database } = await renderSummary(4);

  await act(() =>
    database.write(transaction => transaction.update(outbox).set({ state: 'failed' })),
  );

  expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
});
