import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useIsLargeText } from '../../hooks/app/useTextScale';
import { type Tone, TONE_COLORS } from '../../styles/colors';
import { radius, spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface BannerProps {
  message: string;
  /** A bold lead-in before the message. */
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const color = tone === 'primary' ? 'onPrimaryContainer' : foreground;
  const isAlert = tone === 'danger';
  const isStacked = useIsLargeText();
  useAnnouncement(isAlert ? `${title ?? ''} ${message}` : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon source={icon} color={color} />}
      <View style={styles.content}>
        <Typography color={color}>
          {title ? (
            <Typography variant="bodyStrong" color={color}>
              {title}{' '}
            </Typography>
          ) : null}
          {message}
        </Typography>
        {isStacked && action ? <View style={styles.stackedAction}>{action}</View> : null}
      </View>
      {!isStacked && action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  content: { flex: 1 },
  stackedAction: { alignItems: 'flex-start' },
});
