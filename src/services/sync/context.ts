import type { AxiosRequestConfig } from 'axios';
import type { FileStore, TimeProvider } from '../../adapters/types';
import type { Connection, Database } from '../../database/client';
import { TransportError } from '../../utils/errors';

/** What one user keeps on the device. */
export interface DeviceStorage {
  database: Database;
  files: FileStore;
  storageName: string;
}

/** What a sync cycle works with, from sign-in to sign-out. */
export interface SyncContext extends DeviceStorage {
  userId: string;
  timeProvider: TimeProvider;
  /** Rejects once the engine is stopped, also for a request in flight. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
  /** False while the device is offline or the engine is stopped: a failure is then no attempt. */
  isOnline(): boolean;
}

/** A transaction that may delete media rows, whose files are removed only after its commit. */
export interface SyncTransaction {
  connection: Connection;
  storageName: string;
  obsoletePaths: string[];
}

export async function writeAndRemoveFiles<Result>(
  { database, files, storageName }: DeviceStorage,
  mutation: (transaction: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  const obsoletePaths: string[] = [];
  const result = await database.write(connection =>
    mutation({ connection, storageName, obsoletePaths }),
  );
  for (const path of new Set(obsoletePaths)) {
    await files.remove(path);
  }
  return result;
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
 * later ones only when the server is out of reach.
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
