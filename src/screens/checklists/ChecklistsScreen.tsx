import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { AdhocList } from '../../components/checklists/AdhocList';
import { HistoryList } from '../../components/checklists/HistoryList';
import { TodayList } from '../../components/checklists/TodayList';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { TabParams } from '../../types/navigation';

const SEGMENTS = [
  { value: 'today', label: 'Today' },
  { value: 'adhoc', label: 'Ad hoc' },
  { value: 'history', label: 'History' },
] as const;

export function ChecklistsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Checklists'>): ReactElement {
  const segment = route.params?.segment ?? 'today';
  const header = (
    <TabHeader>
      <SegmentedControl
        label="Show"
        options={SEGMENTS}
        value={segment}
        onChange={value => navigation.setParams({ segment: value })}
      />
    </TabHeader>
  );
  return (
    <Screen header={header} scrollable={false}>
      {segment === 'today' && <TodayList />}
      {segment === 'adhoc' && <AdhocList />}
      {segment === 'history' && <HistoryList />}
    </Screen>
  );
}
