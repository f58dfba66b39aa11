import type { AxiosRequestConfig } from 'axios';
import { type RefusalError, TransportError } from '../../utils/errors';
import type { SyncContext } from './context';

/** These refusals concern who is signed in, and say nothing about the entries. */
export function isAuthRefusal(error: RefusalError): boolean {
  return error.status === 401 || error.code === 'user_mismatch';
}

/** A proxy may answer 200 with JSON of its own, which must not be read as the server's answer. */
export async function requestValidated<Body>(
  context: Pick<SyncContext, 'request'>,
  config: AxiosRequestConfig,
  isValid: (body: Body) => boolean,
): Promise<Body> {
  const body = await context.request<Body>(config);
  if (!body || !isValid(body)) {
    throw new TransportError('unexpected_response', `${config.url} returned an unknown body`);
  }
  return body;
}

/**
 * Runs `steps` in order, and then rejects with the first error, if any. A failed step stops the
 * later ones only when the server is unreachable.
 */
export async function runIndependentSteps(steps: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
      if (error instanceof TransportError && error.code === 'network_unavailable') {
        break;
      }
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
