import { Fragment, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { type ChartScale, createTicks } from '../../domain/chartScale';
import { useColors } from '../../styles/theme';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { ChartCard, type ChartText } from './ChartCard';
import type { LegendEntry } from './ChartLegend';
import { LineMarks } from './LineMarks';
import { formatPercent } from './chartText';

type TrendFigures = Schemas['TrendFigures'];

interface TrendChartProps {
  trends: Schemas['TrendsResponse'];
}

const COMPLETION_TICKS = [0, 50, 100];
const COMPLETION_LEGEND: LegendEntry[] = [
  { label: 'Done', color: 'primary' },
  { label: 'Missed or overdue', color: 'dangerTint', borderColor: 'danger' },
];
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 28;
// Keeps a difference of one point from filling the chart's height.
const MAX_SCORE_AXIS_START = 80;

function describeCompletion(figures: TrendFigures): ChartText {
  const { completionPercent, doneCount, missedCount, overdueCount } = figures;
  const detail = joinDetails(
    `${doneCount} done`,
    missedCount > 0 && `${missedCount} missed`,
    overdueCount > 0 && `${overdueCount} overdue`,
  );
  return {
    value: formatPercent(completionPercent),
    detail: completionPercent === null ? 'No daily checklist fell due' : detail,
  };
}

function describeScore({ scorePercent, passCount, failCount }: TrendFigures): ChartText {
  const detail = joinDetails(`${passCount} passed`, `${failCount} failed`);
  return {
    value: formatPercent(scorePercent),
    detail: scorePercent === null ? 'No checks were scored' : detail,
  };
}

export function CompletionChart({ trends }: TrendChartProps): ReactElement {
  const colors = useColors();

  function renderBars({ getX, getY, slotWidth }: ChartScale): (ReactElement | null)[] {
    const width = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
    return trends.days.map(({ date, completionPercent: percent }, index) => {
      const bar = { x: getX(index) - width / 2, width, rx: Math.min(3, width / 3) };
      return percent === null ? null : (
        <Fragment key={date}>
          {percent < 100 && (
            <Rect
              {...bar}
              y={getY(100)}
              height={getY(percent) - getY(100)}
              fill={colors.dangerTint}
              stroke={colors.danger}
              strokeWidth={0.75}
            />
          )}
          <Rect {...bar} y={getY(percent)} height={getY(0) - getY(percent)} fill={colors.primary} />
        </Fragment>
      );
    });
  }

  return (
    <ChartCard
      title="Completion"
      summary={describeCompletion(trends.total)}
      slots={trends.days.map(day => ({ date: day.date, ...describeCompletion(day) }))}
      ticks={COMPLETION_TICKS}
      tickSuffix="%"
      legend={COMPLETION_LEGEND}
      renderMarks={renderBars}
    />
  );
}

export function ScoreChart({ trends }: TrendChartProps): ReactElement {
  const scores = trends.days.map(day => day.scorePercent);
  return (
    <ChartCard
      title="Score"
      summary={describeScore(trends.total)}
      slots={trends.days.map(day => ({ date: day.date, ...describeScore(day) }))}
      ticks={createTicks([MAX_SCORE_AXIS_START, 100, ...scores.filter(score => score !== null)])}
      tickSuffix="%"
      renderMarks={scale => <LineMarks scale={scale} values={scores} filled />}
    />
  );
}
