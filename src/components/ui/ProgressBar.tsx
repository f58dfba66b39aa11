import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_COLORS } from '../../styles/colors';
import { radius } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[TONE_COLORS[tone].foreground];
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.neutralTint },
    fill: { height: '100%', borderRadius: radius.pill },
  }),
);
