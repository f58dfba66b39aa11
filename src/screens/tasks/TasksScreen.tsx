import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { TaskList } from '../../components/tasks/TaskList';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { isManager } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { type TaskSegment, useTaskList } from '../../hooks/tasks/useTaskList';
import type { TabParams } from '../../types/navigation';

const SEGMENTS = [
  { value: 'mine', label: 'Mine' },
  { value: 'site', label: 'Site' },
  { value: 'overdue', label: 'Overdue' },
] as const;

export function TasksScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabParams, 'Tasks'>): ReactElement {
  const navigation = useNavigation();
  const { member } = useWorkspace();
  const segment = route.params?.segment ?? (isManager(member) ? 'site' : 'mine');
  const list = useTaskList(segment);

  function showSegment(newSegment: TaskSegment): void {
    tabNavigation.setParams({ segment: newSegment });
  }

  const options = SEGMENTS.map(({ value, label }) => ({
    value,
    label: list.counts ? `${label} ${list.counts[value]}` : label,
  }));
  const header = (
    <TabHeader>
      <SegmentedControl label="Show" options={options} value={segment} onChange={showSegment} />
    </TabHeader>
  );
  return (
    <Screen header={header} scrollable={false}>
      <TaskList list={list} onShowSite={() => showSegment('site')} />
      {isManager(member) && (
        <FloatingButton label="New task" onPress={() => navigation.navigate('TaskForm', {})} />
      )}
    </Screen>
  );
}
