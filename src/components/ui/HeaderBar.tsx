import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

interface HeaderBarProps {
  children: ReactNode;
  /** Content that stays fixed under the bar, such as a progress bar or a segmented control. */
  accessory?: ReactNode;
}

/** The surface that every header sits on, clear of the status bar. */
export function HeaderBar({ children, accessory }: HeaderBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>{children}</View>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    bar: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
    },
    accessory: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  }),
);
