import type { ReactElement } from 'react';
import type { Adapters } from './adapters/types';
import { AppProviders } from './components/app/AppProviders';
import { SignOutController } from './components/app/SignOutController';
import { AccessEndedSheet } from './components/members/AccessEndedSheet';
import { SyncController } from './components/sync/SyncController';
import { InviteLinkRouter } from './navigation/InviteLinkRouter';
import { NavigationRoot } from './navigation/NavigationRoot';
import { NotificationRouter } from './navigation/NotificationRouter';
import { RootNavigator } from './navigation/RootNavigator';
import { getRuntime } from './store/runtime';

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps): ReactElement {
  return (
    <AppProviders runtime={getRuntime(adapters)}>
      <SyncController />
      <SignOutController />
      <NavigationRoot>
        <RootNavigator />
        <NotificationRouter />
        <AccessEndedSheet />
        <InviteLinkRouter />
      </NavigationRoot>
    </AppProviders>
  );
}
