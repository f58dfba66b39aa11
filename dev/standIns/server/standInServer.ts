import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { StandInApi, type StandInRequest, type StandInResponse } from './routes';

/** `drop` closes the connection unanswered, and `hang` leaves it open until the client gives up. */
type FaultResult = StandInResponse | 'drop' | 'hang';

/** Decides what the client receives. `handle` runs the real route and returns its response. */
export type Fault = (
  request: StandInRequest,
  handle: () => StandInResponse,
) => FaultResult | Promise<FaultResult>;

export interface StandInServer {
  url: string;
  api: StandInApi;
  requests: StandInRequest[];
  /** Applies `fault` to every request for `path`, or to all for `*`, until faults are cleared. */
  injectFault(path: string, fault: Fault): void;
  clearFaults(): void;
  close(): Promise<void>;
}

export function createCaptivePortalPage(status: number): StandInResponse {
  return { status, body: '<html><body>Accept the terms to use this network</body></html>' };
}

async function readRequest(message: IncomingMessage): Promise<StandInRequest> {
  const [path = '', search] = (message.url ?? '').split('?');
  const accessToken = message.headers.authorization?.replace('Bearer ', '') ?? '';
  return { path, query: new URLSearchParams(search), accessToken, body: await text(message) };
}

function writeResult(response: ServerResponse, result: FaultResult): void {
  if (result === 'drop') {
    response.destroy();
  } else if (result !== 'hang') {
    const isHtml = typeof result.body === 'string';
    response.writeHead(result.status, {
      'Content-Type': isHtml ? 'text/html' : 'application/json',
    });
    response.end(isHtml ? result.body : JSON.stringify(result.body));
  }
}

/** Starts an in-memory auth, sync and media server on a free loopback port. */
export async function startStandInServer(): Promise<StandInServer> {
  const api = new StandInApi();
  const requests: StandInRequest[] = [];
  const faults = new Map<string, Fault>();

  const server = createServer(async (message, response) => {
    // Reading fails only when the client has aborted its request.
    const request = await readRequest(message).catch(() => null);
    if (request) {
      requests.push(request);
      const fault = faults.get(request.path) ?? faults.get('*');
      const handle = (): StandInResponse => api.handle(request);
      writeResult(response, fault ? await fault(request, handle) : handle());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    api,
    requests,
    injectFault: (path, fault) => void faults.set(path, fault),
    clearFaults: () => faults.clear(),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
