import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { SheetHost } from '../components/ui/SheetHost';
import { WorkspaceContext } from '../hooks/sites/useWorkspace';
import { ColorSchemeContext, useColors } from '../styles/theme';

interface NavigationRootProps {
  initialState?: InitialState;
  children: ReactNode;
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useContext(ColorSchemeContext) === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}

/** A change of site starts a new navigation state, so no screen of the old site stays open. */
export function NavigationRoot({ initialState, children }: NavigationRootProps): ReactElement {
  const theme = useNavigationTheme();
  const siteId = useContext(WorkspaceContext)?.site.id;
  return (
    <NavigationContainer
      key={siteId}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
