import { createSimulatedDevice, type SimulatedDevice } from '../standIns/simulatedDevice';

const STORAGE_KEY = 'preview.device';

/** Keeps the state in localStorage, which the control panel and the app's frame share. */
export function createBrowserDevice(): SimulatedDevice {
  const device = createSimulatedDevice(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  device.subscribe(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(device.getState())));
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY && event.newValue) {
      device.update(JSON.parse(event.newValue));
    }
  });
  return device;
}
