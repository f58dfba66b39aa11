import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../styles/colors';

interface BrandMarkProps {
  size?: number;
}

export function BrandMark({ size = 72 }: BrandMarkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={17} fill={lightColors.primary} />
        <G fill="none" strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M56 36A20 20 0 1 1 44.5 17.9" stroke={lightColors.primaryContainer} />
          <Path d="M26.5 35.5l8 8L55 21" stroke={lightColors.onPrimary} />
        </G>
      </Svg>
    </View>
  );
}
