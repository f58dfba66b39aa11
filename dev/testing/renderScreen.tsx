import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Text } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import type { Adapters } from '../../src/adapters/types';
import { AppProviders } from '../../src/components/app/AppProviders';
import type { Database } from '../../src/database/client';
import { NavigationRoot } from '../../src/navigation/NavigationRoot';
import { Stack } from '../../src/navigation/Stack';
import type { WriteContext } from '../../src/services/writeContext';
import { getRuntime, waitForRehydration } from '../../src/store/runtime';
import { serverChanged, signedIn } from '../../src/store/slices/account';
import { siteSelected } from '../../src/store/slices/workspace';
import type { Role, Schemas } from '../../src/types/api';
import type { AppParamList } from '../../src/types/navigation';
import { createSimulatedDevice, type DeviceChanges } from '../standIns/simulatedDevice';
import { createTestAdapters } from './testAdapters';
import { ORG_ID, seedWorkspace, SITE_ID, USER_ID } from './workspace';

setUpTests();

interface RenderOptions {
  params?: object;
  /** Null renders the screen signed out. */
  role?: Role | null;
  device?: DeviceChanges;
  adapters?: Partial<Adapters>;
  /** The URL of a stand-in server that the test started. */
  serverUrl?: string;
  /** Stores rows before the first render. */
  seed?: (context: WriteContext) => Promise<unknown>;
  /** Routes that the screen may open. Each shows the text `Route: <name>`. */
  routes?: (keyof AppParamList)[];
}

function RoutePlaceholder({ route }: { route: { name: string } }) {
  return <Text>Route: {route.name}</Text>;
}

function createMe(role: Role): Schemas['Me'] {
  return {
    id: USER_ID,
    displayName: 'Maya Osei',
    email: 'maya@example.com',
    hasPassword: true,
    deletionRequestedAt: null,
    memberships: [
      {
        orgId: ORG_ID,
        orgName: 'Harbour Foods',
        role,
        siteIds: [SITE_ID],
        teamIds: [],
        openClockIn: null,
      },
    ],
  };
}

/** Waits for the reads and writes that are already queued, and for the renders that they cause. */
export async function waitForDatabase(database: Database) {
  await act(() => database.read(async () => undefined));
}

/**
 * Renders one screen over real SQLite, with no sync running. The screen sits above a placeholder,
 * so going back shows `Route: Tabs`.
 */
export async function renderScreen(Component: ComponentType<never>, options: RenderOptions = {}) {
  const { role = 'worker', serverUrl = '', routes = [] } = options;
  await AsyncStorage.clear();
  const device = createSimulatedDevice(options.device);
  const adapters = { ...createTestAdapters(device), ...options.adapters };
  const runtime = getRuntime(adapters);
  await waitForRehydration(runtime);
  runtime.store.dispatch(serverChanged(serverUrl));

  const { database } = await runtime.userServicesRegistry.open(serverUrl, USER_ID);
  const context = { database, timeProvider: adapters.timeProvider, userId: USER_ID, orgId: ORG_ID };
  if (role) {
    await seedWorkspace(database, role);
    await options.seed?.(context);
    await adapters.tokenStore.save({
      serverUrl,
      userId: USER_ID,
      accessToken: 'a',
      refreshToken: 'r',
    });
    runtime.store.dispatch(signedIn(createMe(role)));
    runtime.store.dispatch(siteSelected({ orgId: ORG_ID, siteId: SITE_ID }));
  }

  const initialRoutes = [{ name: 'Tabs' }, { name: 'Subject', params: options.params }];
  const app = (
    <AppProviders runtime={runtime}>
      <NavigationRoot initialState={{ routes: initialRoutes }}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          {[...new Set(['Tabs' as const, ...routes])].map(name => (
            <Stack.Screen key={name} name={name} component={RoutePlaceholder} />
          ))}
          <Stack.Screen name={'Subject' as never} component={Component as ComponentType} />
        </Stack.Navigator>
      </NavigationRoot>
    </AppProviders>
  );

  async function mountApp() {
    render(app);
    await waitForDatabase(database);
    await screen.findByText('Route: Tabs', { includeHiddenElements: true });
  }

  /** Loses every component's state, as the end of the process does, and opens the screen again. */
  async function restartApp() {
    await waitForDatabase(database);
    screen.unmount();
    await mountApp();
  }

  await mountApp();
  return { device, adapters, database, context, store: runtime.store, restartApp };
}
