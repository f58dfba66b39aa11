import { type ReactElement, type Ref, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors, lightColors } from '../../styles/colors';
import { radius, spacing } from '../../styles/metrics';
import { ColorSchemeContext } from '../../styles/theme';
import { Typography } from '../ui/Typography';

/** The coordinate space of strokes, and the size of the saved image. */
export const SIGNATURE_SIZE = { width: 900, height: 600 };

export interface Point {
  x: number;
  y: number;
}

export type Stroke = Point[];

interface SignatureCanvasProps {
  strokes: Stroke[];
  onStrokeStart: (point: Point) => void;
  onStrokeMove: (point: Point) => void;
  ref: Ref<Svg>;
}

/** Smooths a stroke with curves through the midpoints of its segments. One point draws a dot. */
function buildPath(stroke: Stroke): string {
  return stroke
    .map((point, index) => {
      const next = stroke[index + 1] ?? point;
      const curve = `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
      return index === 0 ? `M${point.x} ${point.y}${curve}` : curve;
    })
    .join('');
}

/** Dark ink on white in both colour schemes, so that the saved image reads anywhere. */
export function SignatureCanvas({
  strokes,
  onStrokeStart,
  onStrokeMove,
  ref,
}: SignatureCanvasProps): ReactElement {
  const scaleRef = useRef(1);
  const originRef = useRef<Point>({ x: 0, y: 0 });

  // On Android, locationX changes its origin when the finger leaves the view, and pageX does not.
  function getPoint({ nativeEvent }: GestureResponderEvent): Point {
    return {
      x: Math.round((nativeEvent.pageX - originRef.current.x) * scaleRef.current),
      y: Math.round((nativeEvent.pageY - originRef.current.y) * scaleRef.current),
    };
  }

  function startStroke(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    onStrokeStart(getPoint(event));
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Signature area"
      onLayout={event => {
        scaleRef.current = SIGNATURE_SIZE.width / event.nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={event => onStrokeMove(getPoint(event))}
      style={styles.canvas}
    >
      <View style={styles.content}>
        <Svg
          ref={ref}
          width="100%"
          height="100%"
          viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
        >
          <Rect {...SIGNATURE_SIZE} fill={fixedColors.white} />
          <Path
            d={strokes.map(buildPath).join('')}
            fill="none"
            stroke={lightColors.text}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.baseline}>
          <ColorSchemeContext value="light">
            <Typography variant="caption" color="textMuted" align="center">
              Sign above the line
            </Typography>
          </ColorSchemeContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: lightColors.border,
    backgroundColor: fixedColors.white,
  },
  content: { flex: 1, pointerEvents: 'none', userSelect: 'none' },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: lightColors.border,
  },
});
