import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import {
  completeAndReadTables,
  getInput,
  renderRunScreen,
  typeAndBlur,
} from '../../../../dev/testing/runForm';
import { FRIDGE_ITEM, readRunTables } from '../../../../dev/testing/runs';
import { saveDraft } from '../../../services/responses';

const { label } = FRIDGE_ITEM;
const INVALID_MESSAGE = 'Enter one number, such as 4.5 or -18';

it('stores 5,9 as 5.9', async () => {
  const { context } = await renderRunScreen([FRIDGE_ITEM]);

  await typeAndBlur(label, '5,9');

  expect((await readRunTables(context)).responses).toMatchObject([{ value: 5.9 }]);
});

it('names the limits that a reading is outside', async () => {
  await renderRunScreen([FRIDGE_ITEM]);

  await typeAndBlur(label, '5,9');

  expect(await screen.findByText(/Fail: outside 0 to 5 °C/)).toBeOnTheScreen();
});

it('shows 5.9 when a run is reopened after 5,9 was typed and the process ended', async () => {
  await renderRunScreen([FRIDGE_ITEM], {
    seed: (context, { target }) => saveDraft(context, target, 'valueText', '5,9'),
  });

  expect(await screen.findByDisplayValue('5.9')).toBeOnTheScreen();
});

it('counts 0 as answered', async () => {
  await renderRunScreen([FRIDGE_ITEM]);

  await typeAndBlur(label, '0');

  expect(await screen.findByText('1 of 1 answered')).toBeOnTheScreen();
});

it('counts an emptied field as unanswered', async () => {
  await renderRunScreen([FRIDGE_ITEM]);
  await typeAndBlur(label, '3');
  await screen.findByText('1 of 1 answered');

  await typeAndBlur(label, '');

  expect(await screen.findByText('0 of 1 answered')).toBeOnTheScreen();
});

describe('text that is not a number', () => {
  async function typeInvalidNumber() {
    const { context } = await renderRunScreen([FRIDGE_ITEM]);
    await typeAndBlur(label, '4..5');
    return context;
  }

  it('gets a message', async () => {
    await typeInvalidNumber();

    expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
  });

  it('stays in the field', async () => {
    await typeInvalidNumber();

    expect(getInput(label)).toHaveDisplayValue('4..5');
  });

  it('is not stored as an answer', async () => {
    const context = await typeInvalidNumber();

    expect((await readRunTables(context)).responses).toEqual([]);
  });
});

it('does not grade the digits that were typed before a mistake', async () => {
  const { context } = await renderRunScreen([FRIDGE_ITEM]);
  await typeAndBlur(label, '4');

  await typeAndBlur(label, '4..5');

  expect((await readRunTables(context)).responses).toMatchObject([{ value: null, result: null }]);
});

it('refuses Complete while an optional number is invalid', async () => {
  await renderRunScreen([{ ...FRIDGE_ITEM, required: false }]);
  fireEvent.changeText(getInput(label), '4..5');

  await pressButton('Complete');

  expect(await screen.findByText('1 item needs your attention')).toBeOnTheScreen();
});

it('keeps a lone minus sign editable', async () => {
  await renderRunScreen([FRIDGE_ITEM]);

  await pressButton(`Change sign of ${label}`);

  expect(getInput(label)).toHaveDisplayValue('-');
});

it('shows no message for a lone minus sign', async () => {
  await renderRunScreen([FRIDGE_ITEM]);

  await pressButton(`Change sign of ${label}`);

  expect(screen.queryByText(INVALID_MESSAGE)).toBeNull();
});

it('makes a reading negative with the sign button', async () => {
  const { context } = await renderRunScreen([{ ...FRIDGE_ITEM, min: null, max: -18 }]);
  fireEvent.changeText(getInput(label), '18');

  await pressButton(`Change sign of ${label}`);

  const { responses } = await completeAndReadTables(context);
  expect(responses).toMatchObject([{ value: -18, result: 'pass' }]);
});

describe('a failing value that was typed just before Complete', () => {
  async function typeAndComplete() {
    const { context } = await renderRunScreen([FRIDGE_ITEM]);
    await typeAndBlur(label, '4');
    fireEvent.changeText(getInput(label), '9.5');
    return completeAndReadTables(context);
  }

  it('replaces the earlier answer', async () => {
    expect((await typeAndComplete()).responses).toMatchObject([{ value: 9.5, result: 'fail' }]);
  });

  it('creates its corrective task', async () => {
    expect((await typeAndComplete()).tasks).toHaveLength(1);
  });
});

it('grades a reading after a pause, while the field still has focus', async () => {
  await renderRunScreen([FRIDGE_ITEM]);

  fireEvent.changeText(getInput(label), '9');

  expect(await screen.findByText(/Fail: outside/)).toBeOnTheScreen();
});
