import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconComponent } from 'react-native-feather';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';

export type IconSource = IconComponent;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
}

export function Icon({ source: Source, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} />
    </View>
  );
}
