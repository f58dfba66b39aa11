import type { ReactElement } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';
import { appendUnit, formatLimits } from '../../domain/answerFormat';
import { type ChartScale, createTicks } from '../../domain/chartScale';
import { useColors } from '../../styles/theme';
import type { Schemas } from '../../types/api';
import { fillGaps, groupBy } from '../../utils/arrays';
import { formatCount, joinDetails } from '../../utils/text';
import { ChartCard, type ChartText } from './ChartCard';
import type { LegendEntry } from './ChartLegend';
import { LineMarks } from './LineMarks';
import { roundMean } from './chartText';

type ReadingDay = Schemas['ReadingDay'];

interface ReadingsChartProps {
  dates: string[];
  /** At least one. */
  days: ReadingDay[];
}

interface DayMarksProps {
  scale: ChartScale;
  index: number;
  day: ReadingDay;
}

const LEGEND: LegendEntry[] = [
  { label: 'Daily average', color: 'primary' },
  { label: 'Limits', color: 'successTint', borderColor: 'success' },
  { label: 'Outside limits', color: 'danger' },
];

function describeDay(day: ReadingDay | null): ChartText {
  if (!day) {
    return { value: '–', detail: 'No readings' };
  }
  const { limits, lowest, highest, failCount } = day;
  const limitsText = formatLimits(limits);
  return {
    value: appendUnit(String(day.readingCount === 1 ? lowest : roundMean(day.mean)), limits),
    detail: joinDetails(
      lowest !== highest && `${lowest} to ${highest}`,
      limitsText ? `Should be ${limitsText}` : 'No limits',
      failCount > 0 && `${failCount} outside`,
    ),
  };
}

function describePeriod(days: ReadingDay[]): ChartText {
  const readingCount = days.reduce((sum, day) => sum + day.readingCount, 0);
  const failCount = days.reduce((sum, day) => sum + day.failCount, 0);
  return {
    value: String(readingCount),
    detail:
      failCount > 0
        ? `${formatCount(failCount, 'reading')} outside the limits`
        : 'None outside the limits',
  };
}

function LimitMarks({ scale, index, day }: DayMarksProps): ReactElement | null {
  const colors = useColors();
  const { area, slotWidth, getX, getY } = scale;
  const { min, max } = day.limits;
  if (min === null && max === null) {
    return null;
  }
  const left = getX(index) - slotWidth / 2;
  const top = max === null ? area.top : getY(max);
  const bottom = min === null ? area.top + area.height : getY(min);
  const edges = [min, max].filter(limit => limit !== null).map(getY);
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={slotWidth + 0.5}
        height={bottom - top}
        fill={colors.successTint}
      />
      {edges.map((y, edgeIndex) => (
        <Line
          key={edgeIndex}
          x1={left}
          x2={left + slotWidth}
          y1={y}
          y2={y}
          stroke={colors.success}
        />
      ))}
    </>
  );
}

function RangeMarks({ scale, index, day }: DayMarksProps): ReactElement {
  const colors = useColors();
  const { min, max } = day.limits;
  const x = scale.getX(index);
  const failedValues = [...new Set([day.lowest, day.highest])].filter(
    value => value < (min ?? -Infinity) || value > (max ?? Infinity),
  );
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={scale.getY(day.lowest)}
        y2={scale.getY(day.highest)}
        stroke={colors.primary}
        strokeOpacity={0.35}
        strokeWidth={Math.min(4, scale.slotWidth / 2)}
        strokeLinecap="round"
      />
      {failedValues.map(value => (
        <Circle
          key={value}
          cx={x}
          cy={scale.getY(value)}
          r={4.5}
          fill={colors.danger}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}

export function ReadingsChart({ dates, days }: ReadingsChartProps): ReactElement {
  const daysByDate = groupBy(days, day => day.date);
  // A date has one slot for each template version that was used on it.
  const slots = dates.flatMap(date =>
    (daysByDate.get(date) ?? [null]).map(day => ({ date, day, ...describeDay(day) })),
  );
  const values = days.flatMap(({ lowest, highest, limits }) => [
    lowest,
    highest,
    limits.min ?? lowest,
    limits.max ?? highest,
  ]);

  function renderMarks(scale: ChartScale): ReactElement {
    const dayMarks = slots.flatMap(({ day }, index) => (day ? [{ scale, index, day }] : []));
    return (
      <>
        {fillGaps(slots.map(({ day }) => day)).map((day, index) => (
          <LimitMarks key={index} scale={scale} index={index} day={day} />
        ))}
        <LineMarks scale={scale} values={slots.map(({ day }) => day?.mean ?? null)} />
        {dayMarks.map(props => (
          <RangeMarks key={props.index} {...props} />
        ))}
      </>
    );
  }

  return (
    <ChartCard
      title="Readings"
      summary={describePeriod(days)}
      slots={slots}
      ticks={createTicks(values)}
      legend={LEGEND}
      renderMarks={renderMarks}
    />
  );
}
