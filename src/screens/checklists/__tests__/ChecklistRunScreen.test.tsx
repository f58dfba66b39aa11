import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import {
  completeAndReadTables,
  getInput,
  renderRunScreen,
  typeAndBlur,
} from '../../../../dev/testing/runForm';
import { FRIDGE_ITEM, readRunTables, RUN_ID } from '../../../../dev/testing/runs';
import { createItem } from '../../../../dev/testing/templates';
import { COLLEAGUE_ID, TEST_SITE } from '../../../../dev/testing/workspace';
import * as cardModule from '../../../components/ui/Card';
import { templates } from '../../../database/schema/templates';
import { saveAnswer } from '../../../services/responses';
import { completeRun } from '../../../services/runs';
import { ChecklistRunScreen } from '../ChecklistRunScreen';

const EXIT_ITEM = createItem({ label: 'Fire exit is clear', critical: true });
const TEXT_ITEM = createItem({ label: 'Delivery notes', kind: 'text' });

async function chooseOption(name: string, index = 0) {
  await act(async () => fireEvent.press(screen.getAllByRole('radio', { name })[index]!));
}

afterEach(() => jest.restoreAllMocks());

it('saves a pass with one tap', async () => {
  const { context } = await renderRunScreen([EXIT_ITEM]);

  await chooseOption('Pass');

  expect((await readRunTables(context)).responses).toMatchObject([{ result: 'pass' }]);
});

it('renders one card of a 300-item checklist for one answer', async () => {
  const items = Array.from({ length: 300 }, (_, index) => createItem({ label: `Item ${index}` }));
  await renderRunScreen(items);
  await chooseOption('Pass', 3);
  await screen.findByText('1 of 300 answered');
  const renderCard = jest.spyOn(cardModule, 'Card');

  await chooseOption('Pass', 1);

  await screen.findByText('2 of 300 answered');
  expect(renderCard.mock.calls.map(([props]) => props['aria-label'])).toEqual(['Item 1']);
});

it('queues one entry for many keystrokes', async () => {
  const { context } = await renderRunScreen([TEXT_ITEM]);

  ['T', 'Tw', 'Two'].forEach(text => fireEvent.changeText(getInput(TEXT_ITEM.label), text));
  await typeAndBlur(TEXT_ITEM.label, 'Two cages');

  const { outbox } = await readRunTables(context);
  expect(outbox.filter(entry => entry.collection === 'responses')).toHaveLength(1);
});

it('saves typed text when the user goes back', async () => {
  const { context } = await renderRunScreen([TEXT_ITEM]);
  fireEvent.changeText(getInput(TEXT_ITEM.label), 'Two cages');

  await pressButton('Back');

  await waitFor(() =>
    expect(screen.queryByDisplayValue('Two cages', { includeHiddenElements: true })).toBeNull(),
  );
  expect((await readRunTables(context)).responses).toMatchObject([{ value: 'Two cages' }]);
});

it('marks an unanswered required item when Complete is pressed', async () => {
  await renderRunScreen([EXIT_ITEM]);

  await pressButton('Complete');

  expect(await screen.findByText('Choose an answer')).toBeOnTheScreen();
});

it('refuses N/A on a critical item without a note', async () => {
  await renderRunScreen([EXIT_ITEM]);
  await chooseOption('N/A');

  await pressButton('Complete');

  expect(await screen.findByText('Say why this critical item does not apply')).toBeOnTheScreen();
});

it('accepts N/A on a critical number with a note', async () => {
  const { context } = await renderRunScreen([FRIDGE_ITEM]);
  await pressButton(`More for ${FRIDGE_ITEM.label}`);
  fireEvent.press(await screen.findByText('Mark as not applicable'));

  fireEvent.changeText(await screen.findByLabelText('Note'), 'Fridge is away for repair');

  const { responses } = await completeAndReadTables(context);
  expect(responses).toMatchObject([{ result: 'na', note: 'Fridge is away for repair' }]);
});

it('completes once on a double tap', async () => {
  const { context } = await renderRunScreen([EXIT_ITEM]);
  await chooseOption('Fail');
  const button = screen.getByRole('button', { name: 'Complete' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Route: RunSummary');
  const { outbox } = await readRunTables(context);
  expect(outbox.filter(entry => entry.payload?.action === 'complete')).toHaveLength(1);
});

it("keeps a colleague's fail when the user passes the item", async () => {
  await renderRunScreen([EXIT_ITEM], {
    seed: (context, { target }) =>
      saveAnswer({ ...context, userId: COLLEAGUE_ID }, target, { value: false }),
  });

  await chooseOption('Pass');

  expect(await screen.findByText(/Failed by Jon Park/)).toBeOnTheScreen();
});

it('says who completed the run meanwhile', async () => {
  const { context } = await renderRunScreen([{ ...EXIT_ITEM, required: false }]);
  const completion = { site: TEST_SITE, runId: RUN_ID, locationFix: null };

  await act(() => completeRun({ ...context, userId: COLLEAGUE_ID }, completion));

  expect(await screen.findByText('Jon Park completed this checklist')).toBeOnTheScreen();
});

it('completes against its own version after the template is edited and deactivated', async () => {
  const { context } = await renderRunScreen([EXIT_ITEM]);
  await chooseOption('Pass');
  const edit = { active: false, currentVersionId: 'another-version', version: 2 };

  await act(() => context.database.write(transaction => transaction.update(templates).set(edit)));

  const { runs, outbox } = await completeAndReadTables(context);
  expect(outbox.at(-1)?.payload).toMatchObject({ templateVersionId: runs[0]?.templateVersionId });
});

describe('abandoning', () => {
  async function openAbandonSheet() {
    await pressButton('More actions');
    fireEvent.press(await screen.findByText('Abandon checklist'));
  }

  it('needs a reason', async () => {
    await renderRunScreen([EXIT_ITEM]);
    await openAbandonSheet();

    await pressButton('Abandon');

    expect(await screen.findByText('Say why you are stopping')).toBeOnTheScreen();
  });

  it('restores the reason after a restart', async () => {
    const { restartApp } = await renderRunScreen([EXIT_ITEM]);
    await openAbandonSheet();
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Fire alarm');

    await restartApp();

    await openAbandonSheet();
    expect(await screen.findByDisplayValue('Fire alarm')).toBeOnTheScreen();
  });

  it('stores the reason', async () => {
    const { context } = await renderRunScreen([EXIT_ITEM]);
    await openAbandonSheet();

    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Fire alarm');
    await pressButton('Abandon');

    await screen.findByText('Route: RunSummary', { includeHiddenElements: true });
    const { runs } = await readRunTables(context);
    expect(runs).toMatchObject([{ status: 'abandoned', abandonReason: 'Fire alarm' }]);
  });
});

it('explains a run that is gone', async () => {
  await renderScreen(ChecklistRunScreen, { params: { runId: RUN_ID } });

  expect(await screen.findByText('This checklist is no longer available')).toBeOnTheScreen();
});

it('records the first location fix on a run in progress', async () => {
  const { context } = await renderRunScreen([EXIT_ITEM]);

  await waitFor(async () =>
    expect((await readRunTables(context)).runs).toMatchObject([{ insideFence: true }]),
  );
});
