import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../styles/theme';
import { useAction } from './useAction';

/** Returns a `refreshControl` that spins until the result of `onRefresh` settles. */
export function useRefreshControl(onRefresh: () => unknown): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const refresh = useAction(async () => {
    await onRefresh();
  });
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
