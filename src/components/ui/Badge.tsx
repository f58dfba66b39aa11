import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_COLORS } from '../../styles/colors';
import { radius, spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} size={12} color={foreground} />}
      <Typography
        variant="badge"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
