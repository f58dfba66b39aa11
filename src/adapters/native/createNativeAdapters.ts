import type { Adapters } from '../types';
import { DateTimePicker } from './DateTimePicker';
import { LazyCodeScanner } from './LazyCodeScanner';
import { camera } from './camera';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { createLinkSource } from './links';
import { createLocationProvider } from './location';
import { createNetworkMonitor } from './network';
import { permissions } from './permissions';
import { createPushService } from './pushService';
import { shareSheet } from './shareSheet';
import { openSqlDriver } from './sqlDriver';
import { systemBrowser } from './systemBrowser';
import { timeProvider } from './timeProvider';
import { createTokenStore } from './tokenStore';

export function createNativeAdapters(): Adapters {
  return {
    openSqlDriver,
    tokenStore: createTokenStore(),
    signedOutTokenStore: createTokenStore('signedOutTokens'),
    location: createLocationProvider(),
    permissions,
    camera,
    files,
    documentPicker,
    shareSheet,
    network: createNetworkMonitor(),
    push: createPushService(),
    browser: systemBrowser,
    links: createLinkSource(),
    timeProvider,
    CodeScanner: LazyCodeScanner,
    DateTimePicker,
  };
}
