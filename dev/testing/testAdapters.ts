import initSqlJs from 'sql.js';
import type { Adapters, Camera, SqlDriver } from '../../src/adapters/types';
import { CodedError } from '../../src/utils/errors';
import { createDeviceAdapters } from '../standIns/deviceAdapters';
import { createMemoryFileStore, createMemoryTokenStore } from '../standIns/memoryStores';
import { createSimulatedDevice, type SimulatedDevice } from '../standIns/simulatedDevice';
import { createSqlJsDriver } from '../standIns/sqlJsDriver';
import { createMemoryShareSheet } from './memoryShareSheet';

export async function createMemorySqlDriver() {
  const { Database } = await initSqlJs();
  return createSqlJsDriver(new Database());
}

function createMemoryCamera(device: SimulatedDevice): Camera {
  return {
    async takePhoto() {
      const { camera } = device.getState();
      if (camera === 'broken') {
        throw new CodedError('camera_unavailable', 'simulated camera is broken');
      }
      return camera === 'cancelled' ? null : 'file:///cache/photo.jpg';
    },
    resizeImage: async uri => ({ uri, width: 1600, height: 1200, sizeBytes: 300_000 }),
    removeImage: async () => undefined,
  };
}

/** Everything is held in memory, and lasts as long as the returned object. */
export function createTestAdapters(device = createSimulatedDevice()): Adapters {
  const drivers = new Map<string, SqlDriver>();
  return {
    ...createDeviceAdapters(device),
    async openSqlDriver(name) {
      const driver = drivers.get(name) ?? (await createMemorySqlDriver());
      drivers.set(name, driver);
      return driver;
    },
    tokenStore: createMemoryTokenStore(),
    signedOutTokenStore: createMemoryTokenStore(),
    browser: { returnUrl: 'shiftproof://sso', openAuthSession: async () => null },
    files: createMemoryFileStore(),
    documentPicker: { pickFile: async () => null },
    shareSheet: createMemoryShareSheet(),
    camera: createMemoryCamera(device),
  };
}
