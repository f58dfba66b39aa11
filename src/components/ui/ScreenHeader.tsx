import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronLeft } from 'react-native-feather/icons/ChevronLeft';
import { X } from 'react-native-feather/icons/X';
import { sizes } from '../../styles/metrics';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title: string;
  leading?: 'back' | 'close' | 'none';
  /** Replaces the default of going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  /** Content that stays fixed under the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderBar accessory={children}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'close' ? X : ChevronLeft}
            label={leading === 'close' ? 'Close' : 'Back'}
            onPress={onLeadingPress ?? navigation.goBack}
          />
        )}
      </View>
      <Typography
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.side}>{trailing}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  title: { flex: 1 },
});
