import type { LinkSource } from '../../src/adapters/types';
import type { SimulatedDevice } from './simulatedDevice';

export function createLinkSource(device: SimulatedDevice): LinkSource {
  return {
    onOpen(listener) {
      function reportLink(): void {
        const { openedLink } = device.getState();
        if (openedLink) {
          device.update({ openedLink: null });
          listener(openedLink);
        }
      }
      reportLink();
      return device.subscribe(reportLink);
    },
  };
}
