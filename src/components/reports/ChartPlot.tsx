import { Fragment, type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { type ChartScale, createChartScale } from '../../domain/chartScale';
import { useColors } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { formatShortDate } from './chartText';

interface ChartPlotProps {
  label: string;
  /** What a screen reader speaks for the selection. */
  valueText: string;
  dates: string[];
  ticks: number[];
  tickSuffix?: string;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  renderMarks: (scale: ChartScale) => ReactNode;
}

const HEIGHT = 168;
const TOP_INSET = 8;
const DATE_AXIS_HEIGHT = 24;
const FONT_SIZE = 11;
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 6;
const MAX_DATE_LABEL_COUNT = 4;
const DATE_LABEL_HALF_WIDTH = 20;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The axes of a chart. Touching selects a day, and touching it again clears the selection. */
export function ChartPlot({
  label,
  valueText,
  dates,
  ticks,
  tickSuffix = '',
  selectedIndex,
  onSelect,
  renderMarks,
}: ChartPlotProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const touchedIndexRef = useRef<number | null>(null);
  const tickLength = Math.max(...ticks.map(tick => `${tick}${tickSuffix}`.length));
  const left = tickLength * CHARACTER_WIDTH + 2 * LABEL_GAP;
  const bottom = HEIGHT - DATE_AXIS_HEIGHT;
  const area = { left, top: TOP_INSET, width: width - left, height: bottom - TOP_INSET };
  const scale = createChartScale(area, dates.length, ticks);
  const labelInterval = Math.ceil(dates.length / MAX_DATE_LABEL_COUNT);
  const lastIndex = dates.length - 1;

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const index = scale.getIndex(nativeEvent.locationX);
    touchedIndexRef.current = index;
    onSelect(index === selectedIndex ? null : index);
  }

  function handleTouchMove({ nativeEvent }: GestureResponderEvent): void {
    const index = scale.getIndex(nativeEvent.locationX);
    if (index !== touchedIndexRef.current) {
      touchedIndexRef.current = index;
      onSelect(index);
    }
  }

  function handleAdjust({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const startIndex = step > 0 ? 0 : lastIndex;
    const index = selectedIndex === null ? startIndex : selectedIndex + step;
    onSelect(index < 0 || index > lastIndex ? null : index);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjust}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      // The screen takes the touch over when it scrolls, which must not leave a day selected.
      onResponderTerminate={() => onSelect(null)}
      style={styles.plot}
    >
      {area.width > 0 && (
        <Svg width={width} height={HEIGHT} style={styles.canvas}>
          <G fill={colors.textMuted} fontFamily={fonts.regular} fontSize={FONT_SIZE}>
            {ticks.map(tick => (
              <Fragment key={tick}>
                <Line
                  x1={left}
                  x2={width}
                  y1={scale.getY(tick)}
                  y2={scale.getY(tick)}
                  stroke={colors.border}
                />
                <Text x={left - LABEL_GAP} y={scale.getY(tick) + FONT_SIZE / 3} textAnchor="end">
                  {`${tick}${tickSuffix}`}
                </Text>
              </Fragment>
            ))}
            {dates.map(
              (date, index) =>
                (lastIndex - index) % labelInterval === 0 && (
                  <Text
                    key={index}
                    x={Math.min(scale.getX(index), width - DATE_LABEL_HALF_WIDTH)}
                    y={HEIGHT - LABEL_GAP}
                    textAnchor="middle"
                  >
                    {formatShortDate(date)}
                  </Text>
                ),
            )}
          </G>
          {renderMarks(scale)}
          {selectedIndex !== null && (
            <Line
              x1={scale.getX(selectedIndex)}
              x2={scale.getX(selectedIndex)}
              y1={0}
              y2={bottom + LABEL_GAP}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  // `locationX` is relative to the touched view, which therefore has to be the plot itself.
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
