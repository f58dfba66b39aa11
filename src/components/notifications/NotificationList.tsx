import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredNotification } from '../../database/schema/notifications';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { spacing } from '../../styles/metrics';
import { InboxRow } from './InboxRow';

interface NotificationListProps {
  rows: StoredNotification[];
  header: ReactElement;
  onOpen: (row: StoredNotification) => void;
}

export function NotificationList({ rows, header, onOpen }: NotificationListProps): ReactElement {
  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <InboxRow notification={item} onPress={() => onOpen(item)} />
        </View>
      )}
      keyExtractor={row => row.id}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useSyncRefreshControl()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
