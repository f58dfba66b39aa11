import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_COLORS } from '../../styles/colors';
import { radius, spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Icon, type IconSource } from './Icon';
import { Column } from './Layout';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  /** Uses less space, for one section of a screen. */
  compact?: boolean;
  /** The actions that fill the screen or lead away from it. */
  children?: ReactNode;
}

/** Explains why there is nothing to show: no records, no permission, or a record that is gone. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const tint = useColors()[background];
  return (
    <Column align="center" justify="center" style={!compact && styles.fullScreen}>
      <View style={[styles.ring, { borderColor: tint }]}>
        <View style={[styles.disc, compact && styles.compactDisc, { backgroundColor: tint }]}>
          <Icon source={icon} size={compact ? 22 : 36} color={foreground} />
        </View>
      </View>
      <Column gap="xs" style={styles.text}>
        <Typography role="heading" variant={compact ? 'rowTitle' : 'heading'} align="center">
          {title}
        </Typography>
        <Typography color="textMuted" align="center">
          {message}
        </Typography>
      </Column>
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  fullScreen: { flexGrow: 1, paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  ring: { padding: 6, borderWidth: 2, borderRadius: radius.pill },
  disc: { padding: spacing.xl, borderRadius: radius.pill },
  compactDisc: { padding: spacing.md },
  text: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 320, marginTop: spacing.xs },
});
