import type { ApiClient } from '../../api/client';
import { createRealtimeSocket } from '../socket';

let abortController: AbortController;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  abortController = new AbortController();
});

afterEach(() => jest.useRealTimers());

describe('createRealtimeSocket', () => {
  async function connectSocket() {
    const connections: (WebSocket & { openedAtS: number })[] = [];
    const apiClient = {
      serverUrl: 'https://shiftproof.test',
      getAccessToken: async () => `token-${connections.length}`,
    } as ApiClient;
    const onEvent = jest.fn();
    const socket = createRealtimeSocket({
      apiClient,
      onEvent,
      signal: abortController.signal,
      onSyncNeeded: () => void socket.connect(),
      openSocket(url) {
        connections.push({ url, close: jest.fn(), openedAtS: Date.now() / 1000 } as never);
        return connections.at(-1)!;
      },
    });
    await socket.connect();
    async function closeAndReconnect(code: number) {
      connections.at(-1)?.onclose?.({ code } as CloseEvent);
      await jest.advanceTimersToNextTimerAsync();
    }
    return { connections, onEvent, closeAndReconnect };
  }

  it('reconnects with backoff', async () => {
    const { connections, closeAndReconnect } = await connectSocket();

    for (let index = 0; index < 5; index += 1) {
      await closeAndReconnect(1006);
    }

    expect(connections.map(({ openedAtS }) => openedAtS)).toEqual([0, 1, 6, 21, 81, 141]);
  });

  it('reconnects with the new token after the old one expires', async () => {
    const { connections, closeAndReconnect } = await connectSocket();

    await closeAndReconnect(4401);

    expect(connections[1].url).toBe('wss://shiftproof.test/ws?token=token-1');
  });

  it('ignores a message that is not an event', async () => {
    const { connections, onEvent } = await connectSocket();

    connections[0].onmessage?.({ data: '<html>' } as MessageEvent);

    expect(onEvent).not.toHaveBeenCalled();
  });

  it('closes on abort', async () => {
    const { connections } = await connectSocket();

    abortController.abort();

    expect(connections[0].close).toHaveBeenCalled();
  });
});
