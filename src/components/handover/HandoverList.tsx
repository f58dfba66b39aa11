import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Repeat } from 'react-native-feather/icons/Repeat';
import { listHandoverOverviews } from '../../database/queries/handovers';
import { appendOlderRecords } from '../../domain/handovers';
import { usePagedQuery } from '../../hooks/app/usePagedQuery';
import { useOlderRecords } from '../../hooks/handover/useOlderRecords';
import { useWaitingHandovers } from '../../hooks/handover/useWaitingHandovers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { spacing } from '../../styles/metrics';
import { listStyles } from '../checklists/listStyles';
import { FirstPullState } from '../sync/FirstPullState';
import { EmptyState } from '../ui/EmptyState';
import { HandoverCard } from './HandoverCard';
import { OlderRecordsFooter } from './OlderRecordsFooter';

export function HandoverList(): ReactElement {
  const { site } = useWorkspace();
  const refreshControl = useSyncRefreshControl();
  const isLoaded = useIsStreamLoaded(site.id);
  const local = usePagedQuery(listHandoverOverviews, site.id);
  const olderRecords = useOlderRecords('handovers');
  const olderHandovers = olderRecords.pages.flatMap(page => page.handovers ?? []);
  const handovers =
    local.rows && appendOlderRecords(local.rows, local.hasNextPage ? [] : olderHandovers);
  const footer = local.hasNextPage ? null : <OlderRecordsFooter records={olderRecords} />;
  const waitingIds = useWaitingHandovers(site.id).map(({ id }) => id);

  if (!handovers?.length) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={listStyles.scrollContent}>
        {isLoaded === false && <FirstPullState streamId={site.id} />}
        {isLoaded && handovers && (
          <EmptyState
            icon={Repeat}
            title={olderRecords.hasNextPage ? 'No recent handovers' : 'No handovers yet'}
            message="Everyone leaves a note for the next shift when they clock out. You can read them here."
          >
            {footer}
          </EmptyState>
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={handovers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <HandoverCard handover={item} isWaiting={waitingIds.includes(item.id)} />
        </View>
      )}
      // A new handover belongs in view, at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={listStyles.listContent}
      onEndReached={local.loadNextPage}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
