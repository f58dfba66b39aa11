import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

export interface LegendEntry {
  label: string;
  color: ColorName;
  borderColor?: ColorName;
}

interface ChartLegendProps {
  entries: LegendEntry[];
}

export function ChartLegend({ entries }: ChartLegendProps): ReactElement {
  const colors = useColors();
  return (
    <Row aria-hidden gap="xs" wrap>
      {entries.map(({ label, color, borderColor = color }) => (
        <Row key={label} gap="xs" style={styles.entry}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: colors[color], borderColor: colors[borderColor] },
            ]}
          />
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { marginRight: spacing.md },
  swatch: { width: 10, height: 10, borderRadius: 3, borderWidth: 1 },
});
