import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { createLocationProvider } from '../location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const POSITION = { coords: { latitude: 51.5, longitude: -0.12, accuracy: 8 }, timestamp: 5000 };
const READING = { lat: 51.5, lng: -0.12, accuracyM: 8, mocked: false, timestampMs: 5000 };

function startWatch(provider = createLocationProvider()) {
  const onReading = jest.fn();
  const onFailure = jest.fn();
  const unsubscribe = provider.watch(onReading, onFailure);
  const [emitPosition, emitError] = Geolocation.watchPosition.mock.lastCall;
  return { onReading, onFailure, unsubscribe, emitPosition, emitError };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it.each([{ enableHighAccuracy: true }, { distanceFilter: 0 }])('watches with %j', option => {
  startWatch();

  expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject(option);
});

it.each([true, false])('reports a position whose mocked flag is %s', mocked => {
  const { emitPosition, onReading } = startWatch();

  emitPosition({ ...POSITION, mocked });

  expect(onReading).toHaveBeenCalledWith({ ...READING, mocked });
});

it('ignores a position with a negative accuracy', () => {
  const { emitPosition, onReading } = startWatch();

  emitPosition({ ...POSITION, coords: { ...POSITION.coords, accuracy: -1 } });

  expect(onReading).not.toHaveBeenCalled();
});

it('reports a network fix on Android', () => {
  const { onReading } = startWatch();

  Geolocation.getCurrentPosition.mock.lastCall[0](POSITION);

  expect(onReading).toHaveBeenCalledWith(READING);
});

it('reports no network fix after unsubscribing', () => {
  const { onReading, unsubscribe } = startWatch();

  unsubscribe();
  Geolocation.getCurrentPosition.mock.lastCall[0](POSITION);

  expect(onReading).not.toHaveBeenCalled();
});

it.each([
  [1, 'User denied access to location services.', 'permission_denied'],
  [2, 'No location provider available.', 'services_disabled'],
  [2, 'Unable to retrieve location.', 'unavailable'],
])('reports error %i "%s" as %s', (code, message, expectedFailure) => {
  const { emitError, onFailure } = startWatch();

  emitError({ code, message });

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});

it('keeps watching while another subscriber remains', () => {
  const provider = createLocationProvider();
  const firstWatch = startWatch(provider);
  startWatch(provider);
  Geolocation.clearWatch.mockClear();

  firstWatch.unsubscribe();

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

it('stops watching when the last subscriber leaves', () => {
  startWatch().unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
