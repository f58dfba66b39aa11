import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  header?: ReactNode;
  /** The primary action, pinned above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the children are a list that scrolls by itself. */
  scrollable?: boolean;
  background?: 'background' | 'surface';
  refreshControl?: ReactElement<RefreshControlProps>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scrollable = true,
  background = 'background',
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.fill, styles[background], !header && { paddingTop: insets.top }]}>
      {header}
      {scrollable ? (
        <FormScrollView
          bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + contentInset }]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    background: { backgroundColor: colors.background },
    surface: { backgroundColor: colors.surface },
    content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
