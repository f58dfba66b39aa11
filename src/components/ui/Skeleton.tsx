import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Column, Row } from './Layout';
import { ListGroup } from './ListGroup';

interface SkeletonProps {
  rowCount?: number;
}

/** Placeholder rows, shown while the network or the first sync is awaited. */
export function Skeleton({ rowCount = 3 }: SkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <View style={styles.tile} />
            <Column grow gap="sm">
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    tile: {
      width: sizes.tile,
      height: sizes.tile,
      borderRadius: radius.tile,
      backgroundColor: colors.neutralTint,
    },
    line: { height: spacing.md, borderRadius: radius.pill, backgroundColor: colors.neutralTint },
    title: { width: '65%' },
    subtitle: { width: '40%' },
  }),
);
