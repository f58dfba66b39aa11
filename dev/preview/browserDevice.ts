import { createSimulatedDevice, type SimulatedDevice } from '../standIns/simulatedDevice';

const STORAGE_KEY = 'preview.device';

/** Keeps the state in localStorage, which the control panel and the app's frame share. */
export function createBrowserDevice(): SimulatedDevice {
  const device = createSimulatedDevice(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  // Writing a received state back would overwrite the other window's later change.
  let sharedJson: string | null = null;
  device.subscribe(() => {
    const json = JSON.stringify(device.getState());
    if (json !== sharedJson) {
      sharedJson = json;
      localStorage.setItem(STORAGE_KEY, json);
    }
  });
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY && event.newValue) {
      sharedJson = event.newValue;
      device.update(JSON.parse(event.newValue));
    }
  });
  return device;
}
