import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/app/useIsNarrowLayout';
import { lightColors } from '../../styles/colors';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface ShiftCardFrameProps {
  status: keyof typeof STATUSES;
  /** Shown opposite the status. */
  caption?: string;
  headline: string;
  detail: string;
  /** `ShiftCardButton`s. */
  children: ReactNode;
}

// The status pill is white in both colour schemes, so it takes the light scheme's colours.
const STATUSES = {
  on: { label: 'On shift', color: lightColors.success },
  off: { label: 'Off shift', color: lightColors.textMuted },
  missed: { label: 'Still clocked in', color: lightColors.warning },
};

export function ShiftCardFrame({
  status,
  caption,
  headline,
  detail,
  children,
}: ShiftCardFrameProps): ReactElement {
  const styles = useStyles();
  const { label, color } = STATUSES[status];
  const sentenceVariant = useIsNarrowLayout() ? 'heading' : 'title';
  return (
    <Column style={styles.card}>
      <Row justify="space-between" wrap>
        <Row gap="xs" style={styles.pill}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Typography variant="badge" maxFontSizeMultiplier={1.5} style={{ color }}>
            {label}
          </Typography>
        </Row>
        {caption ? (
          <Typography color="onShiftCard" style={styles.caption}>
            {caption}
          </Typography>
        ) : null}
      </Row>
      <Column gap={status === 'on' ? 'none' : 'xs'}>
        <Typography variant={status === 'on' ? 'display' : sentenceVariant} color="onShiftCard">
          {headline}
        </Typography>
        <Typography color="onShiftCard">{detail}</Typography>
      </Column>
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { padding: spacing.lg, borderRadius: radius.large, backgroundColor: colors.shiftCard },
    pill: {
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.onShiftCard,
    },
    dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
    caption: { flexShrink: 1 },
    actions: { marginTop: spacing.xs },
  }),
);
