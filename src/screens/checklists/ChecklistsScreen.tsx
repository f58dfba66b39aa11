import { type ReactElement, useState } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { AdhocList } from '../../components/checklists/AdhocList';
import { HistoryList } from '../../components/checklists/HistoryList';
import { TodayList } from '../../components/checklists/TodayList';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const SEGMENTS = [
  { value: 'today', label: 'Today' },
  { value: 'adhoc', label: 'Ad hoc' },
  { value: 'history', label: 'History' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

export function ChecklistsScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('today');
  const header = (
    <TabHeader>
      <SegmentedControl label="Show" options={SEGMENTS} value={segment} onChange={setSegment} />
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
