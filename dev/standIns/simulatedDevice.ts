import type {
  LocationFailure,
  NotificationTarget,
  PermissionName,
  PermissionStatus,
  PushAlert,
  Reminder,
  Scan,
  OnShiftNotice,
  Unsubscribe,
} from '../../src/adapters/types';

export interface SimulatedPosition {
  lat: number;
  lng: number;
  accuracyM: number;
  mocked?: boolean;
  ageMs?: number;
}

/** The outside world, as the stand-ins report it. */
export interface DeviceState {
  isOnline: boolean;
  /** Null means that no fix arrives. */
  position: SimulatedPosition | null;
  locationFailure: LocationFailure | null;
  /** A request grants a `requestable` permission. With `unanswered`, it never settles. */
  permissions: Record<PermissionName, PermissionStatus | 'unanswered'>;
  /** The code in front of the camera. */
  nextScan: Scan | null;
  camera: 'working' | 'cancelled' | 'broken';
  clockOffsetMs: number;
  timeZone: string;
  uses24HourClock: boolean;
  settingsOpenCount: number;
  pushRegistration: 'working' | 'failing';
  /** The notification tray, oldest first. */
  alerts: PushAlert[];
  reminders: Reminder[];
  onShiftNotice: OnShiftNotice | null;
  /** A tap on an alert that the app has not received yet. */
  tappedTarget: NotificationTarget | null;
  /** A tapped link that the app has not received yet. */
  openedLink: string | null;
  /** Whether the preview shows a new alert over the top of the screen. */
  showsBanners: boolean;
}

export type DeviceChanges = Partial<Omit<DeviceState, 'permissions'>> & {
  permissions?: Partial<DeviceState['permissions']>;
};

export interface SimulatedDevice {
  getState(): DeviceState;
  update(changes: DeviceChanges): void;
  subscribe(listener: () => void): Unsubscribe;
}

export const DEFAULT_SITE_CENTRE = { lat: 51.5, lng: -0.12 };

const METRES_PER_DEGREE_OF_LATITUDE = 111_195.08;

/** Returns the position `distanceM` north of `centre`. */
export function createPosition(
  distanceM: number,
  accuracyM = 10,
  centre = DEFAULT_SITE_CENTRE,
): SimulatedPosition {
  return {
    lat: centre.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
    lng: centre.lng,
    accuracyM,
  };
}

const DEFAULT_STATE: DeviceState = {
  isOnline: true,
  position: createPosition(40),
  locationFailure: null,
  permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
  nextScan: null,
  camera: 'working',
  clockOffsetMs: 0,
  timeZone: 'Europe/London',
  uses24HourClock: true,
  settingsOpenCount: 0,
  pushRegistration: 'working',
  alerts: [],
  reminders: [],
  onShiftNotice: null,
  tappedTarget: null,
  openedLink: null,
  showsBanners: true,
};

function mergeChanges(state: DeviceState, changes: DeviceChanges): DeviceState {
  return { ...state, ...changes, permissions: { ...state.permissions, ...changes.permissions } };
}

export function createSimulatedDevice(initialChanges: DeviceChanges = {}): SimulatedDevice {
  let state = mergeChanges(DEFAULT_STATE, initialChanges);
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    update(changes) {
      state = mergeChanges(state, changes);
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
