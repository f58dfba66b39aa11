import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { sizes, spacing } from '../../styles/metrics';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { summarizeSyncStatus } from './syncSummary';

export function SyncBadge(): ReactElement | null {
  const navigation = useNavigation();
  const status = useSyncStatus();
  if (status.isLoading) {
    return null;
  }
  const { badgeLabel, tone, icon } = summarizeSyncStatus(status);
  return (
    <Touchable
      aria-label={`Sync queue: ${badgeLabel}`}
      onPress={() => navigation.navigate('SyncQueue')}
      style={styles.button}
    >
      <Badge label={badgeLabel} tone={tone} icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
