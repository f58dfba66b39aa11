import initSqlJs from 'sql.js';
import type {
  Adapters,
  Camera,
  FileStore,
  SqlDriver,
  StoredTokens,
  TokenStore,
} from '../../src/adapters/types';
import { AppError } from '../../src/utils/errors';
import { createDeviceAdapters } from '../standIns/deviceAdapters';
import { createSimulatedDevice, type SimulatedDevice } from '../standIns/simulatedDevice';
import { createSqlJsDriver } from '../standIns/sqlJsDriver';
import { createMemoryShareSheet } from './memoryShareSheet';

export async function createMemorySqlDriver() {
  const { Database } = await initSqlJs();
  return createSqlJsDriver(new Database());
}

export function createMemoryTokenStore(initialTokens: StoredTokens | null = null): TokenStore {
  let storedTokens = initialTokens;
  return {
    load: async () => storedTokens,
    save: async tokens => {
      storedTokens = tokens;
    },
    clear: async () => {
      storedTokens = null;
    },
  };
}

function createMemoryFileStore(): FileStore {
  const contents = new Map<string, string>();
  return {
    moveIn: async (temporaryUri, path) => void contents.set(path, temporaryUri),
    writeBase64: async (path, base64) => void contents.set(path, base64),
    getUri: async path => (contents.has(path) ? `file:///documents/${path}` : null),
    appendToForm: async (formData, fieldName, path) =>
      formData.append(fieldName, contents.get(path) ?? ''),
    remove: async path => {
      const paths = [...contents.keys()].filter(other => `${other}/`.startsWith(`${path}/`));
      paths.forEach(other => contents.delete(other));
    },
  };
}

function createMemoryCamera(device: SimulatedDevice): Camera {
  return {
    async takePhoto() {
      const { camera } = device.getState();
      if (camera === 'broken') {
        throw new AppError('camera_unavailable', 'simulated camera is broken');
      }
      return camera === 'cancelled' ? null : 'file:///cache/photo.jpg';
    },
    resizeImage: async uri => ({ uri, width: 1600, height: 1200, sizeBytes: 300_000 }),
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
