import type { Schemas } from '../../src/types/api';
import { createRefusal } from '../standIns/server/routes';
import { type StandInServer, startStandInServer } from '../standIns/server/standInServer';

export interface ScriptedServer {
  readonly url: string;
  /** Sets the response to `path`. A string body is sent as HTML, and anything else as JSON. */
  respond(path: string, response: { status?: number; body: unknown }): void;
  refuse(path: string, status: number, code: Schemas['ErrorCode']): void;
  listRequestBodies(path: string): unknown[];
}

/**
 * Gives each test of the enclosing file or `describe` a new server with fixed responses. A path
 * without one answers 404: the stand-in's own 401 would sign the user out at some point of the test.
 */
export function setUpScriptedServer(): ScriptedServer {
  let server: StandInServer;

  beforeEach(async () => {
    server = await startStandInServer();
    server.injectFault('*', () => createRefusal(404, 'not_found'));
  });
  afterEach(() => server.close());

  return {
    get url() {
      return server.url;
    },
    respond: (path, { status = 200, body }) => server.injectFault(path, () => ({ status, body })),
    refuse: (path, status, code) => server.injectFault(path, () => createRefusal(status, code)),
    listRequestBodies: path =>
      server.requests.filter(request => request.path === path).map(({ body }) => JSON.parse(body)),
  };
}
