import { fireEvent, screen } from '@testing-library/react-native';
import {
  completeAndReadTables,
  FRIDGE_ITEM,
  getInput,
  pressButton,
  readRunTables,
  renderRunScreen,
  typeAndBlur,
} from '../../../../dev/testing/runForm';
import { saveDraft } from '../../../services/responses';

const { label } = FRIDGE_ITEM;
const INVALID_MESSAGE = 'Enter one number, such as 4.5 or -18';

it('fails 5,9 as 5.9 when the maximum is 5', async () => {
  const { context } = await renderRunScreen([FRIDGE_ITEM]);

  await typeAndBlur(label, '5,9');

  expect(await screen.findByText(/Fail: outside 0 to 5 °C/)).toBeOnTheScreen();
  expect((await readRunTables(context)).responses).toMatchObject([{ value: 5.9, result: 'fail' }]);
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

it.each(['4..5', '1.234,5', '0x10'])('keeps %s on screen with a message, unstored', async text => {
  const { context } = await renderRunScreen([FRIDGE_ITEM]);

  await typeAndBlur(label, text);

  expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
  expect(getInput(label)).toHaveDisplayValue(text);
  expect((await readRunTables(context)).responses).toEqual([]);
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

it('keeps a lone minus sign editable, with no message', async () => {
  await renderRunScreen([FRIDGE_ITEM]);

  await pressButton(`Change sign of ${label}`);

  expect(getInput(label)).toHaveDisplayValue('-');
  expect(screen.queryByText(INVALID_MESSAGE)).toBeNull();
});

it('makes a reading negative with the sign button', async () => {
  const { context } = await renderRunScreen([{ ...FRIDGE_ITEM, min: null, max: -18 }]);
  fireEvent.changeText(getInput(label), '18');

  await pressButton(`Change sign of ${label}`);

  const { responses } = await completeAndReadTables(context);
  expect(responses).toMatchObject([{ value: -18, result: 'pass' }]);
});

it.each(['0', '5'])('passes %s, which equals a limit', async text => {
  const { context } = await renderRunScreen([FRIDGE_ITEM]);

  await typeAndBlur(label, text);

  expect((await readRunTables(context)).responses).toMatchObject([{ result: 'pass' }]);
});

it('saves and grades a value that was typed just before Complete', async () => {
  const { context } = await renderRunScreen([FRIDGE_ITEM]);
  await typeAndBlur(label, '4');

  fireEvent.changeText(getInput(label), '9.5');
  const { responses, tasks } = await completeAndReadTables(context);

  expect(responses).toMatchObject([{ value: 9.5, result: 'fail' }]);
  expect(tasks).toHaveLength(1);
});

it('grades a reading after a pause, while the field still has focus', async () => {
  await renderRunScreen([FRIDGE_ITEM]);

  fireEvent.changeText(getInput(label), '9');

  expect(await screen.findByText(/Fail: outside/)).toBeOnTheScreen();
});
