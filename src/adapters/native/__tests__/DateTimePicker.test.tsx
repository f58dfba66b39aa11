import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

function renderPicker(mode, value) {
  const onConfirm = jest.fn();
  render(
    <DateTimePicker
      visible
      label="Due"
      mode={mode}
      value={value}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return { onConfirm, modalProps: DateTimePickerModal.mock.lastCall[0] };
}

it('opens a date at local noon, which daylight saving never skips', () => {
  expect(renderPicker('date', '2027-03-28').modalProps.date).toEqual(new Date(2027, 2, 28, 12));
});

it('opens a time on a fixed day without an offset change', () => {
  expect(renderPicker('time', '02:30').modalProps.date).toEqual(new Date(2001, 0, 10, 2, 30));
});

it.each([
  ['date', '2027-03-01', '2027-03-28'],
  ['time', '09:00', '23:05'],
])('confirms the local %s as a wall-clock string', (mode, value, expectedValue) => {
  const { modalProps, onConfirm } = renderPicker(mode, value);

  modalProps.onConfirm(new Date(2027, 2, 28, 23, 5));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});
