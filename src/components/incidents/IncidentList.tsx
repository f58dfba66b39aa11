import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Shield } from 'react-native-feather';
import type { IncidentOverview } from '../../database/queries/incidents';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { spacing } from '../../styles/metrics';
import { listStyles } from '../checklists/listStyles';
import { EmptyState } from '../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { ListGroupItem } from '../ui/ListGroup';
import { Skeleton } from '../ui/Skeleton';
import { Typography } from '../ui/Typography';
import { IncidentRow } from './IncidentRow';

interface IncidentListProps {
  /** Unresolved first. Undefined while loading. */
  incidents: IncidentOverview[] | undefined;
}

export function IncidentList({ incidents }: IncidentListProps): ReactElement {
  const refreshControl = useSyncRefreshControl();
  const isLoaded = useIsStreamLoaded(useWorkspace().site.id);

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
      <ScrollView refreshControl={refreshControl} contentContainerStyle={listStyles.scrollContent}>
        {isLoaded === false && <Skeleton />}
        {isLoaded && incidents && (
          <EmptyState
            icon={Shield}
            tone="success"
            title="No incidents"
            message="Report injuries, damage and near misses as they happen, even without a signal."
          />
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
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
