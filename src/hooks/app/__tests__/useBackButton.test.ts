import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useBackButton } from '../useBackButton';

function renderBackButton() {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onPress = jest.fn();
  const { rerender } = renderHook(isEnabled => useBackButton(onPress, isEnabled), {
    initialProps: true,
  });
  return { onPress, setEnabled: rerender, pressBack: addListener.mock.lastCall[1] };
}

it('consumes a press while it is enabled', () => {
  const { pressBack } = renderBackButton();

  expect(pressBack()).toBe(true);
});

it('calls onPress while it is enabled', () => {
  const { onPress, pressBack } = renderBackButton();

  pressBack();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('leaves a press to the navigator while it is disabled', () => {
  const { pressBack, setEnabled } = renderBackButton();

  setEnabled(false);

  expect(pressBack()).toBe(false);
});

it('does not call onPress while it is disabled', () => {
  const { onPress, pressBack, setEnabled } = renderBackButton();

  setEnabled(false);

  pressBack();

  expect(onPress).not.toHaveBeenCalled();
});
