import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Shield } from 'react-native-feather/icons/Shield';
import { type IncidentOverview, listIncidents } from '../../database/queries/incidents';
import { appendOlderRecords } from '../../domain/handovers';
import { usePagedQuery } from '../../hooks/app/usePagedQuery';
import { useOlderRecords } from '../../hooks/handover/useOlderRecords';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { spacing } from '../../styles/metrics';
import { listStyles } from '../checklists/listStyles';
import { OlderRecordsFooter } from '../handover/OlderRecordsFooter';
import { FirstPullState } from '../sync/FirstPullState';
import { EmptyState } from '../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { ListGroupItem } from '../ui/ListGroup';
import { Typography } from '../ui/Typography';
import { IncidentRow } from './IncidentRow';

export function IncidentList(): ReactElement {
  const { site } = useWorkspace();
  const refreshControl = useSyncRefreshControl();
  const isLoaded = useIsStreamLoaded(site.id);
  const local = usePagedQuery(listIncidents, site.id);
  const olderRecords = useOlderRecords('incidents');
  const olderIncidents = olderRecords.pages
    .flatMap(page => page.incidents ?? [])
    .map(incident => ({ ...incident, photoCount: incident.mediaIds.length }));
  const incidents =
    local.rows && appendOlderRecords(local.rows, local.hasNextPage ? [] : olderIncidents);
  const footer = local.hasNextPage ? null : <OlderRecordsFooter records={olderRecords} />;

  function renderItem({ item, index }: { item: IncidentOverview; index: number }): ReactElement {
    const isFirst = incidents?.[index - 1]?.resolved !== item.resolved;
    const isLast = incidents?.[index + 1]?.resolved !== item.resolved;
    return (
      <>
        {isFirst && (
          <Typography role="heading" variant="heading" style={styles.heading}>
            {item.resolved ? 'Resolved' : 'Unresolved'}
          </Typography>
        )}
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          <IncidentRow incident={item} />
        </ListGroupItem>
      </>
    );
  }

  if (!incidents?.length) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[listStyles.scrollContent, styles.content]}
      >
        {isLoaded === false && <FirstPullState streamId={site.id} />}
        {isLoaded && incidents && (
          <EmptyState
            icon={Shield}
            tone="success"
            title={olderRecords.hasNextPage ? 'No recent incidents' : 'No incidents'}
            message="Report injuries, damage and near misses as they happen, even without a signal."
          >
            {footer}
          </EmptyState>
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={incidents}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      // A new incident belongs in view, at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      onEndReached={local.loadNextPage}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: { paddingTop: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
