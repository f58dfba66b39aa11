import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../styles/theme';
import { useAction } from '../app/useAction';
import { useSyncNow } from './useSyncNow';

/** Returns the `refreshControl` of a screen or a list whose rows come from sync. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const refresh = useAction(useSyncNow());
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={() => void refresh.run()}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
