import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { getInitials } from '../../utils/text';
import { Typography } from './Typography';

interface AvatarProps {
  name: string;
  size?: number;
}

const FONT_SIZE_RATIO = 0.38;

export function Avatar({ name, size = sizes.tile }: AvatarProps): ReactElement {
  const styles = useStyles();
  const fontSize = Math.round(size * FONT_SIZE_RATIO);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Typography
        variant="badge"
        color="onPrimaryContainer"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
