import { Platform } from 'react-native';
import * as library from 'react-native-permissions';
import { permissions } from '../permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, CAMERA } = library.PERMISSIONS.ANDROID;

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'requestable'],
    ['blocked', 'blocked', 'blocked'],
  ])('reports fine %s with coarse %s as %s', async (fineStatus, coarseStatus, expectedStatus) => {
    library.requestMultiple.mockResolvedValueOnce({
      [ACCESS_FINE_LOCATION]: fineStatus,
      [ACCESS_COARSE_LOCATION]: coarseStatus,
    });

    expect(await permissions.request('location')).toBe(expectedStatus);
  });

  it('checks location without prompting', async () => {
    await permissions.check('location');

    expect(library.requestMultiple).not.toHaveBeenCalled();
  });

  it("requests Android's camera permission", async () => {
    await permissions.request('camera');

    expect(library.request).toHaveBeenCalledWith(CAMERA);
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('reports reduced accuracy as approximate', async () => {
    library.checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await permissions.check('location')).toBe('approximate');
  });

  it('does not read the accuracy of a blocked location permission', async () => {
    library.check.mockResolvedValueOnce('blocked');

    await permissions.check('location');

    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  it('reports provisional notifications as granted', async () => {
    library.checkNotifications.mockResolvedValueOnce({ status: 'limited', settings: {} });

    expect(await permissions.check('notifications')).toBe('granted');
  });
});
