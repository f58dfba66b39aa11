import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useRefreshControl } from '../app/useRefreshControl';
import { useSyncNow } from './useSyncNow';

/** Returns the `refreshControl` of a screen or a list whose rows come from sync. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  return useRefreshControl(useSyncNow());
}
