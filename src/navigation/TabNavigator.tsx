import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { isManager } from '../domain/permissions';
import { useReopenInterruptedIncident } from '../hooks/incidents/useReopenInterruptedIncident';
import { useReopenInterruptedRun } from '../hooks/runs/useReopenInterruptedRun';
import { useWorkspace } from '../hooks/sites/useWorkspace';
import { ChecklistsScreen } from '../screens/checklists/ChecklistsScreen';
import { HandoverScreen } from '../screens/handover/HandoverScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ManageScreen } from '../screens/manage/ManageScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { member } = useWorkspace();
  useReopenInterruptedRun();
  useReopenInterruptedIncident();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Checklists" component={ChecklistsScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Handover" component={HandoverScreen} />
      {isManager(member) && <Tab.Screen name="Manage" component={ManageScreen} />}
    </Tab.Navigator>
  );
}
