import type {
  Adapters,
  LocationProvider,
  NetworkMonitor,
  PermissionGateway,
  TimeProvider,
} from '../../src/adapters/types';
import { createCodeScanner } from './CodeScanner';
import { DateTimePicker } from './DateTimePicker';
import { createLinkSource } from './links';
import { createPushService } from './pushService';
import type { SimulatedDevice } from './simulatedDevice';

function createTimeProvider(device: SimulatedDevice): TimeProvider {
  return {
    now: () => new Date(Date.now() + device.getState().clockOffsetMs),
    getTimeZone: () => device.getState().timeZone,
    uses24HourClock: () => device.getState().uses24HourClock,
  };
}

const READING_INTERVAL_MS = 2000;

function createLocationProvider(device: SimulatedDevice): LocationProvider {
  return {
    watch(onReading, onFailure) {
      function report(): void {
        const { position, locationFailure, clockOffsetMs } = device.getState();
        if (locationFailure) {
          onFailure(locationFailure);
        } else if (position) {
          const { ageMs = 0, mocked = false, ...coordinates } = position;
          onReading({ ...coordinates, mocked, timestampMs: Date.now() + clockOffsetMs - ageMs });
        }
      }
      const firstTimer = setTimeout(report, 0);
      const repeatTimer = setInterval(report, READING_INTERVAL_MS);
      const unsubscribe = device.subscribe(report);
      return () => {
        clearTimeout(firstTimer);
        clearInterval(repeatTimer);
        unsubscribe();
      };
    },
  };
}

function createPermissionGateway(device: SimulatedDevice): PermissionGateway {
  return {
    async check(name) {
      const status = device.getState().permissions[name];
      return status === 'unanswered' ? 'requestable' : status;
    },
    async request(name) {
      const status = device.getState().permissions[name];
      if (status === 'unanswered') {
        return new Promise(() => undefined);
      }
      if (status !== 'requestable') {
        return status;
      }
      device.update({ permissions: { [name]: 'granted' } });
      return 'granted';
    },
    async openSettings() {
      device.update({ settingsOpenCount: device.getState().settingsOpenCount + 1 });
    },
  };
}

function createNetworkMonitor(device: SimulatedDevice): NetworkMonitor {
  return {
    subscribe(_serverUrl, onChange) {
      let { isOnline } = device.getState();
      onChange(isOnline);
      return device.subscribe(() => {
        if (device.getState().isOnline !== isOnline) {
          isOnline = !isOnline;
          onChange(isOnline);
        }
      });
    },
  };
}

type DeviceAdapters = Omit<
  Adapters,
  | 'openSqlDriver'
  | 'tokenStore'
  | 'signedOutTokenStore'
  | 'browser'
  | 'camera'
  | 'files'
  | 'documentPicker'
  | 'shareSheet'
>;

/** The stand-ins that the preview and Jest share. */
export function createDeviceAdapters(device: SimulatedDevice): DeviceAdapters {
  return {
    timeProvider: createTimeProvider(device),
    location: createLocationProvider(device),
    permissions: createPermissionGateway(device),
    network: createNetworkMonitor(device),
    push: createPushService(device),
    links: createLinkSource(device),
    CodeScanner: createCodeScanner(device),
    DateTimePicker,
  };
}
