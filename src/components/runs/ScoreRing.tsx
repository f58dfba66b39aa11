import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

interface ScoreRingProps {
  /** Null when the run has nothing to score. */
  percent: number | null;
}

const SIZE = 128;
const STROKE_WIDTH = 12;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreRing({ percent }: ScoreRingProps): ReactElement {
  const colors = useColors();
  const arcLength = (CIRCUMFERENCE * (percent ?? 100)) / 100;
  return (
    <View
      accessible
      role="img"
      aria-label={percent === null ? 'No scored items' : `Score: ${percent}%`}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} fill="none" stroke={colors.dangerTint} />
          {arcLength > 0 && (
            <Circle
              {...RING}
              fill="none"
              stroke={colors.success}
              strokeLinecap="round"
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {percent === null ? (
        <Icon source={Check} size={48} color="success" />
      ) : (
        <Typography variant="title" allowFontScaling={false} style={styles.percent}>
          {percent}%
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  percent: { fontSize: 30, lineHeight: 36 },
});
