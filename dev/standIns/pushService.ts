import type { PushAlert, PushService } from '../../src/adapters/types';
import { createEmitter } from '../../src/utils/emitter';
import { subscribeToDeviceEvent } from './deviceEvents';
import type { SimulatedDevice } from './simulatedDevice';

export const SIMULATED_PUSH_TOKEN = 'simulated-installation';

/** Puts `alert` in the tray, in place of any with the same id. Returns false if it is blocked. */
function postAlert(device: SimulatedDevice, alert: PushAlert): boolean {
  const { alerts, permissions } = device.getState();
  if (permissions.notifications !== 'granted') {
    return false;
  }
  device.update({ alerts: [...alerts.filter(other => other.id !== alert.id), alert] });
  return true;
}

/** Taps an alert in the tray. If the app is closed, it receives the tap when it starts. */
export function tapAlert(device: SimulatedDevice, alert: PushAlert): void {
  const alerts = device.getState().alerts.filter(other => other.id !== alert.id);
  device.update({ alerts, tappedTarget: alert.target });
}

/** Moves the reminders whose time has come, by the simulated clock, to the tray. */
export function fireDueReminders(device: SimulatedDevice): void {
  const { reminders, clockOffsetMs } = device.getState();
  const dueReminders = reminders.filter(
    ({ timestampMs }) => timestampMs <= Date.now() + clockOffsetMs,
  );
  if (dueReminders.length > 0) {
    device.update({ reminders: reminders.filter(reminder => !dueReminders.includes(reminder)) });
    dueReminders.forEach(reminder => postAlert(device, reminder));
  }
}

/** Keeps its whole state on `device`, where tests and the preview read and script it. */
export function createPushService(device: SimulatedDevice): PushService {
  const tokens = createEmitter<string>();
  return {
    async register() {
      if (device.getState().pushRegistration === 'failing') {
        throw new Error('simulated pushRegistration is failing');
      }
      tokens.emit(SIMULATED_PUSH_TOKEN);
    },
    onToken: tokens.subscribe,
    onOpen: listener => subscribeToDeviceEvent(device, 'tappedTarget', listener),
    onShiftServiceStart: () => () => undefined,
    showAlert: async alert => postAlert(device, alert),
    async replaceReminders(reminders) {
      fireDueReminders(device);
      device.update({ reminders });
    },
    async setOnShiftNotice(onShiftNotice) {
      if (onShiftNotice?.startedAtMs !== device.getState().onShiftNotice?.startedAtMs) {
        device.update({ onShiftNotice });
      }
    },
    clear: async () => device.update({ alerts: [], reminders: [], onShiftNotice: null }),
  };
}
