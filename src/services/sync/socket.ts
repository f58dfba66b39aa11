import { RECONNECT_DELAYS_MS } from '../../config/sync';
import type { Schemas } from '../../types/api';
import type { ApiClient } from '../api/client';
import { getBackoffDelayMs } from './scheduler';

export type RealtimeEvent = Schemas['RealtimeEvent'];
export type OpenSocket = (url: string) => WebSocket;

interface SocketOptions {
  apiClient: ApiClient;
  openSocket: OpenSocket;
  signal: AbortSignal;
  onEvent(event: RealtimeEvent): void;
  /** Called when events may have been missed. The cycle that follows must call `connect`. */
  onSyncNeeded(): void;
}

export interface RealtimeSocket {
  /** Call it after a cycle, whose requests refresh an expired token. During backoff it does nothing. */
  connect(): Promise<void>;
  /** Closes the socket and clears the backoff, so that the next `connect` opens a new one. */
  disconnect(): void;
}

const TOKEN_EXPIRED_CLOSE_CODE = 4401;

function parseEvent(data: unknown): RealtimeEvent | null {
  try {
    const event = JSON.parse(String(data)) as RealtimeEvent;
    return typeof event.orgId === 'string' ? event : null;
  } catch {
    // An event is only a hint to pull, so a message that is not one loses nothing.
    return null;
  }
}

/** Where a network blocks WebSockets, each reconnection attempt still syncs, which acts as polling. */
export function createRealtimeSocket(options: SocketOptions): RealtimeSocket {
  const { apiClient, signal } = options;
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnect(): void {
    socket = null;
    reconnectTimer = setTimeout(
      () => {
        reconnectTimer = undefined;
        options.onSyncNeeded();
      },
      getBackoffDelayMs(RECONNECT_DELAYS_MS, failureCount),
    );
    failureCount += 1;
  }

  async function connect(): Promise<void> {
    const token = await apiClient.getAccessToken();
    if (socket || reconnectTimer !== undefined || signal.aborted) {
      return;
    }
    const baseUrl = apiClient.serverUrl.replace(/^http/i, 'ws').replace(/\/$/, '');
    socket = options.openSocket(`${baseUrl}/ws?token=${encodeURIComponent(token)}`);
    socket.onopen = () => options.onSyncNeeded();
    socket.onmessage = ({ data }) => {
      const event = parseEvent(data);
      if (event) {
        failureCount = 0;
        options.onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      if (code === TOKEN_EXPIRED_CLOSE_CODE) {
        failureCount = 0;
      }
      scheduleReconnect();
    };
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
    failureCount = 0;
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  signal.addEventListener('abort', disconnect);
  return { connect, disconnect };
}
