import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart2 } from 'react-native-feather/icons/BarChart2';
import { List } from 'react-native-feather/icons/List';
import type { ChartScale } from '../../domain/chartScale';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { ChartLegend, type LegendEntry } from './ChartLegend';
import { ChartPlot } from './ChartPlot';

export interface ChartText {
  value: string;
  detail: string;
}

interface ChartCardProps {
  title: string;
  /** Describes the whole period. It is shown until a day is touched. */
  summary: ChartText;
  slots: (ChartText & { date: string })[];
  ticks: number[];
  tickSuffix?: string;
  legend?: LegendEntry[];
  renderMarks: (scale: ChartScale) => ReactNode;
}

/** A chart over days, with the value of the touched day and the same values as a list. */
export function ChartCard({
  title,
  summary,
  slots,
  legend,
  ...plotProps
}: ChartCardProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useTimeFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isList, setIsList] = useState(false);
  const selectedSlot = selectedIndex === null ? undefined : slots[selectedIndex];
  const { value, detail } = selectedSlot ?? summary;
  const period = selectedSlot ? formatDate(selectedSlot.date) : 'Whole period';

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" grow>
          <Typography role="heading" variant="rowTitle">
            {title}
          </Typography>
          <Row align="baseline" wrap>
            <Typography variant="display" maxFontSizeMultiplier={1.3}>
              {value}
            </Typography>
            <Typography variant="label" color={selectedSlot ? 'primary' : 'textMuted'}>
              {period}
            </Typography>
          </Row>
          <Typography variant="detail" color="textMuted">
            {detail}
          </Typography>
        </Column>
        <Row style={styles.toggle}>
          <IconButton
            icon={isList ? BarChart2 : List}
            label={`Show ${title} as a ${isList ? 'chart' : 'list'}`}
            color="textMuted"
            onPress={() => {
              setSelectedIndex(null);
              setIsList(!isList);
            }}
          />
        </Row>
      </Row>
      {isList ? (
        [...slots].reverse().map((slot, index) => (
          <Row key={index} accessible align="flex-start" style={styles.listRow}>
            <Column gap="none" grow>
              <Typography variant="label">{formatDate(slot.date)}</Typography>
              <Typography variant="detail" color="textMuted">
                {slot.detail}
              </Typography>
            </Column>
            <Typography variant="bodyStrong">{slot.value}</Typography>
          </Row>
        ))
      ) : (
        <ChartPlot
          label={`${title} chart`}
          valueText={`${period}: ${value}, ${detail}`}
          dates={slots.map(slot => slot.date)}
          selectedIndex={selectedSlot ? selectedIndex : null}
          onSelect={setSelectedIndex}
          {...plotProps}
        />
      )}
      {legend && !isList && <ChartLegend entries={legend} />}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    toggle: { marginTop: -spacing.md, marginRight: -spacing.md },
    listRow: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  }),
);
