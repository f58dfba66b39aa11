import type { LinkSource } from '../../src/adapters/types';
import { subscribeToDeviceEvent } from './deviceEvents';
import type { SimulatedDevice } from './simulatedDevice';

export function createLinkSource(device: SimulatedDevice): LinkSource {
  return {
    onOpen: listener => subscribeToDeviceEvent(device, 'openedLink', listener),
  };
}
