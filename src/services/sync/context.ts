import type { AxiosRequestConfig } from 'axios';
import type { FileStore, TimeProvider } from '../../adapters/types';
import type { Database } from '../../database/client';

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
