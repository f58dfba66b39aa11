import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Home } from 'react-native-feather/icons/Home';
import Svg, { Circle, Line } from 'react-native-svg';
import type { GeofenceResult } from '../../domain/geofence';
import { useColors } from '../../styles/theme';
import { Icon } from '../ui/Icon';

interface ZoneDiagramProps {
  radiusM: number;
  /** Null draws the zone without the user's marker. */
  geofence: GeofenceResult | null;
}

const WIDTH = 230;
const HEIGHT = 190;
const CENTRE = { cx: WIDTH / 2, cy: HEIGHT / 2 };
const SITE_RADIUS = 15;
const ZONE_RADIUS = 62;
const OUTER_RADIUS = 92;
const MARKER_RADIUS = 8;
// The diagram shows a distance, not a direction.
const MARKER_ANGLE = -Math.PI / 6;

/** Keeps the marker clear of the site's icon, and on the side of the boundary that the text names. */
function getMarkerOffset({ distanceM, insideFence }: GeofenceResult, radiusM: number): number {
  const [minOffset, maxOffset] = insideFence
    ? [SITE_RADIUS + MARKER_RADIUS + 2, ZONE_RADIUS - MARKER_RADIUS]
    : [ZONE_RADIUS + MARKER_RADIUS + 4, OUTER_RADIUS];
  return Math.min(maxOffset, Math.max(minOffset, (distanceM / radiusM) * ZONE_RADIUS));
}

function PositionMarker({
  radiusM,
  geofence,
}: ZoneDiagramProps & { geofence: GeofenceResult }): ReactElement {
  const colors = useColors();
  const color = geofence.insideFence ? colors.success : colors.warning;
  const offset = getMarkerOffset(geofence, radiusM);
  const cx = CENTRE.cx + offset * Math.cos(MARKER_ANGLE);
  const cy = CENTRE.cy + offset * Math.sin(MARKER_ANGLE);
  return (
    <>
      {!geofence.insideFence && (
        <Line
          x1={CENTRE.cx}
          y1={CENTRE.cy}
          x2={cx}
          y2={cy}
          stroke={color}
          strokeWidth={2}
          strokeDasharray="2 4"
        />
      )}
      <Circle cx={cx} cy={cy} r={MARKER_RADIUS * 2} fill={color} opacity={0.18} />
      <Circle
        cx={cx}
        cy={cy}
        r={MARKER_RADIUS}
        fill={color}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </>
  );
}

export function ZoneDiagram({ radiusM, geofence }: ZoneDiagramProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle
          {...CENTRE}
          r={OUTER_RADIUS}
          fill="none"
          stroke={colors.border}
          strokeDasharray="3 5"
        />
        <Circle
          {...CENTRE}
          r={ZONE_RADIUS}
          fill={colors.primaryTint}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
        {geofence && <PositionMarker radiusM={radiusM} geofence={geofence} />}
        <Circle {...CENTRE} r={SITE_RADIUS} fill={colors.primary} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.siteIcon]}>
        <Icon source={Home} size={15} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  siteIcon: { alignItems: 'center', justifyContent: 'center' },
});
