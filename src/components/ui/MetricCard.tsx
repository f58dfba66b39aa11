import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/app/useIsNarrowLayout';
import { type Tone, TONE_COLORS } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Card } from './Card';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Typography } from './Typography';

interface MetricCardProps {
  label: string;
  value: string;
  icon: IconSource;
  tone?: Tone;
  onPress?: () => void;
}

/** One figure with a coloured edge. Put two in a `Row` with `align="stretch"`. */
export function MetricCard({
  label,
  value,
  icon,
  tone = 'primary',
  onPress,
}: MetricCardProps): ReactElement {
  const borderLeftColor = useColors()[TONE_COLORS[tone].foreground];
  const isNarrow = useIsNarrowLayout();
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.card, { borderLeftColor }]}
    >
      <Row justify="space-between" wrap>
        <IconTile icon={icon} tone={tone} />
        <Typography variant={isNarrow ? 'heading' : 'title'} maxFontSizeMultiplier={1.4}>
          {value}
        </Typography>
      </Row>
      <Typography variant="detail" color="textMuted">
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: spacing.md, borderLeftWidth: 3 },
});
