import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { useChosenColorScheme } from '../../hooks/app/useChosenColorScheme';
import { RuntimeContext } from '../../hooks/app/useRuntime';
import { useAppSelector } from '../../hooks/app/useStore';
import type { Runtime } from '../../store/runtime';
import { ColorSchemeContext, createThemedStyles } from '../../styles/theme';
import { FONT_ASSETS } from '../../styles/typography';
import { ToastHost } from '../ui/ToastHost';
import { RecoveryScreen } from './RecoveryScreen';
import { UserProvider } from './UserProvider';
import { WorkspaceProvider } from './WorkspaceProvider';

interface ProviderProps {
  children: ReactNode;
}

function ThemeProvider({ children }: ProviderProps): ReactElement | null {
  const colorScheme = useChosenColorScheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}

function RootView({ children }: ProviderProps): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AccountProvider({ children }: ProviderProps): ReactNode {
  const serverUrl = useAppSelector(state => state.account.serverUrl);
  const userId = useAppSelector(state => state.account.me?.id);
  if (!userId) {
    return children;
  }
  return (
    <UserProvider serverUrl={serverUrl} userId={userId}>
      <WorkspaceProvider>{children}</WorkspaceProvider>
    </UserProvider>
  );
}

export function AppProviders({
  runtime,
  children,
}: ProviderProps & { runtime: Runtime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <PersistGate persistor={runtime.persistor}>
          <ThemeProvider>
            <RootView>
              <AccountProvider>{children}</AccountProvider>
            </RootView>
          </ThemeProvider>
        </PersistGate>
      </Provider>
    </RuntimeContext>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
  }),
);
