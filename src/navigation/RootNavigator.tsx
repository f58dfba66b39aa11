import type { StackNavigationOptions } from '@react-navigation/stack';
import { type ReactElement, useContext } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppSelector } from '../hooks/app/useStore';
import { WorkspaceContext } from '../hooks/sites/useWorkspace';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { accountRoutes, serverSetupRoutes, signedOutRoutes } from './routes/accountRoutes';
import { checklistRoutes } from './routes/checklistRoutes';
import { clockRoutes } from './routes/clockRoutes';
import { exportRoutes } from './routes/exportRoutes';
import { handoverRoutes } from './routes/handoverRoutes';
import { inboxRoutes } from './routes/inboxRoutes';
import { inviteRoutes } from './routes/inviteRoutes';
import { manageRoutes, siteEditorRoutes } from './routes/manageRoutes';
import { overviewRoutes } from './routes/overviewRoutes';
import { peopleRoutes } from './routes/peopleRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { runRoutes } from './routes/runRoutes';
import { shiftRoutes } from './routes/shiftRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { taskRoutes } from './routes/taskRoutes';
import { timesheetRoutes } from './routes/timesheetRoutes';

export function RootNavigator(): ReactElement {
  const hasServer = useAppSelector(state => state.account.serverUrl !== '');
  const isSignedIn = useAppSelector(state => state.account.me !== null);
  const hasActiveSite = useContext(WorkspaceContext) !== null;
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : undefined,
    cardStyle: { flex: 1 },
  };

  if (!isSignedIn) {
    return (
      <Stack.Navigator screenOptions={screenOptions}>
        {hasServer ? signedOutRoutes : serverSetupRoutes}
      </Stack.Navigator>
    );
  }
  // The first screen is the initial one: the tabs, or the site picker while no site is active.
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {hasActiveSite && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {clockRoutes}
          {shiftRoutes}
          {runRoutes}
          {checklistRoutes}
          {exportRoutes}
          {taskRoutes}
          {handoverRoutes}
          {manageRoutes}
          {overviewRoutes}
          {timesheetRoutes}
          {inviteRoutes}
          {peopleRoutes}
        </>
      )}
      {accountRoutes}
      {profileRoutes}
      {siteEditorRoutes}
      {syncRoutes}
      {inboxRoutes}
    </Stack.Navigator>
  );
}
