import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  color?: ColorName;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  disabled = false,
  accessibilityLabel = label,
  style,
}: TextButtonProps): ReactElement {
  const contentColor = disabled ? 'textMuted' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon source={icon} size={16} color={contentColor} />}
      <Typography variant="bodyStrong" color={contentColor} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
