import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Figure, Figures } from '../../domain/overview';
import { TONE_COLORS } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { MetricCard } from '../ui/MetricCard';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { FIGURE_STYLES } from './figureStyles';

interface FigureBoardProps {
  figures: Figures;
  /** Limits the lists that the figures open to one site. */
  siteId?: string;
}

interface FigureTileProps {
  figure: Figure;
  value: number;
  onPress: () => void;
}

const TILE_GROUPS: { title: string; groupFigures: Figure[] }[] = [
  { title: 'People', groupFigures: ['onShift', 'late', 'absent'] },
  { title: 'Checklists', groupFigures: ['done', 'due', 'overdue', 'missed'] },
];
const CARD_FIGURES: Figure[] = ['correctiveTasks', 'incidents'];

function FigureTile({ figure, value, onPress }: FigureTileProps): ReactElement {
  const { label, tone } = FIGURE_STYLES[figure];
  const { foreground, background } = TONE_COLORS[value > 0 ? tone : 'neutral'];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor }]}
    >
      <Typography variant="title" color={foreground} maxFontSizeMultiplier={1.3}>
        {value}
      </Typography>
      <Typography variant="caption" color={foreground} align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Typography>
    </Touchable>
  );
}

/** Every figure of the overview. Each opens the records that it counts. */
export function FigureBoard({ figures, siteId }: FigureBoardProps): ReactElement {
  const navigation = useNavigation();
  function openRecords(figure: Figure): void {
    navigation.navigate('OverviewRecords', { figure, siteId });
  }
  return (
    <Column>
      <Card style={styles.card}>
        {TILE_GROUPS.map(({ title, groupFigures }) => (
          <Column key={title} gap="sm">
            <Typography role="heading" variant="overline" color="textMuted">
              {title}
            </Typography>
            <Row align="stretch" style={styles.tiles}>
              {groupFigures.map(figure => (
                <FigureTile
                  key={figure}
                  figure={figure}
                  value={figures[figure]}
                  onPress={() => openRecords(figure)}
                />
              ))}
            </Row>
          </Column>
        ))}
      </Card>
      <Row gap="md" align="stretch">
        {CARD_FIGURES.map(figure => (
          <MetricCard
            key={figure}
            label={FIGURE_STYLES[figure].label}
            icon={FIGURE_STYLES[figure].icon}
            tone={figures[figure] > 0 ? FIGURE_STYLES[figure].tone : 'neutral'}
            value={String(figures[figure])}
            onPress={() => openRecords(figure)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  tiles: { gap: 6 },
  tile: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
});
