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
import type { ScreenProps } from '../../types/navigation';

export function UpcomingShiftsScreen({ route }: ScreenProps<'MyShifts'>): ReactElement {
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
  const updatedIndex = shifts.findIndex(({ shift }) => shift.id === route.params?.shiftId);
  return (
    <Screen header={header} scrollable={false}>
      <FlashList
        // The shift can arrive after the list has opened, and `initialScrollIndex` is read once.
        key={shifts[updatedIndex]?.shift.id}
        initialScrollIndex={updatedIndex > 0 ? updatedIndex : undefined}
        // No row is focusable, so a hardware keyboard needs the list itself to scroll it.
        tabIndex={0}
        data={shifts}
        keyExtractor={({ shift }) => shift.id}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isHighlighted={index === updatedIndex}
            isFirst={index === 0}
            isLast={index === shifts.length - 1}
          >
            <UpcomingShiftRow {...item} isUpdated={index === updatedIndex} />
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
