import type { ReactElement } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import type { ChartScale } from '../../domain/chartScale';
import { useColors } from '../../styles/theme';

interface LineMarksProps {
  scale: ChartScale;
  /** One per slot. The line passes over a null. */
  values: (number | null)[];
  /** Shades the area under the line. */
  filled?: boolean;
}

const MAX_DOT_RADIUS = 3;

export function LineMarks({ scale, values, filled = false }: LineMarksProps): ReactElement {
  const colors = useColors();
  const points = values.flatMap((value, index) =>
    value === null ? [] : [{ x: scale.getX(index), y: scale.getY(value) }],
  );
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const baseline = scale.area.top + scale.area.height;
  const outline = `${points[0]?.x},${baseline} ${line} ${points[points.length - 1]?.x},${baseline}`;
  return (
    <>
      {filled && points.length > 1 && (
        <Polygon points={outline} fill={colors.primary} opacity={0.12} />
      )}
      {points.length > 1 && (
        <Polyline
          points={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
      {points.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={Math.min(MAX_DOT_RADIUS, scale.slotWidth / 3 + 0.5)}
          fill={colors.primary}
        />
      ))}
    </>
  );
}
