import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createPosition, type DeviceChanges } from '../../../../dev/standIns/simulatedDevice';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createTestAdapters } from '../../../../dev/testing/testAdapters';
import { MAX_FIX_AGE_MS } from '../../../services/location';
import { RuntimeContext } from '../../app/useRuntime';
import { useOptionalLocationFix } from '../useOptionalLocationFix';

async function renderSubject(deviceChanges: DeviceChanges = {}) {
  const onMount = jest.fn();
  function Subject() {
    const getLocationFix = useOptionalLocationFix();
    useEffect(() => onMount(getLocationFix), [getLocationFix]);
    return null;
  }
  const { device } = await renderScreen(Subject, { device: deviceChanges });
  return { device, getLocationFix: onMount.mock.calls[0][0] };
}

afterEach(() => jest.useRealTimers());

it('returns the latest fix', async () => {
  const { getLocationFix } = await renderSubject();

  await waitFor(() => expect(getLocationFix()).toMatchObject(createPosition(40)));
});

it('returns null once the latest fix has expired', async () => {
  const { device, getLocationFix } = await renderSubject();
  await waitFor(() => expect(getLocationFix()).not.toBeNull());

  device.update({ position: null, clockOffsetMs: MAX_FIX_AGE_MS });

  expect(getLocationFix()).toBeNull();
});

it('stays fresh on a stationary phone whose provider reports only once', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  function watch(onReading) {
    onReading({ ...createPosition(40), mocked: false, timestampMs: Date.now() });
    return () => {};
  }
  const runtime = { adapters: { ...createTestAdapters(), location: { watch } } };
  const { result } = renderHook(() => useOptionalLocationFix(), {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await act(async () => {});

  jest.advanceTimersByTime(2 * MAX_FIX_AGE_MS);

  expect(result.current()).not.toBeNull();
});

it('does not request the permission', async () => {
  const { device } = await renderSubject({ permissions: { location: 'requestable' } });

  expect(device.getState().permissions.location).toBe('requestable');
});
