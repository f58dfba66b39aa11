import { type ReactElement, useSyncExternalStore } from 'react';
import type { PermissionName } from '../../src/adapters/types';
import {
  createPosition,
  type DeviceChanges,
  type DeviceState,
  type SimulatedDevice,
} from '../standIns/simulatedDevice';

interface SettingProps {
  label: string;
  device: SimulatedDevice;
  /** What each choice changes on the device. */
  choices: Record<string, DeviceChanges>;
}

const HOUR_MS = 3_600_000;
const PERMISSION_STATUSES = ['granted', 'requestable', 'blocked', 'approximate', 'unanswered'];

function createPermissionChoices(name: PermissionName): SettingProps['choices'] {
  return Object.fromEntries(
    PERMISSION_STATUSES.map(status => [status, { permissions: { [name]: status } }]),
  );
}

const SETTINGS: Record<string, SettingProps['choices']> = {
  Connection: { Online: { isOnline: true }, 'Airplane mode': { isOnline: false } },
  Position: {
    '40 m from Canal Street': { position: createPosition(40), locationFailure: null },
    '500 m from Canal Street': { position: createPosition(500), locationFailure: null },
    'Weak signal': { position: createPosition(40, 250), locationFailure: null },
    'Mock location': { position: { ...createPosition(40), mocked: true }, locationFailure: null },
    'Location switched off': { position: null, locationFailure: 'services_disabled' },
  },
  'Location permission': createPermissionChoices('location'),
  'Camera permission': createPermissionChoices('camera'),
  'Notification permission': createPermissionChoices('notifications'),
  'Push registration': {
    Working: { pushRegistration: 'working' },
    Failing: { pushRegistration: 'failing' },
  },
  Camera: { Working: { camera: 'working' }, Broken: { camera: 'broken' } },
  Clock: {
    Correct: { clockOffsetMs: 0 },
    '1 hour slow': { clockOffsetMs: -HOUR_MS },
    '8 hours ahead': { clockOffsetMs: 8 * HOUR_MS },
    '17 hours ahead': { clockOffsetMs: 17 * HOUR_MS },
  },
};

function isApplied(state: DeviceState, changes: DeviceChanges): boolean {
  const permissions = { ...state.permissions, ...changes.permissions };
  return JSON.stringify({ ...state, ...changes, permissions }) === JSON.stringify(state);
}

function Setting({ label, device, choices }: SettingProps): ReactElement {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const selected = Object.entries(choices).find(([, changes]) => isApplied(state, changes));
  return (
    <label style={ROW_STYLE}>
      {label}
      <select
        value={selected?.[0]}
        onChange={event => device.update(choices[event.target.value] ?? {})}
      >
        {Object.keys(choices).map(choice => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}

export function DevicePanel({ device }: Pick<SettingProps, 'device'>): ReactElement {
  return (
    <>
      {Object.entries(SETTINGS).map(([label, choices]) => (
        <Setting key={label} label={label} device={device} choices={choices} />
      ))}
      <label style={ROW_STYLE}>
        Next scan
        <input
          defaultValue={device.getState().nextScan?.value}
          onBlur={({ target: { value } }) =>
            device.update({ nextScan: value ? { value, format: 'qr' } : null })
          }
        />
      </label>
    </>
  );
}

const ROW_STYLE = { display: 'flex', justifyContent: 'space-between', gap: 12 };
