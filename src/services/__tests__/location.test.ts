import { createDeviceAdapters } from '../../../dev/standIns/deviceAdapters';
import {
  createPosition,
  createSimulatedDevice,
  type DeviceChanges,
} from '../../../dev/standIns/simulatedDevice';
import { FIX_TIMEOUT_MS, type LocationSearch, MAX_FIX_AGE_MS, watchLocationFix } from '../location';

function startSearch(changes: DeviceChanges = {}) {
  const device = createSimulatedDevice(changes);
  const results: LocationSearch[] = [];
  const unsubscribe = watchLocationFix(createDeviceAdapters(device), search => {
    results.push(search);
  });
  jest.advanceTimersByTime(0);
  return { device, unsubscribe, results, getStatus: () => results.at(-1)?.status };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

const CACHED_POSITION = { ...createPosition(10), ageMs: 3 * 3_600_000 };

it('ignores a cached fix', () => {
  expect(startSearch({ position: CACHED_POSITION }).results).toEqual([{ status: 'locating' }]);
});

it('reports the fresh fix that follows a cached one', () => {
  const { device, results } = startSearch({ position: CACHED_POSITION });

  device.update({ position: createPosition(500) });

  expect(results.at(-1)).toEqual({
    status: 'fixed',
    locationFix: { ...createPosition(500), mocked: false },
  });
});

it.each([
  [100, 'fixed'],
  [101, 'locating'],
])('with an accuracy of %d m reports %s', (accuracyM, expected) => {
  expect(startSearch({ position: createPosition(10, accuracyM) }).getStatus()).toBe(expected);
});

it('reports no_fix after the timeout', () => {
  const { getStatus } = startSearch({ position: createPosition(10, 150) });

  jest.advanceTimersByTime(FIX_TIMEOUT_MS);

  expect(getStatus()).toBe('no_fix');
});

it('reports a fix that arrives after the timeout', () => {
  const { device, getStatus } = startSearch({ position: null });
  jest.advanceTimersByTime(FIX_TIMEOUT_MS);

  device.update({ position: createPosition(10) });

  expect(getStatus()).toBe('fixed');
});

it('searches again when the last fix expires', () => {
  const { device, getStatus } = startSearch();
  device.update({ position: null });

  jest.advanceTimersByTime(MAX_FIX_AGE_MS);

  expect(getStatus()).toBe('locating');
});

it('keeps searching after a transient failure', () => {
  expect(startSearch({ locationFailure: 'unavailable' }).getStatus()).toBe('locating');
});

it('leaves no timer after unsubscribing', () => {
  startSearch().unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
