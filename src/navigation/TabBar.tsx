import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Home } from 'react-native-feather/icons/Home';
import { Repeat } from 'react-native-feather/icons/Repeat';
import { Sliders } from 'react-native-feather/icons/Sliders';
import { Icon, type IconSource } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { Typography } from '../components/ui/Typography';
import { radius, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import { fonts } from '../styles/typography';
import type { TabParams } from '../types/navigation';

const TAB_ICONS: Record<keyof TabParams, IconSource> = {
  Home,
  Checklists: Clipboard,
  Tasks: CheckCircle,
  Handover: Repeat,
  Manage: Sliders,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimaryContainer' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon source={TAB_ICONS[route.name as keyof TabParams]} color={color} />
            </View>
            <Typography
              variant="badge"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={!isSelected && styles.label}
            >
              {route.name}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
    pill: { paddingHorizontal: spacing.lg, paddingVertical: 6, borderRadius: radius.pill },
    selectedPill: { backgroundColor: colors.primaryContainer },
    label: { fontFamily: fonts.medium },
  }),
);
