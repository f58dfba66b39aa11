import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionGateway, PermissionName, PermissionStatus } from '../types';

/** The library's calls for one purpose: to read a status, or to prompt for it. */
interface StatusSource {
  getOne: typeof check;
  getMultiple: typeof checkMultiple;
  getNotifications: typeof checkNotifications;
}

const CHECK_SOURCE: StatusSource = {
  getOne: check,
  getMultiple: checkMultiple,
  getNotifications: checkNotifications,
};

const REQUEST_SOURCE: StatusSource = {
  getOne: request,
  getMultiple: requestMultiple,
  getNotifications: () => requestNotifications(['alert', 'badge', 'sound']),
};

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

function getCameraPermission(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

async function getAndroidLocationStatus(source: StatusSource): Promise<PermissionStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  // Android 12 ignores a request for fine location that does not include coarse.
  const statuses = await source.getMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const fineStatus = statuses[ACCESS_FINE_LOCATION];
  const isCoarseOnly = fineStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isCoarseOnly ? 'approximate' : STATUSES[fineStatus];
}

async function getIosLocationStatus(source: StatusSource): Promise<PermissionStatus> {
  const status = STATUSES[await source.getOne(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)];
  // checkLocationAccuracy rejects unless location is granted.
  const isReduced = status === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return isReduced ? 'approximate' : status;
}

async function getStatus(name: PermissionName, source: StatusSource): Promise<PermissionStatus> {
  switch (name) {
    case 'camera':
      return STATUSES[await source.getOne(getCameraPermission())];
    case 'notifications':
      return STATUSES[(await source.getNotifications()).status];
    case 'location':
      return Platform.OS === 'ios'
        ? getIosLocationStatus(source)
        : getAndroidLocationStatus(source);
  }
}

export const permissions: PermissionGateway = {
  check: name => getStatus(name, CHECK_SOURCE),
  request: name => getStatus(name, REQUEST_SOURCE),
  openSettings: () => openSettings('application'),
};
