import { v5 as uuidV5 } from 'uuid';
import type { Adapters } from '../adapters/types';
import { type Database, openDatabase } from '../database/client';
import { type ApiClient, type ApiClientOptions, createApiClient } from './api/client';
import { createNotifier, type Notifier } from './notifications/notifier';
import { createSyncEngine, type SyncEngine } from './sync/engine';

/** What exists once per user and server. */
export interface UserServices {
  userId: string;
  /** Names the user's database file and media directory. */
  storageName: string;
  database: Database;
  apiClient: ApiClient;
  /** Idle until it is started. */
  syncEngine: SyncEngine;
  /** Idle until it is started. */
  notifier: Notifier;
}

export interface UserServicesRegistry {
  /** Resolves to the same services for the same user and server, so each file opens once. */
  open(serverUrl: string, userId: string): Promise<UserServices>;
}

export function getStorageName(serverUrl: string, userId: string): string {
  return `shiftproof-${uuidV5(`${serverUrl}/users/${userId}`, uuidV5.URL)}`;
}

async function createUserServices(
  adapters: Adapters,
  options: ApiClientOptions,
): Promise<UserServices> {
  const storageName = getStorageName(options.serverUrl, options.userId);
  const database = await openDatabase(await adapters.openSqlDriver(`${storageName}.sqlite`));
  const apiClient = createApiClient(options);
  const { files, network, push, timeProvider } = adapters;
  const services = { userId: options.userId, storageName, database, apiClient };
  const syncEngine = createSyncEngine({ ...services, files, network, timeProvider });
  const notifier = createNotifier({ ...services, syncEngine, push, timeProvider });
  return { ...services, syncEngine, notifier };
}

export function createUserServicesRegistry(
  adapters: Adapters,
  onAuthSessionEnded: (userId: string, errorCode: string) => void,
): UserServicesRegistry {
  const servicesByName = new Map<string, Promise<UserServices>>();

  function open(serverUrl: string, userId: string): Promise<UserServices> {
    const storageName = getStorageName(serverUrl, userId);
    let services = servicesByName.get(storageName);
    if (!services) {
      services = createUserServices(adapters, {
        serverUrl,
        userId,
        tokenStore: adapters.tokenStore,
        onAuthSessionEnded: error => onAuthSessionEnded(userId, error.code),
      });
      servicesByName.set(storageName, services);
      services.catch(() => servicesByName.delete(storageName));
    }
    return services;
  }

  return { open };
}
