import type { SimulatedDevice } from '../standIns/simulatedDevice';

/** Fails the app's requests and sockets while the device is offline. The page can still reload. */
export function installAirplaneMode(device: SimulatedDevice): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (device.getState().isOnline) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')), 0);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      // Metro's own sockets stay open.
      if (!new URL(url).pathname.endsWith('/ws')) {
        return;
      }
      const closeIfOffline = (): void => {
        if (!device.getState().isOnline) {
          this.close();
        }
      };
      this.addEventListener('close', device.subscribe(closeIfOffline));
      closeIfOffline();
    }
  };
}
