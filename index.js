// Hermes lacks these built-ins, and modules use them while loading, so they are imported first.
import 'expo'; // TextDecoder, URL, URLSearchParams and structuredClone
import 'react-native-get-random-values';
import './src/adapters/native/intlPolyfills';

import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { registerBackgroundSync } from './src/adapters/native/backgroundTask';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { getRuntime } from './src/store/runtime';
import { syncOnce, syncUntil } from './src/store/userSync';

const adapters = createNativeAdapters();

// The system can start these without the root component.
registerBackgroundSync(() => syncOnce(getRuntime(adapters))).catch(console.error);
adapters.push.onShiftServiceStart(ended =>
  syncUntil(getRuntime(adapters), ended).catch(console.error),
);

function Root() {
  return <App adapters={adapters} />;
}

// MainActivity.kt and AppDelegate.swift start the component of this name.
AppRegistry.registerComponent('main', () => Root);
