import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { UpcomingShiftRow } from '../../components/shifts/UpcomingShiftRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroupItem } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useUpcomingShifts } from '../../hooks/shifts/useUpcomingShifts';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { spacing } from '../../styles/metrics';

export function UpcomingShiftsScreen(): ReactElement {
  const isLoaded = useIsStreamLoaded(useWorkspace().site.id);
  const refreshControl = useSyncRefreshControl();
  const shifts = useUpcomingShifts();
  const header = <ScreenHeader title="My shifts" />;

  if (!shifts?.length) {
    return (
      <Screen header={header} refreshControl={refreshControl}>
        {isLoaded === false && <Skeleton />}
        {isLoaded && shifts && (
          <EmptyState
            icon={Calendar}
            title="No shifts planned"
            message="Shifts appear here when your supervisor plans them. You can clock in without one."
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen header={header} scrollable={false}>
      <FlashList
        data={shifts}
        keyExtractor={({ shift }) => shift.id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === shifts.length - 1}>
            <UpcomingShiftRow {...item} />
          </ListGroupItem>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
