import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationFailure, LocationProvider, LocationReading } from '../types';

interface Subscriber {
  onReading: (reading: LocationReading) => void;
  onFailure: (failure: LocationFailure) => void;
}

/** Both platforms send `mocked`, which the library's types omit. */
type Position = GeolocationResponse & { mocked?: boolean };

const PERMISSION_DENIED_CODE = 1;
// Android reports "location is switched off" under the same code as a lost signal.
const NO_PROVIDER_MESSAGE = 'No location provider available.';
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 };
const NETWORK_FIX_OPTIONS = { enableHighAccuracy: false, maximumAge: 10_000, timeout: 20_000 };

function classifyError({ code, message }: GeolocationError): LocationFailure {
  if (code === PERMISSION_DENIED_CODE) {
    return 'permission_denied';
  }
  return message === NO_PROVIDER_MESSAGE ? 'services_disabled' : 'unavailable';
}

/** Subscribers share one watcher, because the library reuses the ids of concurrent watchers. */
export function createLocationProvider(): LocationProvider {
  const subscribers = new Set<Subscriber>();
  let watchId: number | null = null;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  function publishPosition({ coords, timestamp, mocked = false }: Position): void {
    // Core Location marks invalid coordinates with a negative accuracy.
    if (coords.accuracy < 0) {
      return;
    }
    const reading = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      mocked,
      timestampMs: timestamp,
    };
    subscribers.forEach(subscriber => subscriber.onReading(reading));
  }

  function publishError(error: GeolocationError): void {
    subscribers.forEach(subscriber => subscriber.onFailure(classifyError(error)));
  }

  function stopWatcher(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  // The library reports a disabled provider only at the start, so each subscriber needs a restart.
  function restartWatcher(): void {
    stopWatcher();
    watchId = Geolocation.watchPosition(publishPosition, publishError, WATCH_OPTIONS);
    if (Platform.OS === 'android') {
      // High accuracy is GPS only, which often has no signal indoors. A failure of this extra
      // request is not reported, since the watcher may still succeed.
      Geolocation.getCurrentPosition(publishPosition, () => undefined, NETWORK_FIX_OPTIONS);
    }
  }

  return {
    watch(onReading, onFailure) {
      const subscriber = { onReading, onFailure };
      subscribers.add(subscriber);
      restartWatcher();
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          stopWatcher();
        }
      };
    },
  };
}
