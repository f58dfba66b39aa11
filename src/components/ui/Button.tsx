import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ArrowRight } from 'react-native-feather/icons/ArrowRight';
import type { ColorName } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerOutline';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  /** Shows a trailing arrow, for an action that moves on to another screen. */
  arrow?: boolean;
  /** Uses the 48 pt height, for a button inside a card. */
  compact?: boolean;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'surface',
  dangerOutline: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  arrow = false,
  compact = false,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = disabled ? 'textMuted' : CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        arrow && styles.withArrow,
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon source={icon} size={18} color={color} />}
      <Typography variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Typography>
      {arrow && !disabled && (
        <View style={styles.arrow}>
          <Icon source={ArrowRight} color={color} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      borderWidth: 1,
    },
    primary: { backgroundColor: colors.primary, borderColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderColor: colors.primary },
    danger: { backgroundColor: colors.danger, borderColor: colors.danger },
    dangerOutline: { backgroundColor: colors.surface, borderColor: colors.danger },
    disabled: { backgroundColor: colors.neutralTint, borderColor: colors.neutralTint },
    compact: { minHeight: sizes.touchTarget },
    withArrow: { paddingHorizontal: sizes.touchTarget },
    label: { flexShrink: 1 },
    arrow: { position: 'absolute', right: spacing.lg, top: 0, bottom: 0, justifyContent: 'center' },
  }),
);
