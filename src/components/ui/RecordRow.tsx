import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronRight } from 'react-native-feather/icons/ChevronRight';
import { useTextScale } from '../../hooks/app/useTextScale';
import { spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface RecordRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** A figure beside the title. */
  value?: string;
  badges?: ReactElement[];
  /** Someone's own words. */
  quote?: string;
  onPress: () => void;
}

const MAX_TEXT_LINE_COUNT = 3;

/** A list row whose badges wrap under its text. */
export function RecordRow({
  leading,
  title,
  subtitle,
  value,
  badges = [],
  quote,
  onPress,
}: RecordRowProps): ReactElement {
  // Larger text fits fewer characters on a line, so the limit grows with it.
  const maxLineCount = Math.ceil(MAX_TEXT_LINE_COUNT * useTextScale());
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {leading}
      <Column gap="xs" grow>
        <Column gap="none">
          <Row justify="space-between" gap="none" wrap style={styles.heading}>
            <Typography variant="rowTitle" numberOfLines={maxLineCount} style={styles.title}>
              {title}
            </Typography>
            {value ? <Typography variant="rowTitle">{value}</Typography> : null}
          </Row>
          <Typography variant="detail" color="textMuted">
            {subtitle}
          </Typography>
        </Column>
        {badges.length > 0 && (
          <Row gap="xs" wrap>
            {badges}
          </Row>
        )}
        {quote ? (
          <Typography variant="detail" numberOfLines={maxLineCount}>
            {quote}
          </Typography>
        ) : null}
      </Column>
      <Column style={styles.chevron}>
        <Icon source={ChevronRight} color="textMuted" />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  heading: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
  chevron: { alignSelf: 'center' },
});
