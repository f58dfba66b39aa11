import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronRight } from 'react-native-feather/icons/ChevronRight';
import { ChevronUp } from 'react-native-feather/icons/ChevronUp';
import { Plus } from 'react-native-feather/icons/Plus';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { ShiftDay } from '../../components/shifts/ShiftDay';
import { WeekSummary } from '../../components/shifts/WeekSummary';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { TextButton } from '../../components/ui/TextButton';
import { isManager } from '../../domain/permissions';
import { DAYS_PER_WEEK, getWeekStart } from '../../domain/shiftPlan';
import { addDaysToDate } from '../../domain/siteTime';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useShiftPlan } from '../../hooks/shifts/useShiftPlan';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { spacing } from '../../styles/metrics';
import type { ScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/text';

export function ShiftPlanScreen({ navigation }: ScreenProps<'ShiftPlan'>): ReactElement {
  const { site, member } = useWorkspace();
  const { formatDate } = useTimeFormat();
  const isLoaded = useIsStreamLoaded(site.id);
  const refreshControl = useSyncRefreshControl();
  const plan = useShiftPlan();
  const { today, weekStart, days } = plan;
  const isThisWeek = weekStart === getWeekStart(today);
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  // This week opens on today, which would otherwise be off the screen from midweek on.
  const hidesEarlierDays = isThisWeek && today > weekStart && !showsEarlierDays;

  if (!isManager(member)) {
    return <UnavailableScreen title="Shifts" />;
  }
  const header = (
    <ScreenHeader title="Shifts">
      <PeriodStepper
        unit="week"
        title={`${formatDate(weekStart)} – ${formatDate(addDaysToDate(weekStart, DAYS_PER_WEEK - 1))}`}
        subtitle={joinDetails(isThisWeek && 'This week', site.name)}
        hasPrevious={plan.canShowEarlierWeek}
        onStep={plan.moveWeek}
      />
    </ScreenHeader>
  );
  const addButton = (
    <Button
      label="Add shift"
      icon={Plus}
      onPress={() => navigation.navigate('ShiftEditor', { date: isThisWeek ? today : weekStart })}
    />
  );

  if (!isLoaded || !days) {
    return (
      <Screen header={header} footer={addButton}>
        {isLoaded === false && <Skeleton rowCount={5} />}
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={addButton} scrollable={false}>
      <FlashList
        key={weekStart}
        data={hidesEarlierDays ? days.filter(day => day.date >= today) : days}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <ShiftDay day={item} isToday={item.date === today} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          isThisWeek ? (
            <TextButton
              label="Plan next week"
              icon={ChevronRight}
              onPress={() => plan.moveWeek(1)}
            />
          ) : undefined
        }
        ListHeaderComponent={
          <Column gap="xs" style={!hidesEarlierDays && styles.summary}>
            <WeekSummary plan={plan} />
            {hidesEarlierDays && (
              <TextButton
                label="Show earlier days"
                icon={ChevronUp}
                onPress={() => setShowsEarlierDays(true)}
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  summary: { paddingBottom: spacing.md },
});
