import type { Unsubscribe } from '../../src/adapters/types';
import type { DeviceState, SimulatedDevice } from './simulatedDevice';

/** Passes each value of `key` to `listener` once, starting with one that is already waiting. */
export function subscribeToDeviceEvent<Key extends 'openedLink' | 'tappedTarget'>(
  device: SimulatedDevice,
  key: Key,
  listener: (value: NonNullable<DeviceState[Key]>) => void,
): Unsubscribe {
  function deliverEvent(): void {
    const value = device.getState()[key];
    if (value) {
      device.update({ [key]: null });
      listener(value);
    }
  }
  deliverEvent();
  return device.subscribe(deliverEvent);
}
