import type { Schemas } from '../../src/types/api';
import { startStandInServer } from '../standIns/server/standInServer';

export interface ScriptedServer {
  url: string;
  /** Sets the response to `path`. A string body is sent as HTML, and anything else as JSON. */
  respond(path: string, response: { status?: number; body: unknown }): void;
  refuse(path: string, status: number, code: Schemas['ErrorCode']): void;
  listRequestBodies(path: string): unknown[];
  stop(): Promise<void>;
}

/** Starts the stand-in server with fixed responses, for the routes that it does not implement. */
export async function startScriptedServer(): Promise<ScriptedServer> {
  const server = await startStandInServer();
  return {
    url: server.url,
    respond: (path, { status = 200, body }) => server.injectFault(path, () => ({ status, body })),
    refuse: (path, status, code) =>
      server.injectFault(path, () => ({ status, body: { code, message: code } })),
    listRequestBodies: path =>
      server.requests.filter(request => request.path === path).map(({ body }) => JSON.parse(body)),
    stop: server.close,
  };
}
