import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_COLORS } from '../../styles/colors';
import { radius, sizes } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { Icon, type IconSource } from './Icon';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon source={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
