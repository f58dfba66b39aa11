// Hermes lacks these built-ins, and modules use them while loading, so they are imported first.
import 'expo'; // TextDecoder, URL, URLSearchParams and structuredClone
import 'react-native-get-random-values';
import './src/adapters/native/intlPolyfills';

import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';

const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

// MainActivity.kt and AppDelegate.swift start the component of this name.
AppRegistry.registerComponent('main', () => Root);
