import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date(2027, 2, 28, 23, 5);

function renderPicker(mode = 'date', value = '2027-03-01') {
  const props = { label: 'Due', mode, value, onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker visible {...props} />);
  return props;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('opens a date at local noon, which daylight saving never skips', () => {
    renderPicker('date', '2027-03-28');

    expect(getDialogOptions().value).toEqual(new Date(2027, 2, 28, 12));
  });

  it('opens a time on a fixed day without an offset change', () => {
    renderPicker('time', '02:30');

    expect(getDialogOptions().value).toEqual(new Date(2001, 0, 10, 2, 30));
  });

  it.each([
    ['date', '2027-03-01', '2027-03-28'],
    ['time', '09:00', '23:05'],
  ])('confirms the local %s as a wall-clock string', (mode, value, expectedValue) => {
    const { onConfirm } = renderPicker(mode, value);

    getDialogOptions().onValueChange({}, CHOSEN_DATE);

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it('cancels when the dialog is dismissed', () => {
    const { onCancel } = renderPicker();

    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });

  it('does not reset the open dialog when the form renders again', () => {
    const props = renderPicker();

    screen.rerender(<DateTimePicker visible {...props} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    renderPicker('time', '09:00');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.useFakeTimers();
  });
  afterEach(() => jest.useRealTimers());

  it('confirms the chosen date with Done', () => {
    const { onConfirm } = renderPicker();

    act(() => SystemPicker.mock.lastCall[0].onValueChange({}, CHOSEN_DATE));
    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
  });

  it('does not pass the deprecated onChange to the system picker', () => {
    renderPicker();

    expect(SystemPicker.mock.lastCall[0]).not.toHaveProperty('onChange');
  });
});
