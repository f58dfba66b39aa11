import { act, renderHook } from '@testing-library/react-native';
import { DOUBLE_TAP_MS, useDoubleTapGuard } from '../useDoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderNewlyShownControl() {
  const { result, rerender } = renderHook(useDoubleTapGuard, { initialProps: false });
  rerender(true);
  return result;
}

it('guards a control that has just appeared', () => {
  expect(renderNewlyShownControl().current).toBe(true);
});

it('releases the control once a second tap can no longer arrive', () => {
  const result = renderNewlyShownControl();

  act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));

  expect(result.current).toBe(false);
});

it.each([true, false])('returns guardsFirstRender (%s) on the first render', guardsFirstRender => {
  const { result } = renderHook(() => useDoubleTapGuard(true, guardsFirstRender));

  expect(result.current).toBe(guardsFirstRender);
});
