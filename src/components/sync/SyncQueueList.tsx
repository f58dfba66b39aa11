import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SyncNotice } from '../../database/schema/sync';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import type { QueueGroup, SyncQueue } from '../../services/sync/queue';
import { spacing } from '../../styles/metrics';
import { ListGroupItem } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { FailedGroupCard } from './FailedGroupCard';
import { NoticeCard } from './NoticeCard';
import { WaitingGroupRow } from './WaitingGroupRow';

interface SyncQueueListProps {
  queue: SyncQueue;
  header: ReactElement;
  onRetry: (group: QueueGroup) => void;
  onDiscard: (group: QueueGroup) => void;
  onDismiss: (notice: SyncNotice) => void;
}

type ListItem = { key: string } & (
  | { type: 'heading' }
  | { type: 'failed'; group: QueueGroup; failureCode: string }
  | { type: 'notice'; notice: SyncNotice }
  | { type: 'waiting'; group: QueueGroup; isFirst: boolean; isLast: boolean }
);

function createSection(title: string, items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ type: 'heading', key: title }, ...items] : [];
}

function createListItems({ groups, notices }: SyncQueue): ListItem[] {
  const failedItems = groups.flatMap((group): ListItem[] =>
    group.failureCode
      ? [{ type: 'failed', key: group.key, group, failureCode: group.failureCode }]
      : [],
  );
  const noticeItems = notices.map((notice): ListItem => ({
    type: 'notice',
    key: notice.entryId,
    notice,
  }));
  const waitingItems = groups
    .filter(group => !group.failureCode)
    .map((group, index, { length }): ListItem => ({
      type: 'waiting',
      key: group.key,
      group,
      isFirst: index === 0,
      isLast: index === length - 1,
    }));
  return [
    ...createSection('Needs your attention', failedItems),
    ...createSection('Replaced by another change', noticeItems),
    ...createSection('Waiting to send', waitingItems),
  ];
}

export function SyncQueueList({
  queue,
  header,
  onRetry,
  onDiscard,
  onDismiss,
}: SyncQueueListProps): ReactElement {
  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <Section title={item.key} />
          </View>
        );
      case 'failed':
        return (
          <View style={styles.card}>
            <FailedGroupCard
              group={item.group}
              failureCode={item.failureCode}
              onRetry={() => onRetry(item.group)}
              onDiscard={() => onDiscard(item.group)}
            />
          </View>
        );
      case 'notice':
        return (
          <View style={styles.card}>
            <NoticeCard notice={item.notice} onDismiss={() => onDismiss(item.notice)} />
          </View>
        );
      case 'waiting':
        return (
          <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <WaitingGroupRow group={item.group} />
          </ListGroupItem>
        );
    }
  }

  return (
    <FlashList
      data={createListItems(queue)}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.card}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useSyncRefreshControl()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  card: { paddingBottom: spacing.md },
});
