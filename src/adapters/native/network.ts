import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  let configuredServerUrl: string | undefined;

  return {
    subscribe(serverUrl, onChange) {
      // `configure` drops every listener, so it runs only when the server changes.
      if (serverUrl !== configuredServerUrl) {
        configure({
          reachabilityUrl: `${serverUrl}/health`,
          reachabilityMethod: 'HEAD',
          // Android's own check is false on a private network that does reach the server.
          useNativeReachability: false,
        });
        configuredServerUrl = serverUrl;
      }
      // Either field is null until it is known.
      return addEventListener(state =>
        onChange(state.isConnected !== false && state.isInternetReachable !== false),
      );
    },
  };
}
