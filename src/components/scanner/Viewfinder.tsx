import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

const CORNERS_PATH =
  'M2 20V10a8 8 0 0 1 8-8h10M80 2h10a8 8 0 0 1 8 8v10M98 80v10a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';

/** Marks the middle of the camera view, and fills the space that its siblings leave. */
export function Viewfinder(): ReactElement {
  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={fixedColors.white}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  frame: { flex: 1, width: '100%', maxWidth: 260, maxHeight: 260 },
});
