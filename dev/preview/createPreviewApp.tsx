import type { ComponentType, ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import type { Adapters } from '../../src/adapters/types';
import { getRuntime } from '../../src/store/runtime';
import { createDeviceAdapters } from '../standIns/deviceAdapters';
import { AlertBanner } from './NotificationTray';
import { installAirplaneMode } from './airplaneMode';
import { createBrowserCamera } from './browserCamera';
import { createBrowserDevice } from './browserDevice';
import { browserDocumentPicker } from './browserDocumentPicker';
import { patchReactNativeWeb } from './browserPatches';
import { createBrowserShareSheet } from './browserShareSheet';
import { browserFileStore, createBrowserTokenStore, openBrowserSqlDriver } from './browserStorage';
import { createPopupBrowser } from './popupBrowser';
import { createPreviewControls } from './previewControls';

export function createPreviewApp(): ComponentType {
  const device = createBrowserDevice();
  // React Navigation detaches inactive tabs only with screens enabled, the default on phones alone.
  enableScreens();
  patchReactNativeWeb();
  installAirplaneMode(device);

  const adapters: Adapters = {
    ...createDeviceAdapters(device),
    openSqlDriver: openBrowserSqlDriver,
    tokenStore: createBrowserTokenStore('preview.tokens'),
    signedOutTokenStore: createBrowserTokenStore('preview.signedOutTokens'),
    browser: createPopupBrowser(),
    files: browserFileStore,
    documentPicker: browserDocumentPicker,
    shareSheet: createBrowserShareSheet(),
    camera: createBrowserCamera(device),
  };

  // The controls appear only after the stored state has loaded, which would overwrite their changes.
  const runtime = getRuntime(adapters);
  runtime.persistor.subscribe(() => {
    if (runtime.persistor.getState().bootstrapped) {
      window.preview = createPreviewControls(runtime, device);
    }
  });

  return function PreviewApp(): ReactElement {
    return (
      <>
        <App adapters={adapters} />
        <AlertBanner device={device} />
      </>
    );
  };
}
