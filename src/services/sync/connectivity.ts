import type { NetworkMonitor, Unsubscribe } from '../../adapters/types';

export interface Connectivity {
  isOnline(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}

/** Shares one subscription to `network` among any number of listeners. */
export function createConnectivity(network: NetworkMonitor, serverUrl: string): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;
  let unsubscribeFromNetwork: Unsubscribe | null = null;

  function handleChange(isNowOnline: boolean): void {
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener());
    }
  }

  return {
    isOnline: () => isOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      unsubscribeFromNetwork ??= network.subscribe(serverUrl, handleChange);
      return () => {
        listeners.delete(onChange);
        if (listeners.size === 0) {
          unsubscribeFromNetwork?.();
          unsubscribeFromNetwork = null;
        }
      };
    },
  };
}
